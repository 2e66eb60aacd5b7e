import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme";
import { MASTERED_FROM } from "../../domain/learning/mastery";
import { skillOutline } from "../../domain/models/outline";
import type { SkillProgress } from "../../domain/models/progress";
import { AppText } from "../ui/AppText";
import { Badge } from "../ui/Badge";
import { Card } from "../ui/Card";
import { ProgressBar } from "../ui/ProgressBar";
import { describeMasteryGoal, SKILL_STATES } from "./wording";

export function MasteryCard({ skill }: { readonly skill: SkillProgress }): ReactElement {
  const { chapterId } = skillOutline(skill.skillId);
  return (
    <Card>
      <View style={styles.row}>
        <View>
          <AppText variant="label" color="muted">
            Mastery
          </AppText>
          <AppText variant="hero" tone={chapterId}>
            {skill.mastery}
          </AppText>
        </View>
        <Badge {...SKILL_STATES[skill.state]} />
      </View>
      <ProgressBar
        label="Mastery"
        value={skill.mastery}
        goal={MASTERED_FROM}
        tone={chapterId}
        height={10}
      />
      <AppText variant="caption" color="muted">
        {describeMasteryGoal(skill)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-start",
    justifyContent: "space-between",
    gap: SPACE.sm,
  },
});
