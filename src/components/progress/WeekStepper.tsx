import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme";
import { formatWeekRange, formatRelativeWeek } from "../../domain/learning/wording";
import type { DayKey } from "../../domain/models/day";
import { announce } from "../ui/announce";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { IconButton } from "../ui/IconButton";

interface Props {
  /** Newest first. */
  readonly weeks: readonly DayKey[];
  readonly weekStart: DayKey;
  readonly today: DayKey;
  readonly onChange: (weekStart: DayKey) => void;
}

export function WeekStepper({ weeks, weekStart, today, onChange }: Props): ReactElement {
  const getStepProps = (offset: number): { disabled: boolean; onPress: () => void } => {
    const week = weeks[weeks.indexOf(weekStart) + offset] ?? weekStart;
    return {
      disabled: week === weekStart,
      onPress() {
        announce(formatWeekRange(week));
        onChange(week);
      },
    };
  };
  return (
    <Card flush style={styles.stepper}>
      <IconButton icon="chevron-left" label="Earlier week" tone="accent" {...getStepProps(1)} />
      <View style={styles.week}>
        <AppText variant="strong" heading={2} center>
          {formatRelativeWeek(weekStart, today)}
        </AppText>
        <AppText variant="caption" color="muted" center>
          {formatWeekRange(weekStart)}
        </AppText>
      </View>
      <IconButton icon="chevron-right" label="Later week" tone="accent" {...getStepProps(-1)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center", padding: SPACE.sm },
  week: { flex: 1 },
});
