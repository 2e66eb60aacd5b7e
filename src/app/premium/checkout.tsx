import { useState, type ReactElement } from "react";
import { PlanChoice } from "../../components/premium/PlanChoice";
import { AppText } from "../../components/ui/AppText";
import { Banner } from "../../components/ui/Banner";
import { Button } from "../../components/ui/Button";
import { LiveMessage } from "../../components/ui/LiveMessage";
import { Loading } from "../../components/ui/Loading";
import type { Plan } from "../../domain/models/entitlement";
import { useCheckout, type CheckoutOutcome } from "../../hooks/premium/use-checkout";
import { usePlans } from "../../hooks/premium/use-plans";
import { useOnline } from "../../hooks/use-online";
import type { Billing } from "../../services/billing";
import { PaywallFrame } from "./paywall-frame";

const OUTCOME_MESSAGES: Record<CheckoutOutcome, string> = {
  cancelled: "Purchase canceled. Nothing has changed.",
  failed: "The store couldn't finish that. Please try again.",
  "nothing-to-restore": "The store has no active subscription to restore.",
  paid: "Your purchase went through. Premium unlocks at the next sync.",
};

export function Checkout({ billing }: { readonly billing: Billing }): ReactElement {
  const online = useOnline();
  const { plans, reloadPlans } = usePlans(billing, online);
  const { pendingOperation, outcome, purchasePlan, restorePurchases } = useCheckout(billing);
  const [selectedPlan, setSelectedPlan] = useState<Plan>();
  const plan = selectedPlan ?? plans?.[0];
  const disabled = !online || pendingOperation !== undefined;

  const footer = (
    <>
      {outcome && (online || outcome === "paid") && (
        <LiveMessage message={OUTCOME_MESSAGES[outcome]}>
          <AppText variant="captionStrong" color={outcome === "failed" ? "danger" : "ink"} center>
            {OUTCOME_MESSAGES[outcome]}
          </AppText>
        </LiveMessage>
      )}
      <Button
        label={plan ? `Subscribe for ${plan.price} a ${plan.period}` : "Subscribe"}
        busy={pendingOperation === "purchase"}
        disabled={disabled || !plan}
        onPress={() => plan && purchasePlan(plan)}
      />
    </>
  );

  return (
    <PaywallFrame title="Study without limits" footer={footer}>
      {!online && (
        <Banner
          tone="warning"
          icon="wifi-off"
          message="Connect to the internet to subscribe or restore a purchase."
        />
      )}
      {online && !plans && <Loading label="Loading plans" />}
      {online && plans?.length === 0 && (
        <Banner
          tone="danger"
          message="The store's prices couldn't be loaded."
          action={{ label: "Try again", onPress: reloadPlans }}
        />
      )}
      {plans && plan && (
        <PlanChoice plans={plans} selected={plan} disabled={disabled} onSelect={setSelectedPlan} />
      )}
      <AppText variant="caption" color="muted" center>
        Renews until you cancel it in your store account. Under 18? Ask a parent first. The course
        stays free, and your progress is always yours.
      </AppText>
      <Button
        variant="secondary"
        compact
        label="Restore purchases"
        busy={pendingOperation === "restore"}
        disabled={disabled}
        onPress={restorePurchases}
      />
    </PaywallFrame>
  );
}
