import { useDeferredValue, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE, type Tone } from "../../constants/theme";
import type { Question } from "../../domain/models/course";
import type { GradedAnswer } from "../../domain/practice/submission";
import { Formula } from "../math/Formula";
import { MathText } from "../math/MathText";
import { AppText } from "../ui/AppText";
import { Banner } from "../ui/Banner";
import { useTheme } from "../ui/theme";
import { Reveal } from "./Reveal";
import { WorkedSteps } from "./WorkedSteps";

interface Props {
  readonly question: Question;
  readonly result: GradedAnswer;
  /** Off where marked choices already show her answer and the right one. */
  readonly showAnswers: boolean;
}

/** Answers this long get a row each. */
const LONG_ANSWER = 12;

export function Explanation({ question, result, showAnswers }: Props): ReactElement {
  const { largeText } = useTheme();
  const { answer, correct, mistake } = result;
  // The verdict paints first. The steps, which are most of the drawing, follow at once.
  const stepsDue = useDeferredValue(true, false);
  const stacked = largeText || Math.max(answer.length, question.answer.length) >= LONG_ANSWER;
  const isMarkup = question.choices !== undefined;
  const shared = { isMarkup, stacked };
  return (
    <>
      {showAnswers && (
        <Reveal>
          <View style={[styles.answers, !stacked && styles.sideBySide]}>
            <Answer
              label="You answered"
              tone={correct ? "accent" : "danger"}
              text={answer}
              {...shared}
            />
            {!correct && (
              <Answer label="Right answer" tone="accent" text={question.answer} {...shared} />
            )}
          </View>
        </Reveal>
      )}
      {mistake && (
        <Banner tone="warning" icon="search" title={mistake.title}>
          <MathText markup={mistake.explanation} />
        </Banner>
      )}
      {stepsDue && <WorkedSteps steps={question.steps} />}
    </>
  );
}

interface AnswerProps {
  readonly label: string;
  readonly tone: Tone;
  readonly text: string;
  readonly isMarkup: boolean;
  readonly stacked: boolean;
}

function Answer({ label, tone, text, isMarkup, stacked }: AnswerProps): ReactElement {
  const { tones } = useTheme();
  return (
    <View style={[styles.answer, !stacked && styles.half, { backgroundColor: tones[tone].tint }]}>
      <AppText variant="label" tone={tone}>
        {label}
      </AppText>
      {isMarkup ? (
        <MathText markup={text} align="left" />
      ) : (
        <Formula source={text} size="medium" align="left" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  answers: { gap: SPACE.sm },
  sideBySide: { flexDirection: "row" },
  half: { flex: 1 },
  answer: {
    gap: SPACE.xs,
    paddingHorizontal: 14,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.button,
  },
});
