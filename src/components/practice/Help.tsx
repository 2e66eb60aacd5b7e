import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Question } from "../../domain/models/course";
import { revealsSetup } from "../../domain/practice/problem-setup";
import { getHelpUsage, MAX_HINTS, type SessionItem } from "../../domain/practice/session";
import { speakMarkup } from "../../domain/typeset/speech";
import { Formula } from "../math/Formula";
import { MathText } from "../math/MathText";
import { announce } from "../ui/announce";
import { AppText } from "../ui/AppText";
import { Banner } from "../ui/Banner";
import { HelpButton } from "./HelpButton";
import { Reveal } from "./Reveal";
import { WorkedSteps } from "./WorkedSteps";

interface Props {
  readonly question: Question;
  readonly item: SessionItem;
  readonly onChange: (changes: Partial<SessionItem>) => void;
  readonly onAskTutor: () => void;
  /** Undefined where the line checker cannot read the question. */
  readonly onWorkItOut?: () => void;
}

function describeCredit(item: SessionItem): string {
  const { hintsUsed, usedSteps } = getHelpUsage(item);
  if (usedSteps) return "A right answer now earns ¼ credit toward mastery.";
  if (hintsUsed > 0) return "A right answer now earns ½ credit toward mastery.";
  return "Without help, a right answer earns full credit.";
}

/** The help used so far, and a button for each kind of help with its cost. */
export function Help({ question, item, onChange, onAskTutor, onWorkItOut }: Props): ReactElement {
  const { hintsShown, stepsShown, workLines } = item;
  const lastLine = workLines[workLines.length - 1];
  const { hintsUsed, usedSteps } = getHelpUsage(item);
  const isHintFree = hintsUsed > 0 || usedSteps;
  const stepsCost = usedSteps ? "No cost" : "¼ credit";
  const workCost = revealsSetup(question) ? "½ credit" : "½ if you slip";

  const showHint = (): void => {
    announce(speakMarkup(question.hints[hintsShown] ?? ""));
    onChange({ hintsShown: hintsShown + 1 });
  };

  const showSteps = (): void => {
    announce(question.steps.map(speakMarkup).join(". "));
    onChange({ stepsShown: true });
  };

  return (
    <>
      {question.hints.slice(0, hintsShown).map((hint, index) => (
        <Reveal key={index}>
          <Banner tone="warning" icon="sun">
            <MathText markup={`**Hint ${index + 1}.** ${hint}`} />
          </Banner>
        </Reveal>
      ))}
      {stepsShown && (
        <Reveal>
          <WorkedSteps steps={question.steps} />
        </Reveal>
      )}
      {lastLine ? (
        <Banner tone="neutral" icon="edit-3" title="Your last line">
          <Formula source={lastLine} size="medium" align="left" />
        </Banner>
      ) : null}
      <View style={styles.buttons}>
        <HelpButton
          icon="sun"
          tone="warning"
          label={hintsShown === 1 ? "Next hint" : "Hint"}
          cost={isHintFree ? "No cost" : "½ credit"}
          disabled={hintsShown === MAX_HINTS}
          onPress={showHint}
        />
        <HelpButton
          icon="list"
          tone="accent"
          label="Show steps"
          cost={stepsCost}
          disabled={stepsShown}
          onPress={showSteps}
        />
        <HelpButton
          icon="message-circle"
          tone="info"
          label="Ask tutor"
          cost={stepsCost}
          onPress={onAskTutor}
        />
        {onWorkItOut && (
          <HelpButton
            icon="edit-3"
            tone="premium"
            label="Work it out"
            cost={isHintFree ? "No cost" : workCost}
            onPress={onWorkItOut}
          />
        )}
      </View>
      <AppText variant="caption" color="muted" center>
        {describeCredit(item)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: "row", flexWrap: "wrap", gap: 6 } });
