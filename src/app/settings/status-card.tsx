import { useNavigation } from "@react-navigation/native";
import { format } from "date-fns/format";
import type { ReactElement } from "react";
import { Card } from "../../components/ui/Card";
import { IconButton } from "../../components/ui/IconButton";
import { ListRow } from "../../components/ui/ListRow";
import type { Allowances } from "../../domain/learning/tier";
import type { Entitlement } from "../../domain/models/entitlement";
import { useServices } from "../../hooks/services-context";
import { useSyncStatus } from "../../hooks/settings/use-sync-status";
import { useAllowances, useEntitlement } from "../../hooks/use-record";

function describePlan(entitlement: Entitlement | null, allowances: Allowances): string {
  const { tier, practicePerDay, tutorAsksPerDay } = allowances;
  if (!entitlement) return `${practicePerDay} questions and ${tutorAsksPerDay} tutor asks a day`;
  if (entitlement.status === "grace") return "The last payment failed. Check it in your store.";
  const endDate = format(entitlement.expiresAt, "MMMM d, yyyy");
  if (tier === "free") return `Premium ended on ${endDate}`;
  return `${entitlement.period === "month" ? "Monthly" : "Yearly"}, paid until ${endDate}`;
}

export function StatusCard(): ReactElement {
  const navigation = useNavigation();
  const { sync } = useServices();
  const { headline, detail, isSynced, canRetry } = useSyncStatus();
  const entitlement = useEntitlement();
  const allowances = useAllowances();
  return (
    <Card flush>
      <ListRow
        icon={isSynced ? "check-circle" : "upload-cloud"}
        tone={isSynced ? "accent" : "warning"}
        title={headline}
        subtitle={detail}
        right={
          canRetry && (
            <IconButton icon="refresh-cw" label="Try again" onPress={() => void sync.run()} />
          )
        }
      />
      <ListRow
        divider
        icon="star"
        tone="premium"
        title={allowances.tier === "premium" ? "Premium" : "Free plan"}
        subtitle={describePlan(entitlement, allowances)}
        onPress={() => navigation.navigate("Paywall")}
      />
    </Card>
  );
}
