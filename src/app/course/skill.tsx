import type { ReactElement } from "react";
import { MasteryCard } from "../../components/course/MasteryCard";
import { SkillRow } from "../../components/course/SkillRow";
import { chapterLabel } from "../../components/course/wording";
import { AppText } from "../../components/ui/AppText";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { DetailHeader } from "../../components/ui/DetailHeader";
import { Entrance } from "../../components/ui/Entrance";
import { ListRow } from "../../components/ui/ListRow";
import { Screen } from "../../components/ui/Screen";
import { getSkill } from "../../content/catalog";
import { timedBest } from "../../domain/learning/scores";
import { SET_SIZE } from "../../domain/learning/set-plan";
import { missingPrerequisites } from "../../domain/learning/skills";
import { needsLesson } from "../../domain/practice/next-step";
import { useProgress, useSettings } from "../../hooks/use-record";
import type { ScreenProps } from "../navigation/routes";

export default function Skill({ navigation, route }: ScreenProps<"Skill">): ReactElement {
  const { skillId } = route.params;
  const { title, summary, chapterId, lessonCards } = getSkill(skillId);
  const { skills, scores } = useProgress();
  const { timedSeconds } = useSettings();
  const skill = skills[skillId];
  const locked = skill.state === "locked";
  const best = timedBest(scores, skillId, timedSeconds);

  const openLesson = (): void => navigation.navigate("Lesson", { skillId });
  const openDrill = (): void => navigation.navigate("Practice", { set: "drill", skillId });
  const main = needsLesson(skill)
    ? { label: locked ? "Start anyway" : "Start learning", onPress: openLesson }
    : { label: "Practice now", onPress: openDrill };

  return (
    <Screen
      header={<DetailHeader label={chapterLabel(chapterId)} title={title} tone={chapterId} />}
      footer={<Button {...main} variant={locked ? "secondary" : "primary"} />}
    >
      <Entrance>
        <AppText color="muted">{summary}</AppText>
        {locked && (
          <Card flush>
            <ListRow
              title="Best learned first"
              subtitle="This skill builds on what is below. Need it for class now? You can start anyway."
            />
            {missingPrerequisites(skills, skillId).map((id) => (
              <SkillRow
                key={id}
                skill={skills[id]}
                divider
                onOpen={() => navigation.push("Skill", { skillId: id })}
              />
            ))}
          </Card>
        )}
        <MasteryCard skill={skill} />
      </Entrance>
      <Entrance order={1}>
        <Card flush>
          <ListRow
            icon={skill.lessonDone ? "check" : "book-open"}
            tone={chapterId}
            title="Lesson"
            subtitle={
              skill.lessonDone
                ? "Finished. Read it again any time"
                : `${lessonCards.length} short cards`
            }
            onPress={openLesson}
          />
          <ListRow
            icon="target"
            tone={chapterId}
            title="Drill"
            subtitle={
              skill.attempts > 0
                ? `${skill.correct} of ${skill.attempts} right so far`
                : `${SET_SIZE} questions, with hints`
            }
            divider
            onPress={openDrill}
          />
          <ListRow
            icon="clock"
            tone={chapterId}
            title="Timed fluency"
            subtitle={
              best > 0
                ? `Personal best: ${best} in ${timedSeconds} s`
                : `As many as you can in ${timedSeconds} s`
            }
            divider
            onPress={() => navigation.navigate("Practice", { set: "timed", skillId })}
          />
        </Card>
      </Entrance>
    </Screen>
  );
}
