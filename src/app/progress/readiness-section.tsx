import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { ReadinessLists } from "../../components/progress/ReadinessLists";
import { ReadinessSummary } from "../../components/progress/ReadinessSummary";
import { AppText } from "../../components/ui/AppText";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { Pills } from "../../components/ui/Pills";
import { getReadiness, selectGapSkills } from "../../domain/learning/readiness";
import { getSkillTitles } from "../../domain/learning/wording";
import type { SkillId } from "../../domain/models/course";
import { CHAPTERS } from "../../domain/models/outline";
import type { SkillTable } from "../../domain/models/progress";
import { useExamChapterIds } from "../../hooks/exam/use-exam-plan";

interface Props {
  readonly skills: SkillTable;
  readonly detailed: boolean;
}

const SCOPES = [
  { value: "exam", label: "My exam" },
  { value: "course", label: "Whole course" },
] as const;

export function ReadinessSection({ skills, detailed }: Props): ReactElement {
  const navigation = useNavigation();
  const examChapterIds = useExamChapterIds();
  const [scope, setScope] = useState<"exam" | "course">("exam");
  const isPartialExam = examChapterIds !== undefined && examChapterIds.length < CHAPTERS.length;
  const readiness = getReadiness(skills, scope === "exam" ? examChapterIds : undefined);
  const gapSkillIds = selectGapSkills(skills, examChapterIds).map(({ skillId }) => skillId);
  const [weakestSkillId] = gapSkillIds;
  const openSkill = (skillId: SkillId): void => navigation.navigate("Skill", { skillId });

  return (
    <>
      <Card>
        <AppText variant="section" heading={2}>
          Exam readiness
        </AppText>
        {isPartialExam && (
          <Pills label="Readiness for" options={SCOPES} value={scope} onChange={setScope} />
        )}
        <ReadinessSummary readiness={readiness} />
        {detailed ? (
          <Button
            icon="crosshair"
            label="Close the gap"
            onPress={() => navigation.navigate("Practice", { set: "gap" })}
          />
        ) : (
          weakestSkillId && (
            <Button
              label={
                skills[weakestSkillId].attempts > 0
                  ? "Work on your weakest skill"
                  : "Start your next skill"
              }
              onPress={() => openSkill(weakestSkillId)}
            />
          )
        )}
        <AppText variant="caption" color="muted" center>
          {getSkillTitles(detailed ? gapSkillIds : gapSkillIds.slice(0, 1)).join(" · ")}
        </AppText>
      </Card>
      <ReadinessLists readiness={readiness} detailed={detailed} onOpen={openSkill} />
    </>
  );
}
