import { randomInt } from "es-toolkit/math";

/** Leaves room in 32 bits for the offsets that a set adds to its seed. */
const SEED_LIMIT = 2 ** 30;

export function createSeed(): number {
  return randomInt(SEED_LIMIT);
}
