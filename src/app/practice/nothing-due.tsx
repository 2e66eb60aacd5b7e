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

function whatComesBack({ reviews, today }: Progress): string {
  if (reviews.length === 0)
    return "When you miss a question, it comes back here the next day so that you can get it right.";
  const waits = reviews.map(({ dueDay }) => daysBetween(today, dueDay));
  const soonest = Math.min(...waits);
  const questions = formatCount(waits.filter((wait) => wait === soonest).length, "question");
  return `${questions} will be ready ${soonest === 1 ? "tomorrow" : `in ${soonest} days`}. The wait helps it stick.`;
}

/** A review with nothing due, or a mistake that her recent answers no longer show. */
export function NothingDue({ request }: { readonly request: SetRequest }): ReactElement {
  const progress = useProgress();
  const isReview = request.set === "review";
  return (
    <Screen header={<DetailHeader {...getSetHeading(request)} />}>
      <EmptyState
        icon="check"
        title={isReview ? "Nothing to review today" : "Nothing to fix"}
        message={
          isReview ? whatComesBack(progress) : "None of your recent answers show this mistake."
        }
      />
      <NextUp skills={progress.skills} replace />
    </Screen>
  );
}
