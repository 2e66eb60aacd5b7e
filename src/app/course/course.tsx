import { useDeferredValue, useState, type ReactElement } from "react";
import { ChapterCard } from "../../components/course/ChapterCard";
import { Entrance } from "../../components/ui/Entrance";
import { GradientHeader } from "../../components/ui/GradientHeader";
import { IconButton } from "../../components/ui/IconButton";
import { Screen } from "../../components/ui/Screen";
import { TextField } from "../../components/ui/TextField";
import { isPassed } from "../../domain/learning/mastery";
import { TEST_SIZES, type Scores } from "../../domain/learning/scores";
import { continueSkill, listSkills } from "../../domain/learning/skills";
import type { ChapterId, SkillId } from "../../domain/models/course";
import { CHAPTERS, SKILLS, skillOutline } from "../../domain/models/outline";
import { useAllowances, useLearner, useProgress } from "../../hooks/use-record";
import type { TabProps } from "../navigation/routes";
import { SearchResults } from "./search-results";

const LONGEST_QUERY = 100;

function testNote(chapterId: ChapterId, scores: Scores, fullTests: boolean): string {
  const result = scores.chapterTests[chapterId];
  if (result) return `Best score: ${result.best} of ${result.questions}`;
  if (fullTests) return `${TEST_SIZES.chapter} questions`;
  return scores.samplesTaken.includes(chapterId)
    ? "Full test with Premium"
    : "Try one question free";
}

export default function Course({ navigation }: TabProps<"Course">): ReactElement {
  const { skills, scores } = useProgress();
  const { startChapter } = useLearner();
  const { fullChapterTests } = useAllowances();
  const [typed, setTyped] = useState("");
  const query = useDeferredValue(typed.trim());
  const nextSkill = continueSkill(skills, startChapter);
  const currentChapterId = nextSkill && skillOutline(nextSkill).chapterId;
  const openSkill = (skillId: SkillId): void => navigation.navigate("Skill", { skillId });

  const header = (
    <GradientHeader
      title="Algebra I"
      subtitle={`${listSkills(skills).filter(isPassed).length} of ${SKILLS.length} skills done`}
    >
      <TextField
        label="Search the course"
        hideLabel
        icon="search"
        placeholder="Search: FOIL, slope…"
        value={typed}
        onChangeText={setTyped}
        maxLength={LONGEST_QUERY}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        right={
          typed ? <IconButton icon="x" label="Clear search" onPress={() => setTyped("")} /> : null
        }
      />
    </GradientHeader>
  );

  return (
    <Screen header={header}>
      {query ? (
        <SearchResults query={query} skills={skills} onOpen={openSkill} />
      ) : (
        CHAPTERS.map((chapter, index) => (
          <Entrance key={chapter.id} order={index}>
            <ChapterCard
              // The tab stays mounted, so the key resets which card is open when the chapter changes.
              key={currentChapterId}
              chapter={chapter}
              skills={listSkills(skills, [chapter.id])}
              testNote={testNote(chapter.id, scores, fullChapterTests)}
              initiallyOpen={chapter.id === currentChapterId}
              onOpenSkill={openSkill}
              onOpenTest={() =>
                navigation.navigate("Practice", { set: "test", chapterId: chapter.id })
              }
            />
          </Entrance>
        ))
      )}
    </Screen>
  );
}
