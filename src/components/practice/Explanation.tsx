import type { ReactElement, ReactNode } from "react";
import type { Question } from "../../domain/models/course";
import type { GradedAnswer } from "../../domain/practice/submission";
import { MathText } from "../math/MathText";
import { AppText } from "../ui/AppText";
import { Banner } from "../ui/Banner";
import { AnswerComparison } from "./AnswerComparison";
import { Reveal } from "./Reveal";
import { WorkedSteps } from "./WorkedSteps";

interface Props {
  readonly question: Question;
  readonly result: GradedAnswer;
  /** False where marked choices already show the submitted answer and the correct one. */
  readonly showAnswers: boolean;
  /** Shown under the worked steps. */
  readonly children?: ReactNode;
}

export function Explanation({ question, result, showAnswers, children }: Props): ReactElement {
  const { mistake } = result;
  return (
    <>
      {(showAnswers || mistake) && (
        <Reveal>
          {showAnswers && <AnswerComparison question={question} result={result} />}
          {mistake && (
            <Banner tone="warning" icon="search">
              <AppText variant="captionStrong" tone="warning">
                Likely mistake
              </AppText>
              <AppText variant="strong">{mistake.title}</AppText>
              <MathText markup={mistake.explanation} />
            </Banner>
          )}
        </Reveal>
      )}
      <WorkedSteps steps={question.steps} />
      {children}
    </>
  );
}
