import { entitlementAfter } from "./store";

const at = (day) => new Date(`2026-${day}T12:00`).getTime();
const after = (...changes) =>
  changes.reduce(
    (held, [state, day, productId]) => entitlementAfter(held, { state, now: at(day), productId }),
    null,
  );

test("a purchase runs for its plan's period", () => {
  expect(after(["active", "01-10"])).toMatchObject({ period: "month", expiresAt: at("02-10") });
  expect(new Date(after(["active", "01-10", "premium.yearly"]).expiresAt).getFullYear()).toBe(2027);
});

test("grace and renewal extend a period, and a purchase after expiry starts another", () => {
  const { premiumPeriods } = after(
    ["active", "01-10"],
    ["grace", "02-09"],
    ["active", "02-14"],
    ["expired", "03-01"],
    ["expired", "04-01"],
    ["active", "05-01"],
  );
  expect(premiumPeriods).toEqual([
    { from: at("01-10"), to: at("03-01") },
    { from: at("05-01"), to: at("06-01") },
  ]);
});
