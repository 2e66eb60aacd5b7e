import type { Expr } from "../syntax/nodes";

const RELATIVE_TOLERANCE = 1e-7;

/** Where to evaluate. A variable that is not `name` takes a fixed positive sample value. */
export interface SamplePoint {
  readonly name?: string;
  readonly value?: number;
  /** The sign that ± takes; 1 by default. */
  readonly sign?: number;
}

function getSampleValue(name: string): number {
  return 1.1 + ((name.charCodeAt(0) * Math.SQRT2) % 1);
}

/** A floating-point value of `expr`, used only to discard candidates before exact comparison. */
export function estimateValue(expr: Expr, point: SamplePoint = {}): number {
  switch (expr.kind) {
    case "number":
      return Number(expr.value.n) / Number(expr.value.d);
    case "mixed":
      return Number(expr.whole) + Number(expr.numerator) / Number(expr.denominator);
    case "percent":
      return estimateValue(expr.operand, point) / 100;
    case "variable":
      return (expr.name === point.name ? point.value : undefined) ?? getSampleValue(expr.name);
    case "negation":
      return -estimateValue(expr.operand, point);
    case "plusMinus":
      return (point.sign ?? 1) * estimateValue(expr.operand, point);
    case "sum":
      return expr.terms.reduce((total, term) => total + estimateValue(term, point), 0);
    case "product":
      return expr.factors.reduce((total, factor) => total * estimateValue(factor, point), 1);
    case "quotient":
      return estimateValue(expr.numerator, point) / estimateValue(expr.denominator, point);
    case "power":
      return estimateValue(expr.base, point) ** estimateValue(expr.exponent, point);
    case "root": {
      const radicand = estimateValue(expr.radicand, point);
      return expr.index === 3 ? Math.cbrt(radicand) : radicand ** (1 / expr.index);
    }
    case "absolute":
      return Math.abs(estimateValue(expr.operand, point));
    case "call":
      return getSampleValue(expr.name) + Math.sin(estimateValue(expr.argument, point));
  }
}

export function isClose(first: number, second: number): boolean {
  const scale = Math.max(1, Math.min(Math.abs(first), Math.abs(second)));
  return Math.abs(first - second) <= RELATIVE_TOLERANCE * scale;
}
