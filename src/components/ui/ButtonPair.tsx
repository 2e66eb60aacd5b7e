import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme";
import { Button, type Action } from "./Button";

interface Props {
  readonly primary: Action;
  readonly secondary?: Action;
  readonly disabled?: boolean;
}

/** Side by side, or stacked where their labels do not fit. */
export function ButtonPair({ primary, secondary, disabled }: Props): ReactElement {
  return (
    <View style={styles.pair}>
      {secondary && (
        <Button
          {...secondary}
          disabled={disabled}
          variant="tinted"
          tone="neutral"
          style={styles.secondary}
        />
      )}
      <Button {...primary} disabled={disabled} style={styles.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
  secondary: { flexGrow: 1, minWidth: 104 },
  primary: { flexGrow: 100, maxWidth: "100%" },
});
