import type { CSSProperties, ReactElement } from "react";
import type { CollapsibleProps } from "./Collapsible";

/** A browser needs `contentVisibility` to remove clipped controls from the keyboard's tab order. */
export function Collapsible({ isCollapsed, children }: CollapsibleProps): ReactElement {
  return (
    <div aria-hidden={isCollapsed} style={isCollapsed ? COLLAPSED : undefined}>
      {children}
    </div>
  );
}

const COLLAPSED: CSSProperties = { height: 0, overflow: "hidden", contentVisibility: "hidden" };
