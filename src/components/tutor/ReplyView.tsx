import { useEffect, useState, type ReactElement } from "react";
import type { TutorReply } from "../../domain/models/tutor";
import { speakMarkup } from "../../domain/typeset/speech";
import { FigureView } from "../figures/FigureView";
import { MathText } from "../math/MathText";
import { StepList } from "../math/StepList";
import { announce } from "../ui/announce";
import { Banner } from "../ui/Banner";
import { ButtonPair } from "../ui/ButtonPair";
import { Card } from "../ui/Card";
import { AiSetupPrompt, AiBadge } from "./AiNotice";
import { CheckQuestion } from "./CheckQuestion";

interface Props {
  readonly reply: TutorReply;
  /** A reply that is being reread starts with all its steps revealed. */
  readonly isNew: boolean;
  /** Called with the number of visible steps whenever more are revealed. */
  readonly onReveal?: (stepCount: number) => void;
}

export function ReplyView({ reply, isNew, onReveal }: Props): ReactElement {
  const { steps, stepFigures, setupStepCount = 0, writtenWithAi = false } = reply;
  const hasAiSetup = writtenWithAi && reply.kind !== "concept";
  const initialCount = hasAiSetup ? setupStepCount : 1;
  const [needsConfirmation, setNeedsConfirmation] = useState(isNew && hasAiSetup);
  const [revealedCount, setRevealedCount] = useState(isNew ? initialCount : steps.length);
  const initialMarkup = [reply.understood, reply.opening, ...steps.slice(0, initialCount)].join(
    "\n",
  );

  useEffect(() => {
    if (isNew) announce(speakMarkup(initialMarkup));
  }, [isNew, initialMarkup]);

  const revealSteps = (count: number): void => {
    announce(speakMarkup(steps.slice(revealedCount, count).join("\n")));
    if (count >= steps.length) announce(`Your turn. ${speakMarkup(reply.check)}`);
    setNeedsConfirmation(false);
    setRevealedCount(count);
    onReveal?.(count);
  };

  const renderFigure = (index: number): ReactElement | undefined => {
    const figure = stepFigures?.[index];
    return figure && <FigureView figure={figure} />;
  };

  const nextCount = Math.min(revealedCount + 1, steps.length);
  const hasHiddenSteps = revealedCount < steps.length;
  return (
    <>
      <Card testID="tutor-reply">
        {writtenWithAi && <AiBadge />}
        <MathText markup={reply.understood} variant="reading" />
        {reply.problemFigure && <FigureView figure={reply.problemFigure} />}
        {reply.opening ? (
          <Banner icon="message-circle">
            <MathText markup={reply.opening} align="left" tone="fault" />
          </Banner>
        ) : null}
        <StepList steps={steps} shown={revealedCount} renderAfterStep={renderFigure} />
        {needsConfirmation && <AiSetupPrompt onConfirm={() => revealSteps(nextCount)} />}
        {!needsConfirmation && hasHiddenSteps && (
          <ButtonPair
            primary={{ label: "Next step", onPress: () => revealSteps(nextCount) }}
            secondary={{ label: "Show all", onPress: () => revealSteps(steps.length) }}
          />
        )}
      </Card>
      {!needsConfirmation && !hasHiddenSteps && <CheckQuestion reply={reply} />}
    </>
  );
}
