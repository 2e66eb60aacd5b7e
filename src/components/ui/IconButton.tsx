import type { ReactElement } from "react";
import { MIN_TARGET, RADIUS, type Tone } from "../../constants/theme";
import { Icon, type IconName } from "./Icon";
import { themedStyles } from "./theme";
import { Touchable } from "./Touchable";

interface Props {
  readonly icon: IconName;
  /** What a screen reader calls it. */
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: keyof typeof ICON_COLORS;
  readonly tone?: Tone;
  readonly disabled?: boolean;
}

const ICON_COLORS = { plain: "muted", header: "onSolid", primary: "onAccent" } as const;

export function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  tone,
  disabled,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      <Icon name={icon} size={21} color={ICON_COLORS[variant]} tone={tone} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  button: {
    width: MIN_TARGET,
    height: MIN_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.tile,
  },
  plain: {},
  header: { backgroundColor: colors.shade },
  primary: { backgroundColor: colors.accent },
}));
