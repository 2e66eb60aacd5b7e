import { describeSync } from "./status";

const SYNCED = {
  activity: "idle",
  isOnline: true,
  pendingCount: 0,
  rejectedCount: 0,
  isStorageFull: false,
};

test.each([
  [{}, "Saved"],
  [{ pendingCount: 12 }, "12 answers waiting"],
  [{ rejectedCount: 1 }, "1 answer waiting"],
])("the headline for %j is %j", (state, expected) => {
  expect(describeSync({ ...SYNCED, ...state }).headline).toBe(expected);
});

test("queued answers are not described as safe while the storage is full", () => {
  const { detail } = describeSync({
    ...SYNCED,
    isOnline: false,
    pendingCount: 1,
    isStorageFull: true,
  });
  expect(detail).toBe("You're offline. Keep the app open until your work is saved.");
});
