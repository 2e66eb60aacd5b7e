import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE, type Tone } from "../../constants/theme";
import { AppText } from "./AppText";
import { Button, type Action } from "./Button";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";

interface Props {
  readonly icon: IconName;
  readonly title: string;
  readonly message: string;
  readonly tone?: Tone;
  /** A full-colour disc, for a success. */
  readonly solid?: boolean;
  readonly action?: Action;
  readonly children?: ReactNode;
}

/** Says how things stand and what to do next, where there is no content to show. */
export function EmptyState({
  icon,
  title,
  message,
  tone,
  solid,
  action,
  children,
}: Props): ReactElement {
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <IconTile icon={icon} tone={tone} solid={solid} size={88} round />
      </View>
      <AppText variant="title" heading={2} center>
        {title}
      </AppText>
      <AppText color="muted" center>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: "center", gap: SPACE.sm, paddingVertical: SPACE.lg },
  disc: { alignItems: "center", marginBottom: SPACE.sm },
  action: { marginTop: SPACE.lg },
});
