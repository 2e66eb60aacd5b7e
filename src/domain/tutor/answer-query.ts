import { tryMath, type Refusal } from "../algebra/errors";
import { parse } from "../algebra/syntax/parse";
import type { SkillId } from "../models/course";
import type { TutorQuery, TutorReply } from "../models/tutor";
import type { Random } from "../random";
import { buildConceptReply } from "./concept-reply";
import { answerFollowUp, restoreWalkthrough } from "./follow-up";
import { isAnswerRequest, isConceptQuestion, isThanks, parseFollowUp } from "./intent";
import { findConceptCard, searchLessons } from "./lesson-search";
import type { CourseLibrary } from "./library";
import { parseMessage, splitStatedAnswer, type ParsedMessage } from "./parse-message";
import { buildQuestionReply } from "./question-reply";
import { declineWith, type TutorResult } from "./result";
import { reviewWork } from "./review-work";
import { mentionsSelfHarm } from "./safety";
import { buildTextWalkthrough } from "./walkthrough";
import { buildWalkthroughReply } from "./walkthrough-reply";

export interface TutorContext {
  readonly library: CourseLibrary;
  /** The thread's earlier replies, oldest first. */
  readonly history: readonly TutorReply[];
  readonly random: Random;
}

const MIN_WORD_PROBLEM_WORD_COUNT = 15;

export function answerProblem({ walkthrough, work }: ParsedMessage): TutorResult {
  if (walkthrough.steps.length === 0) {
    return declineWith(
      "There is nothing left to do there: it is already in its finished form.",
      walkthrough.topic.skillId,
    );
  }
  const review = reviewWork(walkthrough, work);
  return { reply: buildWalkthroughReply(review.walkthrough, review.opening) };
}

/** Answers about the course question, or the problem and lines of work, attached to `query`. */
function answerAttachment(query: TutorQuery, { library }: TutorContext): TutorResult | undefined {
  const question =
    query.questionId === undefined ? undefined : library.questionById(query.questionId);
  if (question) return { reply: buildQuestionReply(question, query, library) };
  if (!query.stem) return undefined;
  const outcome = buildTextWalkthrough(query.stem);
  return outcome.ok
    ? answerProblem({ walkthrough: outcome.value, work: query })
    : declineWith(outcome.message);
}

/** Reviews a bare "x = 2" as the student's answer to the thread's current problem. */
function answerBareResult(
  text: string,
  { history, library }: TutorContext,
): TutorResult | undefined {
  const previous = history[history.length - 1];
  if (previous?.kind !== "walkthrough" || !tryMath(() => parse(text)).ok) return undefined;
  const walkthrough = restoreWalkthrough(previous.topic, library);
  return walkthrough && answerProblem({ walkthrough, work: { answer: text } });
}

/** Answers a message that refers to the thread's current problem. */
function answerInThread(
  { text, step }: TutorQuery,
  { history, library, random }: TutorContext,
): TutorResult | undefined {
  const previous = history.filter(({ kind }) => kind !== "step-explanation").pop();
  if (!previous) return undefined;
  const followUp = parseFollowUp(text, step);
  if (followUp) return answerFollowUp(followUp, { previous, library, random });
  if (isAnswerRequest(text)) {
    return declineWith(
      "Try the last step first. If you're stuck, tap “Show me” under “Your turn”.",
    );
  }
  const { body, answer } = splitStatedAnswer(text);
  // Numbers before the stated answer belong to a new problem that failed to parse.
  const walkthrough =
    answer && !/\d/.test(body) ? restoreWalkthrough(previous.topic, library) : undefined;
  return walkthrough && answerProblem({ walkthrough, work: { answer } });
}

function answerConcept(
  { text }: TutorQuery,
  { library, random }: TutorContext,
): TutorResult | undefined {
  if (!text.trim() || !isConceptQuestion(text)) return undefined;
  const match = findConceptCard(library, text);
  return match && { reply: buildConceptReply(match, library, random) };
}

function findNearestSkill(text: string, library: CourseLibrary): SkillId | undefined {
  // A word problem's narrative matches lessons by accident.
  if (text.split(/\s+/).length >= MIN_WORD_PROBLEM_WORD_COUNT) return "linear-word-problems";
  return searchLessons(library, text.replace(/\b[a-z]\b/gi, ""))[0]?.skill.id;
}

function declineUnparsed(text: string, failure: Refusal, library: CourseLibrary): TutorResult {
  const hasMath = /[\d=<>^+]/.test(text);
  if (failure.fault === "empty" || (hasMath && failure.fault !== "unsupported"))
    return declineWith(failure.message);
  const message = hasMath
    ? "I'm not sure enough about that one to teach it. If you can write it as an equation, type that and I'll take it from there."
    : "I can only help with Algebra I. Type a problem from your homework, or ask about an idea, like “what is slope?”";
  return {
    ...declineWith(message, hasMath ? findNearestSkill(text, library) : undefined),
    isUnparsed: true,
  };
}

/** The tutor's entry point. It is pure, and uses only the algebra engine and the lessons. */
export function answerQuery(query: TutorQuery, context: TutorContext): TutorResult {
  if (mentionsSelfHarm(query.text)) return { refusal: { reason: "crisis" } };
  const message = parseMessage(query.text);
  if (message.ok) {
    const { steps, solution } = message.value.walkthrough;
    const isSolved = steps.length === 0 && solution?.problem.task === "solve";
    return (isSolved && answerBareResult(query.text, context)) || answerProblem(message.value);
  }
  if (isThanks(query.text))
    return declineWith("You're welcome! Type another problem whenever you're ready.");
  return (
    answerInThread(query, context) ??
    answerConcept(query, context) ??
    answerAttachment(query, context) ??
    declineUnparsed(query.text, message, context.library)
  );
}
