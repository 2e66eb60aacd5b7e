import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { LiveMessage } from "../ui/LiveMessage";
import { useTheme } from "../ui/theme";

const TITLE = "Working through it…";

export function PendingReply(): ReactElement {
  const { colors } = useTheme();
  return (
    <Card>
      <LiveMessage message={TITLE} style={styles.row}>
        <ActivityIndicator aria-hidden size="large" color={colors.accent} />
        <View style={styles.text}>
          <AppText variant="section">{TITLE}</AppText>
          <AppText variant="caption" color="muted">
            This only counts as an ask if you get a reply.
          </AppText>
        </View>
      </LiveMessage>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.lg },
  text: { flex: 1 },
});
