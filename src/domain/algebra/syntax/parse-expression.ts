import Fraction from "fraction.js";
import { MathError } from "../errors";
import { readsAsCall } from "./brackets";
import {
  absolute,
  negation,
  plusMinus,
  power,
  product,
  quotient,
  root,
  sum,
  variable,
} from "./build";
import type { Expr, NumberNode, ProductStyle, Root } from "./nodes";
import type { TokenReader } from "./token-reader";
import type { Token } from "./tokenize";

/*
 * From loosest to tightest: + and −; a leading sign; · × ÷; the fraction bar and unwritten
 * multiplication, left to right (1/2x is half of x); powers.
 */

export const CLOSERS: Readonly<Record<string, string>> = { "(": ")", "[": "]", "{": "}" };
const ROOT_INDEXES: Readonly<Record<string, Root["index"]>> = { "√": 2, "∛": 3, "∜": 4 };

type Level = (reader: TokenReader) => Expr;

export function readExpression(reader: TokenReader): Expr {
  const start = reader.position;
  const terms = [readTerm(reader)];
  for (;;) {
    const signAt = reader.position;
    if (reader.accept("+")) {
      const term = readTerm(reader);
      const added: Expr = term.kind === "negation" ? { ...term, bracketed: true } : term;
      if (reader.highlighted.has(term)) reader.highlighted.add(added);
      terms.push(added);
    } else if (reader.accept("-")) terms.push(reader.finish(signAt, negation(readTerm(reader))));
    else if (reader.accept("±")) terms.push(reader.finish(signAt, plusMinus(readTerm(reader))));
    else return reader.finish(start, sum(terms));
  }
}

function readTerm(reader: TokenReader): Expr {
  return readSigned(reader, readWrittenProduct);
}

function readSigned(reader: TokenReader, level: Level): Expr {
  const start = reader.position;
  const sign = reader.peek().text;
  if (sign !== "-" && sign !== "+" && sign !== "±") return level(reader);
  if (sign === "+" && reader.peek(-1).text === "+") throw missingValue(reader);
  reader.next();
  const operand = reader.nested(() => readSigned(reader, level));
  if (sign === "+") return operand;
  return reader.finish(start, sign === "-" ? negation(operand) : plusMinus(operand));
}

function readWrittenProduct(reader: TokenReader): Expr {
  const start = reader.position;
  let factors = [readUnwrittenProduct(reader)];
  let style: ProductStyle = "dot";
  for (;;) {
    const sign = reader.peek().text;
    if (sign === "*" || sign === "×") {
      reader.next();
      style = sign === "*" ? "dot" : "cross";
      factors.push(readSigned(reader, readUnwrittenProduct));
      continue;
    }
    const soFar = reader.finish(start, product(factors, style));
    if (!reader.accept("÷")) return soFar;
    factors = [reader.finish(start, quotient(soFar, readSigned(reader, readDivisor), "obelus"))];
  }
}

function readDivisor(reader: TokenReader): Expr {
  if (reader.peek().type === "number" && CLOSERS[reader.peek(1).text]) {
    throw new MathError(
      "ambiguous",
      "That division can be read two ways. Add parentheses to show what you divide by.",
    );
  }
  return readUnwrittenProduct(reader);
}

function readUnwrittenProduct(reader: TokenReader): Expr {
  const start = reader.position;
  let factors = [readPower(reader)];
  for (;;) {
    if (startsFactor(reader)) {
      factors.push(readPower(reader));
      continue;
    }
    const soFar = reader.finish(start, product(factors));
    if (!reader.accept("/")) return soFar;
    factors = [reader.finish(start, quotient(soFar, readSigned(reader, readPower)))];
  }
}

function startsFactor(reader: TokenReader): boolean {
  const token = reader.peek();
  if (token.type === "number") {
    refuseStrayNumber(reader.peek(-1), token);
    return true;
  }
  if (token.text === "|") return opensBar(reader);
  return (
    token.type === "letter" ||
    token.text === "abs" ||
    CLOSERS[token.text] !== undefined ||
    ROOT_INDEXES[token.text] !== undefined
  );
}

/** After a value a bar closes an open one, unless it follows a coefficient as in |5-2|3-1||. */
function opensBar(reader: TokenReader): boolean {
  if (reader.openBars === 0) return true;
  const following = reader.peek(1).type;
  if (reader.peek(-1).type !== "number" || (following !== "number" && following !== "letter")) {
    return false;
  }
  let barsLeft = 0;
  for (let offset = 1; reader.peek(offset).type !== "end"; offset += 1) {
    if (reader.peek(offset).text === "|") barsLeft += 1;
  }
  return barsLeft > reader.openBars;
}

