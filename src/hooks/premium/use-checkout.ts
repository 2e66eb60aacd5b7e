import { useState } from "react";
import { allowancesFor } from "../../domain/learning/tier";
import type { Entitlement, Plan } from "../../domain/models/entitlement";
import type { Billing } from "../../services/billing";
import { useServices } from "../services-context";

/** "paid" is shown until sync delivers the server's entitlement, which is what unlocks Premium. */
export type CheckoutOutcome = "cancelled" | "failed" | "nothing-to-restore" | "paid";

type Operation = "purchase" | "restore";
type BillingResult = Entitlement | "cancelled" | null;

interface Checkout {
  readonly pendingOperation: Operation | undefined;
  readonly outcome: CheckoutOutcome | undefined;
  readonly purchasePlan: (plan: Plan) => Promise<void>;
  readonly restorePurchases: () => Promise<void>;
}

export function useCheckout(billing: Billing): Checkout {
  const { clock, sync } = useServices();
  const [pendingOperation, setPendingOperation] = useState<Operation>();
  const [outcome, setOutcome] = useState<CheckoutOutcome>();

  const isPremium = (entitlement: Entitlement | null): boolean =>
    allowancesFor(entitlement, clock.now()).tier === "premium";

  async function resolveOutcome(result: BillingResult): Promise<CheckoutOutcome> {
    if (result === "cancelled") return result;
    if (!isPremium(result)) return "nothing-to-restore";
    await sync.run();
    return "paid";
  }

  async function trackRequest(
    operation: Operation,
    request: Promise<BillingResult>,
  ): Promise<void> {
    setOutcome(undefined);
    setPendingOperation(operation);
    setOutcome(await request.then(resolveOutcome, (): CheckoutOutcome => "failed"));
    setPendingOperation(undefined);
  }

  /** Prevents a second charge for a subscription that has not synced to this device yet. */
  async function purchaseUnlessSubscribed({ productId }: Plan): Promise<BillingResult> {
    const entitlement = await billing.currentEntitlement();
    return isPremium(entitlement) ? entitlement : billing.purchase(productId);
  }

  return {
    pendingOperation,
    outcome,
    purchasePlan: (plan) => trackRequest("purchase", purchaseUnlessSubscribed(plan)),
    restorePurchases: () => trackRequest("restore", billing.restore()),
  };
}
