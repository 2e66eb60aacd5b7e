import { needsBrackets, readsAsCall } from "./brackets";
import type { Expr, MathNode, NumberNode, Product, Sum } from "./nodes";
import { HIGHLIGHT } from "./tokenize";

type Marks = readonly MathNode[];

const ROOT_SIGNS = { 2: "sqrt", 3: "cbrt", 4: "∜" } as const;
const NO_MARKS: Marks = [];

/** Plain text that `parse` reads back. The `highlighted` nodes are put between ⟦ and ⟧. */
export function print(node: MathNode, highlighted: Marks = NO_MARKS): string {
  return highlighted.length > 0 && highlighted.includes(node)
    ? HIGHLIGHT.open + printBare(node, NO_MARKS) + HIGHLIGHT.close
    : printBare(node, highlighted);
}

function printNumber({ value, places }: NumberNode): string {
  if (places === 0) return value.n.toString();
  const scaled = (value.n * BigInt(`1${"0".repeat(places)}`)) / value.d;
  const digits = scaled.toString().padStart(places + 1, "0");
  return `${digits.slice(0, -places)}.${digits.slice(-places)}`;
}

function printBare(node: MathNode, marks: Marks): string {
  switch (node.kind) {
    case "number":
      return printNumber(node);
    case "mixed":
      return `${node.whole} ${node.numerator}/${node.denominator}`;
    case "variable":
      return node.name;
    case "percent":
      return `${printChild(node, node.operand, 0, marks)}%`;
    case "negation":
      return `-${printChild(node, node.operand, 0, marks)}`;
    case "plusMinus":
      return `±${printChild(node, node.operand, 0, marks)}`;
    case "sum":
      return printSum(node, marks);
    case "product":
      return printProduct(node, marks);
    case "quotient": {
      const top = printChild(node, node.numerator, 0, marks);
      return (
        top + (node.style === "bar" ? "/" : "÷") + printChild(node, node.denominator, 1, marks)
      );
    }
    case "power":
      return `${printChild(node, node.base, 0, marks)}^${printChild(node, node.exponent, 1, marks)}`;
    case "root":
      return `${ROOT_SIGNS[node.index]}(${print(node.radicand, marks)})`;
    case "absolute":
      return `|${print(node.operand, marks)}|`;
    case "call":
      return `${node.name}(${print(node.argument, marks)})`;
    case "relation":
      return node.sides.reduce(
        (text, side, index) => text + print(side, marks) + (node.comparators[index] ?? ""),
        "",
      );
    case "tuple":
      return `(${node.items.map((item) => print(item, marks)).join(", ")})`;
    case "list":
      return node.items
        .map((item) => print(item, marks))
        .join(node.joiner === "," ? ", " : ` ${node.joiner} `);
    case "phrase":
      return node.phrase;
  }
}

function needsBracketsOnOneLine(parent: Expr, child: Expr, index: number): boolean {
  if (child.kind === "variable") return false;
  if (parent.kind === "power" && index === 1) return child.kind !== "number";
  if (parent.kind === "quotient" && parent.style === "bar") {
    return !["number", "power", "root", "absolute", "call"].includes(child.kind);
  }
  const isUnwrittenProduct = parent.kind === "product" && parent.style === "implicit";
  if (isUnwrittenProduct && (child.kind === "quotient" || child.kind === "mixed")) return true;
  return needsBrackets(parent, child, index);
}

function printChild(parent: Expr, child: Expr, index: number, marks: Marks): string {
  const text = print(child, marks);
  return needsBracketsOnOneLine(parent, child, index) ? `(${text})` : text;
}

function printSum(node: Sum, marks: Marks): string {
  return node.terms.reduce((text, term, index) => {
    const hasOwnSign = term.kind === "plusMinus" || (term.kind === "negation" && !term.bracketed);
    return text + (index === 0 || hasOwnSign ? "" : "+") + printChild(node, term, index, marks);
  }, "");
}

/** After a coefficient, a power of a number has parentheses around its base only: 2(3)^2. */
function printFactor(parent: Product, factor: Expr, index: number, marks: Marks): string {
  const followsCoefficient =
    parent.style === "implicit" && index > 0 && parent.factors[index - 1]?.kind === "number";
  if (!followsCoefficient || factor.kind !== "power" || factor.base.kind !== "number") {
    return printChild(parent, factor, index, marks);
  }
  const isMarked = marks.includes(factor);
  const innerMarks = isMarked ? NO_MARKS : marks;
  const text = `(${print(factor.base, innerMarks)})^${printChild(factor, factor.exponent, 1, innerMarks)}`;
  return isMarked ? HIGHLIGHT.open + text + HIGHLIGHT.close : text;
}

function getTimesSign(node: Product): string {
  if (node.style === "cross") return "×";
  return node.style === "dot" || wouldReadAsCall(node) ? "*" : "";
}

function printProduct(node: Product, marks: Marks): string {
  const sign = getTimesSign(node);
  return node.factors.reduce(
    (text, factor, index) =>
      text + (index === 0 ? "" : sign) + printFactor(node, factor, index, marks),
    "",
  );
}

function wouldReadAsCall(node: Product): boolean {
  return node.factors.some((factor, index) => {
    if (index === 0) return false;
    const previous = node.factors[index - 1];
    const last = previous?.kind === "power" ? previous.exponent : previous;
    return (
      last?.kind === "variable" &&
      needsBracketsOnOneLine(node, factor, index) &&
      readsAsCall(last.name, print(factor))
    );
  });
}
