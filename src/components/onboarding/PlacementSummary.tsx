import { useEffect, type ReactElement } from "react";
import type { PlacementResult } from "../../domain/learning/placement";
import type { SkillTable } from "../../domain/models/progress";
import { formatCount } from "../../domain/words";
import { SkillRow } from "../course/SkillRow";
import { chapterTitle } from "../course/wording";
import { announce } from "../ui/announce";
import { Card } from "../ui/Card";
import { EmptyState } from "../ui/EmptyState";
import { Entrance } from "../ui/Entrance";
import { SectionTitle } from "../ui/SectionTitle";

interface Props {
  readonly result: PlacementResult;
  readonly skills: SkillTable;
}

export function PlacementSummary({ result, skills }: Props): ReactElement {
  const { startChapter, placedSkillIds } = result;
  const placed = placedSkillIds.length;
  const title = `Start at Chapter ${startChapter}`;
  const reason =
    placed > 0
      ? `You placed out of ${formatCount(placed, "skill")}.`
      : "Everything else builds on it.";

  useEffect(() => announce(title), [title]);

  return (
    <>
      <EmptyState
        icon="flag"
        solid
        tone={startChapter}
        title={title}
        message={`You'll begin with ${chapterTitle(startChapter)}. ${reason}`}
      />
      {placed > 0 && (
        <Entrance order={1}>
          <SectionTitle>What you already know</SectionTitle>
          <Card flush>
            {placedSkillIds.map((id, index) => (
              <SkillRow key={id} skill={skills[id]} divider={index > 0} />
            ))}
          </Card>
        </Entrance>
      )}
    </>
  );
}
