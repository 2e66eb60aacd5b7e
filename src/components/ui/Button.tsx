import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, type ViewStyle } from "react-native";
import { MIN_TARGET, RADIUS, SPACE, type Tone } from "../../constants/theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { useTheme } from "./theme";
import { Touchable, type TouchableProps } from "./Touchable";

type Variant = "primary" | "secondary" | "tinted" | "text";

interface Props extends Omit<TouchableProps, "children"> {
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: Variant;
  readonly tone?: Tone;
  readonly icon?: IconName;
  readonly compact?: boolean;
  /** Shows a spinner and ignores presses. */
  readonly busy?: boolean;
}

/** A button as data, for the components that lay out their own. */
export interface Action {
  readonly label: string;
  readonly onPress: () => void;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  tone = "accent",
  icon,
  compact,
  busy,
  disabled,
  style,
  ...rest
}: Props): ReactElement {
  const { colors, tones } = useTheme();
  const surfaces: Record<Variant, ViewStyle> = {
    primary: { backgroundColor: tone === "accent" ? colors.accent : tones[tone].solid },
    secondary: { borderWidth: 1.5, borderColor: tones[tone].ink },
    tinted: { backgroundColor: tones[tone].tint },
    text: {},
  };
  const color = tone === "accent" ? "onAccent" : "onSolid";
  const inkTone = variant === "primary" ? undefined : tone;
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        (compact || variant === "text") && styles.compact,
        surfaces[variant],
        style,
      ]}
      {...rest}
    >
      {busy && <ActivityIndicator aria-hidden color={inkTone ? tones[tone].ink : colors[color]} />}
      {icon && !busy && <Icon name={icon} size={18} color={color} tone={inkTone} />}
      <AppText variant="strong" center color={color} tone={inkTone} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.button,
  },
  compact: { minHeight: MIN_TARGET, paddingHorizontal: SPACE.md, borderRadius: RADIUS.tile },
  label: { flexShrink: 1 },
});
