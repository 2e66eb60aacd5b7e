import type { ModelResponse } from "../models/model-response";
import { answerProblem, type TutorContext } from "./answer-query";
import { buildConceptReply } from "./concept-reply";
import { listTeachingCards } from "./library";
import { buildTranslationWalkthrough, quotesOnlyFrom } from "./model-translation";
import type { TutorResult } from "./result";
import { buildTextWalkthrough } from "./walkthrough";

function buildResult(
  response: ModelResponse,
  text: string,
  { library, random }: TutorContext,
): TutorResult | undefined {
  switch (response.kind) {
    case "word-problem": {
      const walkthrough = quotesOnlyFrom(response, text)
        ? buildTranslationWalkthrough(response)
        : undefined;
      return walkthrough && answerProblem({ walkthrough, work: {} });
    }
    case "problem": {
      const outcome = buildTextWalkthrough(response.problem);
      return outcome.ok && outcome.value.solution
        ? answerProblem({ walkthrough: outcome.value, work: {} })
        : undefined;
    }
    case "concept": {
      const match = listTeachingCards(library).find(({ card }) => card.id === response.cardId);
      return match && { reply: buildConceptReply(match, library, random) };
    }
    case "self-harm":
      return { refusal: { reason: "crisis" } };
    case "other":
      return undefined;
  }
}

/**
 * Builds a result from a model's interpretation of `text`. Every step comes from the engine or a
 * lesson. Returns undefined if the engine cannot use the interpretation.
 */
export function answerWithModel(
  response: ModelResponse,
  text: string,
  context: TutorContext,
): TutorResult | undefined {
  const result = buildResult(response, text, context);
  return result?.reply ? { reply: { ...result.reply, writtenWithAi: true } } : result;
}
