import type { ReactElement } from "react";
import Svg, { Rect } from "react-native-svg";
import type { ColorName } from "../../constants/theme";
import { UNITS_PER_EM } from "../../domain/typeset/font/glyphs";
import type { Drawing, Rect as Area } from "../../domain/typeset/paint";
import { useTheme } from "../ui/theme";
import { Glyphs } from "./Glyphs";

export interface MathColors {
  readonly color?: ColorName;
  /** What the part between ⟦ and ⟧ is: what a step changed, or what is at fault. */
  readonly tone?: "change" | "fault";
}

interface Props extends MathColors {
  readonly drawing: Drawing;
  /** Points to the em. */
  readonly size: number;
}

function inUnits({ x, y, width, height }: Area): Area {
  return {
    x: x * UNITS_PER_EM,
    y: y * UNITS_PER_EM,
    width: width * UNITS_PER_EM,
    height: height * UNITS_PER_EM,
  };
}

export function MathDrawing({ drawing, size, color = "ink", tone }: Props): ReactElement {
  const { colors } = useTheme();
  const { width, ascent, descent } = drawing;
  const view = inUnits({ x: 0, y: -ascent, width, height: ascent + descent });
  const markColor = tone === "fault" ? colors.danger : colors.accent;
  return (
    <Svg
      width={width * size}
      height={(ascent + descent) * size}
      viewBox={`0 ${view.y} ${view.width} ${view.height}`}
    >
      {drawing.highlights.map((area, index) => (
        <Rect
          key={index}
          {...inUnits(area)}
          rx={200}
          fill={markColor}
          fillOpacity={0.11}
          stroke={tone === "fault" ? markColor : undefined}
          strokeWidth={50}
        />
      ))}
      {drawing.blanks.map((area, index) => (
        <Rect
          key={index}
          {...inUnits(area)}
          rx={90}
          fill={colors.sunken}
          stroke={colors.muted}
          strokeWidth={55}
        />
      ))}
      <Glyphs path={drawing.ink} color={colors[color]} />
      <Glyphs path={drawing.markedInk} color={markColor} />
    </Svg>
  );
}
