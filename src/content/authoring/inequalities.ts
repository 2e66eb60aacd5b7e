import { REVERSED } from "../../domain/algebra/sets/links";
import type { Comparator } from "../../domain/algebra/syntax/nodes";
import type { Random } from "../../domain/random";

export function anySymbol(random: Random): Comparator {
  return random.pick(["<", "<=", ">", ">="]);
}

export function lessSymbol(random: Random): Comparator {
  return random.pick(["<", "<="]);
}

export function isStrict(symbol: Comparator): boolean {
  return symbol === "<" || symbol === ">";
}

export function isLess(symbol: Comparator): boolean {
  return symbol === "<" || symbol === "<=";
}

/** The symbol once both sides are multiplied or divided by `factor`. */
export function scaledSymbol(symbol: Comparator, factor: number): Comparator {
  return factor < 0 ? REVERSED[symbol] : symbol;
}
