import type { CSSProperties, ReactElement } from "react";
import type { CollapsibleProps } from "./Collapsible";

/** A browser needs `visibility` to remove clipped controls from the keyboard's tab order. */
export function Collapsible({ isCollapsed, children }: CollapsibleProps): ReactElement {
  return <div style={isCollapsed ? COLLAPSED : undefined}>{children}</div>;
}

const COLLAPSED: CSSProperties = { height: 0, overflow: "hidden", visibility: "hidden" };
