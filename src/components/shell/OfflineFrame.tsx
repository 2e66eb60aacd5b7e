import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACE } from "../../constants/theme";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { LiveMessage } from "../ui/LiveMessage";
import { CappedFontScale, themedStyles, useCappedTheme } from "../ui/theme";

interface Props {
  readonly offline: boolean;
  readonly children: ReactNode;
}

/** Shows the offline strip under the status bar. Screens see it as part of their top inset. */
export function OfflineFrame({ offline, children }: Props): ReactElement {
  const styles = useStyles();
  const { type, largeText } = useCappedTheme();
  const insets = useSafeAreaInsets();
  const height = insets.top + type.captionStrong.lineHeight + SPACE.sm;
  const message = largeText ? "No connection" : "No connection. Practice still works.";
  return (
    <View style={styles.frame}>
      <SafeAreaInsetsContext value={offline ? { ...insets, top: height } : insets}>
        {children}
      </SafeAreaInsetsContext>
      {offline && (
        <LiveMessage message={message} style={[styles.strip, { height, paddingTop: insets.top }]}>
          <Icon name="wifi-off" size={14} color="onSolid" />
          <CappedFontScale>
            <AppText variant="captionStrong" color="onSolid" numberOfLines={1}>
              {message}
            </AppText>
          </CappedFontScale>
        </LiveMessage>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  frame: { flex: 1 },
  strip: {
    position: "absolute",
    top: 0,
    width: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
    backgroundColor: tones.neutral.solid,
  },
}));
