import { sumBy } from "es-toolkit/math";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme";
import {
  countUnansweredQuestions,
  type ExamPlan,
  type PlanItem,
} from "../../domain/learning/exam-plan";
import { formatCount } from "../../domain/words";
import { AppText } from "../ui/AppText";
import { ProgressBar } from "../ui/ProgressBar";
import { PlanOutlook } from "./PlanOutlook";
import { PlanRow } from "./PlanRow";

interface Props {
  readonly plan: ExamPlan;
  /** Graded questions still allowed today; Infinity with Premium. */
  readonly remainingAllowance: number;
  readonly onStart: (item: PlanItem) => void;
}

const TITLE = "Today's plan";

export function TodaysPlan({ plan, remainingAllowance, onStart }: Props): ReactElement {
  const { items, tooShort, daysLeft } = plan;
  const doneCount = items.filter((item) => item.done).length;
  const isFinished = doneCount === items.length;
  return (
    <View role="group" aria-label={TITLE}>
      <View style={styles.head}>
        {(tooShort || daysLeft === 0) && <PlanOutlook plan={plan} />}
        <View style={styles.titles}>
          <AppText variant="label" color="muted" heading={2}>
            {TITLE}
          </AppText>
          <AppText variant="captionStrong" color={isFinished ? "accent" : "muted"}>
            {isFinished ? "All done for today" : `${doneCount} of ${items.length} done`}
          </AppText>
        </View>
        <ProgressBar label={TITLE} value={doneCount} max={items.length} height={6} />
        {remainingAllowance < sumBy(items, countUnansweredQuestions) && (
          <AppText variant="caption" color="muted">
            You have {formatCount(remainingAllowance, "free question")} left today. The rest of the
            plan moves to tomorrow.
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
