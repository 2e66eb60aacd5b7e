import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import type { ColorName, TextVariant, Tone } from "../../constants/theme";
import { inkOf, useTheme } from "./theme";

interface Props extends TextProps {
  readonly variant?: TextVariant;
  readonly color?: ColorName;
  /** Takes the place of `color`. */
  readonly tone?: Tone;
  readonly center?: boolean;
  readonly heading?: 1 | 2 | 3;
}

export function AppText({
  variant = "body",
  color = "ink",
  tone,
  center,
  heading,
  style,
  ...rest
}: Props): ReactElement {
  const theme = useTheme();
  return (
    <Text
      // The theme has applied the system's text size already.
      allowFontScaling={false}
      role={heading && "heading"}
      aria-level={heading}
      style={[
        theme.type[variant],
        { color: inkOf(theme, color, tone) },
        center && styles.center,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ center: { textAlign: "center" } });
