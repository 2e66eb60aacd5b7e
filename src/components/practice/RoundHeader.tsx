import { useEffect, type ReactElement } from "react";
import { RADIUS, SPACE, type Tone } from "../../constants/theme";
import type { SessionTimer } from "../../domain/practice/session";
import { countCorrect, type AnsweredQuestion } from "../../domain/practice/summary";
import { announce } from "../ui/announce";
import { AppText } from "../ui/AppText";
import { themedStyles } from "../ui/theme";
import { SetHeader } from "./SetHeader";

interface Props {
  readonly round: SessionTimer;
  readonly answers: readonly AnsweredQuestion[];
  readonly tone?: Tone;
}

const WARNING_SECONDS = 10;

function clockFace(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

export function RoundHeader({ round, answers, tone }: Props): ReactElement {
  const styles = useStyles();
  const { seconds, secondsLeft } = round;
  const last = answers[answers.length - 1];
  const verdict = last?.correct ? "Last one: correct" : "Last one: missed";
  const nearlyOver = secondsLeft <= WARNING_SECONDS;

  useEffect(() => {
    if (answers.length > 0) announce(verdict);
  }, [answers.length, verdict]);

  useEffect(() => {
    if (nearlyOver) announce("Time is nearly up");
  }, [nearlyOver]);

  return (
    <SetHeader
      label={last ? verdict : "Timed fluency"}
      title={`Score: ${countCorrect(answers)}`}
      tone={tone}
      done={secondsLeft}
      total={seconds}
      right={
        <AppText
          role="timer"
          variant="title"
          color={nearlyOver ? "danger" : "onSolid"}
          style={[styles.clock, nearlyOver && styles.nearlyOver]}
        >
          {clockFace(secondsLeft)}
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
