import { useEffect, useState, type ReactElement } from "react";
import type { TutorReply } from "../../domain/models/tutor";
import { speakMarkup } from "../../domain/typeset/speech";
import { FigureView } from "../figures/FigureView";
import { MathText } from "../math/MathText";
import { StepList } from "../math/StepList";
import { Choices } from "../practice/Choices";
import { announce } from "../ui/announce";
import { AppText } from "../ui/AppText";
import { Banner } from "../ui/Banner";
import { ButtonPair } from "../ui/ButtonPair";
import { Card } from "../ui/Card";
import { LiveMessage } from "../ui/LiveMessage";
import { CheckAnswerSheet } from "./CheckAnswerSheet";

type CheckOutcome = "correct" | "incorrect" | "skipped";

const FEEDBACK = {
  correct: { tone: "accent", title: "That's right!" },
  incorrect: { tone: "warning", title: "Not quite. Here is how it goes." },
  skipped: { tone: "info", title: "Here is how it goes." },
} as const;

/** Graded on the device, so it costs no ask and works offline. */
export function CheckQuestion({ reply }: { readonly reply: TutorReply }): ReactElement {
  const { check, key, choices, checkFigure, ending, endingFigure } = reply;
  const [outcome, setOutcome] = useState<CheckOutcome>();
  const [choice, setChoice] = useState("");
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const endingMarkup = ending.join("\n");
  useEffect(() => {
    if (outcome) announce(speakMarkup(endingMarkup));
  }, [outcome, endingMarkup]);

  const finishCheck = (result: CheckOutcome): void => {
    setIsSheetOpen(false);
    setOutcome(result);
  };

  const submitChoice = (selected: string): void => {
    setChoice(selected);
    finishCheck(selected === key.answer ? "correct" : "incorrect");
  };

  return (
    <Card testID="tutor-check">
      <AppText variant="label" color="accent" heading={2}>
        Your turn
      </AppText>
      <MathText markup={check} variant="reading" />
      {checkFigure && <FigureView figure={checkFigure} />}
      {choices && (
        <Choices
          choices={choices}
          selectedChoice={choice}
          correctChoice={outcome && key.answer}
          onSelect={submitChoice}
        />
      )}
      {!choices && !outcome && (
        <ButtonPair
          primary={{ label: "Answer", onPress: () => setIsSheetOpen(true) }}
          secondary={{ label: "Show me", onPress: () => finishCheck("skipped") }}
        />
      )}
      {outcome && (
        <>
          <LiveMessage message={FEEDBACK[outcome].title}>
            <Banner {...FEEDBACK[outcome]} />
          </LiveMessage>
          <StepList
            steps={ending}
            firstNumber={reply.kind === "walkthrough" ? reply.steps.length + 1 : 1}
          />
          {endingFigure && <FigureView figure={endingFigure} />}
        </>
      )}
      <CheckAnswerSheet
        reply={reply}
        visible={isSheetOpen}
        onGraded={(isCorrect) => finishCheck(isCorrect ? "correct" : "incorrect")}
        onClose={() => setIsSheetOpen(false)}
      />
    </Card>
  );
}
