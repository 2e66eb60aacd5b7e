import type { ReactElement, ReactNode } from "react";
import {
  KeyboardAvoidingView,
  Modal,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { themedStyles } from "./theme";

interface Props {
  readonly label: string;
  /** Called for a tap outside, the Escape key and Android's back button. */
  readonly onDismiss: () => void;
  readonly style: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** Dims the app and holds the focus of keyboards and screen readers until it is removed. */
export function Overlay({ label, onDismiss, style, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onDismiss}
    >
      <GestureHandlerRootView style={styles.scrim} onAccessibilityEscape={onDismiss}>
        <KeyboardAvoidingView behavior="padding" style={[styles.frame, style]}>
          {/* Not a Pressable, which would be the first thing to take the focus. */}
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={() => onDismiss()}
          />
          {children}
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  frame: { flex: 1, alignItems: "center" },
}));
