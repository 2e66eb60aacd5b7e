import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { PremiumHero } from "../../components/premium/PremiumHero";
import { Button } from "../../components/ui/Button";
import { DetailHeader } from "../../components/ui/DetailHeader";
import { Entrance } from "../../components/ui/Entrance";
import { Screen } from "../../components/ui/Screen";

interface Props {
  readonly title: string;
  readonly footer?: ReactNode;
  readonly children: ReactNode;
}

export function PaywallFrame({ title, footer, children }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen header={<DetailHeader label="Like Terms" title="Premium" />} footer={footer}>
      <Entrance>
        <PremiumHero title={title} />
      </Entrance>
      <Entrance order={1}>{children}</Entrance>
      <View style={styles.links}>
        <Button variant="text" label="Terms" onPress={() => navigation.navigate("Terms")} />
        <Button variant="text" label="Privacy" onPress={() => navigation.navigate("Privacy")} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
});
