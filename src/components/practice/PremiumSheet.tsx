import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { Banner } from "../ui/Banner";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Sheet } from "../ui/Sheet";

/** The wording of one of the free tier's limits. */
export interface Limit {
  readonly title: string;
  readonly message: string;
  /** What Premium changes. */
  readonly offer: string;
  readonly declineLabel: string;
}

/** Opens by itself when a limit is met, and steps aside while the paywall is shown. */
export function PremiumSheet({ title, message, offer, declineLabel }: Limit): ReactElement {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const [closed, setClosed] = useState(false);
  return (
    <Sheet visible={focused && !closed} title={title} onClose={() => setClosed(true)}>
      <AppText color="muted">{message}</AppText>
      <Banner tone="premium" message={offer} />
      <Button label="Get Premium" onPress={() => navigation.navigate("Paywall")} />
      <Button label={declineLabel} variant="secondary" onPress={navigation.goBack} />
    </Sheet>
  );
}
