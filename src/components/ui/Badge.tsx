import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE, type Tone } from "../../constants/theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { useTheme } from "./theme";

interface Props {
  readonly label: string;
  readonly icon?: IconName;
  readonly tone?: Tone;
  /** White on a shade, for a header or a coloured card. */
  readonly onSolid?: boolean;
}

export function Badge({ label, icon, tone = "accent", onSolid }: Props): ReactElement {
  const { colors, tones } = useTheme();
  const inkTone = onSolid ? undefined : tone;
  return (
    <View style={[styles.badge, { backgroundColor: onSolid ? colors.shade : tones[tone].tint }]}>
      {icon && <Icon name={icon} size={14} color="onSolid" tone={inkTone} />}
      <AppText variant="captionStrong" color="onSolid" tone={inkTone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.card,
  },
  label: { flexShrink: 1 },
});