function refuseStrayNumber(previous: Token, { text }: Token): void {
  if (previous.type === "number") {
    throw new MathError("ambiguous", `A sign is missing between ${previous.text} and ${text}.`);
  }
  if (previous.type === "letter") {
    const letter = previous.text;
    throw new MathError(
      "ambiguous",
      `“${letter}${text}” is unclear. Write ${letter}^${text} for a power or ${text}${letter} to multiply.`,
    );
  }
}

function readPower(reader: TokenReader): Expr {
  const start = reader.position;
  let base = reader.finish(start, readPrimary(reader));
  if (reader.accept("%")) base = reader.finish(start, { kind: "percent", operand: base });
  if (!reader.accept("^")) return base;
  const exponent = reader.nested(() => readSigned(reader, readPower));
  return reader.finish(start, power(base, exponent));
}

function readPrimary(reader: TokenReader): Expr {
  const { type, text } = reader.peek();
  if (type === "number") return readNumber(reader);
  if (type === "letter") return readLetter(reader);
  if (CLOSERS[text]) return readBracketed(reader);
  if (reader.accept("abs")) return absolute(readBracketed(reader));
  if (reader.accept("|")) return readBars(reader);
  const index = ROOT_INDEXES[text];
  if (!index) throw missingValue(reader);
  reader.next();
  const radicand = reader.nested(() => readSigned(reader, readPrimary));
  return root(radicand, index);
}

function numberFrom(digits: string): NumberNode {
  const point = digits.indexOf(".");
  if (point < 0) return { kind: "number", value: new Fraction(BigInt(digits)), places: 0 };
  const places = digits.length - point - 1;
  const value = new Fraction(BigInt(digits.replace(".", "")), BigInt(`1${"0".repeat(places)}`));
  return { kind: "number", value, places };
}

function isWholeNumber(token: Token): boolean {
  return token.type === "number" && !token.text.includes(".");
}

function readNumber(reader: TokenReader): Expr {
  const before = reader.peek(-1).text;
  const whole = reader.next();
  const top = reader.peek();
  const bottom = reader.peek(2);
  const isMixed =
    reader.peek(1).text === "/" &&
    [whole, top, bottom].every(isWholeNumber) &&
    before !== "^" &&
    before !== "/" &&
    BigInt(top.text) < BigInt(bottom.text);
  if (!isMixed) return numberFrom(whole.text);
  reader.position += 3;
  return {
    kind: "mixed",
    whole: BigInt(whole.text),
    numerator: BigInt(top.text),
    denominator: BigInt(bottom.text),
  };
}

function readLetter(reader: TokenReader): Expr {
  const name = reader.next().text;
  if (reader.peek().text !== "(" || !readsAsCall(name, bracketContents(reader))) {
    return variable(name);
  }
  return { kind: "call", name, argument: readBracketed(reader) };
}

/** The text inside the round brackets that open at the reader's position. */
function bracketContents(reader: TokenReader): string {
  let contents = "";
  for (let offset = 1, depth = 1; reader.peek(offset).type !== "end"; offset += 1) {
    const { text } = reader.peek(offset);
    depth += Number(text === "(") - Number(text === ")");
    if (depth === 0) break;
    contents += text;
  }
  return contents;
}

function readBracketed(reader: TokenReader): Expr {
  const closer = CLOSERS[reader.next().text] ?? ")";
  const outerBars = reader.openBars;
  reader.openBars = 0;
  const inner = reader.nested(() => readExpression(reader));
  reader.openBars = outerBars;
  expectCloser(reader, closer);
  return inner;
}

function readBars(reader: TokenReader): Expr {
  reader.openBars += 1;
  const inner = reader.nested(() => readExpression(reader));
  reader.openBars -= 1;
  expectCloser(reader, "|");
  return absolute(inner);
}

export function expectCloser(reader: TokenReader, closer: string): void {
  if (!reader.accept(closer)) throw new MathError("syntax", `A closing “${closer}” is missing.`);
}

function missingValue(reader: TokenReader): MathError {
  const previous = reader.peek(-1).text;
  const place = previous ? `after “${previous}”` : `before “${reader.peek().text}”`;
  return new MathError("syntax", `A number or letter is missing ${place}.`);
}
