import { sum } from "es-toolkit/math";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { TYPE } from "../../constants/theme";
import { AppText } from "../ui/AppText";
import { useTheme } from "../ui/theme";

interface Props {
  readonly slices: readonly { readonly value: number; readonly color: string }[];
  readonly total: number;
  readonly centerText: string;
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

/** Fixed size and hidden from screen readers, so the caller must render a text legend. */
export function Donut({ slices, total, centerText, caption }: Props): ReactElement {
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
            strokeDashoffset={-sum(lengths.slice(0, index))}
          />
        ))}
      </Svg>
      <AppText style={TYPE.hero}>{centerText}</AppText>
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
