import { uniformInt } from "pure-rand/distribution/uniformInt";
import { xoroshiro128plus } from "pure-rand/generator/xoroshiro128plus";

const LARGEST_SEED = 2 ** 31 - 1;
const SEED_MULTIPLIER = 0x9e3779b1;
const MOST_DRAWS = 10_000;

/** A seeded source of chance: the same seed gives the same draws on every device. */
export class Random {
  private readonly generator: ReturnType<typeof xoroshiro128plus>;

  constructor(seed: number) {
    // Without mixing and a jump, consecutive seeds give correlated first draws.
    this.generator = xoroshiro128plus(Math.imul(seed, SEED_MULTIPLIER));
    this.generator.jump();
  }

  /** A whole number from `min` to `max`, both included. */
  int(min: number, max: number): number {
    return uniformInt(this.generator, min, max);
  }

  intExcept(min: number, max: number, ...unwanted: number[]): number {
    return this.until(
      () => this.int(min, max),
      (value) => !unwanted.includes(value),
    );
  }

  /** A whole number of either sign whose size is from `min` to `max`. */
  signed(min: number, max: number): number {
    return this.sign() * this.int(min, max);
  }

  sign(): 1 | -1 {
    return this.coin() ? 1 : -1;
  }

  coin(): boolean {
    return this.int(0, 1) === 1;
  }

  pick<T>(items: readonly T[]): T {
    if (items.length === 0) throw new Error("There is nothing to pick from.");
    return items[this.int(0, items.length - 1)] as T;
  }

  shuffle<T>(items: readonly T[]): T[] {
    const rest = [...items];
    return items.flatMap(() => rest.splice(this.int(0, rest.length - 1), 1));
  }

  /** Draws again until the result is wanted. */
  until<T>(draw: () => T, isWanted: (value: T) => boolean): T {
    for (let draws = 0; draws < MOST_DRAWS; draws += 1) {
      const value = draw();
      if (isWanted(value)) return value;
    }
    throw new Error("No draw met the condition.");
  }

  /** A seed for a question or for another `Random`. */
  seed(): number {
    return this.int(0, LARGEST_SEED);
  }
}
