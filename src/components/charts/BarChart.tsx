import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Line, Rect } from "react-native-svg";
import { SPACE } from "../../constants/theme";
import { AppText } from "../ui/AppText";
import { useTheme } from "../ui/theme";

interface Props {
  /** Values run from 0 to 100. The last bar is highlighted. */
  readonly bars: readonly { readonly label: string; readonly value: number }[];
  /** The accessibility label. */
  readonly description: string;
}

const BAR_HEIGHT = 120;
const EMPTY_BAR_HEIGHT = 3;
const VALUE_LABEL_HEIGHT = 18;
const BASELINE = VALUE_LABEL_HEIGHT + BAR_HEIGHT;
const BAR_WIDTH_RATIO = 0.68;
/** The axis maximum is rounded up to a multiple of this, so that small values stay visible. */
const SCALE_STEP = 20;

export function BarChart({ bars, description }: Props): ReactElement {
  const { colors } = useTheme();
  const axisMax = SCALE_STEP * Math.ceil(Math.max(1, ...bars.map((bar) => bar.value)) / SCALE_STEP);
  const getBarHeight = (value: number): number =>
    Math.max(EMPTY_BAR_HEIGHT, (BAR_HEIGHT * value) / axisMax);
  const columnPercent = 100 / bars.length;
  const lastIndex = bars.length - 1;

  return (
    <View accessible role="img" aria-label={description}>
      <Svg width="100%" height={BASELINE + 1} style={styles.drawing}>
        {[0, 0.25, 0.5, 0.75, 1].map((fraction) => {
          const y = BASELINE - fraction * BAR_HEIGHT;
          return <Line key={fraction} x1={0} x2="100%" y1={y} y2={y} stroke={colors.sunken} />;
        })}
        {bars.map(({ label, value }, index) => (
          <Rect
            key={label}
            x={`${columnPercent * (index + (1 - BAR_WIDTH_RATIO) / 2)}%`}
            y={BASELINE - getBarHeight(value)}
            width={`${columnPercent * BAR_WIDTH_RATIO}%`}
            height={getBarHeight(value)}
            rx={Math.min(6, getBarHeight(value) / 2)}
            fill={value > 0 ? colors.accent : colors.outline}
            fillOpacity={index === lastIndex ? 1 : 0.72}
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
            <AppText center color={index === lastIndex ? "ink" : "muted"} style={styles.text}>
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
  // Fixed size: eight columns cannot fit scaled text. MasteryTrend offers a list view instead.
  text: { fontSize: 11, lineHeight: 14, fontWeight: "600" },
});
