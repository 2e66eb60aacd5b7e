import type { ReactElement } from "react";
import { Card } from "../ui/Card";
import { EmptyState } from "../ui/EmptyState";
import { Entrance } from "../ui/Entrance";
import type { IconName } from "../ui/Icon";
import { ListRow } from "../ui/ListRow";

const EXAMPLES: readonly { icon: IconName; title: string; text: string }[] = [
  { icon: "edit-3", title: "A homework problem", text: "Solve 3(x - 2) = 2x + 5" },
  { icon: "search", title: "Where you went wrong", text: "2x + 6 = 20, I got 13" },
  { icon: "help-circle", title: "An idea", text: "Why does the sign flip?" },
];

export function TutorIntro({
  onSelectExample,
}: {
  readonly onSelectExample?: (text: string) => void;
}): ReactElement {
  return (
    <Entrance>
      <EmptyState
        icon="message-circle"
        title="What are you stuck on?"
        message="Type it as it is on your worksheet. We'll go one step at a time, and the last move is yours."
      />
      {onSelectExample && (
        <Card flush>
          {EXAMPLES.map(({ icon, title, text }, index) => (
            <ListRow
              key={title}
              icon={icon}
              title={title}
              subtitle={text}
              divider={index > 0}
              onPress={() => onSelectExample(text)}
            />
          ))}
        </Card>
      )}
    </Entrance>
  );
}
