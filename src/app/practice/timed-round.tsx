import { useIsFocused } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { PreviousResult } from "../../components/practice/PreviousResult";
import { QuestionScreen } from "../../components/practice/QuestionScreen";
import { RoundHeader } from "../../components/practice/RoundHeader";
import { getSetHeading } from "../../components/practice/wording";
import type { SessionTimer } from "../../domain/practice/session";
import { countCorrect } from "../../domain/practice/summary";
import { useCountdown } from "../../hooks/practice/use-countdown";
import type { SetQuestionProps } from "./set-question";
import { TimedStart } from "./timed-start";

export function TimedRound(props: SetQuestionProps): ReactElement {
  const { set, current } = props;
  const { timer } = set.session;
  const [isRunning, setIsRunning] = useState(false);
  const isFocused = useIsFocused();

  const startRound = (): void => {
    set.startTimer();
    setIsRunning(true);
  };

  if (isRunning && isFocused && timer) {
    return <RunningRound {...props} timer={timer} onPause={() => setIsRunning(false)} />;
  }
  return <TimedStart set={set} skillId={current.question.skillId} onStart={startRound} />;
}

interface RunningRoundProps extends SetQuestionProps {
  readonly timer: SessionTimer;
  readonly onPause: () => void;
}

function RunningRound({
  set,
  current,
  savedAnswer,
  timer,
  onPause,
}: RunningRoundProps): ReactElement {
  const { request, answers, updateTimer, submitAnswer } = set;
  const previous = answers[answers.length - 1];
  useCountdown(timer.secondsLeft, { onSecond: updateTimer, onInterrupt: onPause });
  return (
    <QuestionScreen
      header={
        <RoundHeader
          timer={timer}
          score={countCorrect(answers)}
          tone={getSetHeading(request).tone}
        />
      }
      question={current.question}
      savedAnswer={savedAnswer}
      onSubmit={submitAnswer}
      help={previous && !current.item.result && <PreviousResult correct={previous.correct} />}
    />
  );
}
