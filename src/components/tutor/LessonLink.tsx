import type { ReactElement } from "react";
import type { SkillId } from "../../domain/models/course";
import { skillOutline } from "../../domain/models/outline";
import { Card } from "../ui/Card";
import { ListRow } from "../ui/ListRow";

interface Props {
  readonly skillId: SkillId;
  readonly onOpen: (skillId: SkillId) => void;
}

export function LessonLink({ skillId, onOpen }: Props): ReactElement {
  const { title, chapterId } = skillOutline(skillId);
  return (
    <Card flush>
      <ListRow
        icon="book-open"
        tone={chapterId}
        title="Read the lesson"
        subtitle={title}
        onPress={() => onOpen(skillId)}
      />
    </Card>
  );
}
