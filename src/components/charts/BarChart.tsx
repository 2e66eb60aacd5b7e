import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Line, Rect } from "react-native-svg";
import { SPACE } from "../../constants/theme";
import { AppText } from "../ui/AppText";
import { useTheme } from "../ui/theme";

interface Props {
  /** Values run from 0 to 100. The last bar is stressed. */
  readonly bars: readonly { readonly label: string; readonly value: number }[];
  /** What a screen reader says in its place. */
  readonly description: string;
}

const BAR_HEIGHT = 120;
const EMPTY_BAR_HEIGHT = 3;
const VALUE_LABEL_HEIGHT = 18;
const BASELINE = VALUE_LABEL_HEIGHT + BAR_HEIGHT;
const BAR_WIDTH_RATIO = 0.68;
/** The scale zooms in on small values, so that a first week's work can be seen. */
const SCALE_STEP = 20;

export function BarChart({ bars, description }: Props): ReactElement {
  const { colors } = useTheme();
  const top = SCALE_STEP * Math.ceil(Math.max(1, ...bars.map((bar) => bar.value)) / SCALE_STEP);
  const getBarHeight = (value: number): number =>
    Math.max(EMPTY_BAR_HEIGHT, (BAR_HEIGHT * value) / top);
  const column = 100 / bars.length;
  const last = bars.length - 1;

  return (
    <View accessible role="img" aria-label={description}>
      <Svg width="100%" height={BASELINE + 1} style={styles.drawing}>
        {[0, 0.25, 0.5, 0.75, 1].map((share) => {
          const y = BASELINE - share * BAR_HEIGHT;
          return <Line key={share} x1={0} x2="100%" y1={y} y2={y} stroke={colors.sunken} />;
        })}
        {bars.map(({ label, value }, index) => (
          <Rect
            key={label}
            x={`${column * (index + (1 - BAR_WIDTH_RATIO) / 2)}%`}
            y={BASELINE - getBarHeight(value)}
            width={`${column * BAR_WIDTH_RATIO}%`}
            height={getBarHeight(value)}
            rx={Math.min(6, getBarHeight(value) / 2)}
            fill={value > 0 ? colors.accent : colors.outline}
            fillOpacity={index === last ? 1 : 0.72}
          />
        ))}
      </Svg>
      <View style={styles.columns}>
        {bars.map(({ label, value }, index) => (
          <View key={label} style={styles.column}>
            <View style={[styles.value, { paddingBottom: getBarHeight(value) + 2 }]}>
              <AppText center style={styles.text}>
                {value}
              </AppText>
            </View>
            <AppText center color={index === last ? "ink" : "muted"} style={styles.text}>
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { position: "absolute" },
  columns: { flexDirection: "row" },
  column: { flex: 1, gap: SPACE.sm },
  value: { height: BASELINE, justifyContent: "flex-end" },
  // Part of the picture, so it does not grow with the reader's text size.
  text: { fontSize: 11, lineHeight: 14, fontWeight: "600" },
});
