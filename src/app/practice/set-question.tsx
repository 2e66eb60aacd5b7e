import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { FormulaSheet } from "../../components/practice/FormulaSheet";
import { QuestionScreen } from "../../components/practice/QuestionScreen";
import { SetHeader } from "../../components/practice/SetHeader";
import { Verdict } from "../../components/practice/Verdict";
import {
  describeMasteryChange,
  describeStreakChange,
} from "../../components/practice/verdict-wording";
import { getSetHeading } from "../../components/practice/wording";
import { AppText } from "../../components/ui/AppText";
import { IconButton } from "../../components/ui/IconButton";
import { FORMULA_SHEET } from "../../content/formula-sheet";
import { skillOutline } from "../../domain/models/outline";
import type { CurrentQuestion, PracticeSet } from "../../hooks/practice/use-practice-set";
import type { SavedAnswer } from "../../hooks/practice/use-saved-answer";
import { useProgress, useRemaining } from "../../hooks/use-record";
import { FeedbackActions } from "./feedback-actions";
import { QuestionHelp } from "./question-help";
import { useLimitNotice, useSavedNotice } from "./notices";

export interface SetQuestionProps {
  readonly set: PracticeSet;
  readonly current: CurrentQuestion;
  readonly savedAnswer: SavedAnswer;
}

export function SetQuestion({ set, current, savedAnswer }: SetQuestionProps): ReactElement {
  const navigation = useNavigation();
  const [showFormulas, setShowFormulas] = useState(false);
  const { request, session, answers, updateItem, submitAnswer, showNextQuestion } = set;
  const { question, item, feedback } = current;
  const { id: skillId, title: skillTitle, chapterId } = skillOutline(question.skillId);
  const progress = useProgress();
  const skill = progress.skills[skillId];
  const remainingCount = useRemaining().practice;
  const { label, tone } = getSetHeading(request);
  const position = session.items.length;
  const total = session.plan.size ?? position;
  const isTest = session.plan.mode === "test";
  useSavedNotice(isTest && answers.length > 0 && answers.length < total);
  useLimitNotice(remainingCount === 0);

  const header = (
    <>
      <SetHeader
        label={Number.isFinite(remainingCount) ? `${label} · ${remainingCount} left today` : label}
        title={request.set === "sample" ? "Sample question" : `Question ${position} of ${total}`}
        tone={tone}
        done={answers.length}
        total={total}
        right={
          <IconButton
            icon="book"
            label="Formula sheet"
            variant="header"
            onPress={() => setShowFormulas(true)}
          />
        }
      />
      <FormulaSheet
        formulas={FORMULA_SHEET}
        chapterId={chapterId}
        visible={showFormulas}
        onClose={() => setShowFormulas(false)}
      />
    </>
  );

  const help = isTest ? (
    <AppText variant="caption" color="muted" center>
      In a test, the steps come after you answer.
    </AppText>
  ) : (
    <QuestionHelp question={question} item={item} savedAnswer={savedAnswer} onChange={updateItem} />
  );

  return (
    <QuestionScreen
      header={header}
      question={question}
      help={help}
      savedAnswer={savedAnswer}
      onSubmit={submitAnswer}
      feedback={
        feedback && {
          result: feedback,
          actions: (
            <FeedbackActions
              questionId={question.id}
              answer={feedback.answer}
              workLines={item.workLines}
              onOpenLesson={() => navigation.navigate("Lesson", { skillId })}
            />
          ),
          footer: (
            <Verdict
              correct={feedback.correct}
              note={
                describeMasteryChange(skill, feedback) ??
                describeStreakChange(progress) ??
                (request.set === "drill" ? undefined : skillTitle)
              }
              mastery={{ skill, from: feedback.masteryBefore }}
              next={{ label: "Next", onPress: showNextQuestion }}
            />
          ),
        }
      }
    />
  );
}
