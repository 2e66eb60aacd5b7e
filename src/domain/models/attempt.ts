import * as v from "valibot";
import { SKILL_IDS } from "./course";
import { dayKeySchema } from "./day";

export const ATTEMPT_MODES = [
  "placement",
  "drill",
  "timed",
  "review",
  "test",
  "lessonCheck",
] as const;
export const TEST_KINDS = ["sample", "chapter", "exam"] as const;
export const MAX_ANSWER_LENGTH = 500;

const id = v.pipe(v.string(), v.nonEmpty(), v.maxLength(120));
const count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const skillId = v.picklist(SKILL_IDS);

/** An attempt holds all that the fold needs, so a content edit never rewrites history. */
export const attemptSchema = v.object({
  id,
  questionId: id,
  skillId,
  mode: v.picklist(ATTEMPT_MODES),
  answer: v.pipe(v.string(), v.maxLength(MAX_ANSWER_LENGTH)),
  correct: v.boolean(),
  hintsUsed: v.pipe(count, v.maxValue(2)),
  /** The steps or the tutor were opened before submitting. */
  usedSteps: v.boolean(),
  ms: count,
  /** Milliseconds since the epoch, by the device's clock. */
  at: count,
  /** The local day when it was answered, never recomputed. */
  day: dayKeySchema,
  /** The sort key of the fold, from `getNextOrder`. It exceeds every order that its device knew. */
  order: count,
  /** How many resets its device knew of. */
  resetCount: count,
  /** The `questionId` of the review item that it reviews. */
  reviewOf: v.optional(id),
  /** Shared by the answers of one timed round or test. */
  setId: v.optional(id),
  testKind: v.optional(v.picklist(TEST_KINDS)),
  /** The length of its timed round. */
  timedSeconds: v.optional(count),
  /** The skills that a right placement answer places. */
  placedSkillIds: v.optional(v.pipe(v.array(skillId), v.maxLength(SKILL_IDS.length), v.readonly())),
  /** The named mistake that reproduces a wrong answer. */
  mistakeId: v.optional(id),
});

export type Attempt = Readonly<v.InferOutput<typeof attemptSchema>>;
export type AttemptMode = Attempt["mode"];
export type TestKind = (typeof TEST_KINDS)[number];
