import { randomInt } from "es-toolkit/math";

/** Leaves room in 32 bits for the offsets that a set adds to its seed. */
const SEEDS = 2 ** 30;

export function freshSeed(): number {
  return randomInt(SEEDS);
}
