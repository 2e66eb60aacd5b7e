import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement, ReactNode } from "react";
import type { ViewStyle } from "react-native";
import Animated, { useReducedMotion, type CSSAnimationProperties } from "react-native-reanimated";
import { RADIUS, WELCOME_GRADIENT } from "../../constants/theme";
import { themedStyles } from "../ui/theme";

/** The orbs settle within five seconds, so there is no endless motion to pause. */
function driftFrom(translateY: number): CSSAnimationProperties<ViewStyle> {
  return {
    animationName: {
      from: { transform: [{ translateY }] },
      to: { transform: [{ translateY: 0 }] },
    },
    animationDuration: "4s",
    animationTimingFunction: "ease-out",
  };
}

export function WelcomeBackdrop({ children }: { readonly children: ReactNode }): ReactElement {
  const styles = useStyles();
  const drifts = !useReducedMotion();
  return (
    <LinearGradient colors={WELCOME_GRADIENT} style={styles.backdrop}>
      <Animated.View style={[styles.orb, styles.upper, drifts && driftFrom(40)]} />
      <Animated.View style={[styles.orb, styles.lower, drifts && driftFrom(-30)]} />
      {children}
    </LinearGradient>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  backdrop: { flex: 1, overflow: "hidden" },
  orb: {
    position: "absolute",
    borderRadius: RADIUS.pill,
    backgroundColor: colors.shade,
    opacity: 0.4,
  },
  upper: { top: -70, left: -90, width: 280, height: 280 },
  lower: { right: -80, bottom: 150, width: 210, height: 210 },
}));
