import { measureStudyDayCost } from "../../dev/simulator/study-day";
import { fieldOverrides } from "../../firestore.indexes.json";
import { connectProject } from "./support/server";

const { db, launchConnectedDevice, projectId } = connectProject();

/** The queries of weeklyReport and finishDeletions, which do not pass through a device's proxy. */
const SERVER_INDEXES = [
  "learners.reportDueAt ASCENDING",
  "attempts.order ASCENDING",
  "attempts.resetCount ASCENDING",
  "deletions.dueAt ASCENDING",
];

describe("a day of 20 answers and one tutor ask", () => {
  let cost;
  beforeAll(async () => {
    cost = await measureStudyDayCost(db, 200, projectId);
  });

  test("costs at most 80 reads and 50 writes", () => {
    expect(cost.readCount).toBeLessThanOrEqual(80);
    expect(cost.writeCount).toBeLessThanOrEqual(50);
  });

  test("costs the same with a longer history", async () => {
    expect(await measureStudyDayCost(db, 600, projectId)).toEqual(cost);
  });
});

test("a screen gaining focus syncs at most once a minute", async () => {
  const device = await launchConnectedDevice();
  await device.sync();
  const requestCount = device.proxy.exchanges.length;

  await device.services.sync.runIfStale();
  expect(device.proxy.exchanges).toHaveLength(requestCount);

  device.clockOffsetMs = 60_000;
  await device.services.sync.runIfStale();
  expect(device.proxy.exchanges.length).toBeGreaterThan(requestCount);
});

// The emulator runs a query without its index. Production rejects it.
test("the declared indexes are exactly those that the queries require", async () => {
  const device = await launchConnectedDevice();
  await device.sync();
  await device.services.account.resetProgress();
  await device.sync();

  const deviceIndexes = device.proxy.exchanges
    .filter(({ path }) => path.includes(":runQuery"))
    .map(({ body }) => {
      const { from, where, orderBy } = JSON.parse(body).structuredQuery;
      const fields = new Set([where.fieldFilter, orderBy[0]].map(({ field }) => field.fieldPath));
      return `${from[0].collectionId}.${[...fields]} ${orderBy[0].direction}`;
    });
  const declaredIndexes = fieldOverrides.flatMap(({ collectionGroup, fieldPath, indexes }) =>
    indexes.map(({ order }) => `${collectionGroup}.${fieldPath} ${order}`),
  );
  expect(new Set(declaredIndexes)).toEqual(new Set([...deviceIndexes, ...SERVER_INDEXES]));
});
