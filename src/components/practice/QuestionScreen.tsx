import { useDeferredValue, useEffect, useRef, type ReactElement, type ReactNode } from "react";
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
import { Reveal, RevealContext } from "./Reveal";
import { useAnswerForm, type AnswerFormOptions } from "./useAnswerForm";
import { useQuestionViewport } from "./useQuestionViewport";
import { describeRightAnswer, getVerdictStyle } from "./verdict-wording";

interface Props extends AnswerFormOptions {
  readonly header: ReactNode;
  /** Shown under the question until it is graded. */
  readonly help?: ReactNode;
  readonly feedback?: {
    readonly result: GradedAnswer;
    /** Replaces the answer field and keypad. */
    readonly footer: ReactNode;
    /** Shown under the worked steps. */
    readonly actions?: ReactNode;
  };
}

/** One question, from asking to feedback, for placement, lesson checks and every kind of set. */
export function QuestionScreen({ header, help, feedback, ...options }: Props): ReactElement {
  const { question } = options;
  const form = useAnswerForm(options);
  const scrollRef = useRef<ScrollView>(null);
  const { isKeypadOpen, setKeypadOpen, revealBlock } = useQuestionViewport(question.id, scrollRef);
  const result = feedback?.result;
  // The help buttons are deferred until a new question has painted.
  const showHelp = useDeferredValue(question.id) === question.id;
  // The explanation is most of the rendering, so it is deferred until the verdict has painted.
  const showExplanation = useDeferredValue(result !== undefined);

  useEffect(() => {
    if (!result) announce(speakMarkup(question.stem));
    else if (!result.correct) announce(speakMarkup(describeRightAnswer(question)));
    if (result?.mistake) announce(result.mistake.title);
  }, [question, result]);

  return (
    <Screen
      header={header}
      scrollRef={scrollRef}
      contentStyle={styles.content}
      footerStyle={styles.footer}
      footerTone={result && getVerdictStyle(result.correct).tone}
      footer={
        <View>
          {feedback?.footer}
          <AnswerDock
            question={question}
            form={form}
            isHidden={result !== undefined}
            isKeypadOpen={isKeypadOpen}
            onKeypadOpenChange={setKeypadOpen}
          />
        </View>
      }
    >
      <RevealContext key={question.id} value={revealBlock}>
        <Reveal>
          <QuestionCard question={question} />
        </Reveal>
        {question.choices && (
          <Choices
            choices={question.choices}
            selectedChoice={result?.answer ?? form.choice}
            correctChoice={result && question.answer}
            autoFocus
            onSelect={form.selectChoice}
          />
        )}
        {result && showExplanation ? (
          <Explanation question={question} result={result} showAnswers={!question.choices}>
            {feedback.actions}
          </Explanation>
        ) : (
          showHelp && help
        )}
      </RevealContext>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingTop: SPACE.md, paddingBottom: SPACE.md, paddingHorizontal: SPACE.md },
  footer: { padding: 0 },
});
