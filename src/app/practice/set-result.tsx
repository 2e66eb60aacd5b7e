import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { PremiumSheet } from "../../components/practice/PremiumSheet";
import { SetSummary } from "../../components/practice/SetSummary";
import { describeScore, LIMITS, getSetHeading } from "../../components/practice/wording";
import type { Action } from "../../components/ui/Button";
import { ButtonPair } from "../../components/ui/ButtonPair";
import { DetailHeader } from "../../components/ui/DetailHeader";
import { Screen } from "../../components/ui/Screen";
import type { PracticeSet } from "../../hooks/practice/use-practice-set";
import { useProgress } from "../../hooks/use-record";
import { NextUp } from "../home/next-up";

/** What is most worth doing after this set, if anything. */
function useFollowUp({ request, limit, restartSet }: PracticeSet): Action | undefined {
  const navigation = useNavigation();
  const { dueReviews } = useProgress();
  if (limit) return { label: "See plans", onPress: () => navigation.navigate("Paywall") };
  if (request.set === "test" || request.set === "exam") return undefined;
  if (request.set === "review" && dueReviews.length === 0) return undefined;
  return { label: request.set === "timed" ? "Another round" : "Another set", onPress: restartSet };
}

export function SetResult({ set }: { readonly set: PracticeSet }): ReactElement {
  const navigation = useNavigation();
  const { skills } = useProgress();
  const { request, session, answers, limit } = set;
  const followUp = useFollowUp(set);
  const mastered = request.set === "drill" && skills[request.skillId].state === "mastered";
  const done = { label: "Done", onPress: navigation.goBack };
  return (
    <Screen
      header={<DetailHeader {...getSetHeading(request)} />}
      footer={
        followUp && !mastered ? (
          <ButtonPair secondary={done} primary={followUp} />
        ) : (
          <ButtonPair secondary={followUp} primary={done} />
        )
      }
    >
      <SetSummary score={describeScore(session, answers, skills)} answers={answers} skills={skills}>
        {mastered && <NextUp skills={skills} replace />}
      </SetSummary>
      {limit && <PremiumSheet {...LIMITS[limit]} />}
    </Screen>
  );
}
