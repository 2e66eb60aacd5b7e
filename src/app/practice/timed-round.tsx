import { useIsFocused } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { QuestionScreen } from "../../components/practice/QuestionScreen";
import { RoundHeader } from "../../components/practice/RoundHeader";
import { getSetHeading } from "../../components/practice/wording";
import { Banner } from "../../components/ui/Banner";
import { ButtonPair } from "../../components/ui/ButtonPair";
import { DetailHeader } from "../../components/ui/DetailHeader";
import { EmptyState } from "../../components/ui/EmptyState";
import { Screen } from "../../components/ui/Screen";
import { StatRow, StatTile } from "../../components/ui/StatTile";
import { timedBest } from "../../domain/learning/scores";
import type { SessionTimer } from "../../domain/practice/session";
import { countCorrect } from "../../domain/practice/summary";
import { formatCount } from "../../domain/words";
import { useCountdown } from "../../hooks/practice/use-countdown";
import { useProgress, useRemaining, useSettings } from "../../hooks/use-record";
import type { AskingProps } from "./set-question";

export function TimedRound(props: AskingProps): ReactElement {
  const [started, setStarted] = useState(false);
  const focused = useIsFocused();
  const { session, startTimer } = props.set;

  const start = (): void => {
    startTimer();
    setStarted(true);
  };

  if (started && focused && session.timer) return <Running {...props} round={session.timer} />;
  return <Ready {...props} onStart={start} />;
}

function Running({
  set,
  current,
  savedAnswer,
  round,
}: AskingProps & { readonly round: Round }): ReactElement {
  useCountdown(round.secondsLeft, set.updateTimer);
  return (
    <QuestionScreen
      header={
        <RoundHeader round={round} answers={set.answers} tone={getSetHeading(set.request).tone} />
      }
      question={current.question}
      savedAnswer={savedAnswer}
      onSubmit={set.submitAnswer}
    />
  );
}

function Ready({
  set,
  current,
  onStart,
}: AskingProps & { readonly onStart: () => void }): ReactElement {
  const { scores } = useProgress();
  const { timedSeconds } = useSettings();
  const left = useRemaining().practice;
  const heading = getSetHeading(set.request);
  const paused = set.session.timer;
  const best = timedBest(scores, current.question.skillId, paused?.seconds ?? timedSeconds);
  return (
    <Screen
      header={<DetailHeader {...heading} />}
      footer={
        <ButtonPair
          secondary={paused && { label: "Start over", onPress: set.restartSet }}
          primary={{ label: paused ? "Resume" : "Start the clock", onPress: onStart }}
        />
      }
    >
      <EmptyState
        icon={paused ? "pause" : "clock"}
        tone={heading.tone}
        title={paused ? "Round paused" : "Beat the clock"}
        message={
          paused
            ? `You have ${countCorrect(set.answers)} right so far.`
            : "Answer as many as you can. You'll see the steps for any misses at the end."
        }
      />
      <StatRow>
        <StatTile
          icon="clock"
          tone={heading.tone}
          label="On the clock"
          value={`${paused?.secondsLeft ?? timedSeconds} s`}
        />
        <StatTile icon="award" tone={heading.tone} label="Your best" value={String(best)} />
      </StatRow>
      {Number.isFinite(left) && (
        <Banner
          message={`Each answer counts toward your daily limit. You have ${formatCount(left, "question")} left today.`}
        />
      )}
    </Screen>
  );
}
