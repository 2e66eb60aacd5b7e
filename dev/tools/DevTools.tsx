import { useState, type ReactElement, type ReactNode } from "react";
import { Pressable, StyleSheet } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Sheet } from "../../src/components/ui/Sheet";
import { ThemeProvider } from "../../src/components/ui/theme";
import { LIGHT } from "../../src/constants/theme";
import { DevControls, type DevControlsProps } from "./DevControls";

interface Props extends Omit<DevControlsProps, "onDone"> {
  /** The app. */
  readonly children?: ReactNode;
}

/** Adds a handle on the right edge, narrower than any screen's margin, that opens the tools. */
export function DevTools({ children, ...controls }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <SafeAreaProvider>
      {children}
      <Pressable
        role="button"
        aria-label="Dev tools"
        hitSlop={{ left: 4 }}
        onPress={() => setOpen(true)}
        style={styles.handle}
      />
      {open && (
        <ThemeProvider>
          <Sheet visible title="Dev tools" onClose={close}>
            <DevControls {...controls} onDone={close} />
          </Sheet>
        </ThemeProvider>
      )}
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: "absolute",
    top: "30%",
    right: 0,
    width: 8,
    height: 56,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: LIGHT.colors.outline,
    opacity: 0.35,
  },
});
