import type { ReactElement } from "react";
import { LessonReader } from "../../components/lesson/LessonReader";
import { QuestionScreen } from "../../components/practice/QuestionScreen";
import { SetHeader } from "../../components/practice/SetHeader";
import { Verdict } from "../../components/practice/Verdict";
import { AppText } from "../../components/ui/AppText";
import { Button } from "../../components/ui/Button";
import { DetailHeader } from "../../components/ui/DetailHeader";
import { Screen } from "../../components/ui/Screen";
import { getSkill } from "../../content/catalog";
import { useLesson } from "../../hooks/lesson/use-lesson";
import { useSavedAnswer } from "../../hooks/practice/use-saved-answer";
import type { ScreenProps } from "../navigation/routes";
import { FeedbackActions } from "../practice/feedback-actions";

export default function Lesson({ navigation, route }: ScreenProps<"Lesson">): ReactElement {
  const { skillId } = route.params;
  const skill = getSkill(skillId);
  const lesson = useLesson(skill);
  const savedAnswer = useSavedAnswer("lesson");
  if (!lesson || !savedAnswer.loaded) {
    return (
      <Screen header={<DetailHeader label="Lesson" title={skill.title} tone={skill.chapterId} />} />
    );
  }

  const { card, index, stepsShown, result, openCard, revealStep, submitAnswer } = lesson;
  const { question } = card;
  const total = skill.lessonCards.length;
  const previous = { label: "Previous", onPress: () => openCard(index - 1) };
  const header = (
    <SetHeader
      label={`Lesson · ${index + 1} of ${total}`}
      title={question ? card.title : skill.title}
      tone={skill.chapterId}
      done={result ? total : index}
      total={total}
    />
  );

  if (!question) {
    return (
      <LessonReader
        header={header}
        card={card}
        chapterId={skill.chapterId}
        stepsShown={stepsShown}
        previous={index > 0 ? previous : undefined}
        onRevealStep={revealStep}
        onNext={() => openCard(index + 1)}
      />
    );
  }

  // Returns to an open Practice screen, or else replaces this one, so no set is mounted twice.
  const drill = {
    label: "Start drill",
    onPress: () => navigation.popTo("Practice", { set: "drill", skillId }),
  };
  return (
    <QuestionScreen
      header={header}
      question={question}
      savedAnswer={savedAnswer}
      onSubmit={submitAnswer}
      help={
        <>
          <AppText variant="caption" color="muted" center>
            {card.body}
          </AppText>
          <Button
            label="Look at the lesson again"
            icon="book-open"
            variant="text"
            onPress={previous.onPress}
          />
        </>
      }
      feedback={
        result && {
          result,
          actions: <FeedbackActions questionId={question.id} answer={result.answer} />,
          footer: (
            <Verdict
              correct={result.correct}
              note="Lesson finished. A drill will make it stick."
              next={drill}
            />
          ),
        }
      }
    />
  );
}
