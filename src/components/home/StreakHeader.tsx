import type { ReactElement } from "react";
import type { Progress } from "../../domain/learning/progress";
import { STREAK_GOAL } from "../../domain/learning/streak";
import { formatCount } from "../../domain/words";
import { GradientHeader } from "../ui/GradientHeader";
import { IconButton } from "../ui/IconButton";
import { WeekStrip } from "./WeekStrip";

interface Props {
  readonly progress: Progress;
  readonly showFreezes: boolean;
  readonly onSettings: () => void;
}

export function StreakHeader({ progress, showFreezes, onSettings }: Props): ReactElement {
  const { streak, questionsToday, week, today } = progress;
  const goal =
    questionsToday < STREAK_GOAL
      ? `${questionsToday} of ${STREAK_GOAL} questions today`
      : "Today's goal is done";
  return (
    <GradientHeader
      title={streak.current > 0 ? `${streak.current}-day streak` : "Start a streak"}
      subtitle={showFreezes ? `${goal} · ${formatCount(streak.freezesAvailable, "freeze")}` : goal}
      right={<IconButton icon="settings" label="Settings" variant="header" onPress={onSettings} />}
    >
      <WeekStrip week={week} today={today} questionsToday={questionsToday} />
    </GradientHeader>
  );
}
