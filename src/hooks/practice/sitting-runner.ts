import { memoize } from "es-toolkit/function";
import * as catalog from "../../content/catalog";
import { nextQuestion } from "../../domain/learning/next-question";
import { planSet, type SetRequest } from "../../domain/learning/set-plan";
import type { Question } from "../../domain/models/course";
import {
  currentTurn,
  poseQuestion,
  shouldResume,
  type Sitting,
} from "../../domain/practice/sitting";
import type { Answered } from "../../domain/practice/summary";
import type { AppServices } from "../../services/services";
import { freshSeed } from "./fresh-seed";

export interface SittingRunner {
  /** Goes on with the stored sitting where that is right, and otherwise starts a new one. */
  readonly open: (stored?: Sitting) => Sitting;
  /** Moves past an answered question. */
  readonly advance: (sitting: Sitting) => Sitting;
  readonly questionOf: (questionId: string) => Question | undefined;
  readonly answersOf: (turns: Sitting["turns"]) => Answered[];
}

/** Joins a sitting, which holds only ids, to the catalog and to the learner's current progress. */
export function createSittingRunner(
  request: SetRequest,
  { today, newId }: Pick<AppServices, "today" | "newId">,
): SittingRunner {
  const questionOf = memoize(catalog.questionById);

  const answersOf: SittingRunner["answersOf"] = (turns) =>
    turns.flatMap(({ questionId, result }) => {
      const question = questionOf(questionId);
      return question && result ? { question, ...result } : [];
    });

  const poseNext = (sitting: Sitting): Sitting => {
    const asked = answersOf(sitting.turns).map(({ question }) => question);
    return poseQuestion(
      sitting,
      nextQuestion(sitting.plan, asked, today.get().progress.skills, catalog),
    );
  };

  const advance = (sitting: Sitting): Sitting =>
    currentTurn(sitting)?.result ? poseNext(sitting) : sitting;

  const open = (stored?: Sitting): Sitting => {
    const { day, progress } = today.get();
    const plan = planSet(request, progress, freshSeed());
    // An update of the app may have removed a template.
    const intact = stored?.turns.every(({ questionId }) => questionOf(questionId));
    if (stored && intact && shouldResume(stored, plan, day)) return advance(stored);
    return poseNext({ id: newId(), day, plan, turns: [], over: false });
  };

  return { open, advance, questionOf, answersOf };
}
