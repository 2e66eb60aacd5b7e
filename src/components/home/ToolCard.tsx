import type { ReactElement } from "react";
import { View } from "react-native";
import type { Tone } from "../../constants/theme";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import type { IconName } from "../ui/Icon";
import { IconTile } from "../ui/IconTile";
import { themedStyles } from "../ui/theme";

interface Props {
  readonly icon: IconName;
  readonly tone: Tone;
  readonly title: string;
  readonly subtitle: string;
  readonly onPress: () => void;
}

export function ToolCard({ icon, tone, title, subtitle, onPress }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Card onPress={onPress} style={styles.card}>
      <IconTile icon={icon} tone={tone} size={40} solid />
      <View style={styles.text}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="caption" color="muted">
          {subtitle}
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = themedStyles(({ fontScale }) => ({
  card: { flexGrow: 1, flexShrink: 1, flexBasis: 120 * fontScale, gap: 10, padding: 14 },
  text: { gap: 2 },
}));
