import { sumBy } from "es-toolkit/math";
import type { SkillId } from "../models/course";
import type { Exam } from "../models/exam";
import type { SkillProgress } from "../models/progress";
import { daysBetween } from "./days";
import { answersToMaster, isPassed } from "./mastery";
import type { Progress } from "./progress";
import { getReadiness } from "./readiness";
import { SET_SIZE } from "./set-plan";
import { listSkills, stalestFirst } from "./skills";
import { FREE, type Allowances } from "./tier";

const MAX_QUESTIONS_PER_DAY = 60;
const MIN_SET_SIZE = 4;
/**
 * Questions needed per question of an error-free run. Misses and their reviews make up the
 * difference; the value is fitted to a simulated learner with 85% accuracy.
 */
const WORKLOAD_FACTOR = 2.5;

export type PracticeReason = "weak" | "new" | "confirm" | "refresh";

interface QuestionQuota {
  readonly questions: number;
  readonly answered: number;
  readonly done: boolean;
}

export type PlanItem =
  | ({ readonly kind: "review" } & QuestionQuota)
  | { readonly kind: "lesson"; readonly skillId: SkillId; readonly done: boolean }
  | ({
      readonly kind: "practice";
      readonly skillId: SkillId;
      readonly reason: PracticeReason;
    } & QuestionQuota);

export interface ExamPlan {
  /** 0 on the day of the exam, and negative after it. */
  readonly daysLeft: number;
  readonly skillsLeft: number;
  readonly questionsPerDay: number;
  /** An estimate at `questionsPerDay`, today included. */
  readonly daysNeeded: number;
  readonly tooShort: boolean;
  readonly items: readonly PlanItem[];
}

interface Target {
  readonly skill: SkillProgress;
  readonly reason: PracticeReason;
}

/** The exam's skills in priority order. */
function listTargets(exam: Exam, { dayLog }: Progress): Target[] {
  const { belowMastery, unconfirmed, ready } = getReadiness(dayLog.skillsAtStart, exam.chapterIds);
  const practiced = belowMastery.filter((skill) => skill.attempts > 0);
  const unpracticed = belowMastery.filter((skill) => skill.attempts === 0);
  const toTargets = (reason: PracticeReason, skills: readonly SkillProgress[]): Target[] =>
    skills.map((skill) => ({ skill, reason }));
  return [
    ...toTargets("weak", practiced),
    ...toTargets("new", unpracticed),
    ...toTargets("confirm", unconfirmed),
    ...toTargets("refresh", [...ready].sort(stalestFirst)),
  ];
}

function createQuota(questions: number, answeredToday = 0): QuestionQuota {
  return {
    questions,
    answered: Math.min(answeredToday, questions),
    done: answeredToday >= questions,
  };
}

function buildItems(targets: readonly Target[], budget: number, progress: Progress): PlanItem[] {
  const { dayLog, dueReviews, skills } = progress;
  // Missing a due question again in a drill postpones it, which lowers today's review count.
  const availableReviews = Math.min(dayLog.reviewsDueAtStart, dayLog.reviewed + dueReviews.length);
  const reviewCount = Math.min(availableReviews, SET_SIZE);
  const items: PlanItem[] =
    reviewCount > 0 ? [{ kind: "review", ...createQuota(reviewCount, dayLog.reviewed) }] : [];

  let remainingBudget = budget - reviewCount;
  for (const { skill, reason } of targets) {
    // A new skill starts only when a full set fits.
    if (remainingBudget < (reason === "new" ? SET_SIZE : MIN_SET_SIZE)) continue;
    const { skillId } = skill;
    const setSize = isPassed(skill) ? MIN_SET_SIZE : Math.max(answersToMaster(skill), MIN_SET_SIZE);
    const quota = createQuota(Math.min(setSize, remainingBudget), dayLog.practiced[skillId]);
    if (reason === "new" && !skill.lessonDone) {
      items.push({ kind: "lesson", skillId, done: skills[skillId].lessonDone });
    }
    items.push({ kind: "practice", skillId, reason, ...quota });
    remainingBudget -= quota.questions;
  }
  return items;
}

/**
 * Today's plan: reviews, then the weakest skills, then the next lessons. It is computed from the
 * state at the start of the day, so answers complete items and never reorder them.
 */
export function buildExamPlan(exam: Exam, progress: Progress, allowances: Allowances): ExamPlan {
  const daysLeft = daysBetween(progress.today, exam.date);
  const targets = listTargets(exam, progress);
  const minAnswers = sumBy(targets, ({ skill }) => (isPassed(skill) ? 0 : answersToMaster(skill)));
  const workload = minAnswers * WORKLOAD_FACTOR;
  const requiredRate = Math.max(Math.ceil(workload / Math.max(daysLeft, 1)), FREE.practicePerDay);
  const questionsPerDay = Math.min(requiredRate, allowances.practicePerDay, MAX_QUESTIONS_PER_DAY);
  const daysNeeded = Math.ceil(workload / questionsPerDay);

  // Exam day gets one short set and no new skills.
  const knownTargets = targets.filter(({ reason }) => reason !== "new");
  const items =
    daysLeft === 0
      ? buildItems(knownTargets, SET_SIZE, progress)
      : buildItems(targets, questionsPerDay, progress);

  const examSkills = listSkills(progress.skills, exam.chapterIds);
  return {
    daysLeft,
    skillsLeft: examSkills.filter((skill) => !isPassed(skill)).length,
    questionsPerDay,
    daysNeeded,
    tooShort: daysLeft > 0 && daysNeeded > daysLeft,
    items: daysLeft < 0 ? [] : items,
  };
}

export function countUnansweredQuestions(item: PlanItem): number {
  return item.kind === "lesson" ? 0 : item.questions - item.answered;
}
