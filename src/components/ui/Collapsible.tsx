import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

export interface CollapsibleProps {
  readonly isCollapsed: boolean;
  readonly children: ReactNode;
}

/** Hides `children` but keeps their views, which `display: "none"` would have to rebuild. */
export function Collapsible({ isCollapsed, children }: CollapsibleProps): ReactElement {
  return (
    <View collapsable={false} aria-hidden={isCollapsed} style={isCollapsed && styles.collapsed}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  collapsed: { height: 0, overflow: "hidden", pointerEvents: "none" },
});
