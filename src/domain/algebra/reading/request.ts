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

/** One way to take a request. It applies only if it accounts for every cue and every item. */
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

/** A number word counts only in "the next three terms", and "this one" is no number. */
function convertCountWords(pieces: readonly Piece[]): Piece[] {
  return pieces.flatMap((piece, index) => {
    const previous = pieces[index - 1]?.text;
    if (piece.text === "one" && previous === "this") return [];
    const count = previous === "next" && lookUpNumber(COUNTS, piece.text);
    return count ? { kind: "math", text: String(count) } : piece;
  });
}

function parsePiece(text: string, cues: ReadonlySet<Cue>): MathNode {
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
      found.push({ text, words, label });
      words = [];
      label = undefined;
    }
    if (kind !== "word") continue;
    words.push(text);
    const isBeforeTerm = position === undefined && pieces[index + 1]?.text === "term";
    const ordinal = isBeforeTerm && (parseInt(text, 10) || lookUpNumber(ORDINALS, text));
    const meaning = ordinal ? "filler" : getMeaning(text);
    if (!meaning) throw createUnreadableError();
    if (ordinal) position = ordinal;
    if (meaning !== "filler") {
      cues.add(meaning);
      label = meaning;
    }
    const opensSentence = (pieces[index - 1]?.kind ?? "break") === "break";
    if (opensSentence && /^(is|are|does)$/.test(text)) cues.add("whether");
  }

  const items = found.flatMap(({ text, ...lead }) => {
    const points = /^(\([^()]+,[^()]+\)) ?(\([^()]+,[^()]+\))$/.exec(text)?.slice(1);
    const nodes = (points ?? [text]).map((part) => parsePiece(part, cues));
    return nodes
      .flatMap((node) => (node.kind === "list" ? node.items : [node]))
      .map((node) => ({ ...lead, node }));
  });
  return { cues, items, position };
}
