import { CommonActions, StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { chapterLabel } from "../../components/course/wording";
import { ContinueCard } from "../../components/home/ContinueCard";
import { answersToMaster } from "../../domain/learning/mastery";
import { continueSkill } from "../../domain/learning/skills";
import { skillOutline } from "../../domain/models/outline";
import type { SkillTable } from "../../domain/models/progress";
import { needsLesson } from "../../domain/practice/next-step";
import { formatCount } from "../../domain/words";
import { useLearner } from "../../hooks/use-record";
import type { RootParams } from "../navigation/routes";

interface Props {
  readonly skills: SkillTable;
  /** What it opens takes the place of the current screen. */
  readonly replace?: boolean;
}

/** The Continue card: the next skill's lesson or drill, or mixed practice once all are mastered. */
export function NextUp({ skills, replace }: Props): ReactElement {
  const navigation = useNavigation();
  const { startChapter } = useLearner();
  const skillId = continueSkill(skills, startChapter);

  const open = <Name extends "Lesson" | "Practice">(name: Name, params: RootParams[Name]): void =>
    navigation.dispatch(
      replace ? StackActions.replace(name, params) : CommonActions.navigate(name, params),
    );

  if (!skillId) {
    return (
      <ContinueCard
        tone="accent"
        label="Every skill mastered"
        title="Mixed practice"
        next="Keep it all sharp"
        onPress={() => open("Practice", { set: "mixed" })}
      />
    );
  }

  const { chapterId, title } = skillOutline(skillId);
  const skill = skills[skillId];
  const lessonFirst = needsLesson(skill);
  return (
    <ContinueCard
      tone={chapterId}
      label={chapterLabel(chapterId)}
      title={title}
      mastery={skill.mastery}
      next={
        lessonFirst
          ? "A short lesson first"
          : `${formatCount(answersToMaster(skill), "right answer")} from Mastered`
      }
      onPress={() =>
        lessonFirst ? open("Lesson", { skillId }) : open("Practice", { set: "drill", skillId })
      }
    />
  );
}
