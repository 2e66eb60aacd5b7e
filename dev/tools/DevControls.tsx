import { useState, useTransition, type ReactElement } from "react";
import { AppText } from "../../src/components/ui/AppText";
import { Banner } from "../../src/components/ui/Banner";
import { Button } from "../../src/components/ui/Button";
import { Pills } from "../../src/components/ui/Pills";
import { StatRow } from "../../src/components/ui/StatTile";
import { formatLongDate } from "../../src/domain/learning/wording";
import type { Credentials } from "../../src/domain/models/credentials";
import { useField, useObservable } from "../../src/hooks/use-observable";
import type { AppServices } from "../../src/services/services";
import type { DevBilling } from "../billing/dev-billing";
import type { SubscriptionState } from "../billing/store";
import type { DevClock } from "./dev-clock";

export interface DevControlsProps {
  readonly services: AppServices;
  readonly clock: DevClock;
  readonly billing: DevBilling;
  readonly onDone: () => void;
}

const SUBSCRIPTIONS = [
  { value: "none", label: "None" },
  { value: "active", label: "Active" },
  { value: "grace", label: "Grace" },
  { value: "expired", label: "Expired" },
] as const;

const PURCHASES = [
  { value: "succeeds", label: "Succeeds" },
  { value: "fails", label: "Fails" },
  { value: "is canceled", label: "Is canceled" },
] as const;

export function DevControls({ services, clock, billing, onDone }: DevControlsProps): ReactElement {
  const today = useField(services.today, "day");
  const entitlement = useField(services.record.snapshot, "entitlement");
  const purchaseEnding = useObservable(billing.purchaseEnding);
  const ahead = useObservable(clock.daysAhead);
  const [busy, startTask] = useTransition();
  const [failure, setFailure] = useState<string>();
  const moves = { "−1 day": ahead - 1, "+1 day": ahead + 1, "+1 week": ahead + 7, "Real date": 0 };

  function run(task: Promise<void>): void {
    setFailure(undefined);
    startTask(() => task.catch((error: unknown) => setFailure(String(error))));
  }

  async function signInSeeded(): Promise<void> {
    const credentials = await services.account.callFunction("devSeedLearner", { today }, 60_000);
    await services.account.signIn(credentials as Credentials, false);
    onDone();
  }

  return (
    <>
      <AppText variant="strong">Subscription</AppText>
      <Pills<SubscriptionState>
        label="Subscription"
        options={SUBSCRIPTIONS}
        value={entitlement?.status ?? "none"}
        onChange={(state) => run(billing.setSubscription(state))}
      />
      <AppText variant="strong">A purchase</AppText>
      <Pills
        label="A purchase"
        options={PURCHASES}
        value={purchaseEnding}
        onChange={billing.purchaseEnding.set}
      />
      <AppText variant="strong">Date: {formatLongDate(today)}</AppText>
      <StatRow>
        {Object.entries(moves).map(([label, days]) => (
          <Button
            key={label}
            compact
            variant="tinted"
            label={label}
            onPress={() => clock.daysAhead.set(days)}
            style={{ flexGrow: 1, flexBasis: "40%" }}
          />
        ))}
      </StatRow>
      <AppText variant="strong">Eight weeks of history</AppText>
      <Button
        variant="secondary"
        label="Sign in as a seeded learner"
        busy={busy}
        onPress={() => run(signInSeeded())}
      />
      <AppText variant="caption" color="muted">
        This makes a new account, and drops the progress of a guest on this device.
      </AppText>
      {failure && <Banner tone="danger" message={failure} />}
    </>
  );
}
