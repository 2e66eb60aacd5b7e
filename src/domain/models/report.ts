import * as v from "valibot";
import { SKILL_IDS } from "./course";
import { dayKeySchema } from "./day";

const skillId = v.picklist(SKILL_IDS);

const reportRowSchema = v.object({
  skillId,
  questions: v.number(),
  correct: v.number(),
  masteryBefore: v.number(),
  masteryAfter: v.number(),
});

export const weeklyReportSchema = v.object({
  /** A Monday. */
  weekStart: dayKeySchema,
  questionsDone: v.number(),
  /** From 0 to 1, and 0 for a week without practice. */
  accuracy: v.number(),
  daysPracticed: v.number(),
  skillsMastered: v.array(skillId),
  skillsSlipped: v.array(skillId),
  /** The skills that were practised, in course order. */
  rows: v.array(reportRowSchema),
});

export type ReportRow = Readonly<v.InferOutput<typeof reportRowSchema>>;
export type WeeklyReport = Readonly<v.InferOutput<typeof weeklyReportSchema>>;
