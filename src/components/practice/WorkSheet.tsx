import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { SPACE } from "../../constants/theme";
import type { SessionItem } from "../../domain/practice/session";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Sheet } from "../ui/Sheet";
import { CappedFontScale, themedStyles } from "../ui/theme";
import { WorkPanel } from "../work/WorkPanel";

interface Props {
  readonly visible: boolean;
  readonly problem: string;
  readonly lines: readonly string[];
  readonly onChange: (changes: Partial<SessionItem>) => void;
  readonly onClose: () => void;
}

/** The line checker, opened over a practice question. */
export function WorkSheet({ visible, problem, lines, onChange, onClose }: Props): ReactElement {
  const styles = useStyles();
  // Closing the sheet unmounts the panel, so the half-typed line is kept here.
  const [entryText, setEntryText] = useState("");
  return (
    <Sheet visible={visible} title="Work it out" fill onClose={onClose}>
      <CappedFontScale>
        <AppText variant="caption" color="muted" style={styles.cost}>
          A wrong line counts as a hint.
        </AppText>
      </CappedFontScale>
      <View style={styles.panel}>
        <WorkPanel
          problem={problem}
          lines={lines}
          onLinesChange={(workLines) => onChange({ workLines })}
          initialEntryText={entryText}
          onEntryTextChange={setEntryText}
          onWrongLine={() => onChange({ workCountsAsHint: true })}
          renderActions={({ isFinished }) =>
            isFinished && <Button label="Enter my answer" onPress={onClose} />
          }
        />
      </View>
    </Sheet>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  cost: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.sm },
  panel: { flex: 1, borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.page },
}));
