import { randomInt } from "node:crypto";
import type { Transaction } from "firebase-admin/firestore";
import { HttpsError } from "firebase-functions/https";
import * as logger from "firebase-functions/logger";
import * as library from "../../../src/content/catalog";
import {
  listExchanges,
  type TutorRefusal,
  type TutorResponse,
  type TutorThread,
} from "../../../src/domain/models/tutor";
import { Random } from "../../../src/domain/random";
import { answerQuery, type TutorContext } from "../../../src/domain/tutor/answer-query";
import { answerWithModel } from "../../../src/domain/tutor/answer-with-model";
import type { TutorResult } from "../../../src/domain/tutor/result";
import { getAllowance, readAskState, type Ask, type AskState } from "./ask-state";
import { reserveModelCall, storeReply } from "./ask-writes";
import { requestCompletion, type ModelConfig } from "./model-client";
import { buildModelMessages } from "./model-prompt";

type TransactionOutcome =
  | { readonly response: TutorResponse }
  | {
      readonly response?: undefined;
      readonly refusal: TutorRefusal;
      readonly hasReservedModelCall?: boolean;
    };

function createContext(thread?: TutorThread): TutorContext {
  const history = listExchanges(thread).map(({ reply }) => reply);
  return { library, history, random: new Random(randomInt(2 ** 31)) };
}

/** Replays a stored reply, or checks the allowance and stores the result of `buildResult`. */
async function answerInTransaction(
  transaction: Transaction,
  ask: Ask,
  buildResult: (state: AskState) => TutorResult,
): Promise<TransactionOutcome> {
  const state = await readAskState(transaction, ask);
  const { thread } = state;
  const allowance = getAllowance(state);
  const stored = listExchanges(thread).find(({ askId }) => askId === ask.request.askId)?.reply;
  if (thread && stored)
    return { response: { steps: stored.steps, check: stored.check, thread, allowance } };

  const result = buildResult(state);
  // The pointer to help is given even when no asks are left.
  if (result.refusal?.reason === "crisis") return { refusal: result.refusal };
  if (allowance.asksLeft === 0) return { refusal: { reason: "daily-limit", allowance } };
  if (result.reply) return { response: storeReply(transaction, ask, state, result.reply) };
  const needsModel = result.isUnparsed && ask.model !== undefined;
  return {
    refusal: result.refusal,
    hasReservedModelCall: needsModel && reserveModelCall(transaction, ask, state),
  };
}

async function consultModel(model: ModelConfig, text: string): Promise<TutorResult | undefined> {
  try {
    const response = await requestCompletion(model, buildModelMessages(text, library));
    return answerWithModel(response, text, createContext());
  } catch (error) {
    logger.warn("The tutor's model request failed.", String(error));
    return undefined;
  }
}

function unwrapOutcome(outcome: TransactionOutcome): TutorResponse {
  if (outcome.response) return outcome.response;
  const { refusal } = outcome;
  const code = refusal.reason === "daily-limit" ? "resource-exhausted" : "failed-precondition";
  throw new HttpsError(code, `The ask was refused with reason "${refusal.reason}".`, refusal);
}

/** Throws an `HttpsError` whose details are a `TutorRefusal` when there is no reply to count. */
export async function handleAsk(ask: Ask): Promise<TutorResponse> {
  const { db, request, model } = ask;
  const outcome = await db.runTransaction((transaction) =>
    answerInTransaction(transaction, ask, ({ thread }) =>
      answerQuery(request, createContext(thread)),
    ),
  );
  if (outcome.response || !outcome.hasReservedModelCall || !model) return unwrapOutcome(outcome);

  // The model is slow, so it runs between two transactions and the second checks the allowance again.
  const result = await consultModel(model, request.text);
  if (!result) return unwrapOutcome(outcome);
  return unwrapOutcome(
    await db.runTransaction((transaction) => answerInTransaction(transaction, ask, () => result)),
  );
}
