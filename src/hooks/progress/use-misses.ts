import { questionById } from "../../content/catalog";
import { isMistakeId, type MistakeId } from "../../domain/algebra/mistakes/catalog";
import { recurringMistakes } from "../../domain/learning/misses";
import type { MissedQuestion } from "../../domain/models/progress";
import { useProgress } from "../use-record";

const RECENT_MISS_COUNT = 8;

interface Misses {
  readonly recent: readonly MissedQuestion[];
  readonly recurring: readonly { readonly id: MistakeId; readonly count: number }[];
}

/** Leaves out the questions and mistakes that this version of the course does not have. */
export function useMisses(): Misses {
  const { misses, today } = useProgress();
  return {
    recent: misses.slice(0, RECENT_MISS_COUNT).flatMap((miss) => {
      const question = questionById(miss.questionId);
      return question ? { ...miss, question } : [];
    }),
    recurring: recurringMistakes(misses, today).flatMap(({ mistakeId, misses: occurrences }) =>
      isMistakeId(mistakeId) ? { id: mistakeId, count: occurrences.length } : [],
    ),
  };
}
