import type { ReactElement } from "react";
import type { Readiness } from "../../domain/learning/readiness";
import { weakestFirst } from "../../domain/learning/skills";
import type { SkillId } from "../../domain/models/course";
import { formatCount } from "../../domain/words";
import { AppText } from "../ui/AppText";
import { SectionTitle } from "../ui/SectionTitle";
import { SkillList } from "./SkillList";

interface Props {
  readonly readiness: Readiness;
  /** Adds each skill's accuracy and mastery, and the list of ready skills. */
  readonly detailed: boolean;
  readonly onOpen: (skillId: SkillId) => void;
}

export function ReadinessLists({ readiness, detailed, onOpen }: Props): ReactElement {
  const { belowMastery, unconfirmed, ready } = readiness;
  return (
    <>
      {belowMastery.length > 0 && (
        <>
          <SectionTitle>{`${formatCount(belowMastery.length, "skill")} below mastery`}</SectionTitle>
          <SkillList skills={belowMastery} collapsedCount={3} detailed={detailed} onOpen={onOpen} />
        </>
      )}
      {unconfirmed.length > 0 && (
        <>
          <SectionTitle>Placed, not yet confirmed</SectionTitle>
          <AppText color="muted">
            One placement answer says little. A short drill shows that you still have these.
          </AppText>
          <SkillList skills={unconfirmed} detailed={false} onOpen={onOpen} />
        </>
      )}
      {detailed && ready.length > 0 && (
        <>
          <SectionTitle>{`${formatCount(ready.length, "skill")} ready`}</SectionTitle>
          <SkillList skills={[...ready].sort(weakestFirst)} detailed onOpen={onOpen} />
        </>
      )}
    </>
  );
}
