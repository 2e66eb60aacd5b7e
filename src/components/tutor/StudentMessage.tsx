import type { ReactElement } from "react";
import { View } from "react-native";
import { RADIUS, SPACE } from "../../constants/theme";
import { AppText } from "../ui/AppText";
import { themedStyles } from "../ui/theme";

export function StudentMessage({ text }: { readonly text: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bubble}>
      <AppText color="onAccent">{text.trim() || "Can you help me with this one?"}</AppText>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bubble: {
    alignSelf: "flex-end",
    maxWidth: "85%",
    paddingHorizontal: SPACE.lg,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
    borderBottomRightRadius: SPACE.xs,
    backgroundColor: colors.accent,
  },
}));
