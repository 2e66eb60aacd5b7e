import { REVERSED } from "../../../domain/algebra/sets/links";
import type { Comparator } from "../../../domain/algebra/syntax/nodes";
import type { Random } from "../../../domain/random";
import { lessSymbol } from "../../authoring/inequalities";

/** Two ends on the number line. Each symbol is < or ≤, and says whether its end is included. */
interface Bounds {
  readonly low: number;
  readonly high: number;
  readonly lowSymbol: Comparator;
  readonly highSymbol: Comparator;
}

export function drawBounds(random: Random): Bounds {
  const low = random.int(-8, 4);
  const high = low + random.int(2, 6);
  return { low, high, lowSymbol: lessSymbol(random), highSymbol: lessSymbol(random) };
}

export function between({ low, high, lowSymbol, highSymbol }: Bounds): string {
  return `${low}${lowSymbol}x${highSymbol}${high}`;
}

export function outside({ low, high, lowSymbol, highSymbol }: Bounds): string {
  return `x${lowSymbol}${low} or x${REVERSED[highSymbol]}${high}`;
}
