import { useEffect, useRef, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme";
import type { SkillProgress } from "../../domain/models/progress";
import { MasteryBar } from "../course/MasteryBar";
import { AppText } from "../ui/AppText";
import { Button, type Action } from "../ui/Button";
import { IconTile } from "../ui/IconTile";
import { LiveMessage } from "../ui/LiveMessage";
import { PopIn } from "../ui/PopIn";
import { CappedFontScale } from "../ui/theme";
import { getVerdictStyle } from "./verdict-wording";

interface Props {
  readonly correct: boolean;
  readonly note?: string;
  /** For a graded answer: the skill's progress after it, and its mastery before. */
  readonly mastery?: { readonly skill: SkillProgress; readonly from: number };
  readonly next: Action;
}

export function Verdict({ correct, note, mastery, next }: Props): ReactElement {
  const button = useRef<View>(null);
  const { label, icon, tone } = getVerdictStyle(correct);

  // The field that had the keyboard focus has just unmounted, and Enter should continue.
  useEffect(() => button.current?.focus(), []);

  return (
    <View style={styles.verdict}>
      <CappedFontScale>
        <View style={styles.row}>
          <PopIn>
            <IconTile icon={icon} tone={tone} size={46} solid round />
          </PopIn>
          <View style={styles.text}>
            <LiveMessage message={label}>
              <AppText variant="section" tone={tone}>
                {label}
              </AppText>
            </LiveMessage>
            {note ? <AppText variant="caption">{note}</AppText> : null}
            {mastery && <MasteryBar {...mastery} />}
          </View>
        </View>
        <Button ref={button} {...next} />
      </CappedFontScale>
    </View>
  );
}

const styles = StyleSheet.create({
  verdict: { gap: SPACE.md, padding: SPACE.md },
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.md, paddingHorizontal: SPACE.xs },
  text: { flex: 1, gap: 2 },
});
