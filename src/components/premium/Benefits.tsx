import type { ReactElement } from "react";
import { View } from "react-native";
import { RADIUS, SPACE } from "../../constants/theme";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { themedStyles } from "../ui/theme";

const BENEFITS = [
  "Unlimited practice",
  "Unlimited tutor asks",
  "Full chapter tests and exams",
  "Detailed exam readiness",
  "The full weekly report, with a PDF",
  "Streak freezes for missed days",
];

/** White text: render it on a gradient. */
export function Benefits(): ReactElement {
  const styles = useStyles();
  return (
    <View role="list" style={styles.list}>
      {BENEFITS.map((benefit) => (
        <View key={benefit} role="listitem" style={styles.item}>
          <Icon name="check-circle" size={18} color="onSolid" />
          <AppText color="onSolid" style={styles.text}>
            {benefit}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  list: { gap: SPACE.sm, padding: 14, borderRadius: RADIUS.button, backgroundColor: colors.shade },
  item: { flexDirection: "row", alignItems: "center", gap: 10 },
  text: { flex: 1 },
}));
