import { useEffect, useRef, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme";
import type { SkillProgress } from "../../domain/models/progress";
import { MasteryBar } from "../course/MasteryBar";
import { AppText } from "../ui/AppText";
import { Button, type Action } from "../ui/Button";
import { IconTile } from "../ui/IconTile";
import { LiveMessage } from "../ui/LiveMessage";

interface Props {
  readonly correct: boolean;
  /** For a graded answer: the skill as it now stands, and its mastery before. */
  readonly mastery?: { readonly skill: SkillProgress; readonly from: number };
  readonly next: Action;
}

export function Verdict({ correct, mastery, next }: Props): ReactElement {
  const button = useRef<View>(null);
  const word = correct ? "Correct" : "Not quite";
  const tone = correct ? "accent" : "warning";

  // The field that had the keyboard's focus is gone, and Enter should carry on.
  useEffect(() => button.current?.focus(), []);

  return (
    <View style={styles.verdict}>
      <View style={styles.row}>
        <IconTile icon={correct ? "check" : "x"} tone={tone} size={46} solid={correct} round />
        <View style={styles.text}>
          <LiveMessage message={word}>
            <AppText variant="section" tone={tone}>
              {word}
            </AppText>
          </LiveMessage>
          {mastery && <MasteryBar {...mastery} />}
        </View>
      </View>
      <Button ref={button} {...next} />
    </View>
  );
}

const styles = StyleSheet.create({
  verdict: { gap: SPACE.md, padding: SPACE.md },
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.md, paddingHorizontal: SPACE.xs },
  text: { flex: 1 },
});
