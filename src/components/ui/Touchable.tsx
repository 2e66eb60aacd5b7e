import type { ReactElement, Ref } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from "react-native";
import { getSpaceKeyProps } from "./space-key";

export interface TouchableProps extends Omit<PressableProps, "style"> {
  readonly style?: StyleProp<ViewStyle>;
  readonly ref?: Ref<View>;
}

/** The base of every control: a button that shows when it is pressed or disabled. */
export function Touchable({ style, disabled, ...rest }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...getSpaceKeyProps(rest.role)}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.75, transform: [{ scale: 0.985 }] },
  disabled: { opacity: 0.45 },
});
