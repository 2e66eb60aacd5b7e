import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View, type ScrollView } from "react-native";
import { SPACE } from "../../constants/theme";
import type { GradedAnswer } from "../../domain/practice/submission";
import { speakMarkup } from "../../domain/typeset/speech";
import { announce } from "../ui/announce";
import { Screen } from "../ui/Screen";
import { AnswerDock } from "./AnswerDock";
import { Choices } from "./Choices";
import { Explanation } from "./Explanation";
import { QuestionCard } from "./QuestionCard";
import { RevealArea } from "./Reveal";
import { useAnswerForm, type AnswerFormOptions } from "./useAnswerForm";

interface Props extends AnswerFormOptions {
  readonly header: ReactNode;
  /** Shown under the question until it is graded. */
  readonly help?: ReactNode;
  readonly feedback?: {
    readonly result: GradedAnswer;
    /** Takes the keypad's place. */
    readonly footer: ReactNode;
    /** Shown under the worked steps. */
    readonly more?: ReactNode;
  };
}

/** One question, from asking to feedback, for placement, lesson checks and every kind of set. */
export function QuestionScreen({ header, help, feedback, ...options }: Props): ReactElement {
  const { question } = options;
  const form = useAnswerForm(options);
  const scroll = useRef<ScrollView>(null);
  const graded = feedback !== undefined;

  useEffect(() => {
    scroll.current?.scrollTo({ y: 0, animated: false });
    if (!graded) announce(speakMarkup(question.stem));
  }, [question, graded]);

  return (
    <Screen
      header={header}
      scrollRef={scroll}
      contentStyle={styles.content}
      footerStyle={styles.footer}
      footer={
        <View>
          {feedback?.footer}
          <AnswerDock question={question} form={form} hidden={graded} />
        </View>
      }
    >
      <QuestionCard question={question} />
      {question.choices && (
        <Choices
          choices={question.choices}
          chosen={feedback?.result.answer ?? form.choice}
          rightChoice={graded ? question.answer : undefined}
          onChoose={form.choose}
        />
      )}
      <RevealArea value={scroll}>
        {feedback ? (
          <Explanation
            question={question}
            result={feedback.result}
            showAnswers={!question.choices}
          />
        ) : (
          help
        )}
      </RevealArea>
      {feedback?.more}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingTop: SPACE.md, paddingBottom: SPACE.md, paddingHorizontal: SPACE.md },
  footer: { padding: 0 },
});
