import { useIsFocused } from "@react-navigation/native";
import type { CSSProperties, ReactElement, ReactNode } from "react";

/** Removes an unfocused tab from the keyboard's tab order. It keeps its layout, as on phones. */
export function TabScene({ children }: { readonly children: ReactNode }): ReactElement {
  return <div style={useIsFocused() ? VISIBLE : HIDDEN}>{children}</div>;
}

const VISIBLE: CSSProperties = { display: "flex", flexDirection: "column", flex: 1, minHeight: 0 };
const HIDDEN: CSSProperties = { ...VISIBLE, visibility: "hidden" };
