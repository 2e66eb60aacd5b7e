import { useDeferredValue, type ReactElement } from "react";
import { StreakHeader } from "../../components/home/StreakHeader";
import { ToolCard } from "../../components/home/ToolCard";
import { Badge } from "../../components/ui/Badge";
import { Card } from "../../components/ui/Card";
import { Entrance } from "../../components/ui/Entrance";
import { ListRow } from "../../components/ui/ListRow";
import { Screen } from "../../components/ui/Screen";
import { StatRow, StatTile } from "../../components/ui/StatTile";
import { useAllowances, useLearner, useProgress, useRemaining } from "../../hooks/use-record";
import { useSyncOnFocus } from "../../hooks/use-sync";
import { ExamPlanCard } from "../exam/exam-plan-card";
import type { TabProps } from "../navigation/routes";
import { NextUp } from "./next-up";

function leftOf(left: number, perDay: number): string {
  return Number.isFinite(perDay) ? `${left} of ${perDay} left` : "Unlimited";
}

export default function Home({ navigation }: TabProps<"Home">): ReactElement {
  const progress = useProgress();
  const { tier, practicePerDay, tutorAsksPerDay } = useAllowances();
  const remaining = useRemaining();
  const { exam } = useLearner();
  const due = progress.dueReviews.length;
  // The last group fades in after the others, so it mounts in a deferred render.
  const showTools = useDeferredValue(true, false);
  useSyncOnFocus();

  return (
    <Screen
      header={
        <StreakHeader
          progress={progress}
          showFreezes={tier === "premium"}
          onSettings={() => navigation.navigate("Settings")}
        />
      }
    >
      <Entrance>
        <NextUp skills={progress.skills} />
        {exam && <ExamPlanCard />}
      </Entrance>
      <Entrance order={1}>
        <StatRow>
          <StatTile
            icon="target"
            label="Practice"
            value={leftOf(remaining.practice, practicePerDay)}
          />
          <StatTile
            icon="message-circle"
            tone="info"
            label="Tutor asks"
            value={leftOf(remaining.tutorAsks, tutorAsksPerDay)}
          />
        </StatRow>
        <Card flush>
          <ListRow
            icon="refresh-cw"
            tone="warning"
            title="Smart Review"
            subtitle={due > 0 ? "Retry what you missed" : "All caught up"}
            right={<Badge label={`${due} due`} tone={due > 0 ? "warning" : "neutral"} />}
            onPress={() => navigation.navigate("Practice", { set: "review" })}
          />
        </Card>
      </Entrance>
      {showTools && (
        <Entrance order={2}>
          <StatRow>
            <ToolCard
              icon="message-circle"
              tone="info"
              title="Homework help"
              subtitle="Walk through any problem"
              onPress={() => navigation.navigate("Tutor")}
            />
            <ToolCard
              icon="check-square"
              tone="accent"
              title="Check my work"
              subtitle="Find the line that went wrong"
              onPress={() => navigation.navigate("CheckWork")}
            />
          </StatRow>
          {!exam && <ExamPlanCard />}
        </Entrance>
      )}
    </Screen>
  );
}
