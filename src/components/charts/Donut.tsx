import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { TYPE } from "../../constants/theme";
import { AppText } from "../ui/AppText";
import { useTheme } from "../ui/theme";

interface Props {
  readonly slices: readonly { readonly value: number; readonly color: string }[];
  readonly total: number;
  readonly figure: string;
  readonly caption: string;
}

const SIZE = 120;
const THICKNESS = 16;
const CENTER = SIZE / 2;
const RING = {
  cx: CENTER,
  cy: CENTER,
  r: (SIZE - THICKNESS) / 2,
  strokeWidth: THICKNESS,
  fill: "none",
};
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

/** A picture of fixed size, hidden from screen readers: its legend has to say the same in words. */
export function Donut({ slices, total, figure, caption }: Props): ReactElement {
  const { colors } = useTheme();
  const lengths = slices.map(({ value }) => (CIRCUMFERENCE * value) / total);
  return (
    <View aria-hidden style={styles.donut}>
      <Svg width={SIZE} height={SIZE} style={styles.ring}>
        <Circle {...RING} stroke={colors.line} />
        {slices.map(({ color }, index) => (
          <Circle
            key={color}
            {...RING}
            stroke={color}
            strokeDasharray={`${lengths[index]} ${CIRCUMFERENCE}`}
            strokeDashoffset={-lengths.slice(0, index).reduce((a, b) => a + b, 0)}
          />
        ))}
      </Svg>
      <AppText style={TYPE.hero}>{figure}</AppText>
      <AppText color="muted" style={[TYPE.captionStrong, styles.caption]}>
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  donut: { width: SIZE, height: SIZE, alignItems: "center", justifyContent: "center" },
  ring: { position: "absolute", transform: [{ rotate: "-90deg" }] },
  caption: { marginTop: -4 },
});
