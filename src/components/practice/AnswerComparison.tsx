import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE, type Tone } from "../../constants/theme";
import type { Question } from "../../domain/models/course";
import type { GradedAnswer } from "../../domain/practice/submission";
import { Formula } from "../math/Formula";
import { MathText } from "../math/MathText";
import { AppText } from "../ui/AppText";
import { useTheme } from "../ui/theme";

interface Props {
  readonly question: Question;
  readonly result: GradedAnswer;
}

/** An answer of this many characters no longer fits half of a narrow screen. */
const STACKED_ANSWER_LENGTH = 10;

/** The submitted answer and, if it is wrong, the correct one. */
export function AnswerComparison({ question, result: { answer, correct } }: Props): ReactElement {
  const { largeText, tones } = useTheme();
  const isStacked =
    largeText || Math.max(answer.length, question.answer.length) >= STACKED_ANSWER_LENGTH;

  const renderAnswer = (label: string, tone: Tone, text: string): ReactElement => (
    <View style={[styles.answer, !isStacked && styles.half, { backgroundColor: tones[tone].tint }]}>
      <AppText variant="label" tone={tone}>
        {label}
      </AppText>
      {question.choices ? (
        <MathText markup={text} align="left" />
      ) : (
        <Formula source={text} size="medium" align="left" />
      )}
    </View>
  );

  return (
    <View style={[styles.answers, !isStacked && styles.sideBySide]}>
      {renderAnswer("You answered", correct ? "accent" : "neutral", answer)}
      {!correct && renderAnswer("Right answer", "accent", question.answer)}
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
