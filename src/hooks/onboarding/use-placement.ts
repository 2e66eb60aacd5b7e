import { useEffect, useState } from "react";
import * as v from "valibot";
import * as catalog from "../../content/catalog";
import {
  nextPlacementQuestion,
  placementResult,
  type PlacementResult,
} from "../../domain/learning/placement";
import type { Question } from "../../domain/models/course";
import type { Submission } from "../../domain/practice/submission";
import { createSeed } from "../practice/create-seed";
import { useServices } from "../services-context";
import { useDraft } from "../use-draft";
import { useLearner } from "../use-record";

const placementSchema = v.object({ seed: v.number(), results: v.array(v.boolean()) });

const SKIPPED: Submission = { answer: "", correct: false, ms: 0 };

type Placement =
  | { readonly stage: "loading" }
  | {
      readonly stage: "asking";
      readonly question: Question;
      readonly answeredCount: number;
      readonly submitAnswer: (submission: Submission) => void;
      readonly skipQuestion: () => void;
    }
  | { readonly stage: "done"; readonly result: PlacementResult };

export function usePlacement(): Placement {
  const { record, sync } = useServices();
  const learner = useLearner();
  const { loaded, value, save, clear } = useDraft("placement", placementSchema);
  const [result, setResult] = useState<PlacementResult>();
  const current = value && nextPlacementQuestion(value.results, value.seed, catalog);
  const needsSeed = loaded && !current && !result;

  useEffect(() => {
    if (needsSeed) save({ seed: createSeed(), results: [] });
  }, [needsSeed, save]);

  if (result) return { stage: "done", result };
  if (!value || !current) return { stage: "loading" };
  const { question, skillIds } = current;

  const finishTest = (results: readonly boolean[]): void => {
    const placed = placementResult(results);
    // A retaken placement never lowers `startChapter`.
    const startChapter =
      placed.startChapter > learner.startChapter ? placed.startChapter : learner.startChapter;
    setResult({ ...placed, startChapter });
    clear();
    void record.updateSettings({ hasStarted: true });
    void record.updateLearner({ startChapter }).then(() => sync.run());
  };

  const submitAnswer = async (submission: Submission): Promise<void> => {
    await record.recordAttempt({
      ...submission,
      questionId: question.id,
      skillId: question.skillId,
      mode: "placement",
      hintsUsed: 0,
      usedSteps: false,
      placedSkillIds: submission.correct ? skillIds : undefined,
    });
    const results = [...value.results, submission.correct];
    if (nextPlacementQuestion(results, value.seed, catalog)) save({ ...value, results });
    else finishTest(results);
  };

  return {
    stage: "asking",
    question,
    answeredCount: value.results.length,
    submitAnswer,
    skipQuestion: () => submitAnswer(SKIPPED),
  };
}
