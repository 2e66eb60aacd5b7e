import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme";
import type { CheckedLine } from "../../domain/algebra/work/report";
import { MathText } from "../math/MathText";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { IconButton } from "../ui/IconButton";

interface Props {
  readonly problem: CheckedLine;
  readonly label?: string;
  readonly onEdit?: () => void;
}

export function ProblemCard({ problem, label = "Problem", onEdit }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <AppText variant="label" color="muted">
          {label}
        </AppText>
        <MathText markup={problem.display} variant="reading" align="left" />
        {problem.message ? <MathText markup={problem.message} color="danger" /> : null}
      </View>
      {onEdit && <IconButton icon="edit-2" label="Edit the problem" onPress={onEdit} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: 0,
    paddingVertical: SPACE.md,
    paddingRight: SPACE.sm,
  },
  text: { flex: 1, gap: SPACE.xs },
});
