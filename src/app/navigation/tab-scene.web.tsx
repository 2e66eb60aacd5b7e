import { useIsFocused } from "@react-navigation/native";
import { useState, type CSSProperties, type ReactElement, type ReactNode } from "react";

/** Removes an unfocused tab from the keyboard's tab order. It keeps its layout, as on phones. */
export function TabScene({ children }: { readonly children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  const [wasFocused, setWasFocused] = useState(isFocused);
  if (isFocused && !wasFocused) setWasFocused(true);
  const unfocusedStyle = wasFocused ? HIDDEN : PRELOADED;
  return <div style={isFocused ? VISIBLE : unfocusedStyle}>{children}</div>;
}

const VISIBLE: CSSProperties = {
  display: "flex",
  flexDirection: "column",
  flex: 1,
  contain: "strict",
};
/** `contentVisibility` keeps an existing layout, but would not compute the first one. */
const PRELOADED: CSSProperties = { ...VISIBLE, visibility: "hidden" };
const HIDDEN: CSSProperties = { ...VISIBLE, contentVisibility: "hidden" };
