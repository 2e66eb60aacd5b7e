import { omitBy } from "es-toolkit/object";
import { isUndefined } from "es-toolkit/predicate";
import type {
  TutorAllowance,
  TutorRefusal,
  TutorRequest,
  TutorResponse,
  TutorThread,
} from "../domain/models/tutor";
import { mentionsSelfHarm } from "../domain/tutor/safety";
import { BackendError } from "./backend";
import type { LearnerRecord } from "./record/learner-record";
import { raiseUsage } from "./record/profile";
import type { AppServices } from "./services";

/** Covers a cold start plus the server's timeout for the language model. */
const ASK_TIMEOUT_MS = 45_000;

export type AskFailure = TutorRefusal | { readonly reason: "unreachable" };

export type AskResult =
  | { readonly ok: true; readonly thread: TutorThread }
  | { readonly ok: false; readonly failure: AskFailure };

function toFailure(error: unknown): AskFailure {
  const refusal =
    error instanceof BackendError ? (error.details as TutorRefusal | undefined) : undefined;
  return refusal ?? { reason: "unreachable" };
}

function saveAllowance(local: LearnerRecord, allowance: TutorAllowance): Promise<void> {
  const { day, asksUsed, resetsAt } = allowance;
  return local.profile.update((profile) => ({
    ...raiseUsage(profile, day, { tutorAsks: asksUsed }),
    tutorDay: { day, resetsAt },
  }));
}

/** Calls `askTutor`, and stores the thread and the server's count on the device. Never rejects. */
export async function askTutor(
  { account, record }: Pick<AppServices, "account" | "record">,
  request: TutorRequest,
): Promise<AskResult> {
  // Checked on the device too, so that the pointer to help does not depend on the network.
  if (mentionsSelfHarm(request.text)) return { ok: false, failure: { reason: "crisis" } };
  // If the owner changes during the call, this record is destroyed and discards the writes below.
  const local = record.records.current;
  try {
    // The callable protocol encodes undefined as null, which the request schema rejects.
    const data = omitBy(request, isUndefined);
    const { thread, allowance } = (await account.callFunction(
      "askTutor",
      data,
      ASK_TIMEOUT_MS,
    )) as TutorResponse;
    await local.threads.mergeItems([thread]);
    await saveAllowance(local, allowance);
    return { ok: true, thread };
  } catch (error) {
    const failure = toFailure(error);
    if (failure.reason === "daily-limit") await saveAllowance(local, failure.allowance);
    return { ok: false, failure };
  }
}
