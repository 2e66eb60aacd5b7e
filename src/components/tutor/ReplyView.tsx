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

const hasAiSetup = ({ writtenWithAi = false, kind }: TutorReply): boolean =>
  writtenWithAi && kind !== "concept";

function countInitialSteps(reply: TutorReply): number {
  if (hasAiSetup(reply)) return reply.setupStepCount ?? 0;
  // The first step of an explanation only repeats the line that the student asked about.
  return reply.kind === "step-explanation" ? reply.steps.length : 1;
}

/** The steps from `startIndex` up to `endIndex`, and the check question after the last step. */
function speakSteps({ steps, check }: TutorReply, startIndex: number, endIndex: number): string {
  const checkLines = endIndex >= steps.length ? ["Your turn.", check] : [];
  return speakMarkup([...steps.slice(startIndex, endIndex), ...checkLines].join("\n"));
}

function speakNewReply(reply: TutorReply): string {
  const introduction = speakMarkup([reply.understood, reply.opening].join("\n"));
  return `${introduction} ${speakSteps(reply, 0, countInitialSteps(reply))}`;
}

export function ReplyView({ reply, isNew, onReveal }: Props): ReactElement {
  const { steps, stepFigures, writtenWithAi } = reply;
  const [needsConfirmation, setNeedsConfirmation] = useState(isNew && hasAiSetup(reply));
  const [revealedCount, setRevealedCount] = useState(
    isNew ? countInitialSteps(reply) : steps.length,
  );
  const initialSpeech = isNew ? speakNewReply(reply) : undefined;

  useEffect(() => {
    if (initialSpeech) announce(initialSpeech);
  }, [initialSpeech]);

  const revealSteps = (count: number): void => {
    announce(speakSteps(reply, revealedCount, count));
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
