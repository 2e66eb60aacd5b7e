import { useEffect, type ReactElement } from "react";
import { SkillRow } from "../../components/course/SkillRow";
import { announce } from "../../components/ui/announce";
import { Card } from "../../components/ui/Card";
import { EmptyState } from "../../components/ui/EmptyState";
import { searchSkills } from "../../content/search";
import type { SkillId } from "../../domain/models/course";
import type { SkillTable } from "../../domain/models/progress";
import { formatCount } from "../../domain/words";

interface Props {
  readonly query: string;
  readonly skills: SkillTable;
  readonly onOpen: (skillId: SkillId) => void;
}

export function SearchResults({ query, skills, onOpen }: Props): ReactElement {
  const matches = searchSkills(query);
  const found = matches.length;

  useEffect(() => announce(`${formatCount(found, "skill")} found`), [found]);

  if (found === 0) {
    return (
      <EmptyState
        icon="search"
        tone="neutral"
        title="No skill matches"
        message="Try a word from the top of your worksheet, such as slope, factoring or exponents."
      />
    );
  }
  return (
    <Card flush>
      {matches.map(({ id, summary }, index) => (
        <SkillRow
          key={id}
          skill={skills[id]}
          subtitle={summary}
          divider={index > 0}
          onOpen={onOpen}
        />
      ))}
    </Card>
  );
}
