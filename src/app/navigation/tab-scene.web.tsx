import { useIsFocused } from "@react-navigation/native";
import { Activity, type ReactElement, type ReactNode } from "react";

/** Takes a covered tab out of the keyboard's path, and its re-renders out of each answer's. */
export function TabScene({ children }: { readonly children: ReactNode }): ReactElement {
  return <Activity mode={useIsFocused() ? "visible" : "hidden"}>{children}</Activity>;
}
