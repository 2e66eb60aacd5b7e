import type { ReactElement } from "react";
import { getSetHeading } from "../../components/practice/wording";
import { Banner } from "../../components/ui/Banner";
import { ButtonPair } from "../../components/ui/ButtonPair";
import { DetailHeader } from "../../components/ui/DetailHeader";
import { EmptyState } from "../../components/ui/EmptyState";
import { Screen } from "../../components/ui/Screen";
import { StatRow, StatTile } from "../../components/ui/StatTile";
import { timedBest } from "../../domain/learning/scores";
import type { SkillId } from "../../domain/models/course";
import { countCorrect } from "../../domain/practice/summary";
import { formatCount } from "../../domain/words";
import type { PracticeSet } from "../../hooks/practice/use-practice-set";
import { useProgress, useRemaining, useSettings } from "../../hooks/use-record";

interface Props {
  readonly set: PracticeSet;
  readonly skillId: SkillId;
  readonly onStart: () => void;
}

/** A timed round before it starts, or while it is paused. */
export function TimedStart({ set, skillId, onStart }: Props): ReactElement {
  const { scores } = useProgress();
  const { timedSeconds } = useSettings();
  const remainingCount = useRemaining().practice;
  const heading = getSetHeading(set.request);
  const { timer } = set.session;
  const best = timedBest(scores, skillId, timer?.seconds ?? timedSeconds);
  return (
    <Screen
      header={<DetailHeader {...heading} />}
      footer={
        <ButtonPair
          secondary={timer && { label: "Start over", onPress: set.restartSet }}
          primary={{ label: timer ? "Resume" : "Start the clock", onPress: onStart }}
        />
      }
    >
      {Number.isFinite(remainingCount) && (
        <Banner
          message={`Each answer counts toward your daily limit. You have ${formatCount(remainingCount, "question")} left today.`}
        />
      )}
      <EmptyState
        icon={timer ? "pause" : "clock"}
        tone={heading.tone}
        title={timer ? "Round paused" : "Beat the clock"}
        message={
          timer
            ? `You have ${countCorrect(set.answers)} right so far.`
            : "Answer as many as you can. You'll see the steps for any misses at the end."
        }
      />
      <StatRow>
        <StatTile
          icon="clock"
          tone={heading.tone}
          label="Time"
          value={`${timer?.secondsLeft ?? timedSeconds} s`}
        />
        <StatTile
          icon="award"
          tone={heading.tone}
          label="Your best"
          value={best > 0 ? String(best) : "None"}
        />
      </StatRow>
    </Screen>
  );
}
