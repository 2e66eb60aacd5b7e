import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SPACE } from "../../constants/theme";
import { WelcomeBackdrop } from "../onboarding/WelcomeBackdrop";
import { AppText } from "../ui/AppText";
import { Button, type Action } from "../ui/Button";
import { Card } from "../ui/Card";
import { Entrance } from "../ui/Entrance";
import { IconButton } from "../ui/IconButton";
import { themedStyles } from "../ui/theme";

interface Props {
  readonly title: string;
  readonly subtitle: string;
  readonly links?: readonly Action[];
  /** The contents of the card. */
  readonly children: ReactNode;
}

/** The layout of the account forms: a heading and one card on the Welcome gradient. */
export function AccountScreen({ title, subtitle, links = [], children }: Props): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <WelcomeBackdrop>
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        <View style={[styles.toolbar, { marginTop: top }]}>
          <IconButton icon="arrow-left" label="Back" variant="header" onPress={navigation.goBack} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: bottom + SPACE.lg }]}
        >
          <View style={styles.heading}>
            <AppText variant="hero" color="onSolid" heading={1}>
              {title}
            </AppText>
            <AppText color="onSolid">{subtitle}</AppText>
          </View>
          <Entrance>
            <Card style={styles.card}>{children}</Card>
          </Entrance>
          <View style={styles.links}>
            {links.map((link) => (
              <Button key={link.label} {...link} variant="text" onSolid style={styles.link} />
            ))}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </WelcomeBackdrop>
  );
}

const useStyles = themedStyles(({ largeText }) => ({
  screen: { flex: 1 },
  toolbar: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  content: { gap: SPACE.lg, paddingHorizontal: largeText ? SPACE.md : SPACE.gutter },
  heading: { gap: SPACE.xs },
  card: { borderRadius: RADIUS.panel },
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
  link: { maxWidth: "100%" },
}));
