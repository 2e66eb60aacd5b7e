import { advanceCursor, INITIAL_CURSOR } from "./cursor";

const createPull = (startedAt, isComplete = true) => ({
  maxSyncedAt: 100_000,
  startedAt,
  endedAt: startedAt,
  isComplete,
});

const cursor = advanceCursor(INITIAL_CURSOR, createPull(0));

test("the next pull overlaps the newest document by 20 seconds", () => {
  expect(cursor.since).toBe(80_000);
});

test("a pull within 20 seconds keeps the overlap", () => {
  expect(advanceCursor(cursor, createPull(19_999)).since).toBe(80_000);
});

test("a complete pull after 20 seconds drops the overlap", () => {
  expect(advanceCursor(cursor, createPull(20_000)).since).toBe(100_000);
});

test("an incomplete pull keeps the overlap", () => {
  expect(advanceCursor(cursor, createPull(20_000, false)).since).toBe(80_000);
});
