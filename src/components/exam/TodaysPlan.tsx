import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme";
import type { ExamPlan, PlanItem } from "../../domain/learning/exam-plan";
import { AppText } from "../ui/AppText";
import { ProgressBar } from "../ui/ProgressBar";
import { PlanOutlook } from "./PlanOutlook";
import { PlanRow } from "./PlanRow";

interface Props {
  readonly plan: ExamPlan;
  readonly outOfQuestions: boolean;
  readonly onStart: (item: PlanItem) => void;
}

const TITLE = "Today's plan";

export function TodaysPlan({ plan, outOfQuestions, onStart }: Props): ReactElement {
  const { items, tooShort, daysLeft } = plan;
  const done = items.filter((item) => item.done).length;
  const finished = done === items.length;
  return (
    <View role="group" aria-label={TITLE}>
      <View style={styles.head}>
        {(tooShort || daysLeft === 0) && <PlanOutlook plan={plan} />}
        <View style={styles.titles}>
          <AppText variant="label" color="muted" heading={2}>
            {TITLE}
          </AppText>
          <AppText variant="captionStrong" color={finished ? "accent" : "muted"}>
            {finished ? "All done for today" : `${done} of ${items.length} done`}
          </AppText>
        </View>
        <ProgressBar label={TITLE} value={done} max={items.length} height={6} />
        {outOfQuestions && !finished && (
          <AppText variant="caption" color="muted">
            Your free questions are used up. The plan carries on tomorrow.
          </AppText>
        )}
      </View>
      {items.map((item, index) => (
        <PlanRow key={index} item={item} onStart={() => onStart(item)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  head: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
  titles: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: SPACE.sm,
  },
});
