import { useState } from "react";
import { allowancesFor } from "../../domain/learning/tier";
import type { Entitlement, Plan } from "../../domain/models/entitlement";
import type { Billing } from "../../services/billing";
import { useServices } from "../services-context";

/** "paid" lasts until the server's entitlement reaches the device, which is what unlocks Premium. */
export type CheckoutOutcome = "cancelled" | "failed" | "nothing-to-restore" | "paid";

type Pending = "buying" | "restoring";

interface Checkout {
  readonly pending: Pending | undefined;
  readonly outcome: CheckoutOutcome | undefined;
  readonly buy: (plan: Plan) => Promise<void>;
  readonly restore: () => Promise<void>;
}

export function useCheckout(billing: Billing): Checkout {
  const { clock, sync } = useServices();
  const [pending, setPending] = useState<Pending>();
  const [outcome, setOutcome] = useState<CheckoutOutcome>();

  const isLive = (held: Entitlement | null): boolean =>
    allowancesFor(held, clock.now()).tier === "premium";

  async function settle(result: Entitlement | "cancelled" | null): Promise<CheckoutOutcome> {
    if (result === "cancelled") return result;
    if (!isLive(result)) return "nothing-to-restore";
    await sync.run();
    return "paid";
  }

  async function run(
    activity: Pending,
    call: Promise<Entitlement | "cancelled" | null>,
  ): Promise<void> {
    setOutcome(undefined);
    setPending(activity);
    setOutcome(await call.then(settle, (): CheckoutOutcome => "failed"));
    setPending(undefined);
  }

  /** A subscription that this device has not heard of yet is not sold a second time. */
  async function purchase({ productId }: Plan): Promise<Entitlement | "cancelled" | null> {
    const held = await billing.currentEntitlement();
    return isLive(held) ? held : billing.purchase(productId);
  }

  return {
    pending,
    outcome,
    buy: (plan) => run("buying", purchase(plan)),
    restore: () => run("restoring", billing.restore()),
  };
}
