import { allowancesFor } from "./tier";

const entitlement = (status) => ({
  productId: "monthly",
  period: "month",
  status,
  expiresAt: 1000,
  premiumPeriods: [],
});

test.each([
  ["no purchase", null, 0, "free"],
  ["active, just before expiry", entitlement("active"), 999, "premium"],
  ["active, at expiry with no word from the server", entitlement("active"), 1000, "free"],
  ["grace, after expiry", entitlement("grace"), 5000, "premium"],
  ["expired, with the clock turned back", entitlement("expired"), 0, "free"],
])("fault 27: %s", (_, held, now, tier) => {
  expect(allowancesFor(held, now).tier).toBe(tier);
});

test("free has daily limits, and Premium has none and every feature", () => {
  const features = (on) => ({
    fullChapterTests: on,
    practiceExam: on,
    readinessDetail: on,
    fullWeeklyReport: on,
  });
  expect(allowancesFor(null, 0)).toMatchObject({
    practicePerDay: 20,
    tutorAsksPerDay: 2,
    ...features(false),
  });
  expect(allowancesFor(entitlement("active"), 0)).toMatchObject({
    practicePerDay: Infinity,
    tutorAsksPerDay: Infinity,
    ...features(true),
  });
});
