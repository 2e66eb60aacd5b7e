import { addMonths } from "date-fns/addMonths";
import { allowancesFor } from "../../src/domain/learning/tier";
import type { Entitlement, Plan } from "../../src/domain/models/entitlement";

/* What a store would do, shared by the Billing stand-in and the function behind it. */

const MONTHLY: Plan = {
  productId: "premium.monthly",
  period: "month",
  price: "$4.99",
  priceInMinorUnits: 499,
};
const YEARLY: Plan = {
  productId: "premium.yearly",
  period: "year",
  price: "$39.99",
  priceInMinorUnits: 3999,
};

export const PLANS = [MONTHLY, YEARLY];

export type SubscriptionState = Entitlement["status"] | "none";

export interface StoreChange {
  readonly state: SubscriptionState;
  readonly productId?: string;
  /** By the device's clock, which dev tools and tests move. */
  readonly now: number;
}

export function entitlementAfter(
  held: Entitlement | null,
  change: StoreChange,
): Entitlement | null {
  const { state: status, now } = change;
  if (status === "none") return null;
  const wanted = change.productId ?? held?.productId;
  const { productId, period } = PLANS.find((plan) => plan.productId === wanted) ?? MONTHLY;
  const expiresAt =
    status === "active" ? addMonths(now, period === "year" ? 12 : 1).getTime() : now;

  const premiumPeriods = [...(held?.premiumPeriods ?? [])];
  const running = allowancesFor(held, now).tier === "premium" ? premiumPeriods.pop() : undefined;
  if (running || status !== "expired")
    premiumPeriods.push({ from: running?.from ?? now, to: expiresAt });
  return { productId, period, status, expiresAt, premiumPeriods };
}
