import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { SPACE } from "../../constants/theme";
import { AppText } from "./AppText";

export function SectionTitle({ children }: { readonly children: string }): ReactElement {
  return (
    <AppText variant="section" heading={2} style={styles.title}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ title: { marginTop: SPACE.sm } });
