import type { ReactElement } from "react";
import { View } from "react-native";
import { MIN_TARGET, RADIUS, SPACE, type Tone } from "../../constants/theme";
import type { Question } from "../../domain/models/course";
import { getHelpUsage, MAX_HINTS, type SessionItem } from "../../domain/practice/session";
import { speakMarkup } from "../../domain/typeset/speech";
import { MathText } from "../math/MathText";
import { announce } from "../ui/announce";
import { AppText } from "../ui/AppText";
import { Banner } from "../ui/Banner";
import { Icon, type IconName } from "../ui/Icon";
import { themedStyles } from "../ui/theme";
import { Touchable } from "../ui/Touchable";
import { Reveal } from "./Reveal";
import { WorkedSteps } from "./WorkedSteps";

interface Props {
  readonly question: Question;
  readonly item: SessionItem;
  readonly onChange: (change: Partial<SessionItem>) => void;
  readonly onAskTutor: () => void;
  /** Left out where the line checker cannot follow the question. */
  readonly onWorkItOut?: () => void;
}

/** The help on offer, each with what a right answer would then earn, and the help taken so far. */
export function Help({ question, item, onChange, onAskTutor, onWorkItOut }: Props): ReactElement {
  const styles = useStyles();
  const { hintsShown, stepsShown } = item;
  const { hintsUsed, usedSteps } = getHelpUsage(item);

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
      <View style={styles.offers}>
        <Offer
          icon="sun"
          tone="warning"
          label={hintsShown === 1 ? "Next hint" : "Hint"}
          cost={hintsUsed > 0 || usedSteps ? "No cost" : "½ credit"}
          disabled={hintsShown === MAX_HINTS}
          onPress={showHint}
        />
        <Offer
          icon="list"
          tone="accent"
          label="Show steps"
          cost={usedSteps ? "No cost" : "¼ credit"}
          disabled={stepsShown}
          onPress={showSteps}
        />
        <Offer
          icon="message-circle"
          tone="info"
          label="Ask tutor"
          cost={usedSteps ? "No cost" : "¼ credit"}
          onPress={onAskTutor}
        />
        {onWorkItOut && (
          <Offer
            icon="edit-3"
            tone="premium"
            label="Work it out"
            cost="Line by line"
            onPress={onWorkItOut}
          />
        )}
      </View>
      {(usedSteps || hintsUsed > 0) && (
        <AppText variant="caption" color="muted" center>
          {`A right answer now earns ${usedSteps ? "a quarter of the" : "half"} credit.`}
        </AppText>
      )}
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
    </>
  );
}

interface OfferProps {
  readonly icon: IconName;
  readonly tone: Tone;
  readonly label: string;
  readonly cost: string;
  readonly disabled?: boolean;
  readonly onPress: () => void;
}

function Offer({ icon, tone, label, cost, disabled, onPress }: OfferProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable disabled={disabled} onPress={() => onPress()} style={styles.offer}>
      <Icon name={icon} size={17} tone={tone} />
      <AppText variant="captionStrong" center>
        {label}
      </AppText>
      <AppText variant="fine" color="muted" center>
        {disabled ? "Shown" : cost}
      </AppText>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, fontScale }) => ({
  offers: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  offer: {
    flexGrow: 1,
    flexBasis: 68 * fontScale,
    minHeight: MIN_TARGET,
    alignItems: "center",
    paddingTop: SPACE.sm,
    paddingBottom: 6,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADIUS.tile,
  },
}));
