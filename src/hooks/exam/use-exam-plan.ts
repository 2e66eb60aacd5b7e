import { buildExamPlan, type ExamPlan } from "../../domain/learning/exam-plan";
import type { ChapterId } from "../../domain/models/course";
import type { Exam } from "../../domain/models/exam";
import { useAllowances, useLearner, useProgress } from "../use-record";
import { useToday } from "../use-today";

export function useExamPlan(exam: Exam | null): ExamPlan | undefined {
  const progress = useProgress();
  const allowances = useAllowances();
  return exam ? buildExamPlan(exam, progress, allowances) : undefined;
}

/** The chapters of the upcoming exam, or undefined when none is set or its date has passed. */
export function useExamChapterIds(): readonly ChapterId[] | undefined {
  const { exam } = useLearner();
  const today = useToday();
  return exam && exam.date >= today ? exam.chapterIds : undefined;
}
