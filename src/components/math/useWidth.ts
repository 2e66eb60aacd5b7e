import { useState } from "react";
import { Dimensions, type LayoutChangeEvent } from "react-native";
import { COLUMN_WIDTH, SPACE } from "../../constants/theme";

function widthInsideCard(): number {
  return Math.min(Dimensions.get("window").width, COLUMN_WIDTH) - 2 * (SPACE.gutter + SPACE.lg);
}

/** A view's width, and its `onLayout`. Until it is measured, it is taken to fill a card. */
export function useWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(widthInsideCard);
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    // A screen that another one covers measures nothing.
    if (layout.width > 0) setWidth(layout.width);
  };
  return [width, onLayout];
}
