import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { ReadinessSummary } from "../../components/progress/ReadinessSummary";
import { SkillList } from "../../components/progress/SkillList";
import { AppText } from "../../components/ui/AppText";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { SectionTitle } from "../../components/ui/SectionTitle";
import { selectGapSkills, getReadiness } from "../../domain/learning/readiness";
import { getSkillTitles } from "../../domain/learning/wording";
import { formatCount } from "../../domain/words";
import type { SkillId } from "../../domain/models/course";
import type { SkillTable } from "../../domain/models/progress";

interface Props {
  readonly skills: SkillTable;
  readonly detailed: boolean;
}

export function ReadinessSection({ skills, detailed }: Props): ReactElement {
  const navigation = useNavigation();
  const readiness = getReadiness(skills);
  const { belowMastery, unconfirmed } = readiness;
  const weakest = selectGapSkills(skills).map(({ skillId }) => skillId);
  const [first] = weakest;
  const openSkill = (skillId: SkillId): void => navigation.navigate("Skill", { skillId });

  return (
    <>
      <Card>
        <AppText variant="section" heading={2}>
          Exam readiness
        </AppText>
        <ReadinessSummary readiness={readiness} />
        {detailed ? (
          <Button
            icon="crosshair"
            label="Close the gap"
            onPress={() => navigation.navigate("Practice", { set: "gap" })}
          />
        ) : (
          first && <Button label="Work on your weakest skill" onPress={() => openSkill(first)} />
        )}
        <AppText variant="caption" color="muted" center>
          {getSkillTitles(detailed ? weakest : weakest.slice(0, 1)).join(" · ")}
        </AppText>
      </Card>
      {belowMastery.length > 0 && (
        <>
          <SectionTitle>{`${formatCount(belowMastery.length, "skill")} below mastery`}</SectionTitle>
          <SkillList skills={belowMastery} detailed={detailed} onOpen={openSkill} />
        </>
      )}
      {unconfirmed.length > 0 && (
        <>
          <SectionTitle>Placed, not yet confirmed</SectionTitle>
          <AppText color="muted">
            One placement answer says little. A short drill shows that you still have these.
          </AppText>
          <SkillList skills={unconfirmed} detailed={false} onOpen={openSkill} />
        </>
      )}
    </>
  );
}
