import { MathError } from "../errors";
import { LIMITS } from "../limits";
import { list, phrase, tuple } from "./build";
import { isExpr, type Comparator, type Expr, type Joiner, type MathNode } from "./nodes";
import { normalizeMath } from "./normalize";
import { CLOSERS, expectCloser, readExpression } from "./parse-expression";
import { readPhrase } from "./phrases";
import { TokenReader } from "./token-reader";
import { tokenize } from "./tokenize";

interface ParseOptions {
  /** Every comma separates items, as in the point (1,200). By default 1,200 is one number. */
  readonly commasSeparate?: boolean;
}

interface ParsedLine {
  readonly node: MathNode;
  /** The nodes written between ⟦ and ⟧. */
  readonly highlighted: ReadonlySet<MathNode>;
}

const COMPARATORS: readonly Comparator[] = ["=", "<", "<=", ">", ">=", "!="];
const JOINERS_LOOSEST_FIRST: readonly Joiner[] = [",", "or", "and"];

/** Reads a line of math, or throws a `MathError` that names what is wrong with it. */
export function parse(text: string, options?: ParseOptions): MathNode {
  return parseHighlighted(text, options).node;
}

export function parseExpression(text: string): Expr {
  const node = parse(text);
  if (!isExpr(node)) throw new MathError("syntax", "Enter a single number or expression.");
  return node;
}

export function refuseLongText(text: string): void {
  if (text.length <= LIMITS.characters) return;
  throw new MathError("too-long", `That is too long. Use at most ${LIMITS.characters} characters.`);
}

export function parseHighlighted(text: string, options: ParseOptions = {}): ParsedLine {
  refuseLongText(text);
  const plain = normalizeMath(text);
  const words = readPhrase(plain);
  if (words) return { node: phrase(words), highlighted: new Set() };

  const reader = new TokenReader(tokenize(plain, options.commasSeparate ?? false));
  if (reader.peek().type === "end") throw new MathError("empty", "Nothing has been entered yet.");
  const node = readList(reader, 0);
  const extra = reader.peek();
  if (extra.type !== "end") {
    const fault = ")]}".includes(extra.text)
      ? "has no opening parenthesis"
      : "doesn't belong there";
    throw new MathError("syntax", `The “${extra.text}” ${fault}.`);
  }
  return { node, highlighted: reader.highlighted };
}

function readList(reader: TokenReader, level: number): MathNode {
  const joiner = JOINERS_LOOSEST_FIRST[level];
  if (!joiner) return readItem(reader);
  const start = reader.position;
  const items = [readList(reader, level + 1)];
  while (acceptJoiner(reader, joiner)) items.push(readList(reader, level + 1));
  return reader.finish(start, list(items, joiner));
}

/** A comma before "and" or "or" is only punctuation. */
function acceptJoiner(reader: TokenReader, joiner: Joiner): boolean {
  if (joiner !== "," && reader.peek(1).text === joiner) reader.accept(",");
  return reader.accept(joiner);
}

function readItem(reader: TokenReader): MathNode {
  const start = reader.position;
  if (opensSeveralItems(reader)) return reader.finish(start, readBracketedItems(reader));
  const left = readExpression(reader);
  const comparator = acceptComparator(reader);
  if (!comparator) return left;
  const sides: [Expr, Expr, ...Expr[]] = [left, readExpression(reader)];
  const comparators: [Comparator, ...Comparator[]] = [comparator];
  for (let next = acceptComparator(reader); next; next = acceptComparator(reader)) {
    comparators.push(next);
    sides.push(readExpression(reader));
  }
  return reader.finish(start, { kind: "relation", sides, comparators });
}

function acceptComparator(reader: TokenReader): Comparator | undefined {
  return COMPARATORS.find((comparator) => reader.accept(comparator));
}

/** Whether the bracket ahead holds a comma of its own, as a point or a set does. */
function opensSeveralItems(reader: TokenReader): boolean {
  for (let offset = 0, depth = 0; reader.peek(offset).type !== "end"; offset += 1) {
    const { text } = reader.peek(offset);
    depth += Number(CLOSERS[text] !== undefined) - Number(")]}".includes(text));
    if (depth <= 0) return false;
    if (depth === 1 && text === ",") return true;
  }
  return false;
}

function readBracketedItems(reader: TokenReader): MathNode {
  const opener = reader.next().text;
  const inner = reader.nested(() => readList(reader, 0));
  expectCloser(reader, CLOSERS[opener] ?? ")");
  const isPoint = opener === "(" && inner.kind === "list" && inner.items.every(isExpr);
  return isPoint ? tuple(inner.items.filter(isExpr)) : inner;
}
