import * as v from "valibot";
import { examSchema } from "./exam";
import { CHAPTERS } from "./outline";

/** The version of what is stored, on the device and in Firestore. See docs/data.md to raise it. */
export const FORMAT_VERSION = 1;

export const GRADE_LEVELS = [7, 8, 9, 10, 11, 12] as const;

/** The fields of the Learner document that the learner chooses. */
export const learnerSchema = v.object({
  gradeLevel: v.nullable(v.picklist(GRADE_LEVELS)),
  startChapter: v.picklist(CHAPTERS.map((chapter) => chapter.id)),
  exam: v.fallback(v.nullable(examSchema), null),
});

export type Learner = Readonly<v.InferOutput<typeof learnerSchema>>;

export const NEW_LEARNER: Learner = { gradeLevel: null, startChapter: 1, exam: null };
