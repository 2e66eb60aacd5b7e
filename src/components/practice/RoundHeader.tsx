import { useEffect, type ReactElement } from "react";
import { RADIUS, SPACE, type Tone } from "../../constants/theme";
import type { SessionTimer } from "../../domain/practice/session";
import { announce } from "../ui/announce";
import { AppText } from "../ui/AppText";
import { themedStyles } from "../ui/theme";
import { SetHeader } from "./SetHeader";

interface Props {
  readonly timer: SessionTimer;
  readonly score: number;
  readonly tone?: Tone;
}

const WARNING_SECONDS = 10;

function formatSeconds(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

export function RoundHeader({ timer: { seconds, secondsLeft }, score, tone }: Props): ReactElement {
  const styles = useStyles();
  const isNearlyOver = secondsLeft <= WARNING_SECONDS;

  useEffect(() => {
    if (isNearlyOver) announce("Time is nearly up");
  }, [isNearlyOver]);

  return (
    <SetHeader
      label="Timed fluency"
      title={`Score: ${score}`}
      tone={tone}
      done={secondsLeft}
      total={seconds}
      right={
        <AppText
          role="timer"
          variant="title"
          color={isNearlyOver ? "danger" : "onSolid"}
          style={[styles.clock, isNearlyOver && styles.nearlyOver]}
        >
          {formatSeconds(secondsLeft)}
        </AppText>
      }
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  clock: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.tile,
    overflow: "hidden",
    backgroundColor: colors.shade,
    fontVariant: ["tabular-nums"],
  },
  nearlyOver: { backgroundColor: colors.card },
}));
