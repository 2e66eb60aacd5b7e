import type { Question, SkillId } from "./course";
import type { DayKey } from "./day";

export type SkillState = "locked" | "new" | "learning" | "mastered" | "placed";

export interface SkillProgress {
  readonly skillId: SkillId;
  /** An integer from 0 to 100. */
  readonly mastery: number;
  readonly state: SkillState;
  /** Mastered or placed at some time, which unlocks the skills that need it for good. */
  readonly everPassed: boolean;
  readonly lessonDone: boolean;
  /** Graded attempts, and how many of them were right. */
  readonly attempts: number;
  readonly correct: number;
  readonly lastPracticedAt: number | null;
}

export type SkillTable = Readonly<Record<SkillId, SkillProgress>>;

export interface ReviewItem {
  /** The question that was missed. */
  readonly questionId: string;
  readonly skillId: SkillId;
  /** It falls due at the local midnight that starts this day. */
  readonly dueDay: DayKey;
  readonly answeredDay: DayKey;
  readonly intervalDays: number;
  /** From 1.3 to 2.5, in whole tenths. */
  readonly ease: number;
  readonly lapses: number;
  /** Once it has been reviewed, it comes back with new numbers. */
  readonly reviewed: boolean;
}

export interface Streak {
  readonly current: number;
  readonly best: number;
  readonly lastActiveDate: DayKey | null;
  readonly freezesAvailable: number;
  /** The most recent ones, oldest first. */
  readonly freezeUsedDates: readonly DayKey[];
}

export interface Miss {
  readonly questionId: string;
  readonly skillId: SkillId;
  readonly answer: string;
  readonly day: DayKey;
  readonly mistakeId?: string;
}

export interface MissedQuestion extends Miss {
  readonly question: Question;
}

export interface TestResult {
  readonly day: DayKey;
  readonly questions: number;
  /** Right answers in the latest finished sitting, and in the best one. */
  readonly latest: number;
  readonly best: number;
}
