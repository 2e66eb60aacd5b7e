import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme";
import type { TutorReply } from "../../domain/models/tutor";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";

interface Props {
  readonly reply: TutorReply;
  /** The 1-based number of the last revealed step. */
  readonly stepNumber: number;
  readonly costsAnAsk: boolean;
  readonly onSelect: (text: string) => void;
}

function listFollowUps({ kind, hasOtherMethod }: TutorReply, stepNumber: number): string[] {
  if (kind !== "walkthrough") return ["A similar problem"];
  const otherMethod = hasOtherMethod ? ["Another method"] : [];
  return [`Why step ${stepNumber}?`, "Smaller steps", ...otherMethod, "A similar problem"];
}

export function FollowUps({ reply, stepNumber, costsAnAsk, onSelect }: Props): ReactElement {
  return (
    <View style={styles.section}>
      <AppText variant="label" color="muted">
        {costsAnAsk ? "Ask more (each uses an ask)" : "Ask more"}
      </AppText>
      <View style={styles.buttons}>
        {listFollowUps(reply, stepNumber).map((text) => (
          <Button
            key={text}
            label={text}
            variant="secondary"
            compact
            onPress={() => onSelect(text)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
});
