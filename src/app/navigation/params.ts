import * as v from "valibot";
import { SKILL_IDS } from "../../domain/models/course";
import { dayKeySchema } from "../../domain/models/day";
import { CHAPTERS } from "../../domain/models/outline";

const LONGEST_SET = 100;

const text = v.optional(v.string());
const skillId = v.picklist(SKILL_IDS);
const chapterId = v.picklist(CHAPTERS.map(({ id }) => id));
const count = v.optional(v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(LONGEST_SET)));

/** Params can come from a typed or outdated link, so they are schemas and not only types. */
const PARAMS = {
  Skill: v.object({ skillId }),
  Lesson: v.object({ skillId }),
  Practice: v.variant("set", [
    v.object({ set: v.literal("drill"), skillId, count }),
    v.object({ set: v.literal("timed"), skillId }),
    v.object({ set: v.literal("review"), count }),
    v.object({ set: v.literal("test"), chapterId }),
    v.object({ set: v.literal("mistake"), mistakeId: v.string() }),
    v.object({ set: v.picklist(["mixed", "gap"]) }),
    v.object({ set: v.literal("exam") }),
  ]),
  /** `work` holds the learner's lines, one to a line of text. */
  Tutor: v.optional(v.object({ questionId: text, answer: text, work: text, threadId: text })),
  CheckWork: v.optional(v.object({ problem: text })),
  WeeklyReport: v.optional(v.object({ weekStart: v.optional(dayKeySchema) })),
};

export type ParamsOf<Name extends keyof typeof PARAMS> = v.InferOutput<(typeof PARAMS)[Name]>;

export function hasValidParams(route: { name: string; params?: object }): boolean {
  const schemas: Partial<Record<string, v.GenericSchema>> = PARAMS;
  const schema = schemas[route.name];
  return !schema || v.is(schema, route.params);
}
