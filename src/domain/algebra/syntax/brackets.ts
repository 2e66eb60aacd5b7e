import type { Expr } from "./nodes";

/**
 * Whether a letter before brackets names a function, as in f(x+1) and P(t), or multiplies them,
 * as in x(x+1) and the h(b+B) of an area formula.
 */
export function readsAsCall(letter: string, contents: string): boolean {
  if (contents.includes(letter)) return false;
  if (letter === "f" || letter === "g") return true;
  if (/^[a-z]$/.test(contents)) return /^[A-Za-w]$/.test(letter);
  return /^[hA-Z]$/.test(letter) && /^-?[\d./]+$/.test(contents);
}

function isSigned(expr: Expr): boolean {
  return expr.kind === "negation" || expr.kind === "plusMinus";
}

function isDivision(expr: Expr): boolean {
  return expr.kind === "quotient" && expr.style === "obelus";
}

function startsWithDigit(expr: Expr): boolean {
  if (expr.kind === "power") return expr.base.kind === "number";
  return expr.kind === "number" || expr.kind === "mixed" || expr.kind === "percent";
}

/**
 * Whether a textbook would show brackets around the child at `index` of `parent`. Plain text needs
 * a few more, where a typeset fraction or exponent groups by position.
 */
export function needsBrackets(parent: Expr, child: Expr, index: number): boolean {
  switch (parent.kind) {
    case "sum":
      return child.kind === "sum" || (index > 0 && child.kind === "negation" && !!child.bracketed);
    case "negation":
    case "plusMinus":
      return child.kind === "sum" || isSigned(child);
    case "product":
      if (child.kind === "sum" || isSigned(child)) return true;
      if (parent.style !== "implicit") {
        const isGrouped = child.kind === "product" && child.style !== "implicit";
        return isGrouped || (index > 0 && isDivision(child));
      }
      if (child.kind === "product" || isDivision(child)) return true;
      return index > 0 && (startsWithDigit(child) || child.kind === "quotient");
    case "quotient":
      if (parent.style === "bar") return false;
      if (child.kind === "sum" || isSigned(child)) return true;
      if (child.kind === "product") return index > 0 || child.style === "cross";
      return index > 0 && isDivision(child);
    case "power":
    case "percent":
      return index === 0 && !["number", "variable", "absolute"].includes(child.kind);
    default:
      return false;
  }
}
