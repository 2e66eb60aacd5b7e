import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/ui/Button";
import { SPACE } from "../../constants/theme";

interface Props {
  readonly questionId: string;
  readonly answer: string;
  readonly workLines?: readonly string[];
  readonly onOpenLesson?: () => void;
}

/** Further help on a graded question, which no longer affects its credit. */
export function FeedbackActions({
  questionId,
  answer,
  workLines = [],
  onOpenLesson,
}: Props): ReactElement {
  const navigation = useNavigation();
  const openTutor = (): void =>
    navigation.navigate("Tutor", { questionId, answer, work: workLines.join("\n") });
  return (
    <View style={styles.row}>
      <Button
        label="Ask tutor"
        icon="message-circle"
        variant="tinted"
        tone="info"
        compact
        onPress={openTutor}
        style={styles.button}
      />
      {onOpenLesson && (
        <Button
          label="See lesson"
          icon="book-open"
          variant="tinted"
          tone="neutral"
          compact
          onPress={onOpenLesson}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
  button: { flexGrow: 1 },
});
