import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { TodaysPlan } from "../../components/exam/TodaysPlan";
import { Card } from "../../components/ui/Card";
import { countUnansweredQuestions, type PlanItem } from "../../domain/learning/exam-plan";
import { useExamPlan } from "../../hooks/exam/use-exam-plan";
import { useLearner, useRemaining } from "../../hooks/use-record";
import { ExamRow } from "./exam-row";

/** Home's card: the days left and today's plan. */
export function ExamPlanCard(): ReactElement {
  const navigation = useNavigation();
  const plan = useExamPlan(useLearner().exam);
  const remaining = useRemaining();

  function startItem(item: PlanItem): void {
    if (item.kind === "lesson") return navigation.navigate("Lesson", { skillId: item.skillId });
    const count = countUnansweredQuestions(item);
    if (item.kind === "review") return navigation.navigate("Practice", { set: "review", count });
    navigation.navigate("Practice", { set: "drill", skillId: item.skillId, count });
  }

  return (
    <Card flush>
      <ExamRow />
      {plan && plan.items.length > 0 && (
        <TodaysPlan plan={plan} remainingAllowance={remaining.practice} onStart={startItem} />
      )}
    </Card>
  );
}
