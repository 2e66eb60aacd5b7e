import type { ReactElement } from "react";
import { Path } from "react-native-svg";

/** The font was cut for ink that spreads on paper. This much outline stands in for the spread. */
const INK_SPREAD = 12;

interface Props {
  /** Outlines in font units. */
  readonly path: string;
  readonly color: string;
}

export function Glyphs({ path, color }: Props): ReactElement | null {
  if (path === "") return null;
  return (
    <Path d={path} fill={color} stroke={color} strokeWidth={INK_SPREAD} strokeLinejoin="round" />
  );
}
