import type { ReactElement } from "react";
import { getSetHeading } from "../../components/practice/wording";
import { DetailHeader } from "../../components/ui/DetailHeader";
import { EmptyState } from "../../components/ui/EmptyState";
import { Screen } from "../../components/ui/Screen";
import { daysBetween } from "../../domain/learning/days";
import type { Progress } from "../../domain/learning/progress";
import type { SetRequest } from "../../domain/learning/set-plan";
import { formatCount } from "../../domain/words";
import { useProgress } from "../../hooks/use-record";
import { NextUp } from "../home/next-up";

function describeNextReview({ reviews, today }: Progress): string {
  if (reviews.length === 0) {
    return "When you miss a question, it comes back here the next day so that you can get it right.";
  }
  const daysUntilDue = reviews.map(({ dueDay }) => daysBetween(today, dueDay));
  const minDays = Math.min(...daysUntilDue);
  const questions = formatCount(daysUntilDue.filter((days) => days === minDays).length, "question");
  return `${questions} will be ready ${minDays === 1 ? "tomorrow" : `in ${minDays} days`}. The wait helps it stick.`;
}

function describeEmptySet(
  { set }: SetRequest,
  progress: Progress,
): { title: string; message: string } {
  if (set === "review") {
    return { title: "Nothing to review today", message: describeNextReview(progress) };
  }
  if (set === "mistake") {
    return { title: "Nothing to fix", message: "None of your recent answers show this mistake." };
  }
  return { title: "No gaps to close", message: "None of these skills is below mastery." };
}

/** A set that has no questions, with the reason and something else to do. */
export function EmptySet({ request }: { readonly request: SetRequest }): ReactElement {
  const progress = useProgress();
  return (
    <Screen header={<DetailHeader {...getSetHeading(request)} />}>
      <EmptyState icon="check" {...describeEmptySet(request, progress)} />
      <NextUp skills={progress.skills} replace />
    </Screen>
  );
}
