import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";

interface Props {
  readonly isOnline: boolean;
  readonly onUpgrade: () => void;
}

/** Says why the composer is disabled: there is no connection, or else no asks are left. */
export function UnavailableNotice({ isOnline, onUpgrade }: Props): ReactElement {
  return (
    <View style={styles.notice}>
      <AppText variant="captionStrong" style={styles.text}>
        {isOnline
          ? "No asks left today. More arrive at midnight."
          : "The tutor needs a connection. You can still reread past help."}
      </AppText>
      {isOnline && <Button label="Get Premium" compact onPress={onUpgrade} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACE.sm,
    paddingTop: SPACE.sm,
    paddingHorizontal: SPACE.lg,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
});
