import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, type ViewStyle } from "react-native";
import { MIN_TARGET, RADIUS, SPACE, type ColorName, type Tone } from "../../constants/theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { inkOf, useTheme, type Theme } from "./theme";
import { Touchable, type TouchableProps } from "./Touchable";

type Variant = "primary" | "secondary" | "tinted" | "text";

interface Props extends Omit<TouchableProps, "children"> {
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: Variant;
  readonly tone?: Tone;
  /** White, for a gradient or a coloured card. */
  readonly onSolid?: boolean;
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

interface Look {
  readonly surface: ViewStyle;
  readonly content: { readonly color: ColorName; readonly tone?: Tone };
}

function lookOf(variant: Variant, tone: Tone, onSolid: boolean, { colors, tones }: Theme): Look {
  const filled = (backgroundColor: string, color: ColorName): Look => ({
    surface: { backgroundColor },
    content: { color },
  });
  const content = { color: "onSolid", tone: onSolid ? undefined : tone } as const;
  switch (variant) {
    case "primary":
      if (onSolid) return filled(colors.onSolid, "brand");
      return tone === "accent"
        ? filled(colors.accent, "onAccent")
        : filled(tones[tone].solid, "onSolid");
    case "secondary":
      return {
        content,
        surface: { borderWidth: 1.5, borderColor: onSolid ? colors.onSolid : tones[tone].ink },
      };
    case "tinted":
      return { content, surface: { backgroundColor: onSolid ? colors.shade : tones[tone].tint } };
    case "text":
      return { content, surface: {} };
  }
}

export function Button({
  label,
  onPress,
  variant = "primary",
  tone = "accent",
  onSolid = false,
  icon,
  compact,
  busy,
  disabled,
  style,
  ...rest
}: Props): ReactElement {
  const theme = useTheme();
  const { surface, content } = lookOf(variant, tone, onSolid, theme);
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, (compact || variant === "text") && styles.compact, surface, style]}
      {...rest}
    >
      {busy && <ActivityIndicator aria-hidden color={inkOf(theme, content.color, content.tone)} />}
      {icon && !busy && <Icon name={icon} size={18} {...content} />}
      <AppText variant="strong" center {...content} style={styles.label}>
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
