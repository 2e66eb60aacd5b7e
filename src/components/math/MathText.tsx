import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE, TYPE, type TextVariant } from "../../constants/theme";
import { readMarkup, type Markup } from "../../domain/typeset/markup";
import { Formula } from "./Formula";
import type { MathColors } from "./MathDrawing";
import { Paragraph } from "./Paragraph";

interface Props extends MathColors {
  readonly markup: Markup;
  readonly variant?: TextVariant;
  /** When left out, prose is set to the left and a formula on its own line is centred. */
  readonly align?: "left" | "center";
}

/** Prose with math in it. A line that is one formula is shown large. Memoized for use in lists. */
export const MathText = memo(function MathText({
  markup,
  variant = "body",
  align,
  ...colors
}: Props): ReactElement {
  const isProminent = TYPE[variant].fontSize >= TYPE.reading.fontSize;
  return (
    <View key={markup} style={[styles.paragraphs, isProminent && styles.roomy]}>
      {readMarkup(markup).map((spans, index) =>
        spans.length === 1 && spans[0]?.kind === "math" ? (
          <Formula
            key={index}
            source={spans[0].source}
            size={isProminent ? "large" : "medium"}
            align={align}
            {...colors}
          />
        ) : (
          <Paragraph
            key={index}
            spans={spans}
            variant={variant}
            center={align === "center"}
            {...colors}
          />
        ),
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  paragraphs: { alignSelf: "stretch", justifyContent: "center", maxWidth: "100%", gap: SPACE.sm },
  roomy: { gap: SPACE.md },
});
