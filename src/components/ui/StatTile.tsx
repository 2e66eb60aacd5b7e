import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { SPACE, type Tone } from "../../constants/theme";
import { AppText } from "./AppText";
import { Card } from "./Card";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { themedStyles } from "./theme";

interface Props {
  readonly icon: IconName;
  readonly value: string;
  readonly label: string;
  readonly tone?: Tone;
  readonly onPress?: () => void;
}

export function StatTile({ icon, value, label, tone, onPress }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Card accessible onPress={onPress} style={styles.tile}>
      <View style={styles.heading}>
        <IconTile icon={icon} tone={tone} size={30} />
        <AppText variant="captionStrong" color="muted" style={styles.label}>
          {label}
        </AppText>
      </View>
      <AppText variant={value.length > SHORT_VALUE ? "section" : "title"}>{value}</AppText>
    </Card>
  );
}

/** A figure this short is set large; a phrase is set smaller, to stay on one line. */
const SHORT_VALUE = 7;

/** Sets tiles side by side, and stacks them when the text is too large for that. */
export function StatRow({ children }: { readonly children: ReactNode }): ReactElement {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = themedStyles(({ fontScale }) => ({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.md },
  tile: { flexGrow: 1, flexShrink: 1, flexBasis: 120 * fontScale, gap: SPACE.sm, padding: 14 },
  heading: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  label: { flex: 1 },
}));
