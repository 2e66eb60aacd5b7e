import { sumBy } from "es-toolkit/math";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme";
import { listSkills } from "../../domain/learning/skills";
import type { SkillTable } from "../../domain/models/progress";
import { formatCount } from "../../domain/words";
import { Badge } from "../ui/Badge";
import { GradientHeader } from "../ui/GradientHeader";
import { useTheme } from "../ui/theme";

interface Props {
  readonly skills: SkillTable;
  readonly bestStreak: number;
}

export function ProgressHeader({ skills, bestStreak }: Props): ReactElement {
  const { largeText } = useTheme();
  const answers = formatCount(
    sumBy(listSkills(skills), (skill) => skill.attempts),
    "answer",
  );
  // The header does not scroll, so stacked badges would cover too much of a small screen.
  if (largeText) return <GradientHeader title="Progress" subtitle={answers} />;
  return (
    <GradientHeader title="Progress">
      <View style={styles.badges}>
        <Badge onSolid icon="edit-3" label={answers} />
        <Badge onSolid icon="zap" label={`Best streak: ${formatCount(bestStreak, "day")}`} />
      </View>
    </GradientHeader>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm, marginTop: -SPACE.sm },
});
