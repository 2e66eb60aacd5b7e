import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Badge } from "../ui/Badge";
import { LiveMessage } from "../ui/LiveMessage";
import { PopIn } from "../ui/PopIn";
import { getVerdictStyle } from "./verdict-wording";

/** A timed round does not stop for feedback, so the verdict appears under the next question. */
export function PreviousResult({ correct }: { readonly correct: boolean }): ReactElement {
  const { icon, tone } = getVerdictStyle(correct);
  const label = correct ? "Last one: correct" : "Last one: missed";
  return (
    <LiveMessage message={label} style={styles.row}>
      <PopIn>
        <Badge label={label} icon={icon} tone={tone} />
      </PopIn>
    </LiveMessage>
  );
}

const styles = StyleSheet.create({ row: { alignItems: "center" } });
