import { useIsFocused } from "@react-navigation/native";
import { useEffect, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Logo } from "../../components/onboarding/Logo";
import { WelcomeBackdrop } from "../../components/onboarding/WelcomeBackdrop";
import { AppText } from "../../components/ui/AppText";
import { Button } from "../../components/ui/Button";
import { Entrance } from "../../components/ui/Entrance";
import { useTheme } from "../../components/ui/theme";
import { SPACE } from "../../constants/theme";
import { useServices } from "../../hooks/services-context";
import { useSettings } from "../../hooks/use-record";
import type { ScreenProps } from "../navigation/routes";

export default function Welcome({ navigation }: ScreenProps<"Welcome">): ReactElement {
  const { record } = useServices();
  const { hasStarted } = useSettings();
  const { largeText } = useTheme();
  const focused = useIsFocused();
  const { top, bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (focused && hasStarted) navigation.popTo("Tabs");
  }, [focused, hasStarted, navigation]);

  return (
    <WelcomeBackdrop>
      <ScrollView
        contentContainerStyle={[
          styles.content,
          { paddingTop: top, paddingBottom: bottom + SPACE.lg },
        ]}
      >
        <View style={styles.pitch}>
          {!largeText && (
            <Entrance style={styles.logo}>
              <Logo />
            </Entrance>
          )}
          <Entrance order={1} style={styles.words}>
            <AppText variant="hero" color="onSolid" heading={1} center>
              Like Terms
            </AppText>
            <AppText variant="section" color="onSolid" center>
              Algebra I, one step at a time.
            </AppText>
            <AppText color="onSolid" center>
              Short lessons, practice that fits you, and a tutor that starts from your own mistake.
            </AppText>
          </Entrance>
        </View>
        <Entrance order={2}>
          <Button
            label="Take placement test"
            onSolid
            onPress={() => navigation.navigate("Placement")}
          />
          <Button
            label="Start from Chapter 1"
            variant="secondary"
            onSolid
            onPress={() => record.updateSettings({ hasStarted: true })}
          />
          <Button
            label="Have an account? Sign in"
            variant="text"
            onSolid
            onPress={() => navigation.navigate("SignIn")}
          />
        </Entrance>
      </ScrollView>
    </WelcomeBackdrop>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACE.xl },
  pitch: { flexGrow: 1, justifyContent: "center", gap: SPACE.xl, paddingVertical: SPACE.xl },
  logo: { alignItems: "center" },
  words: { gap: SPACE.sm },
});
