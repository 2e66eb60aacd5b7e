import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { PremiumSheet, type Limit } from "../../components/practice/PremiumSheet";
import { getSetHeading } from "../../components/practice/wording";
import { DetailHeader } from "../../components/ui/DetailHeader";
import { EmptyState } from "../../components/ui/EmptyState";
import { Screen } from "../../components/ui/Screen";
import type { SetRequest } from "../../domain/learning/set-plan";

interface Props {
  readonly request: SetRequest;
  readonly limit: Limit;
}

export function LimitReached({ request, limit }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen header={<DetailHeader {...getSetHeading(request)} />}>
      <EmptyState
        icon="star"
        tone="premium"
        title="Want to keep going?"
        message={limit.offer}
        action={{ label: "See plans", onPress: () => navigation.navigate("Paywall") }}
      />
      <PremiumSheet {...limit} />
    </Screen>
  );
}
