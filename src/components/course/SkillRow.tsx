import type { ReactElement } from "react";
import type { SkillId } from "../../domain/models/course";
import { skillOutline } from "../../domain/models/outline";
import type { SkillProgress } from "../../domain/models/progress";
import { ListRow } from "../ui/ListRow";
import { MasteryBar } from "./MasteryBar";
import { SKILL_STATES } from "./wording";

interface Props {
  readonly skill: SkillProgress;
  readonly subtitle?: string;
  readonly divider?: boolean;
  readonly onOpen?: (skillId: SkillId) => void;
}

export function SkillRow({ skill, subtitle, divider, onOpen }: Props): ReactElement {
  const { id, title, chapterId } = skillOutline(skill.skillId);
  return (
    <ListRow
      icon={SKILL_STATES[skill.state].icon}
      tone={skill.state === "locked" ? "neutral" : chapterId}
      title={title}
      subtitle={subtitle}
      divider={divider}
      onPress={onOpen && (() => onOpen(id))}
    >
      <MasteryBar skill={skill} />
    </ListRow>
  );
}
