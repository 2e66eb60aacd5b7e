import { isEqual } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { SPACE } from "../../constants/theme";
import { describeFigure } from "../../domain/figures/describe";
import { layoutPlane } from "../../domain/figures/plane";
import { createPlaneFrame } from "../../domain/figures/plane-frame";
import { buildGraphModel, type GraphState } from "../../domain/figures/playgrounds/graph-model";
import { speakMarkup } from "../../domain/typeset/speech";
import { Formula } from "../math/Formula";
import { MathText } from "../math/MathText";
import { announce } from "../ui/announce";
import { themedStyles } from "../ui/theme";
import { DragHandle } from "./DragHandle";
import { ParameterStepper } from "./ParameterStepper";
import { SceneView } from "./SceneView";
import { useViewport } from "./useViewport";

/** A line or parabola that follows its drag handles, or the steppers that do the same job. */
export function GraphPlayground({
  initialState,
}: {
  readonly initialState: GraphState;
}): ReactElement {
  const styles = useStyles();
  const [viewport, onLayout] = useViewport();
  const [state, setState] = useState(initialState);
  const { figure, equation, caption, parameters, handles } = buildGraphModel(state);
  const frame = createPlaneFrame(figure, viewport);

  const applyState = (nextState: GraphState): void => {
    if (isEqual(nextState, state)) return;
    setState(nextState);
    const nextModel = buildGraphModel(nextState);
    announce(speakMarkup(`$${nextModel.equation}$. ${nextModel.caption}`));
  };

  return (
    <View onLayout={onLayout} style={styles.playground}>
      <View style={styles.equation}>
        <Formula source={equation} size="medium" singleLine />
      </View>
      <View>
        <SceneView
          scene={layoutPlane(figure, viewport)}
          description={describeFigure(figure)}
          halo
        />
        {handles.map(({ position, moveTo }, index) => (
          <DragHandle
            key={index}
            position={frame.toScene(position)}
            onDrag={(target) => applyState(moveTo(frame.toData(target)))}
          />
        ))}
      </View>
      {parameters.map((parameter) => (
        <ParameterStepper key={parameter.symbol} parameter={parameter} onChange={applyState} />
      ))}
      <MathText markup={caption} color="muted" align="center" />
    </View>
  );
}

const useStyles = themedStyles(({ fontScale }) => ({
  playground: { gap: SPACE.sm },
  // As tall as an equation with a fraction, so that the graph does not move during a drag.
  equation: { height: 48 * fontScale, justifyContent: "center" },
}));
