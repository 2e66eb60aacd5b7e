import { Fragment, type CSSProperties, type ReactElement, type ReactNode } from "react";
import { holdsMath, type Chunk } from "../../domain/typeset/paragraph";
import { AppText } from "../ui/AppText";
import type { FlowProps } from "./Flow";
import { MathDrawing } from "./MathDrawing";

/** A browser sets formulas in a line of text itself, and the sentence stays one run of text. */
export function Flow({ chunks, variant, center, sizeOf, color, tone }: FlowProps): ReactElement {
  const draw = (chunk: Chunk): ReactNode =>
    chunk.map((piece, index) => {
      if (piece.kind === "text") {
        const word = piece.text.trimEnd();
        return piece.bold ? <b key={index}>{word}</b> : word;
      }
      const { drawing, speech } = piece;
      const size = sizeOf(drawing);
      return (
        <span
          key={index}
          role="img"
          aria-label={speech}
          aria-hidden={!speech}
          style={{ display: "inline-flex", verticalAlign: -drawing.descent * size }}
        >
          <MathDrawing drawing={drawing} size={size} color={color} tone={tone} />
        </span>
      );
    });

  return (
    <AppText variant={variant} color={color} center={center}>
      {chunks.map((chunk, index) => (
        <Fragment key={index}>
          {holdsMath(chunk) ? <span style={UNBROKEN}>{draw(chunk)}</span> : draw(chunk)}
          {chunk.some((piece) => piece.kind === "text" && piece.text.endsWith(" ")) ? " " : <wbr />}
        </Fragment>
      ))}
    </AppText>
  );
}

const UNBROKEN: CSSProperties = { whiteSpace: "nowrap" };
