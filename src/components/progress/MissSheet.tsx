import type { ReactElement } from "react";
import { explainMistake, isMistakeId, MISTAKES } from "../../domain/algebra/mistakes/catalog";
import { skillOutline } from "../../domain/models/outline";
import type { MissedQuestion } from "../../domain/models/progress";
import { FigureView } from "../figures/FigureView";
import { Formula } from "../math/Formula";
import { MathText } from "../math/MathText";
import { StepList } from "../math/StepList";
import { AppText } from "../ui/AppText";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Sheet } from "../ui/Sheet";

interface Props {
  readonly miss: MissedQuestion;
  readonly onPractice: () => void;
  readonly onClose: () => void;
}

export function MissSheet({ miss, onPractice, onClose }: Props): ReactElement {
  const { question, answer, mistakeId, skillId } = miss;
  return (
    <Sheet visible title={skillOutline(skillId).title} onClose={onClose}>
      <MathText markup={question.stem} variant="reading" />
      {question.figure && <FigureView figure={question.figure} />}
      <AppText variant="label" color="muted" heading={3}>
        You answered
      </AppText>
      {question.kind === "choice" ? (
        <MathText markup={answer} />
      ) : (
        <Formula source={answer} size="medium" align="left" />
      )}
      {mistakeId !== undefined && isMistakeId(mistakeId) && (
        <Banner title={MISTAKES[mistakeId].title}>
          <MathText markup={explainMistake(mistakeId)} />
        </Banner>
      )}
      <AppText variant="label" color="muted" heading={3}>
        Worked steps
      </AppText>
      <StepList steps={question.steps} />
      <Button label="Practice this skill" onPress={onPractice} />
    </Sheet>
  );
}
