import { useRef, useState, type RefObject } from "react";
import type { ScrollView } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { SPACE } from "../../constants/theme";
import type { RevealHandler } from "./Reveal";

interface QuestionViewport {
  readonly isKeypadOpen: boolean;
  readonly setKeypadOpen: (isOpen: boolean) => void;
  readonly revealBlock: RevealHandler;
}

/**
 * Shares the screen between a question's content and the keypad. A block that does not fit above
 * the keypad collapses it for that question; reopening it scrolls to the end of that block.
 */
export function useQuestionViewport(
  questionId: string,
  scrollRef: RefObject<ScrollView | null>,
): QuestionViewport {
  const isMotionReduced = useReducedMotion();
  const [isHiddenByUser, setIsHiddenByUser] = useState(false);
  const [overflowingQuestionId, setOverflowingQuestionId] = useState<string>();
  const blockBottom = useRef(0);
  const isKeypadOpen = !isHiddenByUser && overflowingQuestionId !== questionId;

  const measureViewport = (onMeasure: (height: number) => void): void =>
    scrollRef.current?.getNativeScrollRef()?.measure((_x, _y, _width, height) => onMeasure(height));

  const scrollTo = (y: number): void =>
    scrollRef.current?.scrollTo({ y: Math.max(0, y), animated: y > 0 && !isMotionReduced });

  const revealBlock: RevealHandler = (top, height) =>
    measureViewport((viewportHeight) => {
      blockBottom.current = top + height + SPACE.sm;
      if (height > viewportHeight) setOverflowingQuestionId(questionId);
      scrollTo(Math.min(top - SPACE.md, blockBottom.current - viewportHeight));
    });

  const setKeypadOpen = (isOpen: boolean): void => {
    setIsHiddenByUser(!isOpen);
    setOverflowingQuestionId(undefined);
    if (!isOpen || isKeypadOpen) return;
    // The viewport has its new height one frame later.
    requestAnimationFrame(() =>
      measureViewport((height) => scrollTo(blockBottom.current - height)),
    );
  };

  return { isKeypadOpen, setKeypadOpen, revealBlock };
}
