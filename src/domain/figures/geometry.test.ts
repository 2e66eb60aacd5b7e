import { clipPolygon, clipPolyline, getCorners, getHalfPlanes, samplePolyline } from "./geometry";

const SQUARE = { x: 0, y: 0, width: 4, height: 4 };

test("a segment is cut where it crosses a rectangle", () => {
  expect(
    clipPolyline(
      [
        [-4, 0],
        [12, 4],
      ],
      getHalfPlanes(SQUARE),
    ),
  ).toEqual([
    [
      [0, 1],
      [4, 2],
    ],
  ]);
});

test("a polyline that leaves and re-enters becomes two pieces", () => {
  expect(
    clipPolyline(
      [
        [1, 2],
        [2, 6],
        [3, 2],
      ],
      getHalfPlanes(SQUARE),
    ),
  ).toHaveLength(2);
});

test("a segment outside a rectangle is dropped", () => {
  expect(
    clipPolyline(
      [
        [5, 0],
        [9, 4],
      ],
      getHalfPlanes(SQUARE),
    ),
  ).toEqual([]);
});

test("a square clipped along its diagonal is a triangle", () => {
  expect(clipPolygon(getCorners(SQUARE), ([x, y]) => x - y)).toEqual([
    [0, 0],
    [4, 0],
    [4, 4],
  ]);
});

test("samples are evenly spaced around a corner", () => {
  expect(
    samplePolyline(
      [
        [0, 0],
        [3, 0],
        [3, 3],
      ],
      2,
    ),
  ).toEqual([
    [0, 0],
    [2, 0],
    [3, 1],
  ]);
});
