import { sortBy } from "es-toolkit/array";
import { sum } from "es-toolkit/math";
import type { Attempt } from "../models/attempt";
import { SKILL_IDS, type SkillId } from "../models/course";
import type { DayKey } from "../models/day";
import type { SkillProgress, SkillState, SkillTable } from "../models/progress";
import type { ReportRow, WeeklyReport } from "../models/report";
import { WEEK_DAYS, weekdayOf, weekStartOf } from "./days";
import { isGraded, isPassed } from "./mastery";

const WEEKS_KEPT = 12;
const CHART_WEEKS = 8;

interface SkillTally extends ReportRow {
  readonly stateBefore: SkillState;
  readonly stateAfter: SkillState;
}

export interface WeekTally {
  readonly weekStart: DayKey;
  /** Graded questions on each day, from Monday. */
  readonly questionsByDay: readonly number[];
  readonly skills: Readonly<Partial<Record<SkillId, SkillTally>>>;
  /** The course's mean mastery before the week's first attempt. */
  readonly initialMastery: number;
}

export interface ChartPoint {
  readonly weekStart: DayKey;
  /** The mean mastery of all skills at the end of the week. */
  readonly mastery: number;
  readonly questions: number;
}

function computeCourseMastery(skills: SkillTable): number {
  return Math.round(sum(SKILL_IDS.map((id) => skills[id].mastery)) / SKILL_IDS.length);
}

export function tallyOfWeek(weeks: readonly WeekTally[], weekStart: DayKey): WeekTally {
  return (
    weeks.find((week) => week.weekStart === weekStart) ?? {
      weekStart,
      questionsByDay: new Array<number>(WEEK_DAYS).fill(0),
      skills: {},
      initialMastery: 0,
    }
  );
}

function countAnswer(
  week: WeekTally,
  attempt: Attempt,
  before: SkillProgress,
  after: SkillProgress,
): WeekTally {
  const weekday = weekdayOf(attempt.day);
  const known = week.skills[attempt.skillId];
  const tally: SkillTally = {
    skillId: attempt.skillId,
    questions: (known?.questions ?? 0) + 1,
    correct: (known?.correct ?? 0) + Number(attempt.correct),
    masteryBefore: known?.masteryBefore ?? before.mastery,
    masteryAfter: after.mastery,
    stateBefore: known?.stateBefore ?? before.state,
    stateAfter: after.state,
  };
  return {
    ...week,
    questionsByDay: week.questionsByDay.map((count, day) => count + Number(day === weekday)),
    skills: { ...week.skills, [attempt.skillId]: tally },
  };
}

/** Keeps the weeks worked in most recently, not the latest dates, which a wrong clock could fill. */
export function updateWeeks(
  weeks: readonly WeekTally[],
  attempt: Attempt,
  before: SkillTable,
  after: SkillTable,
): WeekTally[] {
  const week = tallyOfWeek(weeks, weekStartOf(attempt.day));
  const counted = isGraded(attempt.mode)
    ? countAnswer(week, attempt, before[attempt.skillId], after[attempt.skillId])
    : week;
  const others = weeks.filter((other) => other !== week).slice(0, WEEKS_KEPT - 1);
  const initialMastery = weeks.includes(week) ? week.initialMastery : computeCourseMastery(before);
  return [{ ...counted, initialMastery }, ...others];
}

/**
 * The last eight weeks, oldest first. A week ends at the mastery with which the next active week
 * began, so attempts that a wrong clock dated outside the chart do not distort it.
 */
export function masteryChart(
  weeks: readonly WeekTally[],
  skills: SkillTable,
  today: DayKey,
): ChartPoint[] {
  const activeWeeks = sortBy(
    weeks.filter(({ weekStart }) => weekStart <= today),
    ["weekStart"],
  );
  return Array.from({ length: CHART_WEEKS }, (_, index) => {
    const weekStart = weekStartOf(today, index + 1 - CHART_WEEKS);
    const nextActiveWeek = activeWeeks.find((week) => week.weekStart > weekStart);
    return {
      weekStart,
      mastery: nextActiveWeek?.initialMastery ?? computeCourseMastery(skills),
      questions: sum(tallyOfWeek(weeks, weekStart).questionsByDay),
    };
  });
}

/** A skill counts as mastered or slipped by where the week left it, against where it began. */
export function reportOfWeek({ weekStart, questionsByDay, skills }: WeekTally): WeeklyReport {
  const tallies = SKILL_IDS.flatMap((id) => skills[id] ?? []);
  const questionsDone = sum(questionsByDay);
  const skillsWhere = (test: (tally: SkillTally) => boolean): SkillId[] =>
    tallies.filter(test).map((tally) => tally.skillId);
  return {
    weekStart,
    questionsDone,
    accuracy: questionsDone && sum(tallies.map((tally) => tally.correct)) / questionsDone,
    daysPracticed: questionsByDay.filter((count) => count > 0).length,
    skillsMastered: skillsWhere(
      ({ stateBefore, stateAfter }) => stateBefore !== "mastered" && stateAfter === "mastered",
    ),
    skillsSlipped: skillsWhere(
      ({ stateBefore, stateAfter }) =>
        isPassed({ state: stateBefore }) && stateAfter === "learning",
    ),
    rows: tallies.map(({ stateBefore, stateAfter, ...row }) => row),
  };
}
