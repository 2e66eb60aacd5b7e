import { useEffect, useState } from "react";
import type { Plan } from "../../domain/models/entitlement";
import type { Billing } from "../../services/billing";

interface Plans {
  /** Undefined while loading, and empty if `getPlans` rejected. */
  readonly plans: readonly Plan[] | undefined;
  readonly reloadPlans: () => void;
}

export function usePlans(billing: Billing, online: boolean): Plans {
  const [plans, setPlans] = useState<readonly Plan[]>();
  const shouldLoad = online && plans === undefined;

  useEffect(() => {
    if (shouldLoad) billing.getPlans().then(setPlans, () => setPlans([]));
  }, [billing, shouldLoad]);

  return { plans, reloadPlans: () => setPlans(undefined) };
}
