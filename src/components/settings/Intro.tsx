import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE, type Tone } from "../../constants/theme";
import { AppText } from "../ui/AppText";
import type { IconName } from "../ui/Icon";
import { IconTile } from "../ui/IconTile";

interface Props {
  readonly icon: IconName;
  readonly tone?: Tone;
  readonly title: string;
  readonly message: string;
}

/** A centered icon, heading and message. */
export function Intro({ icon, tone, title, message }: Props): ReactElement {
  return (
    <View style={styles.intro}>
      <View style={styles.badge}>
        <IconTile icon={icon} tone={tone} size={60} solid round />
      </View>
      <AppText variant="section" heading={2} center>
        {title}
      </AppText>
      <AppText color="muted" center>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: SPACE.xs },
  badge: { alignItems: "center", marginBottom: SPACE.xs },
});
