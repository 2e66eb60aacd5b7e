import type { LayoutChangeEvent } from "react-native";
import { createViewport } from "../../domain/figures/layout";
import type { Viewport } from "../../domain/figures/scene";
import { useWidth } from "../math/useWidth";
import { useTheme } from "../ui/theme";

/** The viewport of a figure, and the `onLayout` of the view that contains it. */
export function useViewport(): [Viewport, (event: LayoutChangeEvent) => void] {
  const { fontScale } = useTheme();
  const [width, onLayout] = useWidth();
  return [createViewport(width, fontScale), onLayout];
}
