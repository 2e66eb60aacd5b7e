import { format } from "date-fns/format";
import type { ReactElement } from "react";
import type { Entitlement } from "../../domain/models/entitlement";
import { Banner } from "../ui/Banner";
import { PLAN_NAMES } from "./PlanChoice";

export function Membership({ entitlement }: { readonly entitlement: Entitlement }): ReactElement {
  const { period, status, expiresAt } = entitlement;
  if (status === "grace") {
    return (
      <Banner
        tone="warning"
        title="Your last payment didn't go through"
        message="Premium stays on while the store tries again. Check the payment method in your store account."
      />
    );
  }
  return (
    <Banner
      tone="accent"
      title={`${PLAN_NAMES[period]} plan`}
      message={`Paid until ${format(expiresAt, "MMMM d, yyyy")}. Change or cancel it in your store account.`}
    />
  );
}
