import type { ReactElement } from "react";
import type { ExamPlan } from "../../domain/learning/exam-plan";
import { formatCount } from "../../domain/words";
import { AppText } from "../ui/AppText";
import { Banner } from "../ui/Banner";

/** Whether the days that are left are enough. */
export function PlanOutlook({ plan }: { readonly plan: ExamPlan }): ReactElement {
  const { skillsLeft, daysNeeded, daysLeft, questionsPerDay, tooShort } = plan;
  if (daysLeft === 0) {
    return <Banner icon="sun" message="Nothing new today: a short warm-up is enough. Good luck!" />;
  }
  if (skillsLeft === 0) {
    return (
      <Banner
        tone="accent"
        message="You have passed every skill on this exam. The plan keeps them fresh."
      />
    );
  }
  const estimate = `At ${questionsPerDay} questions a day, you need about ${formatCount(daysNeeded, "day")} for ${formatCount(skillsLeft, "skill")}, and you have ${daysLeft}.`;
  if (!tooShort) return <Banner tone="accent" title="There is enough time" message={estimate} />;
  return (
    <Banner tone="warning" title="Time is short">
      <AppText>{estimate} Follow the plan as far as it goes, or choose fewer chapters.</AppText>
    </Banner>
  );
}
