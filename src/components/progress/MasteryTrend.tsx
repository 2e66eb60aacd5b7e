import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme";
import type { ChartPoint } from "../../domain/learning/weeks";
import { formatShortDate } from "../../domain/learning/wording";
import { formatCount } from "../../domain/words";
import { BarChart } from "../charts/BarChart";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { useTheme } from "../ui/theme";

function describeTrend(points: readonly ChartPoint[]): string {
  const first = points[0]?.mastery ?? 0;
  const current = points[points.length - 1]?.mastery ?? 0;
  if (first === 0 && current === 0)
    return "Answer a few questions and your first bar appears here.";
  const level = `Your average across the course is ${current} of 100`;
  if (current === first) return `${level}.`;
  return `${level}, ${current > first ? "up" : "down"} ${formatCount(Math.abs(current - first), "point")}.`;
}

function describePoint({ weekStart, mastery, questions }: ChartPoint): string {
  return `Week of ${formatShortDate(weekStart)}: mastery ${mastery}, ${formatCount(questions, "question")}`;
}

export function MasteryTrend({ points }: { readonly points: readonly ChartPoint[] }): ReactElement {
  const { largeText } = useTheme();
  const [isListView, setIsListView] = useState(largeText);
  const description = `Mastery chart. ${points.map(describePoint).join(". ")}.`;
  const bars = points.map(({ weekStart, mastery }) => ({
    label: formatShortDate(weekStart).replace(" ", "\n"),
    value: mastery,
  }));
  return (
    <Card>
      <AppText color="muted">{describeTrend(points)}</AppText>
      {isListView ? (
        <View role="list" style={styles.list}>
          {points.map(({ weekStart, mastery, questions }) => (
            <View key={weekStart} accessible role="listitem">
              <AppText variant="strong">
                {formatShortDate(weekStart)}: mastery {mastery}
              </AppText>
              <AppText variant="caption" color="muted">
                {formatCount(questions, "question")} that week
              </AppText>
            </View>
          ))}
        </View>
      ) : (
        <BarChart bars={bars} description={description} />
      )}
      <Button
        variant="text"
        icon={isListView ? "bar-chart-2" : "list"}
        label={isListView ? "Show as a chart" : "Show as a list"}
        onPress={() => setIsListView(!isListView)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACE.sm } });
