import type { ReactElement } from "react";
import { PlacementSummary } from "../../components/onboarding/PlacementSummary";
import { QuestionScreen } from "../../components/practice/QuestionScreen";
import { SetHeader } from "../../components/practice/SetHeader";
import { AppText } from "../../components/ui/AppText";
import { Button } from "../../components/ui/Button";
import { DetailHeader } from "../../components/ui/DetailHeader";
import { Screen } from "../../components/ui/Screen";
import { PLACEMENT_LENGTH } from "../../domain/learning/placement";
import { usePlacement } from "../../hooks/onboarding/use-placement";
import { useSavedAnswer } from "../../hooks/practice/use-saved-answer";
import { useProgress } from "../../hooks/use-record";
import type { ScreenProps } from "../navigation/routes";
import { useSavedNotice } from "../practice/notices";

export default function Placement({ navigation }: ScreenProps<"Placement">): ReactElement {
  const placement = usePlacement();
  const savedAnswer = useSavedAnswer("placement");
  const { skills } = useProgress();
  useSavedNotice(placement.stage === "asking" && placement.answeredCount > 0);
  if (placement.stage === "loading" || !savedAnswer.loaded) return <Screen />;

  if (placement.stage === "done") {
    const goHome = (): void => navigation.reset({ routes: [{ name: "Tabs" }] });
    return (
      <Screen
        header={<DetailHeader label="Placement test" title="Your result" onBack={goHome} />}
        footer={<Button label="Start learning" onPress={goHome} />}
      >
        <PlacementSummary result={placement.result} skills={skills} />
      </Screen>
    );
  }

  const { question, answeredCount, submitAnswer, skipQuestion } = placement;
  return (
    <QuestionScreen
      header={
        <SetHeader
          label="Placement test"
          title={`Question ${answeredCount + 1}`}
          done={answeredCount}
          total={PLACEMENT_LENGTH}
          right={<Button label="Skip" variant="tinted" onSolid compact onPress={skipQuestion} />}
        />
      }
      question={question}
      savedAnswer={savedAnswer}
      onSubmit={submitAnswer}
      help={
        <AppText variant="caption" color="muted" center>
          {`Up to ${PLACEMENT_LENGTH} questions, and no grade. Skip any that you haven't learned yet.`}
        </AppText>
      }
    />
  );
}
