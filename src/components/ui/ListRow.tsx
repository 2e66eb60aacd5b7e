import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { SPACE, type Tone } from "../../constants/theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { themedStyles, useTheme } from "./theme";
import { Touchable } from "./Touchable";

interface Props {
  readonly title: string;
  readonly subtitle?: string;
  readonly icon?: IconName;
  readonly tone?: Tone;
  /** Takes the place of the chevron. */
  readonly right?: ReactNode;
  /** A rule above the row, for every row of a card but the first. */
  readonly divider?: boolean;
  readonly onPress?: () => void;
  readonly disabled?: boolean;
  /** Shown under the subtitle. */
  readonly children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  right,
  divider,
  onPress,
  disabled,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const { largeText } = useTheme();
  const look = [styles.row, divider && styles.divider];
  const content = (
    <>
      {icon && !largeText && <IconTile icon={icon} tone={tone} />}
      <View style={styles.text}>
        <AppText variant="strong">{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
      {right ?? (onPress && <Icon name="chevron-right" color="muted" />)}
    </>
  );
  if (!onPress) return <View style={look}>{content}</View>;
  return (
    <Touchable disabled={disabled} onPress={() => onPress()} style={look}>
      {content}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 14,
  },
  divider: { borderTopWidth: 1, borderColor: colors.line },
  text: { flex: 1, gap: 2 },
}));
