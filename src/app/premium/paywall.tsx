import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState, type ReactElement } from "react";
import Toast from "react-native-toast-message";
import { Membership } from "../../components/premium/Membership";
import { Banner } from "../../components/ui/Banner";
import { useServices } from "../../hooks/services-context";
import { useAllowances, useEntitlement } from "../../hooks/use-record";
import type { ScreenProps } from "../navigation/routes";
import { Checkout } from "./checkout";
import { PaywallFrame } from "./paywall-frame";

export default function Paywall({ navigation }: ScreenProps<"Paywall">): ReactElement {
  const { billing } = useServices();
  const entitlement = useEntitlement();
  const { tier } = useAllowances();
  const [initialTier] = useState(tier);
  const hasUpgraded = useIsFocused() && initialTier === "free" && tier === "premium";

  useEffect(() => {
    if (!hasUpgraded) return;
    Toast.show({ type: "success", text1: "Premium is unlocked" });
    navigation.goBack();
  }, [navigation, hasUpgraded]);

  if (entitlement && tier === "premium") {
    return (
      <PaywallFrame title="You have Premium">
        <Membership entitlement={entitlement} />
      </PaywallFrame>
    );
  }
  if (billing) return <Checkout billing={billing} />;
  return (
    <PaywallFrame title="What Premium adds">
      <Banner
        title="Purchases are not available in this version"
        message="The whole course, Smart Review and Check my work are free."
      />
    </PaywallFrame>
  );
}
