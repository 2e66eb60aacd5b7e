import { Random } from "./random";

const draws = (random, count = 20) => Array.from({ length: count }, () => random.int(1, 6));

test("a seed gives the same draws every time, so saved question ids keep their numbers", () => {
  expect(draws(new Random(7), 8)).toEqual([1, 1, 4, 2, 1, 1, 6, 4]);
});

test("neighboring seeds spread evenly from their first draw", () => {
  const firsts = Array.from({ length: 600 }, (_, seed) => new Random(seed).int(1, 6));
  for (let face = 1; face <= 6; face += 1) {
    expect(firsts.filter((first) => first === face).length).toBeGreaterThan(70);
  }
});

test("draws stay inside what was asked for", () => {
  const random = new Random(1);
  const valuesOf = (draw) => new Set(Array.from({ length: 200 }, draw));
  expect(valuesOf(() => random.signed(2, 3))).toEqual(new Set([-3, -2, 2, 3]));
  expect(valuesOf(() => random.intExcept(-1, 2, 0, 1))).toEqual(new Set([-1, 2]));
  expect(valuesOf(() => random.shuffle(["a", "b", "c"]).join(""))).toEqual(
    new Set(["abc", "acb", "bac", "bca", "cab", "cba"]),
  );
});

test("an impossible draw fails instead of hanging", () => {
  expect(() => new Random(1).intExcept(1, 1, 1)).toThrow("No draw");
  expect(() => new Random(1).pick([])).toThrow("nothing to pick");
});
