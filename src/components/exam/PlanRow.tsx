import type { ReactElement } from "react";
import type { PlanItem, PracticeReason } from "../../domain/learning/exam-plan";
import { formatCount } from "../../domain/words";
import { skillOutline } from "../../domain/models/outline";
import type { IconName } from "../ui/Icon";
import { ListRow } from "../ui/ListRow";

const ICONS: Record<PlanItem["kind"], IconName> = {
  review: "refresh-cw",
  lesson: "book-open",
  practice: "edit-3",
};

const VERBS: Record<PracticeReason, string> = {
  weak: "Strengthen",
  new: "Practice",
  confirm: "Confirm",
  refresh: "Refresh",
};

function describeTask(item: PlanItem): string {
  if (item.kind === "lesson") return item.done ? "Lesson · Done" : "Lesson";
  const { answered, questions, done } = item;
  const amount =
    answered > 0 ? `${answered} of ${questions} answered` : formatCount(questions, "question");
  return `${item.kind === "review" ? "Review" : VERBS[item.reason]} · ${done ? "Done" : amount}`;
}

interface Props {
  readonly item: PlanItem;
  readonly onStart: () => void;
}

export function PlanRow({ item, onStart }: Props): ReactElement {
  const skill = item.kind === "review" ? undefined : skillOutline(item.skillId);
  return (
    <ListRow
      divider
      icon={item.done ? "check" : ICONS[item.kind]}
      tone={item.done ? "accent" : "info"}
      title={skill?.title ?? "Questions you missed"}
      subtitle={describeTask(item)}
      onPress={item.done ? undefined : onStart}
    />
  );
}
