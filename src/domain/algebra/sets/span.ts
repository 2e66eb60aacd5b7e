import { scale, subtract, type Polynomial } from "../exact/polynomial";

/** What is left of `polynomial` once each row has been used to clear that row's first term. */
function remainder(polynomial: Polynomial, echelon: readonly Polynomial[]): Polynomial {
  return echelon.reduce((rest, row) => {
    const [pivot] = row;
    const own = pivot && rest.get(pivot[0]);
    return own ? subtract(rest, scale(row, own.coefficient.div(pivot[1].coefficient))) : rest;
  }, polynomial);
}

/** Whether `polynomial` is a sum of multiples of the `rows`, as every step of elimination is. */
export function isCombinationOf(polynomial: Polynomial, rows: readonly Polynomial[]): boolean {
  const echelon: Polynomial[] = [];
  for (const row of rows) echelon.push(remainder(row, echelon));
  return remainder(polynomial, echelon).size === 0;
}
