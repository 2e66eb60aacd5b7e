import { useIsFocused } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

/** Removes an unfocused tab from the keyboard's tab order. */
export function TabScene({ children }: { readonly children: ReactNode }): ReactElement {
  return <View style={useIsFocused() ? styles.visible : styles.hidden}>{children}</View>;
}

const styles = StyleSheet.create({ visible: { flex: 1 }, hidden: { display: "none" } });
