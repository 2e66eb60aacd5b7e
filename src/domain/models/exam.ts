import * as v from "valibot";
import { dayKeySchema } from "./day";
import { CHAPTERS } from "./outline";

/** The test that a learner is preparing for. */
export const examSchema = v.object({
  date: dayKeySchema,
  chapterIds: v.pipe(
    v.array(v.picklist(CHAPTERS.map((chapter) => chapter.id))),
    v.nonEmpty("Choose at least one chapter."),
    v.maxLength(CHAPTERS.length),
  ),
});

export type Exam = Readonly<v.InferOutput<typeof examSchema>>;
