import { useNavigation } from "@react-navigation/native";
import { useEffect, useState, type ReactElement } from "react";
import { PremiumSheet } from "../../components/practice/PremiumSheet";
import { describeScore } from "../../components/practice/score-wording";
import { SetSummary } from "../../components/practice/SetSummary";
import { getSetHeading, LIMITS } from "../../components/practice/wording";
import type { Action } from "../../components/ui/Button";
import { ButtonPair } from "../../components/ui/ButtonPair";
import { DetailHeader } from "../../components/ui/DetailHeader";
import { Screen } from "../../components/ui/Screen";
import type { PracticeSet } from "../../hooks/practice/use-practice-set";
import { useProgress } from "../../hooks/use-record";
import { NextUp } from "../home/next-up";

/** A timed round ends during typing, and its buttons appear where the keys were. */
const TIMED_BUTTON_DELAY_MS = 800;

function useFollowUpAction({ request, limit, restartSet }: PracticeSet): Action | undefined {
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
  const followUp = useFollowUpAction(set);
  const [areButtonsDisabled, setAreButtonsDisabled] = useState(request.set === "timed");
  const isMastered = request.set === "drill" && skills[request.skillId].state === "mastered";
  const done = { label: "Done", onPress: navigation.goBack };
  const buttons =
    followUp && !isMastered
      ? { secondary: done, primary: followUp }
      : { secondary: followUp, primary: done };

  useEffect(() => {
    const timeout = setTimeout(() => setAreButtonsDisabled(false), TIMED_BUTTON_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <Screen
      header={<DetailHeader {...getSetHeading(request)} />}
      footer={<ButtonPair {...buttons} disabled={areButtonsDisabled} />}
    >
      <SetSummary
        score={describeScore(session, answers, skills)}
        answers={answers}
        skills={skills}
        onOpenSkill={
          "skillId" in request ? undefined : (skillId) => navigation.navigate("Skill", { skillId })
        }
      >
        {isMastered && <NextUp skills={skills} replace />}
      </SetSummary>
      {limit && <PremiumSheet {...LIMITS[limit]} />}
    </Screen>
  );
}
