import type { ReactElement, ReactNode, Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { MIN_TARGET, RADIUS, SPACE } from "../../constants/theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { LiveMessage } from "./LiveMessage";
import { themedStyles, useTheme } from "./theme";

interface Props extends TextInputProps {
  readonly label: string;
  /** Keeps the label for screen readers only, where an icon or the screen explains the field. */
  readonly hideLabel?: boolean;
  readonly icon?: IconName;
  readonly hint?: string;
  readonly error?: string;
  /** An icon button inside the field. */
  readonly right?: ReactNode;
  readonly ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  icon,
  hint,
  error,
  right,
  style,
  ...input
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <AppText variant="label" color="muted">
          {label}
        </AppText>
      )}
      <View style={styles.box}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          allowFontScaling={false}
          placeholderTextColor={colors.muted}
          style={[
            styles.input,
            icon && styles.afterIcon,
            Boolean(right) && styles.beforeButton,
            Boolean(error) && styles.invalid,
            style,
          ]}
          {...input}
        />
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={18} color="muted" />
          </View>
        )}
        {right ? <View style={styles.button}>{right}</View> : null}
      </View>
      {hint && !error ? (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      ) : null}
      {error ? (
        <LiveMessage message={error}>
          <AppText variant="captionStrong" color="danger">
            {error}
          </AppText>
        </LiveMessage>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles(({ colors, type }) => ({
  field: { gap: 6 },
  box: { justifyContent: "center" },
  input: {
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: SPACE.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.input,
    backgroundColor: colors.card,
    color: colors.ink,
    fontSize: type.strong.fontSize,
  },
  afterIcon: { paddingLeft: 42 },
  beforeButton: { paddingRight: MIN_TARGET + SPACE.xs },
  invalid: { borderColor: colors.danger },
  icon: { position: "absolute", left: 14, pointerEvents: "none" },
  button: { position: "absolute", right: 2 },
}));
