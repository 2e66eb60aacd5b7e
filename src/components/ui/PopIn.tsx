import type { ReactElement, ReactNode } from "react";
import type { ViewStyle } from "react-native";
import Animated, {
  css,
  useReducedMotion,
  type CSSAnimationProperties,
} from "react-native-reanimated";

const POP: CSSAnimationProperties<ViewStyle> = {
  animationName: css.keyframes({
    "0%": { transform: [{ scale: 0.6 }] },
    "60%": { transform: [{ scale: 1.12 }] },
    "100%": { transform: [{ scale: 1 }] },
  }),
  animationDuration: 320,
  animationTimingFunction: "ease-out",
};

/** Scales `children` up once, on mount. */
export function PopIn({ children }: { readonly children: ReactNode }): ReactElement {
  return <Animated.View style={!useReducedMotion() && POP}>{children}</Animated.View>;
}
