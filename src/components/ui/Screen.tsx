import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use, type ReactElement, type ReactNode, type Ref } from "react";
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACE, type Tone } from "../../constants/theme";
import { themedStyles, useTheme } from "./theme";

interface Props {
  readonly header?: ReactNode;
  /** Pinned under the content and above the keyboard. */
  readonly footer?: ReactNode;
  readonly footerStyle?: StyleProp<ViewStyle>;
  /** Tints the footer, including the safe area under it. */
  readonly footerTone?: Tone;
  /** Turn off for content that scrolls itself; it then gets no padding. */
  readonly scroll?: boolean;
  readonly scrollRef?: Ref<ScrollView>;
  readonly onContentSizeChange?: () => void;
  readonly contentStyle?: StyleProp<ViewStyle>;
  readonly children?: ReactNode;
}

export function Screen({
  header,
  footer,
  footerStyle,
  footerTone,
  scroll = true,
  scrollRef,
  onContentSizeChange,
  contentStyle,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const insets = useSafeAreaInsets();
  const aboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const homeBar = aboveTabBar ? 0 : insets.bottom;
  const underContent = footer ? 0 : homeBar;
  return (
    // The keyboard covers the home bar, so the offset cancels the padding for it.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-homeBar}
      style={styles.screen}
    >
      {header}
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          // A keyboard can only scroll what it can focus.
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          onContentSizeChange={onContentSizeChange}
          style={styles.fill}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: SPACE.gutter + underContent },
            contentStyle,
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fill, { paddingBottom: underContent }, contentStyle]}>{children}</View>
      )}
      {footer ? (
        <View
          style={[
            styles.dock,
            { paddingBottom: homeBar },
            footerTone && { backgroundColor: tones[footerTone].tint },
          ]}
        >
          <View style={[styles.footer, footerStyle]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ colors, largeText }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1, outlineOffset: -2 },
  content: {
    flexGrow: 1,
    gap: SPACE.md,
    paddingTop: SPACE.lg,
    paddingHorizontal: largeText ? SPACE.md : SPACE.gutter,
  },
  dock: { borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
  footer: { gap: SPACE.sm, padding: SPACE.md },
}));
