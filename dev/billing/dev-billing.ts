import * as v from "valibot";
import { entitlementSchema, type Entitlement } from "../../src/domain/models/entitlement";
import type { Billing } from "../../src/services/billing";
import { observable, type Writable } from "../../src/services/observable";
import type { AppServices } from "../../src/services/services";
import { PLANS, type StoreChange, type SubscriptionState } from "./store";

export type PurchaseEnding = "succeeds" | "fails" | "is canceled";

export interface DevBilling extends Billing {
  readonly purchaseEnding: Writable<PurchaseEnding>;
  setSubscription(state: SubscriptionState): Promise<void>;
}

/** Stands in for a store. The services hold the billing in turn, so they are asked for late. */
export function createDevBilling(services: () => AppServices): DevBilling {
  const purchaseEnding = observable<PurchaseEnding>("succeeds");

  function callStore(change?: Omit<StoreChange, "now">): Promise<unknown> {
    const { account, clock } = services();
    return account.callFunction("devStore", change ? { ...change, now: clock.now() } : null);
  }

  const held = async (): Promise<Entitlement | null> =>
    v.parse(v.nullable(entitlementSchema), await callStore());

  return {
    purchaseEnding,
    getPlans: async () => PLANS,
    restore: held,
    currentEntitlement: held,
    async purchase(productId) {
      if (purchaseEnding.get() === "fails") throw new Error("The store refused the purchase.");
      if (purchaseEnding.get() === "is canceled") return "cancelled";
      return v.parse(entitlementSchema, await callStore({ state: "active", productId }));
    },
    async setSubscription(state) {
      await callStore({ state });
      await services().sync.run();
    },
  };
}
