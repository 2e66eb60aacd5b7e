import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { RADIUS, SPACE } from "../../constants/theme";
import { AppText } from "./AppText";
import { Button, type Action } from "./Button";
import { Entrance } from "./Entrance";
import { Overlay } from "./Overlay";
import { CappedFontScale, themedStyles } from "./theme";

interface Props {
  readonly visible: boolean;
  readonly title: string;
  readonly message: string;
  readonly confirm: Action;
  /** A second way to go on. */
  readonly alternative?: Action;
  readonly destructive?: boolean;
  readonly busy?: boolean;
  readonly cancelLabel?: string;
  readonly onCancel: () => void;
  /** Shown between the message and the buttons. */
  readonly children?: ReactNode;
}

export function Dialog({
  visible,
  title,
  message,
  confirm,
  alternative,
  destructive,
  busy,
  cancelLabel = "Cancel",
  onCancel,
  children,
}: Props): ReactElement | null {
  const styles = useStyles();
  if (!visible) return null;
  return (
    <Overlay label={title} onDismiss={() => !busy && onCancel()} style={styles.overlay}>
      <Entrance style={styles.dialog}>
        {/* It takes the focus first, so that a stray Enter confirms nothing. */}
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={styles.scroll}
          contentContainerStyle={styles.content}
        >
          <AppText variant="section" heading={2} center>
            {title}
          </AppText>
          <AppText color="muted" center style={styles.message}>
            {message}
          </AppText>
          {children}
        </ScrollView>
        <CappedFontScale>
          <View style={styles.actions}>
            <Button {...confirm} tone={destructive ? "danger" : "accent"} busy={busy} />
            {alternative && <Button {...alternative} variant="secondary" disabled={busy} />}
            <Button
              label={cancelLabel}
              variant="text"
              tone="neutral"
              disabled={busy}
              onPress={onCancel}
            />
          </View>
        </CappedFontScale>
      </Entrance>
    </Overlay>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  overlay: { justifyContent: "center" },
  dialog: {
    width: "88%",
    maxWidth: 340,
    maxHeight: "85%",
    gap: SPACE.sm,
    borderRadius: RADIUS.panel,
    backgroundColor: colors.card,
  },
  scroll: { borderTopLeftRadius: RADIUS.panel, borderTopRightRadius: RADIUS.panel },
  content: { gap: SPACE.sm, paddingTop: SPACE.gutter, paddingHorizontal: SPACE.gutter },
  actions: { gap: SPACE.sm, paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.md },
  message: { marginBottom: SPACE.sm },
}));
