import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme";
import { MASTERED_FROM } from "../../domain/learning/mastery";
import { formatPercent } from "../../domain/learning/wording";
import type { SkillId } from "../../domain/models/course";
import { skillOutline } from "../../domain/models/outline";
import type { SkillProgress } from "../../domain/models/progress";
import { ListRow } from "../ui/ListRow";
import { ProgressBar } from "../ui/ProgressBar";
import { ExpandableList } from "./ExpandableList";

interface Props {
  readonly skills: readonly SkillProgress[];
  /** Adds accuracy and mastery to the names. */
  readonly detailed: boolean;
  readonly onOpen: (skillId: SkillId) => void;
}

function describeSkill({ attempts, correct, mastery }: SkillProgress): string {
  if (attempts === 0) return "Not practiced yet";
  return `Accuracy ${formatPercent(correct / attempts)} (${correct} of ${attempts}) · Mastery ${mastery}`;
}

export function SkillList({ skills, detailed, onOpen }: Props): ReactElement {
  return (
    <ExpandableList
      items={skills}
      noun="skills"
      isPinned={({ state }) => state === "learning"}
      renderRow={(skill, index) => {
        const { id, title, chapterId } = skillOutline(skill.skillId);
        return (
          <ListRow
            key={id}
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
                  goal={MASTERED_FROM}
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
