import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { ListRow } from "../../components/ui/ListRow";
import { formatExamCountdown, formatShortDate } from "../../domain/learning/wording";
import { formatCount } from "../../domain/words";
import { useExamPlan } from "../../hooks/exam/use-exam-plan";
import { useLearner } from "../../hooks/use-record";

/** The countdown, or an invitation to set a date. It opens the plan's form. */
export function ExamRow(): ReactElement {
  const navigation = useNavigation();
  const { exam } = useLearner();
  const plan = useExamPlan(exam);
  const row = {
    icon: "calendar",
    tone: 2,
    onPress: () => navigation.navigate("ExamPlan"),
  } as const;
  if (!exam || !plan) {
    return (
      <ListRow
        {...row}
        title="Plan for an exam"
        subtitle="Set its date and get a plan for each day"
      />
    );
  }
  const { daysLeft, skillsLeft } = plan;
  const standing =
    skillsLeft > 0 ? `${formatCount(skillsLeft, "skill")} to master` : "Every skill passed";
  const subtitle =
    daysLeft < 0 ? "Set the date of your next one" : `${formatShortDate(exam.date)} · ${standing}`;
  return <ListRow {...row} title={formatExamCountdown(daysLeft)} subtitle={subtitle} />;
}
