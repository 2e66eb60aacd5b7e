import { useRef, useState, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme";
import { checkAnswer } from "../../domain/algebra/checking/check-answer";
import type { TutorReply } from "../../domain/models/tutor";
import { FigureView } from "../figures/FigureView";
import { Keypad } from "../keypad/Keypad";
import { MathField } from "../keypad/MathField";
import { useMathEntry } from "../keypad/useMathEntry";
import { MathText } from "../math/MathText";
import { Banner } from "../ui/Banner";
import { IconButton } from "../ui/IconButton";
import { Sheet } from "../ui/Sheet";

interface Props {
  readonly reply: TutorReply;
  readonly visible: boolean;
  readonly onGraded: (isCorrect: boolean) => void;
  readonly onClose: () => void;
}

export function CheckAnswerSheet({ reply, visible, onGraded, onClose }: Props): ReactElement {
  const entry = useMathEntry();
  const scrollRef = useRef<ScrollView>(null);
  const [errorMessage, setErrorMessage] = useState<string>();

  const submitAnswer = (): void => {
    const result = checkAnswer(reply.key, entry.getText());
    if ("message" in result) setErrorMessage(result.message);
    else onGraded(result.verdict === "correct");
  };

  // The sheet covers the steps, so it repeats the one that the student continues from.
  const lastStep = reply.kind === "walkthrough" ? reply.steps[reply.steps.length - 1] : undefined;
  return (
    <Sheet visible={visible} title="Your turn" fill onClose={onClose}>
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
        contentContainerStyle={styles.content}
      >
        {lastStep ? <MathText markup={lastStep} /> : null}
        <MathText markup={reply.check} variant="reading" />
        {reply.checkFigure && <FigureView figure={reply.checkFigure} />}
        {errorMessage ? <Banner tone="warning" message={errorMessage} /> : null}
      </ScrollView>
      <View style={styles.row}>
        <View style={styles.field}>
          <MathField
            entry={entry}
            label="Your answer"
            placeholder="Your answer"
            onChange={() => setErrorMessage(undefined)}
            onSubmit={submitAnswer}
          />
        </View>
        <IconButton icon="check" label="Submit" variant="primary" onPress={submitAnswer} />
      </View>
      <Keypad entry={entry} keys="full" />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.md, paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.sm },
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.sm, padding: SPACE.sm },
  field: { flex: 1 },
});
