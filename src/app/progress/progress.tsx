import { useDeferredValue, type ReactElement } from "react";
import { MasteryTrend } from "../../components/progress/MasteryTrend";
import { ProgressHeader } from "../../components/progress/ProgressHeader";
import { Banner } from "../../components/ui/Banner";
import { Entrance } from "../../components/ui/Entrance";
import { Screen } from "../../components/ui/Screen";
import { SectionTitle } from "../../components/ui/SectionTitle";
import { masteryChart } from "../../domain/learning/weeks";
import { useAllowances, useProgress } from "../../hooks/use-record";
import { useSyncOnFocus } from "../../hooks/use-sync";
import type { TabProps } from "../navigation/routes";
import { ExamSection } from "./exam-section";
import { MissesSection } from "./misses-section";
import { ReadinessSection } from "./readiness-section";
import { ReportSection } from "./report-section";

export default function Progress({ navigation }: TabProps<"Progress">): ReactElement {
  const { skills, streak, weeks, today } = useProgress();
  const { readinessDetail } = useAllowances();
  // Sections below the viewport mount in a deferred render, so they do not delay the tab change.
  const showsAllSections = useDeferredValue(true, false);
  useSyncOnFocus();

  return (
    <Screen header={<ProgressHeader skills={skills} bestStreak={streak.best} />}>
      <Entrance>
        <ReadinessSection skills={skills} detailed={readinessDetail} />
      </Entrance>
      {showsAllSections && (
        <Entrance order={1}>
          <SectionTitle>Mastery over 8 weeks</SectionTitle>
          <MasteryTrend points={masteryChart(weeks, skills, today)} />
          {readinessDetail ? (
            <MissesSection />
          ) : (
            <Banner
              tone="premium"
              icon="lock"
              title="See what is holding you back"
              message="Premium adds accuracy by skill, recent misses, the mistakes you repeat, and sets that close the gap."
              action={{
                label: "Unlock readiness detail",
                onPress: () => navigation.navigate("Paywall"),
              }}
            />
          )}
          <ExamSection />
          <ReportSection />
        </Entrance>
      )}
    </Screen>
  );
}
