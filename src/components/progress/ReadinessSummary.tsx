import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE } from "../../constants/theme";
import type { Readiness } from "../../domain/learning/readiness";
import { Donut } from "../charts/Donut";
import { AppText } from "../ui/AppText";
import { useTheme } from "../ui/theme";

export function ReadinessSummary({ readiness }: { readonly readiness: Readiness }): ReactElement {
  const { colors, tones, type, largeText } = useTheme();
  const { ready, unconfirmed, belowMastery } = readiness;
  const passedCount = ready.length + unconfirmed.length;
  const skillCount = passedCount + belowMastery.length;
  const slices = [
    { value: ready.length, label: "ready", color: tones.accent.ink },
    { value: unconfirmed.length, label: "placed, not yet confirmed", color: tones[2].ink },
  ].filter((slice, index) => index === 0 || slice.value > 0);
  const legend = [
    ...slices,
    { value: belowMastery.length, label: "below mastery", color: colors.line },
  ];

  return (
    <View style={[styles.summary, !largeText && styles.sideBySide]}>
      <Donut
        slices={slices}
        total={skillCount}
        centerText={String(passedCount)}
        caption={`of ${skillCount}`}
      />
      <View style={styles.legend}>
        {legend.map(({ value, label, color }) => (
          <View key={label} style={styles.entry}>
            <View
              style={[
                styles.dot,
                { backgroundColor: color, marginTop: (type.body.lineHeight - DOT_SIZE) / 2 },
              ]}
            />
            <AppText color="muted" style={styles.label}>
              <AppText variant="strong">{value}</AppText> {label}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const DOT_SIZE = 12;

const styles = StyleSheet.create({
  summary: { alignItems: "center", gap: SPACE.lg },
  sideBySide: { flexDirection: "row" },
  legend: { flexShrink: 1, maxWidth: "100%", gap: SPACE.sm },
  entry: { flexDirection: "row", gap: SPACE.sm },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADIUS.pill },
  label: { flexShrink: 1 },
});
