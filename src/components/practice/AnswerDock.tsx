import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme";
import type { Question } from "../../domain/models/course";
import { Keypad } from "../keypad/Keypad";
import { MathField } from "../keypad/MathField";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Icon } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { LiveMessage } from "../ui/LiveMessage";
import { useTheme } from "../ui/theme";
import type { AnswerForm } from "./useAnswerForm";

interface Props {
  readonly question: Question;
  readonly form: AnswerForm;
  /** It stays mounted under the feedback, so that the next question opens at once. */
  readonly hidden: boolean;
}

export function AnswerDock({ question, form, hidden }: Props): ReactElement {
  const { largeText, tones } = useTheme();
  const [keypadShown, setKeypadShown] = useState(true);
  const { entry, refusal, edit, submit } = form;
  const typed = !question.choices;
  return (
    <View style={hidden && styles.hidden}>
      {refusal ? (
        <LiveMessage
          message={refusal}
          style={[styles.refusal, { backgroundColor: tones.warning.tint }]}
        >
          <Icon name="edit-3" size={16} tone="warning" />
          <AppText variant="captionStrong" style={styles.fill}>
            {refusal}
          </AppText>
        </LiveMessage>
      ) : null}
      {!hidden && !typed && <Button label="Submit" onPress={submit} style={styles.alone} />}
      {!hidden && typed && (
        <View style={styles.row}>
          <IconButton
            icon={keypadShown ? "chevrons-down" : "grid"}
            label={keypadShown ? "Hide keypad" : "Show keypad"}
            onPress={() => setKeypadShown(!keypadShown)}
          />
          <View style={styles.field}>
            <MathField
              entry={entry}
              label="Your answer"
              placeholder="Your answer"
              onChange={edit}
              onSubmit={submit}
            />
          </View>
          {largeText ? (
            <IconButton icon="check" label="Submit" variant="primary" onPress={submit} />
          ) : (
            <Button label="Submit" onPress={submit} />
          )}
        </View>
      )}
      <View style={!(typed && keypadShown) && styles.hidden}>
        <Keypad entry={entry} keys={question.extraKeys} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { display: "none" },
  fill: { flex: 1 },
  refusal: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  alone: { margin: SPACE.md },
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: SPACE.sm,
    paddingRight: SPACE.sm,
  },
  field: { flex: 1, marginRight: SPACE.sm },
});
