import {
  createContext,
  use,
  useRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from "react";
import { View, type LayoutChangeEvent, type ScrollView } from "react-native";

/** The scroll view whose content the `Reveal`s are direct children of. */
export const RevealArea = createContext<RefObject<ScrollView | null> | null>(null);

/** This much of what comes before stays in sight. */
const CONTEXT_HEIGHT = 130;

/** Scrolls into sight when it appears, where the keypad would otherwise cover it. */
export function Reveal({ children }: { readonly children: ReactNode }): ReactElement {
  const area = use(RevealArea);
  const revealed = useRef(false);

  const reveal = ({ nativeEvent }: LayoutChangeEvent): void => {
    if (revealed.current) return;
    revealed.current = true;
    area?.current?.scrollTo({
      y: Math.max(0, nativeEvent.layout.y - CONTEXT_HEIGHT),
      animated: false,
    });
  };

  return <View onLayout={reveal}>{children}</View>;
}
