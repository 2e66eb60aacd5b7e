import { partition } from "es-toolkit/array";
import type { Attempt } from "../models/attempt";
import type { ChapterId, SkillId } from "../models/course";
import { skillOutline } from "../models/outline";
import type { TestResult } from "../models/progress";

export const TEST_SIZES = { sample: 1, chapter: 10, exam: 30 } as const;

/** More than one, because sets on two devices can overlap in time. */
const MAX_OPEN_SETS_PER_GROUP = 2;

interface SetTally {
  readonly setId: string;
  /** A device can resume one set of each group, however many other sets came after it. */
  readonly group: string;
  readonly answered: number;
  readonly correct: number;
}

export interface Scores {
  readonly openSets: readonly SetTally[];
  readonly timedBests: Readonly<Partial<Record<`${SkillId}/${number}`, number>>>;
  /** Only a test that was answered to its end has a result. */
  readonly chapterTests: Readonly<Partial<Record<ChapterId, TestResult>>>;
  readonly practiceExam: TestResult | null;
  /** The chapters whose free sample question has been graded. */
  readonly samplesTaken: readonly ChapterId[];
}

export const NO_SCORES: Scores = {
  openSets: [],
  timedBests: {},
  chapterTests: {},
  practiceExam: null,
  samplesTaken: [],
};

/** The most right answers in one round of this length, or 0 before the first. */
export function timedBest(scores: Scores, skillId: SkillId, seconds: number): number {
  return scores.timedBests[`${skillId}/${seconds}`] ?? 0;
}

function getSetGroup({ skillId, testKind }: Attempt): string {
  if (testKind === "exam") return "exam";
  return testKind ? `chapter-${skillOutline(skillId).chapterId}` : skillId;
}

function computeResults(scores: Scores, set: SetTally, attempt: Attempt): Partial<Scores> {
  const { day, skillId, testKind, timedSeconds } = attempt;
  if (timedSeconds !== undefined) {
    const best = Math.max(set.correct, timedBest(scores, skillId, timedSeconds));
    return { timedBests: { ...scores.timedBests, [`${skillId}/${timedSeconds}`]: best } };
  }
  if (!testKind || set.answered !== TEST_SIZES[testKind]) return {};

  const createResult = (earlier?: TestResult | null): TestResult => ({
    day,
    questions: set.answered,
    latest: set.correct,
    best: Math.max(set.correct, earlier?.best ?? 0),
  });
  if (testKind === "exam") return { practiceExam: createResult(scores.practiceExam) };
  const { chapterId } = skillOutline(skillId);
  const { chapterTests } = scores;
  return { chapterTests: { ...chapterTests, [chapterId]: createResult(chapterTests[chapterId]) } };
}

export function updateScores(scores: Scores, attempt: Attempt): Scores {
  const { correct, setId, skillId, testKind } = attempt;
  if (testKind === "sample") {
    const taken = new Set(scores.samplesTaken).add(skillOutline(skillId).chapterId);
    return { ...scores, samplesTaken: Array.from(taken) };
  }
  if (!setId) return scores;

  const previous = scores.openSets.find((set) => set.setId === setId);
  const set = {
    setId,
    group: getSetGroup(attempt),
    answered: (previous?.answered ?? 0) + 1,
    correct: (previous?.correct ?? 0) + Number(correct),
  };
  const [sameGroup, otherGroups] = partition(
    scores.openSets.filter((other) => other !== previous),
    ({ group }) => group === set.group,
  );
  const openSets = [set, ...sameGroup.slice(0, MAX_OPEN_SETS_PER_GROUP - 1), ...otherGroups];
  return { ...scores, ...computeResults(scores, set, attempt), openSets };
}
