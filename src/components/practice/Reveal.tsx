import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useRef,
  type ReactElement,
  type ReactNode,
} from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme";

export type RevealHandler = (top: number, height: number) => void;

/** Provided by the scroll view of which each `Reveal` is a direct child. */
export const RevealContext = createContext<RevealHandler | undefined>(undefined);

/** Asks the enclosing scroll view, on mount, to bring `children` into the viewport. */
export function Reveal({ children }: { readonly children: ReactNode }): ReactElement {
  const revealBlock = use(RevealContext);
  const view = useRef<View>(null);

  const revealSelf = useEffectEvent(() =>
    view.current?.measure((_x, y, _width, height) => revealBlock?.(y, height)),
  );
  useEffect(() => {
    revealSelf();
  }, []);

  return (
    <View ref={view} collapsable={false} style={styles.block}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ block: { gap: SPACE.sm } });
