import { useRef, type ReactElement, type ReactNode, type RefObject } from "react";
import { StyleSheet, View, type LayoutChangeEvent, type ScrollView } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { SPACE } from "../../constants/theme";

interface Props {
  /** The scroll view of which this block is a direct child. */
  readonly scrollRef: RefObject<ScrollView | null>;
  readonly scrollsOnMount?: boolean;
  readonly children: ReactNode;
}

/** This much of the block's earlier content stays visible when it grows. */
const OVERLAP_HEIGHT = 180;

/** Scrolls its new content into view whenever it grows, without scrolling past the start of it. */
export function AutoScrollBlock({
  scrollRef,
  scrollsOnMount = true,
  children,
}: Props): ReactElement {
  const isMotionReduced = useReducedMotion();
  const lastHeight = useRef(scrollsOnMount ? 0 : Infinity);

  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    // A screen that another screen covers has no height on the web.
    if (layout.height === 0) return;
    const previousHeight = lastHeight.current;
    lastHeight.current = layout.height;
    if (layout.height <= previousHeight) return;
    const newContentTop = layout.y + Math.max(0, previousHeight - OVERLAP_HEIGHT);
    scrollRef.current?.getNativeScrollRef()?.measure((_x, _y, _width, viewportHeight) => {
      const bottomAligned = layout.y + layout.height + SPACE.md - viewportHeight;
      const y = Math.max(0, Math.min(newContentTop - SPACE.md, bottomAligned));
      scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
    });
  };

  return (
    <View onLayout={handleLayout} style={styles.block}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ block: { gap: SPACE.md } });
