import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "../ui/Badge";
import { Banner } from "../ui/Banner";
import { ButtonPair } from "../ui/ButtonPair";

export function AiBadge(): ReactElement {
  return (
    <View style={styles.badge}>
      <Badge icon="cpu" tone="warning" label="Written with AI" />
    </View>
  );
}

/** The engine verifies a model's math but not its reading of the text, so the student confirms that. */
export function AiSetupPrompt({ onConfirm }: { readonly onConfirm: () => void }): ReactElement {
  const [isRejected, setIsRejected] = useState(false);
  if (isRejected) {
    return (
      <Banner
        tone="warning"
        message="Good catch. Type the equation as you would write it, and I'll take it from there."
        action={{ label: "Look again", onPress: () => setIsRejected(false) }}
      />
    );
  }
  return (
    <>
      <Banner
        tone="warning"
        title="Does this match your problem?"
        message="AI read your words, and it can misread them. The math that follows is checked."
      />
      <ButtonPair
        primary={{ label: "Yes, go on", onPress: onConfirm }}
        secondary={{ label: "No", onPress: () => setIsRejected(true) }}
      />
    </>
  );
}

const styles = StyleSheet.create({ badge: { alignItems: "flex-start" } });
