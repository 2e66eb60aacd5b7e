import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { ListRow } from "../../components/ui/ListRow";
import { formatExamCountdown, formatShortDate } from "../../domain/learning/wording";
import { formatCount } from "../../domain/words";
import { useExamPlan } from "../../hooks/exam/use-exam-plan";
import { useLearner } from "../../hooks/use-record";

/** The exam countdown, or a prompt to set a date. Opens the ExamPlan screen. */
export function ExamRow({ divider }: { readonly divider?: boolean }): ReactElement {
  const navigation = useNavigation();
  const { exam } = useLearner();
  const plan = useExamPlan(exam);
  const onPress = (): void => navigation.navigate("ExamPlan");
  const rowProps = { icon: "calendar", tone: 2, divider, onPress } as const;
  if (!exam || !plan) {
    return (
      <ListRow
        {...rowProps}
        title="Plan for an exam"
        subtitle="Set its date and get a plan for each day"
      />
    );
  }
  const { daysLeft, skillsLeft } = plan;
  const status =
    skillsLeft > 0 ? `${formatCount(skillsLeft, "skill")} to master` : "Every skill passed";
  const subtitle =
    daysLeft < 0 ? "Set the date of your next one" : `${formatShortDate(exam.date)} · ${status}`;
  return <ListRow {...rowProps} title={formatExamCountdown(daysLeft)} subtitle={subtitle} />;
}
