import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme";
import { isPassed, MASTERED_FROM } from "../../domain/learning/mastery";
import { formatPercent } from "../../domain/learning/wording";
import type { SkillId } from "../../domain/models/course";
import { skillOutline } from "../../domain/models/outline";
import type { SkillProgress } from "../../domain/models/progress";
import { SKILL_STATES } from "../course/wording";
import { ListRow } from "../ui/ListRow";
import { ProgressBar } from "../ui/ProgressBar";
import { ExpandableList } from "./ExpandableList";

interface Props {
  readonly skills: readonly SkillProgress[];
  /** Adds accuracy and mastery to the names. */
  readonly detailed: boolean;
  readonly collapsedCount?: number;
  readonly onOpen: (skillId: SkillId) => void;
}

function describeSkill({ attempts, correct, mastery }: SkillProgress): string {
  if (attempts === 0) return "Not practiced yet";
  return `Accuracy ${formatPercent(correct / attempts)} · Mastery ${mastery}`;
}

export function SkillList({ skills, detailed, collapsedCount, onOpen }: Props): ReactElement {
  return (
    <ExpandableList
      items={skills}
      noun="skills"
      collapsedCount={collapsedCount}
      isPinned={({ state }) => state === "learning"}
      renderRow={(skill, index) => {
        const { id, title, chapterId } = skillOutline(skill.skillId);
        return (
          <ListRow
            key={id}
            icon={SKILL_STATES[skill.state].icon}
            tone={skill.state === "locked" ? "neutral" : chapterId}
            title={title}
            subtitle={detailed ? describeSkill(skill) : `Chapter ${chapterId}`}
            divider={index > 0}
            onPress={() => onOpen(id)}
          >
            {detailed && skill.attempts > 0 && (
              <View aria-hidden style={styles.bar}>
                <ProgressBar
                  label="Mastery"
                  value={skill.mastery}
                  goal={isPassed(skill) ? undefined : MASTERED_FROM}
                  tone={chapterId}
                  height={6}
                />
              </View>
            )}
          </ListRow>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({ bar: { marginTop: SPACE.xs } });
