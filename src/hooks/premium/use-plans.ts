import { useEffect, useState } from "react";
import type { Plan } from "../../domain/models/entitlement";
import type { Billing } from "../../services/billing";

interface Plans {
  /** Undefined until the store has answered, and empty if it failed. */
  readonly plans: readonly Plan[] | undefined;
  readonly retry: () => void;
}

export function usePlans(billing: Billing, online: boolean): Plans {
  const [plans, setPlans] = useState<readonly Plan[]>();
  const wanted = online && plans === undefined;

  useEffect(() => {
    if (wanted) billing.getPlans().then(setPlans, () => setPlans([]));
  }, [billing, wanted]);

  return { plans, retry: () => setPlans(undefined) };
}
