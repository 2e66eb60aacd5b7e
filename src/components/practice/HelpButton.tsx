import type { ReactElement } from "react";
import { MIN_TARGET, RADIUS, SPACE, type Tone } from "../../constants/theme";
import { AppText } from "../ui/AppText";
import { Icon, type IconName } from "../ui/Icon";
import { themedStyles } from "../ui/theme";
import { Touchable } from "../ui/Touchable";

interface Props {
  readonly icon: IconName;
  readonly tone: Tone;
  readonly label: string;
  /** What pressing does to the credit for a correct answer. */
  readonly cost: string;
  readonly disabled?: boolean;
  readonly onPress: () => void;
}

export function HelpButton({ icon, tone, label, cost, disabled, onPress }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable disabled={disabled} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} size={17} tone={tone} />
      <AppText variant="captionStrong" center style={styles.label}>
        {label}
      </AppText>
      <AppText variant="fine" color="muted" center>
        {disabled ? "Shown" : cost}
      </AppText>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, fontScale }) => ({
  button: {
    flexGrow: 1,
    flexBasis: 68 * fontScale,
    minHeight: MIN_TARGET,
    alignItems: "center",
    paddingTop: SPACE.sm,
    paddingBottom: 6,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.card,
  },
  // Four labels fit on one line of a 320-point screen at this size.
  label: { fontSize: 12 * fontScale },
}));
