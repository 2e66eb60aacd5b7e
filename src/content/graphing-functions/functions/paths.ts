import type { Point } from "../../../domain/models/figure";
import type { Random } from "../../../domain/random";
import { isOnPlane } from "../../authoring/plane";

type Path = readonly [Point, Point, Point, Point];

/** The vertices of three joined segments. Each of `directions` is 1 to rise or −1 to fall. */
export function pickPath(random: Random, directions: readonly [number, number, number]): Path {
  const pickNext = ([x, y]: Point, direction: number): Point => [
    x + random.int(2, 4),
    y + direction * random.int(2, 5),
  ];
  return random.until(
    (): Path => {
      const first: Point = [random.int(-5, -2), random.int(-5, 5)];
      const second = pickNext(first, directions[0]);
      const third = pickNext(second, directions[1]);
      return [first, second, third, pickNext(third, directions[2])];
    },
    (path) => path.every(isOnPlane),
  );
}

/** A path whose outer segments run against `middleDirection`. */
export function pickZigzagPath(random: Random, middleDirection: number): Path {
  return pickPath(random, [-middleDirection, middleDirection, -middleDirection]);
}
