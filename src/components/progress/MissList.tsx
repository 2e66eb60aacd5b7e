import type { ReactElement } from "react";
import { formatShortDate } from "../../domain/learning/wording";
import { skillOutline } from "../../domain/models/outline";
import type { MissedQuestion } from "../../domain/models/progress";
import { MathText } from "../math/MathText";
import { ListRow } from "../ui/ListRow";
import { ExpandableList } from "./ExpandableList";

interface Props {
  readonly misses: readonly MissedQuestion[];
  readonly onOpen: (miss: MissedQuestion) => void;
}

export function MissList({ misses, onOpen }: Props): ReactElement {
  return (
    <ExpandableList
      items={misses}
      noun="misses"
      renderRow={(miss, index) => (
        <ListRow
          key={index}
          title={skillOutline(miss.skillId).title}
          subtitle={`Missed on ${formatShortDate(miss.day)}`}
          divider={index > 0}
          onPress={() => onOpen(miss)}
        >
          <MathText markup={miss.question.stem.replace(/\n+/g, " ")} variant="body" />
        </ListRow>
      )}
    />
  );
}
