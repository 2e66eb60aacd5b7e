import type { ReactElement } from "react";
import { View } from "react-native";
import { SPACE } from "../../constants/theme";
import { speakMarkup } from "../../domain/typeset/speech";
import { Keypad } from "../keypad/Keypad";
import { MathField } from "../keypad/MathField";
import { MathText } from "../math/MathText";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Collapsible } from "../ui/Collapsible";
import { IconButton } from "../ui/IconButton";
import { LiveMessage } from "../ui/LiveMessage";
import { CappedFontScale, themedStyles } from "../ui/theme";
import type { WorkEditor } from "./useWorkEditor";

interface Props {
  readonly editor: WorkEditor;
  /** Whether the field holds an existing line instead of a new one. */
  readonly isEditing: boolean;
}

export function LineDock({ editor, isEditing }: Props): ReactElement {
  const styles = useStyles();
  const { entry, activeIndex, errorMessage, isKeypadOpen, setKeypadOpen } = editor;
  const submitEntry = (): void => editor.submitLines([entry.getText()]);
  return (
    <View style={styles.dock}>
      <CappedFontScale>
        {errorMessage ? (
          <LiveMessage message={speakMarkup(errorMessage)} style={styles.error}>
            <MathText markup={errorMessage} variant="captionStrong" />
          </LiveMessage>
        ) : null}
        {isEditing && (
          <View style={styles.editBar}>
            <AppText variant="captionStrong" color="muted" style={styles.fill}>
              Editing line {activeIndex + 1}
            </AppText>
            <Button
              label="Delete line"
              icon="trash-2"
              variant="text"
              tone="neutral"
              onPress={editor.deleteActiveLine}
            />
          </View>
        )}
      </CappedFontScale>
      <View style={[styles.row, isEditing && styles.rowUnderBar]}>
        <IconButton
          icon={isKeypadOpen ? "chevrons-down" : "grid"}
          label={isKeypadOpen ? "Hide keypad" : "Show keypad"}
          onPress={() => setKeypadOpen(!isKeypadOpen)}
        />
        <View style={styles.field}>
          <MathField
            entry={entry}
            label="Your line"
            placeholder={activeIndex === 0 ? "First line" : "Next line"}
            onPress={() => setKeypadOpen(true)}
            onChange={editor.handleEntryChange}
            onSubmit={submitEntry}
            onPasteLines={editor.submitLines}
          />
        </View>
        <IconButton icon="check" label="Check line" variant="primary" onPress={submitEntry} />
      </View>
      <Collapsible isCollapsed={!isKeypadOpen}>
        <Keypad entry={entry} keys="full" />
      </Collapsible>
    </View>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  dock: { borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
  error: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    backgroundColor: tones.warning.tint,
  },
  editBar: { flexDirection: "row", alignItems: "center", paddingLeft: SPACE.lg },
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: SPACE.sm,
    paddingRight: SPACE.sm,
  },
  rowUnderBar: { paddingTop: 0 },
  fill: { flex: 1 },
  field: { flex: 1, marginRight: SPACE.sm },
}));
