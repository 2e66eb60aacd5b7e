import { MathError } from "../errors";
import type { Problem } from "../solvers/problem";
import type { MathNode } from "../syntax/nodes";
import { parse } from "../syntax/parse";
import type { Piece } from "./split";
import { getMeaning, type Cue } from "./vocabulary";

/** One piece of math, with the words that lead up to it. */
export interface Item {
  readonly node: MathNode;
  readonly words: readonly string[];
  /** The last cue among those words: "slope" in "with a slope of 2". */
  readonly label: Cue | undefined;
}

/** A text in which every word is understood. */
export interface Request {
  readonly cues: ReadonlySet<Cue>;
  readonly items: readonly Item[];
  /** The 10 of "the 10th term". */
  readonly position: number | undefined;
}

/** One interpretation of a request. It applies only if it accounts for every cue and every item. */
export interface Reading {
  /** One of these has to be present, if any are listed. */
  readonly needs: readonly Cue[];
  readonly allows: readonly Cue[];
  readonly read: (request: Request) => Problem | undefined;
}

const ORDINALS =
  "first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth";
const COUNTS = "one two three four five six";

export function createUnreadableError(): MathError {
  return new MathError(
    "unsupported",
    "I can't tell what that asks for. Try typing just the problem, like “Solve 2x + 3 = 7”.",
  );
}

function lookUpNumber(names: string, word: string): number | undefined {
  return names.split(" ").indexOf(word) + 1 || undefined;
}

/** Converts the number word in "the next three terms". Anywhere else it stays an unknown word. */
function convertCountWords(pieces: readonly Piece[]): Piece[] {
  return pieces.map((piece, index) => {
    const count = pieces[index - 1]?.text === "next" && lookUpNumber(COUNTS, piece.text);
    return count ? { kind: "math", text: String(count) } : piece;
  });
}

/** Separates two points, or equations whose line breaks were pasted as spaces. */
function splitAdjacentItems(text: string): string[] {
  const points = /^(\([^()]+,[^()]+\)) ?(\([^()]+,[^()]+\))$/.exec(text);
  if (points) return points.slice(1);
  const sides = text.split("=");
  if (sides.length < 3 || /[<>!{]/.test(text)) return [text];
  const parts = sides.map((side, index) =>
    index === 0 || index === sides.length - 1 ? side : side.replace(/([\w)]) (?=-?[\w(])/g, "$1\n"),
  );
  const equations = parts.join("=").split("\n");
  return equations.every((part) => part.split("=").length === 2) ? equations : [text];
}

function parsePiece(text: string, cues: ReadonlySet<Cue>): MathNode {
  if ((cues.has("gcf") || cues.has("lcm")) && /\d,\d{3}/.test(text)) {
    throw new MathError(
      "ambiguous",
      "That comma is unclear. Put “and” between the numbers, and leave out other commas.",
    );
  }
  const withTimesSigns = text.replace(/([\d)])(?: x (?=\d)| ?x ?(?=10 ?\^))/g, "$1×");
  const isArithmetic = !/[a-z=<>]/i.test(withTimesSigns);
  const isPoint = /^\([^()]*\)$/.test(text);
  const commasSeparate = isPoint || cues.has("sequence") || cues.has("next");
  return parse(isArithmetic ? withTimesSigns : text, {
    commasSeparate: commasSeparate && (isPoint || text.split(",").length > 2),
  });
}

/** Words come first, so that a story is declined as a story and not for its broken math. */
export function toRequest(typed: readonly Piece[]): Request {
  const pieces = convertCountWords(typed);
  const cues = new Set<Cue>();
  const found: (Omit<Item, "node"> & { text: string })[] = [];
  let position: number | undefined;
  let words: string[] = [];
  let label: Cue | undefined;

  for (const [index, { kind, text }] of pieces.entries()) {
    if (kind === "math") {
      // A dangling equals sign is punctuation, as in "3 + 4 =" or "slope = 2".
      found.push({
        text: (label ? text.replace(/^=/, "") : text).replace(/([^<>!])=\s*$/, "$1"),
        words,
        label,
      });
      words = [];
      label = undefined;
    }
    if (kind !== "word") continue;
    words.push(text);
    const isBeforeTerm = position === undefined && pieces[index + 1]?.text === "term";
    const ordinal = isBeforeTerm && (parseInt(text, 10) || lookUpNumber(ORDINALS, text));
    // Only sequence readings use `position`, so any other reading has to decline an ordinal.
    const meaning = ordinal ? "sequence" : getMeaning(text);
    if (!meaning) throw createUnreadableError();
    if (ordinal) position = ordinal;
    if (meaning !== "filler") {
      cues.add(meaning);
      label = meaning;
    }
    const opensSentence = (pieces[index - 1]?.kind ?? "break") === "break";
    if (opensSentence && /^(is|are|does)$/.test(text)) cues.add("whether");
  }

  const items: Item[] = [];
  for (const math of found) {
    for (const part of splitAdjacentItems(math.text)) {
      const parsed = parsePiece(part, cues);
      const nodes = parsed.kind === "list" ? parsed.items : [parsed];
      for (const node of nodes) items.push({ node, words: math.words, label: math.label });
    }
  }
  return { cues, items, position };
}
