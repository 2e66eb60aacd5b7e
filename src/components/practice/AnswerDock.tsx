import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme";
import type { Question } from "../../domain/models/course";
import { Keypad } from "../keypad/Keypad";
import { MathField } from "../keypad/MathField";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Collapsible } from "../ui/Collapsible";
import { Icon } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { LiveMessage } from "../ui/LiveMessage";
import { CappedFontScale, useTheme } from "../ui/theme";
import type { AnswerForm } from "./useAnswerForm";

interface Props {
  readonly question: Question;
  readonly form: AnswerForm;
  /** The field and keypad stay mounted while hidden, so that the next question opens at once. */
  readonly isHidden: boolean;
  readonly isKeypadOpen: boolean;
  readonly onKeypadOpenChange: (isOpen: boolean) => void;
}

export function AnswerDock({
  question,
  form,
  isHidden,
  isKeypadOpen,
  onKeypadOpenChange,
}: Props): ReactElement {
  const { largeText, tones } = useTheme();
  const { entry, errorMessage, saveDraft, submitAnswer } = form;
  const isTyped = !question.choices;
  return (
    <Collapsible isCollapsed={isHidden}>
      {errorMessage ? (
        <LiveMessage
          message={errorMessage}
          style={[styles.error, { backgroundColor: tones.warning.tint }]}
        >
          <Icon name="edit-3" size={16} tone="warning" />
          <CappedFontScale>
            <AppText variant="captionStrong" style={styles.fill}>
              {errorMessage}
            </AppText>
          </CappedFontScale>
        </LiveMessage>
      ) : null}
      {!isHidden && !isTyped && (
        <Button label="Submit" onPress={submitAnswer} style={styles.choiceSubmit} />
      )}
      <Collapsible isCollapsed={!isTyped}>
        <View style={styles.row}>
          <IconButton
            icon={isKeypadOpen ? "chevrons-down" : "grid"}
            label={isKeypadOpen ? "Hide keypad" : "Show keypad"}
            onPress={() => onKeypadOpenChange(!isKeypadOpen)}
          />
          <View style={styles.field}>
            <MathField
              entry={entry}
              label="Your answer"
              placeholder={isKeypadOpen ? "Your answer" : "Tap to type"}
              disabled={isHidden || !isTyped}
              onPress={() => onKeypadOpenChange(true)}
              onChange={saveDraft}
              onSubmit={submitAnswer}
            />
          </View>
          {largeText ? (
            <IconButton icon="check" label="Submit" variant="primary" onPress={submitAnswer} />
          ) : (
            <Button label="Submit" onPress={submitAnswer} />
          )}
        </View>
        <Collapsible isCollapsed={!isKeypadOpen}>
          <Keypad entry={entry} keys={question.extraKeys} />
        </Collapsible>
      </Collapsible>
    </Collapsible>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  error: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  choiceSubmit: { margin: SPACE.md },
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: SPACE.sm,
    paddingRight: SPACE.sm,
  },
  field: { flex: 1, marginRight: SPACE.sm },
});
