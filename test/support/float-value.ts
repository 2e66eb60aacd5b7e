/** Evaluates a tree in floating point: a second opinion that shares no code with the engine. */
export function floatValue(expr, values = {}) {
  const of = (part) => floatValue(part, values);
  switch (expr.kind) {
    case "number":
      return expr.value.valueOf();
    case "mixed":
      return Number(expr.whole) + Number(expr.numerator) / Number(expr.denominator);
    case "percent":
      return of(expr.operand) / 100;
    case "variable":
      return expr.name === "π" ? Math.PI : values[expr.name];
    case "negation":
      return -of(expr.operand);
    case "sum":
      return expr.terms.map(of).reduce((a, b) => a + b);
    case "product":
      return expr.factors.map(of).reduce((a, b) => a * b);
    case "quotient":
      return of(expr.numerator) / of(expr.denominator);
    case "power":
      return of(expr.base) ** of(expr.exponent);
    case "root":
      return expr.index === 3
        ? Math.cbrt(of(expr.radicand))
        : of(expr.radicand) ** (1 / expr.index);
    case "absolute":
      return Math.abs(of(expr.operand));
    default:
      throw new Error(`A ${expr.kind} has no single value`);
  }
}
