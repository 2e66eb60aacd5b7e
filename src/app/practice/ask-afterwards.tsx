import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Button } from "../../components/ui/Button";

interface Props {
  readonly questionId: string;
  readonly answer: string;
  readonly work?: readonly string[];
}

/** Once a question is graded, the tutor costs no credit. */
export function AskAfterwards({ questionId, answer, work = [] }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      label="Ask tutor"
      icon="message-circle"
      variant="tinted"
      tone="info"
      onPress={() => navigation.navigate("Tutor", { questionId, answer, work: work.join("\n") })}
    />
  );
}
