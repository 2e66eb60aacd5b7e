import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";
import { RADIUS, SPACE, type Tone } from "../../constants/theme";
import { AppText } from "./AppText";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { LiveMessage } from "./LiveMessage";
import { themedStyles } from "./theme";

interface NoticeProps extends ToastConfigParams<unknown> {
  readonly icon: IconName;
  readonly tone: Tone;
}

function Notice({ icon, tone, isVisible, text1, text2 }: NoticeProps): ReactElement | null {
  const styles = useStyles();
  if (!isVisible) return null;
  return (
    <LiveMessage message={[text1, text2].join(" ")} style={styles.notice}>
      <IconTile icon={icon} tone={tone} size={36} />
      <View style={styles.text}>
        <AppText variant="strong">{text1}</AppText>
        {text2 ? (
          <AppText variant="caption" color="muted">
            {text2}
          </AppText>
        ) : null}
      </View>
    </LiveMessage>
  );
}

const CONFIG: ToastConfig = {
  success: (toast) => <Notice {...toast} icon="check" tone="accent" />,
  info: (toast) => <Notice {...toast} icon="info" tone="info" />,
  error: (toast) => <Notice {...toast} icon="alert-circle" tone="danger" />,
};

/** Keeps a toast clear of the header's buttons. */
const BELOW_HEADER = 68;

/** Draws whatever is passed to `Toast.show`. */
export function Toasts(): ReactElement {
  const { top } = useSafeAreaInsets();
  return <Toast config={CONFIG} topOffset={top + BELOW_HEADER} />;
}

const useStyles = themedStyles(({ colors }) => ({
  notice: {
    width: "92%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    padding: SPACE.md,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADIUS.button,
    backgroundColor: colors.card,
    boxShadow: `0 8px 24px ${colors.shade}`,
    pointerEvents: "none",
  },
  text: { flex: 1 },
}));
