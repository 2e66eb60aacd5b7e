import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { TextVariant } from "../../constants/theme";
import type { Drawing } from "../../domain/typeset/paint";
import { holdsMath, type Chunk } from "../../domain/typeset/paragraph";
import { AppText } from "../ui/AppText";
import { MathDrawing, type MathColors } from "./MathDrawing";

/** Native text measurement may drop an ordinary trailing space. */
const NO_BREAK_SPACE = "\u00a0";

export interface FlowProps extends MathColors {
  readonly chunks: readonly Chunk[];
  /** The whole paragraph in words. */
  readonly speech: string;
  readonly variant: TextVariant;
  readonly center: boolean;
  /** Points to the em for each formula. */
  readonly sizeOf: (drawing: Drawing) => number;
}

/**
 * Words and formulas that wrap on common baselines. Phones neither lower a view inside a Text
 * below the baseline nor keep it with its punctuation, so here the lines are flex rows.
 */
export function Flow({
  chunks,
  speech,
  variant,
  center,
  sizeOf,
  ...colors
}: FlowProps): ReactElement {
  const draw = (chunk: Chunk): ReactNode =>
    chunk.map((piece, index) => {
      if (piece.kind === "text") {
        return (
          <AppText
            key={index}
            variant={variant}
            color={colors.color}
            style={[styles.word, piece.bold && styles.bold]}
          >
            {piece.text.replace(/ +$/, NO_BREAK_SPACE)}
          </AppText>
        );
      }
      const size = sizeOf(piece.drawing);
      const ascent = piece.drawing.ascent * size;
      // A view's baseline is the bottom of its first child.
      return (
        <View key={index}>
          <View style={{ height: ascent, marginBottom: -ascent }} />
          <MathDrawing drawing={piece.drawing} size={size} {...colors} />
        </View>
      );
    });

  return (
    <View accessible aria-label={speech} style={[styles.lines, center && styles.center]}>
      {chunks.map((chunk, index) => (
        <View key={index} style={[styles.chunk, !holdsMath(chunk) && styles.withinLine]}>
          {draw(chunk)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline" },
  center: { justifyContent: "center" },
  chunk: { flexDirection: "row", alignItems: "baseline" },
  withinLine: { maxWidth: "100%" },
  word: { flexShrink: 1 },
  bold: { fontWeight: "700" },
});
