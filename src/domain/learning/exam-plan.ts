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

const LONGEST_DAY = 60;
const SHORTEST_SET = 4;
/** Misses and their reviews are taken to add half to the shortest way to mastery. */
const ALLOWANCE_FOR_MISSES = 1.5;

export type PracticeReason = "weak" | "new" | "confirm" | "refresh";

interface Countable {
  readonly questions: number;
  readonly answered: number;
}

export type PlanItem = { readonly done: boolean } & (
  | ({ readonly kind: "review" } & Countable)
  | { readonly kind: "lesson"; readonly skillId: SkillId }
  | ({
      readonly kind: "practice";
      readonly skillId: SkillId;
      readonly reason: PracticeReason;
    } & Countable)
);

export interface ExamPlan {
  /** 0 on the day of the exam, and negative after it. */
  readonly daysLeft: number;
  readonly skillsLeft: number;
  readonly questionsPerDay: number;
  /** An estimate, at that many questions a day. */
  readonly daysNeeded: number;
  readonly tooShort: boolean;
  readonly items: readonly PlanItem[];
}

interface Target {
  readonly skill: SkillProgress;
  readonly reason: PracticeReason;
}

/** The exam's skills in the order in which they deserve her time. */
function targetsOf(exam: Exam, { dayLog }: Progress): Target[] {
  const { belowMastery, unconfirmed, ready } = getReadiness(dayLog.skillsAtStart, exam.chapterIds);
  const because = (reason: PracticeReason, skills: readonly SkillProgress[]): Target[] =>
    skills.map((skill) => ({ skill, reason }));
  return [
    ...because(
      "weak",
      belowMastery.filter((skill) => skill.attempts > 0),
    ),
    ...because(
      "new",
      belowMastery.filter((skill) => skill.attempts === 0),
    ),
    ...because("confirm", unconfirmed),
    ...because("refresh", [...ready].sort(stalestFirst)),
  ];
}

function ticked(questions: number, answeredToday = 0): Countable & { done: boolean } {
  return {
    questions,
    answered: Math.min(answeredToday, questions),
    done: answeredToday >= questions,
  };
}

function itemsOf(
  targets: readonly Target[],
  budget: number,
  { dayLog, skills }: Progress,
): PlanItem[] {
  const reviews = Math.min(dayLog.reviewsDueAtStart, SET_SIZE);
  const items: PlanItem[] =
    reviews > 0 ? [{ kind: "review", ...ticked(reviews, dayLog.reviewed) }] : [];
  let left = budget - reviews;
  for (const { skill, reason } of targets) {
    // A new skill is only begun when a whole set of it fits.
    if (left < (reason === "new" ? SET_SIZE : SHORTEST_SET)) continue;
    const { skillId } = skill;
    const wanted = isPassed(skill) ? SHORTEST_SET : Math.max(answersToMaster(skill), SHORTEST_SET);
    const questions = Math.min(wanted, left);
    if (reason === "new" && !skill.lessonDone) {
      items.push({ kind: "lesson", skillId, done: skills[skillId].lessonDone });
    }
    items.push({
      kind: "practice",
      skillId,
      reason,
      ...ticked(questions, dayLog.practiced[skillId]),
    });
    left -= questions;
  }
  return items;
}

/**
 * Today's plan: reviews, then the weakest skills, then the next lessons. It is drawn from where the
 * day began, so answering ticks its items off and never reshuffles them.
 */
export function buildExamPlan(exam: Exam, progress: Progress, allowances: Allowances): ExamPlan {
  const daysLeft = daysBetween(progress.today, exam.date);
  const targets = targetsOf(exam, progress);
  const shortestWay = targets
    .filter(({ skill }) => !isPassed(skill))
    .reduce((total, { skill }) => total + answersToMaster(skill), 0);
  const needed = shortestWay * ALLOWANCE_FOR_MISSES;
  const pace = Math.max(Math.ceil(needed / Math.max(daysLeft, 1)), FREE.practicePerDay);
  const questionsPerDay = Math.min(pace, allowances.practicePerDay, LONGEST_DAY);
  const daysNeeded = Math.ceil(needed / questionsPerDay);

  // The day of the exam is for warming up, not for anything new.
  const items =
    daysLeft === 0
      ? itemsOf(
          targets.filter(({ reason }) => reason !== "new"),
          SET_SIZE,
          progress,
        )
      : itemsOf(targets, questionsPerDay, progress);

  return {
    daysLeft,
    skillsLeft: listSkills(progress.skills, exam.chapterIds).filter((skill) => !isPassed(skill))
      .length,
    questionsPerDay,
    daysNeeded,
    tooShort: daysLeft > 0 && daysNeeded > daysLeft,
    items: daysLeft < 0 ? [] : items,
  };
}
