import { useEffect, type ReactElement, type ReactNode } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";
import { SPACE } from "../../constants/theme";

interface Props {
  /** Its place in the stagger, from 0. */
  readonly order?: number;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

const FADE = { duration: 380, easing: Easing.out(Easing.cubic) };
const STAGGER_MS = 70;
const RISE = 14;

export function Entrance({ order = 0, style, children }: Props): ReactElement {
  const shown = useSharedValue(useReducedMotion() ? 1 : 0);
  const motion = useAnimatedStyle(() => ({
    opacity: shown.get(),
    transform: [{ translateY: RISE * (1 - shown.get()) }],
  }));

  useEffect(() => {
    shown.set(withDelay(order * STAGGER_MS, withTiming(1, FADE)));
  }, [order, shown]);

  return <Animated.View style={[styles.group, style, motion]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({ group: { gap: SPACE.md } });
