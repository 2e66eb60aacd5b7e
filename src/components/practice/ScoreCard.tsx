import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE } from "../../constants/theme";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import type { IconName } from "../ui/Icon";
import { IconTile } from "../ui/IconTile";
import { LiveMessage } from "../ui/LiveMessage";
import { PopIn } from "../ui/PopIn";

export interface Score {
  readonly icon: IconName;
  readonly title: string;
  readonly correctCount: number;
  readonly questionCount: number;
  readonly note: string;
}

export function ScoreCard({ icon, title, correctCount, questionCount, note }: Score): ReactElement {
  const spoken = `${correctCount} of ${questionCount} right`;
  return (
    <Card style={styles.card}>
      <PopIn>
        <IconTile icon={icon} size={64} solid round />
      </PopIn>
      <LiveMessage message={`${title}. ${spoken}`} style={styles.result}>
        <AppText variant="title" heading={2} center>
          {title}
        </AppText>
        <View accessible role="img" aria-label={spoken} style={styles.score}>
          <AppText variant="score" color="accent">
            {correctCount}
          </AppText>
          <AppText variant="title" color="muted">{`/ ${questionCount}`}</AppText>
        </View>
      </LiveMessage>
      <AppText color="muted" center>
        {note}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: SPACE.xs, padding: SPACE.gutter, borderRadius: RADIUS.panel },
  result: { alignSelf: "stretch", marginTop: SPACE.sm },
  score: { flexDirection: "row", alignItems: "baseline", justifyContent: "center", gap: SPACE.sm },
});
