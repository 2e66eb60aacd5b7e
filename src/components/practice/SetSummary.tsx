import { useDeferredValue, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme";
import type { SkillId } from "../../domain/models/course";
import { skillOutline } from "../../domain/models/outline";
import type { SkillTable } from "../../domain/models/progress";
import { summarizeBySkill, type AnsweredQuestion } from "../../domain/practice/summary";
import { MasteryBar } from "../course/MasteryBar";
import { FigureView } from "../figures/FigureView";
import { MathText } from "../math/MathText";
import { Card } from "../ui/Card";
import { Disclosure } from "../ui/Disclosure";
import { Entrance } from "../ui/Entrance";
import { ListRow } from "../ui/ListRow";
import { SectionTitle } from "../ui/SectionTitle";
import { Explanation } from "./Explanation";
import { ScoreCard, type Score } from "./ScoreCard";

interface Props {
  readonly score: Score;
  readonly answers: readonly AnsweredQuestion[];
  readonly skills: SkillTable;
  readonly onOpenSkill?: (skillId: SkillId) => void;
  /** Shown under the score. */
  readonly children?: ReactNode;
}

export function SetSummary({ score, answers, skills, onOpenSkill, children }: Props): ReactElement {
  const misses = answers.filter(({ correct }) => !correct);
  // These sections fade in after the score, so they mount in a deferred render.
  const showDetails = useDeferredValue(true, false);
  return (
    <>
      <Entrance>
        <ScoreCard {...score} />
        {children}
      </Entrance>
      {showDetails && answers.length > 0 && (
        <Entrance order={1}>
          <SectionTitle>Results by skill</SectionTitle>
          <Card flush>
            {summarizeBySkill(answers).map(
              ({ skillId, correctCount, questionCount, masteryBefore }, index) => (
                <ListRow
                  key={skillId}
                  title={skillOutline(skillId).title}
                  subtitle={`${correctCount} of ${questionCount} right`}
                  divider={index > 0}
                  onPress={onOpenSkill && (() => onOpenSkill(skillId))}
                >
                  <MasteryBar skill={skills[skillId]} from={masteryBefore} />
                </ListRow>
              ),
            )}
          </Card>
        </Entrance>
      )}
      {showDetails && misses.length > 0 && (
        <Entrance order={2}>
          <SectionTitle>Worth another look</SectionTitle>
          {misses.map((miss) => (
            <Miss key={miss.question.id} miss={miss} />
          ))}
        </Entrance>
      )}
    </>
  );
}

function Miss({ miss }: { readonly miss: AnsweredQuestion }): ReactElement {
  const { question } = miss;
  return (
    <Card flush>
      <Disclosure summary={<MathText markup={question.stem} align="left" />} style={styles.stem}>
        <View style={styles.details}>
          {question.figure && <FigureView figure={question.figure} />}
          <Explanation question={question} result={miss} showAnswers />
        </View>
      </Disclosure>
    </Card>
  );
}

const styles = StyleSheet.create({
  stem: { padding: SPACE.lg },
  details: { gap: SPACE.sm, padding: SPACE.sm, paddingTop: 0 },
});
