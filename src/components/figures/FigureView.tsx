import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme";
import { describeFigure } from "../../domain/figures/describe";
import { layoutFigure, type DrawnFigure } from "../../domain/figures/layout";
import type { Figure } from "../../domain/models/figure";
import { AppText } from "../ui/AppText";
import { SceneView } from "./SceneView";
import { TableView } from "./TableView";
import { useViewport } from "./useViewport";

/** Any figure, as wide as its parent, with a text equivalent for screen readers. */
export function FigureView({ figure }: { readonly figure: Figure }): ReactElement {
  if (figure.kind === "table") return <TableView table={figure} />;
  if (figure.kind !== "plane" || !figure.table) return <DrawnFigureView figure={figure} />;
  const { table, ...plane } = figure;
  return (
    <View style={styles.figure}>
      <TableView table={table} />
      <DrawnFigureView figure={plane} />
    </View>
  );
}

function getAxisTitles(figure: DrawnFigure): { horizontal?: string; vertical?: string } {
  if ("axis" in figure) return { horizontal: figure.axis.label };
  return "x" in figure ? { horizontal: figure.x.label, vertical: figure.y.label } : {};
}

function DrawnFigureView({ figure }: { readonly figure: DrawnFigure }): ReactElement {
  const [viewport, onLayout] = useViewport();
  const { horizontal, vertical } = getAxisTitles(figure);
  // Axis titles are text so that they wrap. The description already includes them.
  return (
    <View onLayout={onLayout} style={styles.figure}>
      {vertical ? (
        <AppText aria-hidden variant="captionStrong" color="muted">
          {vertical}
        </AppText>
      ) : null}
      <SceneView
        scene={layoutFigure(figure, viewport)}
        description={describeFigure(figure)}
        halo={"x" in figure}
      />
      {horizontal ? (
        <AppText aria-hidden variant="captionStrong" color="muted" center>
          {horizontal}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { alignSelf: "stretch", maxWidth: "100%", gap: SPACE.xs },
});
