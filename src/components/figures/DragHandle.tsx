import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { MIN_TARGET, RADIUS } from "../../constants/theme";
import type { Point } from "../../domain/models/figure";
import { themedStyles } from "../ui/theme";

interface Props {
  /** The handle's centre in its parent. */
  readonly position: Point;
  readonly onDrag: (target: Point) => void;
}

/** A draggable dot. It is hidden from screen readers, whose users have the steppers. */
export function DragHandle({ position, onDrag }: Props): ReactElement {
  const styles = useStyles();
  const [dragOrigin, setDragOrigin] = useState<Point>();
  const [originX, originY] = dragOrigin ?? position;
  // With no minimum distance, the pan activates before the enclosing scroll view can.
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(() => setDragOrigin(position))
    .onUpdate(({ translationX, translationY }) =>
      onDrag([originX + translationX, originY + translationY]),
    )
    .onFinalize(() => setDragOrigin(undefined));
  return (
    <GestureDetector gesture={pan}>
      <View
        aria-hidden
        collapsable={false}
        testID="drag-handle"
        style={[
          styles.target,
          { left: position[0] - MIN_TARGET / 2, top: position[1] - MIN_TARGET / 2 },
        ]}
      >
        <View style={[styles.ring, dragOrigin && styles.activeRing]} />
        <View style={styles.dot} />
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: {
    position: "absolute",
    width: MIN_TARGET,
    height: MIN_TARGET,
    alignItems: "center",
    justifyContent: "center",
    cursor: "pointer",
  },
  ring: {
    position: "absolute",
    inset: 9,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
    opacity: 0.22,
  },
  activeRing: { inset: 0 },
  dot: {
    width: 15,
    height: 15,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
