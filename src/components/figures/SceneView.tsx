import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { G, Path } from "react-native-svg";
import type { Label, Scene, SceneColor } from "../../domain/figures/scene";
import { UNITS_PER_EM } from "../../domain/typeset/font/glyphs";
import type { Markup } from "../../domain/typeset/markup";
import { speakMarkup } from "../../domain/typeset/speech";
import { Glyphs } from "../math/Glyphs";
import { useTheme, type Theme } from "../ui/theme";

const DASH_PATTERN = [7, 7];
/** In font units. */
const HALO_WIDTH = 260;

interface Props {
  readonly scene: Scene;
  readonly description: Markup;
  /** Outlines each label in the card's colour, so that it stays legible over lines. */
  readonly halo?: boolean;
}

function getSceneColors({ colors, tones, dark }: Theme): Record<SceneColor, string> {
  return {
    ink: colors.ink,
    muted: colors.muted,
    // Values are read from the grid, so it is stronger than a divider: the outline colour with alpha.
    grid: `${colors.outline}${dark ? "80" : "66"}`,
    surface: colors.card,
    series1: tones[2].ink,
    series2: tones[5].ink,
    series3: tones[1].ink,
    series4: tones[6].ink,
  };
}

function getLabelTransform({ bounds, drawing, fontSize }: Label): string {
  const left = bounds.x + (bounds.width - drawing.width * fontSize) / 2;
  const baseline = bounds.y + drawing.ascent * fontSize;
  return `translate(${left.toFixed(2)} ${baseline.toFixed(2)}) scale(${fontSize / UNITS_PER_EM})`;
}

/** A laid-out figure, which a screen reader treats as one image. */
export function SceneView({ scene, description, halo }: Props): ReactElement {
  const colors = getSceneColors(useTheme());
  return (
    <View accessible role="img" aria-label={speakMarkup(description)}>
      <Svg width={scene.width} height={scene.height}>
        {scene.shapes.map(({ path, stroke, strokeWidth, dashed, fill, fillOpacity }, index) => (
          <Path
            key={index}
            d={path}
            fill={fill ? colors[fill] : "none"}
            fillOpacity={fillOpacity}
            stroke={stroke && colors[stroke]}
            strokeWidth={strokeWidth}
            strokeDasharray={dashed ? DASH_PATTERN : undefined}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
        {scene.labels.map((label, index) => (
          <G key={index} transform={getLabelTransform(label)}>
            {halo && (
              <Path
                d={label.drawing.ink}
                fill="none"
                stroke={colors.surface}
                strokeWidth={HALO_WIDTH}
                strokeLinejoin="round"
              />
            )}
            <Glyphs path={label.drawing.ink} color={colors[label.color]} />
          </G>
        ))}
      </Svg>
    </View>
  );
}
