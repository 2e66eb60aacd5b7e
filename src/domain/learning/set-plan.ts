import type { AttemptMode, TestKind } from "../models/attempt";
import type { ChapterId, Difficulty, SkillId } from "../models/course";
import { CHAPTERS, skillsOfChapter } from "../models/outline";
import type { SkillProgress, SkillTable } from "../models/progress";
import { Random } from "../random";
import { toDayNumber } from "./days";
import { examSkills } from "./exam-weights";
import type { Progress } from "./progress";
import { preferring } from "./question-source";
import { selectGapSkills } from "./readiness";
import { TEST_SIZES } from "./scores";
import { listSkills, stalestFirst } from "./skills";

export const SET_SIZE = 8;
const MIXED_SIZE = 10;
const GAP_SIZE = 12;

export type SetRequest =
  | { readonly set: "drill"; readonly skillId: SkillId; readonly count?: number }
  | { readonly set: "timed"; readonly skillId: SkillId }
  | { readonly set: "review"; readonly count?: number }
  | { readonly set: "test" | "sample"; readonly chapterId: ChapterId }
  | { readonly set: "mixed" }
  | { readonly set: "mistake"; readonly mistakeId: string }
  | { readonly set: "gap" | "exam"; readonly chapterIds?: readonly ChapterId[] };

/** What one question of a set has to be. */
export interface Slot {
  readonly skillId: SkillId;
  /** Left out, it follows the skill's mastery at the time. */
  readonly difficulty?: Difficulty;
  /** A question to ask again: as it was, or with new numbers. */
  readonly after?: { readonly questionId: string; readonly sameNumbers: boolean };
  /** The mistake to give practice against. */
  readonly mistakeId?: string;
}

/** Plain JSON, so that an interrupted set can be stored and resumed. */
export interface SetPlan {
  readonly mode: Extract<AttemptMode, "drill" | "timed" | "review" | "test">;
  readonly testKind?: TestKind;
  /** Null for a timed round, which only the clock ends. */
  readonly size: number | null;
  /** Taken in turn, and again from the first when the set is longer. */
  readonly slots: readonly Slot[];
  readonly seed: number;
}

const slotsFor = (skills: readonly SkillProgress[]): Slot[] =>
  skills.map(({ skillId }) => ({ skillId }));

/** Tests are half ordinary homework and half exam level. */
function testSlots(skillIds: readonly SkillId[], isHard: (index: number) => boolean): Slot[] {
  return skillIds.map((skillId, index) => ({ skillId, difficulty: isHard(index) ? 3 : 2 }));
}

function chapterTestSlots(chapterId: ChapterId): Slot[] {
  const skillIds = skillsOfChapter(chapterId).map(({ id }) => id);
  const size = TEST_SIZES.chapter;
  const inTurn = new Array<SkillId[]>(size).fill(skillIds).flat().slice(0, size);
  return testSlots(inTurn, (index) => index >= size / 2);
}

/** The longest overdue come first. */
function reviewSlots({ dueReviews }: Progress, count: number): Slot[] {
  return dueReviews
    .map((item, index) => ({ item, index, due: toDayNumber(item.dueDay) }))
    .sort((a, b) => a.due - b.due || a.index - b.index)
    .slice(0, count)
    .map(({ item: { skillId, questionId, reviewed } }) => ({
      skillId,
      after: { questionId, sameNumbers: !reviewed },
    }));
}

/** The started skills, least recently practiced first. */
function mixedSkills(skills: SkillTable): SkillProgress[] {
  const open = listSkills(skills).filter(({ state }) => state !== "locked");
  return [...preferring(open, ({ state }) => state !== "new")]
    .sort(stalestFirst)
    .slice(0, MIXED_SIZE);
}

/** Alternates the questions missed with `mistakeId`, renumbered, with other templates that list it. */
function mistakeSlots({ misses }: Progress, mistakeId: string): Slot[] {
  return misses
    .filter((miss) => miss.mistakeId === mistakeId)
    .flatMap(({ skillId, questionId }): Slot[] => [
      { skillId, after: { questionId, sameNumbers: false } },
      { skillId, mistakeId },
    ]);
}

export function planSet(request: SetRequest, progress: Progress, seed: number): SetPlan {
  const random = new Random(seed);
  const plan = (mode: SetPlan["mode"], slots: Slot[], size = slots.length): SetPlan => ({
    mode,
    size: slots.length > 0 ? size : 0,
    slots,
    seed,
  });

  switch (request.set) {
    case "drill":
      return plan("drill", [{ skillId: request.skillId }], request.count ?? SET_SIZE);
    case "timed":
      return { ...plan("timed", [{ skillId: request.skillId }]), size: null };
    case "review":
      return plan("review", reviewSlots(progress, request.count ?? SET_SIZE));
    case "mixed":
      return plan("drill", slotsFor(random.shuffle(mixedSkills(progress.skills))), MIXED_SIZE);
    case "gap":
      return plan(
        "drill",
        slotsFor(selectGapSkills(progress.skills, request.chapterIds)),
        GAP_SIZE,
      );
    case "mistake":
      return plan("drill", mistakeSlots(progress, request.mistakeId), SET_SIZE);
    case "test":
      return { ...plan("test", chapterTestSlots(request.chapterId)), testKind: "chapter" };
    case "sample": {
      // The chapter is the seed, so every learner gets the same question every time.
      const sample = plan("test", chapterTestSlots(request.chapterId), TEST_SIZES.sample);
      return { ...sample, testKind: "sample", seed: request.chapterId };
    }
    case "exam": {
      const chapterIds = request.chapterIds ?? CHAPTERS.map(({ id }) => id);
      const skillIds = examSkills(TEST_SIZES.exam, chapterIds, random);
      const slots = testSlots(skillIds, (index) => (index + seed) % 2 === 0);
      return { ...plan("test", random.shuffle(slots)), testKind: "exam" };
    }
  }
}
