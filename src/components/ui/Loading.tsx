import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { SPACE } from "../../constants/theme";
import { useTheme } from "./theme";

export function Loading({ label = "Loading" }: { readonly label?: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={label}
      size="large"
      color={colors.accent}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: SPACE.xl } });
