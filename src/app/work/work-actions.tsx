import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/ui/Button";
import { SPACE } from "../../constants/theme";
import type { WorkReport } from "../../domain/algebra/work/report";

interface Props {
  readonly report: WorkReport;
  /** The problem and the lines of work. */
  readonly texts: readonly string[];
  readonly onNextProblem: () => void;
}

export function WorkActions({ report, texts, onNextProblem }: Props): ReactElement {
  const navigation = useNavigation();
  const { isFinished, skillId } = report;
  return (
    <>
      {isFinished && <Button label="Next problem" icon="arrow-right" onPress={onNextProblem} />}
      <View style={styles.row}>
        <Button
          label="Ask tutor"
          icon="message-circle"
          variant="tinted"
          tone="neutral"
          compact
          style={styles.button}
          onPress={() => navigation.navigate("Tutor", { work: texts.join("\n") })}
        />
        {skillId && (
          <Button
            label="Practice this"
            icon="target"
            variant="tinted"
            tone="neutral"
            compact
            style={styles.button}
            onPress={() => navigation.navigate("Skill", { skillId })}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
  button: { flexGrow: 1, maxWidth: "100%" },
});
