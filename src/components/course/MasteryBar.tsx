import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme";
import { isPassed, MASTERED_FROM } from "../../domain/learning/mastery";
import { skillOutline } from "../../domain/models/outline";
import type { SkillProgress } from "../../domain/models/progress";
import { AppText } from "../ui/AppText";
import { ProgressBar } from "../ui/ProgressBar";
import { SKILL_STATES } from "./wording";

interface Props {
  readonly skill: SkillProgress;
  /** The mastery before a change that has just happened. */
  readonly from?: number;
}

export function MasteryBar({ skill, from }: Props): ReactElement {
  const { skillId, state, mastery } = skill;
  const changed = from !== undefined && from !== mastery;
  return (
    <View style={styles.meter}>
      <View style={styles.words}>
        <AppText variant="captionStrong" color={isPassed(skill) ? "accent" : "muted"}>
          {SKILL_STATES[state].label}
        </AppText>
        <AppText variant="captionStrong" color="muted">
          {changed ? `Mastery ${from} → ${mastery}` : `Mastery ${mastery}`}
        </AppText>
      </View>
      <ProgressBar
        label="Mastery"
        value={mastery}
        from={from}
        goal={MASTERED_FROM}
        tone={skillOutline(skillId).chapterId}
        height={6}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: SPACE.xs },
  words: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACE.sm,
  },
});
