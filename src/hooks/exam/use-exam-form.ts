import { valibotResolver } from "@hookform/resolvers/valibot";
import { useForm, useWatch, type UseFormReturn } from "react-hook-form";
import * as v from "valibot";
import { shiftDay } from "../../domain/learning/days";
import type { ExamPlan } from "../../domain/learning/exam-plan";
import type { DayKey } from "../../domain/models/day";
import { examSchema, type Exam } from "../../domain/models/exam";
import { CHAPTERS } from "../../domain/models/outline";
import { useToday } from "../use-today";
import { useExamPlan } from "./use-exam-plan";

const MAX_DAYS_AHEAD = 365;

interface ExamForm extends Pick<UseFormReturn<Exam>, "control" | "handleSubmit"> {
  readonly dateRange: { readonly min: DayKey; readonly max: DayKey };
  /** The plan that saving would give, while the form is valid. */
  readonly preview: ExamPlan | undefined;
}

export function useExamForm(savedExam: Exam | null): ExamForm {
  const today = useToday();
  const dateRange = { min: today, max: shiftDay(today, MAX_DAYS_AHEAD) };
  const schema = v.object({
    ...examSchema.entries,
    date: v.pipe(
      v.string(),
      v.isoDate("Choose the date of your exam."),
      v.minValue(dateRange.min, "That date has passed. Choose today or a later day."),
      v.maxValue(dateRange.max, "Choose a date within a year."),
    ),
  });
  const { control, handleSubmit } = useForm<Exam>({
    resolver: valibotResolver(schema),
    defaultValues: {
      date: savedExam && savedExam.date >= today ? savedExam.date : "",
      chapterIds: savedExam?.chapterIds ?? CHAPTERS.map(({ id }) => id),
    },
  });
  const values = useWatch({ control });
  const preview = useExamPlan(v.is(schema, values) ? values : null);
  return { control, handleSubmit, dateRange, preview };
}
