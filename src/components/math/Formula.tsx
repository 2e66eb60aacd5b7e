import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { speakFormula } from "../../domain/typeset/speech";
import { typesetDisplay } from "../../domain/typeset/typeset";
import { useTheme } from "../ui/theme";
import { MathDrawing, type MathColors } from "./MathDrawing";
import { useWidth } from "./useWidth";

const SIZES = { small: 18, medium: 21, large: 26 } as const;
const LARGEST_SIZE = 42;
/** A formula shrinks to fit, down to this. Past it, the formula scrolls. */
const SMALLEST_SIZE = 14;

interface Props extends MathColors {
  /** Any text, whether or not the parser can read it. */
  readonly source: string;
  readonly size?: keyof typeof SIZES;
  readonly align?: "left" | "center";
  /** Shrinks the formula instead of breaking it into lines. */
  readonly singleLine?: boolean;
}

/** A formula that stands alone. */
export function Formula(props: Props): ReactElement {
  // A parent that hugs its content has a new width for each formula, so each is measured afresh.
  return <FittedFormula key={props.source} {...props} />;
}

function FittedFormula({
  source,
  size = "large",
  align = "center",
  singleLine,
  ...colors
}: Props): ReactElement {
  const { fontScale } = useTheme();
  const [width, onLayout] = useWidth();
  const fullSize = Math.min(SIZES[size] * fontScale, LARGEST_SIZE);
  const drawing = typesetDisplay(source, singleLine ? Infinity : width / fullSize);
  const fittingSize = Math.min(fullSize, width / drawing.width);
  const formula = (
    <View accessible role="img" aria-label={speakFormula(source) || "blank"} style={styles[align]}>
      <MathDrawing drawing={drawing} size={Math.max(fittingSize, SMALLEST_SIZE)} {...colors} />
    </View>
  );
  return (
    <View onLayout={onLayout} style={styles.line}>
      {fittingSize >= SMALLEST_SIZE ? (
        formula
      ) : (
        <ScrollView horizontal tabIndex={0}>
          {formula}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { alignSelf: "stretch", justifyContent: "center", maxWidth: "100%" },
  left: { alignSelf: "flex-start" },
  center: { alignSelf: "center" },
});
