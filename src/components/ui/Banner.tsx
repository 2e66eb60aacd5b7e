import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE, type Tone } from "../../constants/theme";
import { AppText } from "./AppText";
import { Button, type Action } from "./Button";
import { Icon, type IconName } from "./Icon";
import { LiveMessage } from "./LiveMessage";
import { useTheme } from "./theme";

interface Props {
  readonly tone?: Tone;
  readonly icon?: IconName;
  readonly title?: string;
  readonly message?: string;
  readonly action?: Action;
  readonly children?: ReactNode;
}

const ICONS: Partial<Record<Tone, IconName>> = {
  accent: "check-circle",
  warning: "alert-triangle",
  danger: "alert-circle",
  premium: "star",
};

/** A tinted note. The message of a warning or a failure is also read out. */
export function Banner({
  tone = "info",
  icon,
  title,
  message,
  action,
  children,
}: Props): ReactElement {
  const { tones, type, largeText } = useTheme();
  const urgent = tone === "danger" || tone === "warning";
  const text = message ? <AppText>{message}</AppText> : null;
  return (
    <View style={[styles.banner, { backgroundColor: tones[tone].tint }]}>
      {!largeText && (
        <View style={[styles.icon, { height: type.body.lineHeight }]}>
          <Icon name={icon ?? ICONS[tone] ?? "info"} size={18} tone={tone} />
        </View>
      )}
      <View style={styles.text}>
        {title ? (
          <AppText variant="strong" tone={tone}>
            {title}
          </AppText>
        ) : null}
        {urgent && message ? <LiveMessage message={message}>{text}</LiveMessage> : text}
        {children}
        {action && (
          <Button {...action} variant="secondary" tone={tone} compact style={styles.action} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: "row", gap: 10, padding: 14, borderRadius: RADIUS.button },
  icon: { justifyContent: "center" },
  text: { flex: 1, gap: SPACE.xs },
  action: { alignSelf: "flex-start", maxWidth: "100%", marginTop: SPACE.xs },
});
