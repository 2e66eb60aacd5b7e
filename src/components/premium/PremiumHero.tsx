import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { RADIUS, SPACE, WELCOME_GRADIENT } from "../../constants/theme";
import { AppText } from "../ui/AppText";
import { Benefits } from "./Benefits";

export function PremiumHero({ title }: { readonly title: string }): ReactElement {
  return (
    <LinearGradient colors={WELCOME_GRADIENT} style={styles.hero}>
      <AppText variant="title" color="onSolid" heading={2} center>
        {title}
      </AppText>
      <Benefits />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: { gap: SPACE.md, padding: SPACE.md, paddingTop: SPACE.lg, borderRadius: RADIUS.panel },
});
