import { sumBy } from "es-toolkit/math";
import type { ReactElement } from "react";
import { MasteryTrend } from "../../components/progress/MasteryTrend";
import { Banner } from "../../components/ui/Banner";
import { Entrance } from "../../components/ui/Entrance";
import { GradientHeader } from "../../components/ui/GradientHeader";
import { Screen } from "../../components/ui/Screen";
import { SectionTitle } from "../../components/ui/SectionTitle";
import { listSkills } from "../../domain/learning/skills";
import { masteryChart } from "../../domain/learning/weeks";
import { formatCount } from "../../domain/words";
import { useAllowances, useProgress } from "../../hooks/use-record";
import { useSyncOnFocus } from "../../hooks/use-sync";
import type { TabProps } from "../navigation/routes";
import { ExamSection } from "./exam-section";
import { MissesSection } from "./misses-section";
import { ReadinessSection } from "./readiness-section";
import { ReportSection } from "./report-section";

export default function Progress({ navigation }: TabProps<"Progress">): ReactElement {
  const { skills, weeks, today } = useProgress();
  const { readinessDetail } = useAllowances();
  const answerCount = sumBy(listSkills(skills), (skill) => skill.attempts);
  useSyncOnFocus();

  return (
    <Screen
      header={
        <GradientHeader
          title="Progress"
          subtitle={`${formatCount(answerCount, "question")} answered`}
        />
      }
    >
      <Entrance>
        <ReadinessSection skills={skills} detailed={readinessDetail} />
      </Entrance>
      <Entrance order={1}>
        {readinessDetail ? (
          <MissesSection />
        ) : (
          <Banner
            tone="premium"
            icon="lock"
            title="See what is holding you back"
            message="Premium shows your accuracy by skill, your recent misses and the mistakes that you repeat, with sets that close the gap."
            action={{
              label: "Unlock readiness detail",
              onPress: () => navigation.navigate("Paywall"),
            }}
          />
        )}
        <SectionTitle>Mastery over 8 weeks</SectionTitle>
        <MasteryTrend points={masteryChart(weeks, skills, today)} />
        <ReportSection />
        <ExamSection />
      </Entrance>
    </Screen>
  );
}
