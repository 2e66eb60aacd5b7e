import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { TextVariant } from "../../constants/theme";
import type { Span } from "../../domain/typeset/markup";
import {
  chunkParagraph,
  MATH_TO_PROSE_RATIO,
  preventHyphenBreaks,
} from "../../domain/typeset/paragraph";
import { speakSpans } from "../../domain/typeset/speech";
import { AppText } from "../ui/AppText";
import { useTheme } from "../ui/theme";
import { Flow } from "./Flow";
import type { MathColors } from "./MathDrawing";
import { useWidth } from "./useWidth";

/** A margin that the full stop after a line-wide formula can hang into, in the prose's ems. */
const HANGING_MARGIN = 0.3;
/** Measured widths are rounded, so a formula that fitted can seem this much too wide. */
const ROUNDING = 1;

interface Props extends MathColors {
  readonly spans: readonly Span[];
  readonly variant: TextVariant;
  readonly center: boolean;
}

export function Paragraph(props: Props): ReactElement {
  const { variant, color, center } = props;
  const spans = preventHyphenBreaks(props.spans);
  if (!spans.every((span) => span.kind === "text"))
    return <MixedParagraph {...props} spans={spans} />;
  return (
    <AppText variant={variant} color={color} center={center}>
      {spans.map(({ text, bold }, index) =>
        bold ? (
          <AppText key={index} variant={variant} color={color} style={styles.bold}>
            {text}
          </AppText>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}

function MixedParagraph({ spans, ...look }: Props): ReactElement {
  const { fontSize } = useTheme().type[look.variant];
  const [width, onLayout] = useWidth();
  const size = fontSize * MATH_TO_PROSE_RATIO;
  const paddingRight = look.center ? 0 : fontSize * HANGING_MARGIN;
  const room = width - paddingRight + ROUNDING;
  return (
    <View onLayout={onLayout} style={{ paddingRight }}>
      <Flow
        chunks={chunkParagraph(spans, room / size)}
        speech={speakSpans(spans)}
        sizeOf={(drawing) => Math.min(size, room / drawing.width)}
        {...look}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bold: { fontWeight: "700" } });
