import { tooLarge } from "../limits";

/** Trial division stops here, which settles every number below its square. */
const LARGEST_TRIAL_DIVISOR = 100_000n;

export function gcd(a: bigint, b: bigint): bigint {
  if (b === 0n) return a < 0n ? -a : a;
  return gcd(b, a % b);
}

export function lcm(a: bigint, b: bigint): bigint {
  return (a / gcd(a, b)) * b;
}

/** Each prime of a positive whole number, smallest first, with how often it divides it. */
export function primeFactors(whole: bigint): Map<bigint, number> {
  const factors = new Map<bigint, number>();
  let rest = whole;
  for (let prime = 2n; prime * prime <= rest; prime += prime === 2n ? 1n : 2n) {
    if (prime > LARGEST_TRIAL_DIVISOR) throw tooLarge();
    for (; rest % prime === 0n; rest /= prime) factors.set(prime, (factors.get(prime) ?? 0) + 1);
  }
  if (rest > 1n) factors.set(rest, 1);
  return factors;
}

/** Splits the root of a whole number into what comes out and what stays under: √72 is 6√2. */
export function extractRoot(whole: bigint, index = 2): { outside: bigint; inside: bigint } {
  if (whole === 0n) return { outside: 0n, inside: 1n };
  let outside = 1n;
  let inside = 1n;
  for (const [prime, count] of primeFactors(whole)) {
    outside *= prime ** BigInt(Math.floor(count / index));
    inside *= prime ** BigInt(count % index);
  }
  return { outside, inside };
}

/** The places that a fraction with this denominator needs as a decimal, if its decimal ends. */
export function decimalPlaces(denominator: bigint): number | undefined {
  let places = 0;
  for (let rest = denominator; rest !== 1n; places += 1) {
    const shared = gcd(rest, 10n);
    if (shared === 1n) return undefined;
    rest /= shared;
  }
  return places;
}

/** The root of a whole number, when that is a whole number too. */
export function exactRoot(whole: bigint, index = 2): bigint | undefined {
  if (whole < 2n) return whole < 0n ? undefined : whole;
  const n = BigInt(index);
  // Newton's method, falling from a start that is certainly too high.
  let guess = 1n << BigInt(Math.ceil(whole.toString(2).length / index));
  while (guess ** n > whole) guess = ((n - 1n) * guess + whole / guess ** (n - 1n)) / n;
  return guess ** n === whole ? guess : undefined;
}

/** The two integers with this product and this sum, the lower one first. */
export function pairWith(product: bigint, sum: bigint): [bigint, bigint] | undefined {
  const gap = exactRoot(sum * sum - 4n * product);
  return gap === undefined ? undefined : [(sum - gap) / 2n, (sum + gap) / 2n];
}
