import { buildExamPlan, type ExamPlan } from "../../domain/learning/exam-plan";
import type { Exam } from "../../domain/models/exam";
import { useAllowances, useProgress } from "../use-record";

export function useExamPlan(exam: Exam | null): ExamPlan | undefined {
  const progress = useProgress();
  const allowances = useAllowances();
  return exam ? buildExamPlan(exam, progress, allowances) : undefined;
}
