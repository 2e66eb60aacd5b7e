import Feather from "@expo/vector-icons/Feather";
import type { ReactElement } from "react";
import type { ColorName, Tone } from "../../constants/theme";
import { inkOf, useTheme } from "./theme";

export type IconName = keyof typeof Feather.glyphMap;

export const ICON_FONT = Feather.font;

interface Props {
  readonly name: IconName;
  readonly size?: number;
  readonly color?: ColorName;
  /** Takes the place of `color`. */
  readonly tone?: Tone;
}

/** Hidden from screen readers: the text or the control around it carries the meaning. */
export function Icon({ name, size = 20, color = "ink", tone }: Props): ReactElement {
  const theme = useTheme();
  return <Feather aria-hidden name={name} size={size} color={inkOf(theme, color, tone)} />;
}
