import { memo, type ReactElement } from "react";
import { LIMITS, getSetHeading } from "../../components/practice/wording";
import { DetailHeader } from "../../components/ui/DetailHeader";
import { Screen } from "../../components/ui/Screen";
import type { SetRequest } from "../../domain/learning/set-plan";
import { getSessionKey, sessionSchema, type PracticeSession } from "../../domain/practice/session";
import { useExamChapterIds } from "../../hooks/exam/use-exam-plan";
import { usePracticeSet } from "../../hooks/practice/use-practice-set";
import { useSavedAnswer, type SavedAnswer } from "../../hooks/practice/use-saved-answer";
import { useDraft } from "../../hooks/use-draft";
import { useAllowances } from "../../hooks/use-record";
import type { PracticeParams, ScreenProps } from "../navigation/routes";
import { EmptySet } from "./empty-set";
import { LimitReached } from "./limit-reached";
import { SetQuestion } from "./set-question";
import { SetResult } from "./set-result";
import { TimedRound } from "./timed-round";

/** Storing an attempt updates the set several times. Only the last update needs to render. */
const MemoizedSetQuestion = memo(SetQuestion, (_previous, { set }) => set.isSaving);

function useSetRequest(params: PracticeParams): SetRequest {
  const { fullChapterTests } = useAllowances();
  const chapterIds = useExamChapterIds();
  if (params.set === "test" && !fullChapterTests) return { ...params, set: "sample" };
  return params.set === "exam" || params.set === "gap" ? { set: params.set, chapterIds } : params;
}

export default function Practice({ route }: ScreenProps<"Practice">): ReactElement {
  const request = useSetRequest(route.params);
  const { practiceExam, readinessDetail } = useAllowances();
  const targeted = request.set === "gap" || request.set === "mistake";
  if (targeted && !readinessDetail) {
    return <LimitReached request={request} limit={LIMITS.targeted} />;
  }
  if (request.set === "exam" && !practiceExam) {
    return <LimitReached request={request} limit={LIMITS.exam} />;
  }
  return <StoredSet key={getSessionKey(request)} request={request} />;
}

function StoredSet({ request }: { readonly request: SetRequest }): ReactElement {
  const name = getSessionKey(request);
  const stored = useDraft(name, sessionSchema);
  const savedAnswer = useSavedAnswer(name);
  if (!stored.loaded || !savedAnswer.loaded)
    return <Screen header={<DetailHeader {...getSetHeading(request)} />} />;
  return <RunningSet request={request} stored={stored.value} savedAnswer={savedAnswer} />;
}

interface RunningSetProps {
  readonly request: SetRequest;
  readonly stored: PracticeSession | undefined;
  readonly savedAnswer: SavedAnswer;
}

function RunningSet({ request, stored, savedAnswer }: RunningSetProps): ReactElement {
  const set = usePracticeSet(request, stored);
  const { session, current, answers, limit } = set;
  if (current) {
    const QuestionView = request.set === "timed" ? TimedRound : MemoizedSetQuestion;
    return <QuestionView key={session.id} set={set} current={current} savedAnswer={savedAnswer} />;
  }
  if (answers.length > 0 || session.timer) return <SetResult set={set} />;
  return limit ? (
    <LimitReached request={request} limit={LIMITS[limit]} />
  ) : (
    <EmptySet request={request} />
  );
}
