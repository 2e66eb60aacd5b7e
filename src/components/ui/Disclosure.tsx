import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { MIN_TARGET, SPACE } from "../../constants/theme";
import { Entrance } from "./Entrance";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface Props {
  readonly summary: ReactNode;
  readonly initiallyOpen?: boolean;
  /** For the row that is pressed. */
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** A row that expands to show more. */
export function Disclosure({
  summary,
  initiallyOpen = false,
  style,
  children,
}: Props): ReactElement {
  const [open, setOpen] = useState(initiallyOpen);
  const turn = useAnimatedStyle(() => ({
    transform: [{ rotate: withTiming(open ? "180deg" : "0deg") }],
  }));
  return (
    <>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={[styles.row, style]}>
        <View style={styles.summary}>{summary}</View>
        <Animated.View style={turn}>
          <Icon name="chevron-down" color="muted" />
        </Animated.View>
      </Touchable>
      {open && <Entrance style={styles.details}>{children}</Entrance>}
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TARGET, flexDirection: "row", alignItems: "center", gap: SPACE.md },
  summary: { flex: 1 },
  details: { gap: 0 },
});
