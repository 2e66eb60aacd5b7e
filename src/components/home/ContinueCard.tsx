import type { ReactElement } from "react";
import { View } from "react-native";
import { RADIUS, SPACE, type Tone } from "../../constants/theme";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { ProgressBar } from "../ui/ProgressBar";
import { themedStyles, useTheme } from "../ui/theme";

interface Props {
  readonly tone: Tone;
  readonly label: string;
  readonly title: string;
  /** What a press opens. */
  readonly next: string;
  readonly mastery?: number;
  readonly onPress: () => void;
}

export function ContinueCard({ tone, label, title, next, mastery, onPress }: Props): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <Card onPress={onPress} style={[styles.card, { backgroundColor: tones[tone].solid }]}>
      <View style={[styles.tile, styles.backTile]} />
      <View style={[styles.tile, styles.frontTile]} />
      <View style={styles.titles}>
        <AppText variant="label" color="onSolid">
          {label}
        </AppText>
        <AppText variant="title" color="onSolid">
          {title}
        </AppText>
      </View>
      {mastery ? <ProgressBar label="Mastery" value={mastery} onSolid /> : null}
      <View style={styles.footer}>
        <View style={styles.button}>
          <AppText variant="strong" tone={tone}>
            Continue
          </AppText>
          <Icon name="arrow-right" size={18} tone={tone} />
        </View>
        <AppText variant="captionStrong" color="onSolid" style={styles.next}>
          {next}
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = themedStyles(({ colors, fontScale }) => ({
  card: { gap: 14, padding: SPACE.gutter, borderRadius: RADIUS.panel, overflow: "hidden" },
  tile: { position: "absolute", borderRadius: 30, backgroundColor: colors.shade, opacity: 0.5 },
  backTile: { top: -34, right: 34, width: 104, height: 104, transform: [{ rotate: "-14deg" }] },
  frontTile: { top: 38, right: -44, width: 128, height: 128, transform: [{ rotate: "10deg" }] },
  titles: { gap: SPACE.xs },
  footer: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACE.md },
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 10,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.card,
  },
  next: { flexGrow: 1, flexShrink: 1, flexBasis: 90 * fontScale },
}));
