import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { StyleSheet, type ScrollView } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { SPACE } from "../../constants/theme";
import type { ChapterId, LessonCard } from "../../domain/models/course";
import { speakMarkup } from "../../domain/typeset/speech";
import { announce } from "../ui/announce";
import type { Action } from "../ui/Button";
import { ButtonPair } from "../ui/ButtonPair";
import { Screen } from "../ui/Screen";
import { LessonCardView } from "./LessonCardView";

interface Props {
  readonly header: ReactNode;
  readonly card: LessonCard;
  readonly chapterId: ChapterId;
  readonly stepsShown: number;
  readonly previous?: Action;
  readonly onRevealStep: () => void;
  readonly onNext: () => void;
}

/** A card to read. One button reveals its steps in turn and then moves on. */
export function LessonReader({
  header,
  card,
  chapterId,
  stepsShown,
  previous,
  onRevealStep,
  onNext,
}: Props): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const followingSteps = useRef(false);
  const animated = !useReducedMotion();
  const nextStep = card.steps[stepsShown];

  useEffect(() => {
    followingSteps.current = false;
    scroll.current?.scrollTo({ y: 0, animated: false });
    announce(card.title);
  }, [card]);

  const reveal = (): void => {
    followingSteps.current = true;
    announce(speakMarkup(nextStep ?? ""));
    onRevealStep();
  };

  const keepNewStepInSight = (): void => {
    if (followingSteps.current) scroll.current?.scrollToEnd({ animated });
  };

  const revealLabel = stepsShown === 0 ? "Show first step" : "Show next step";
  return (
    <Screen
      header={header}
      scrollRef={scroll}
      contentStyle={styles.content}
      onContentSizeChange={keepNewStepInSight}
      footer={
        <ButtonPair
          secondary={previous}
          primary={
            nextStep ? { label: revealLabel, onPress: reveal } : { label: "Next", onPress: onNext }
          }
        />
      }
    >
      <LessonCardView key={card.id} card={card} chapterId={chapterId} stepsShown={stepsShown} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACE.md, paddingHorizontal: SPACE.md },
});
