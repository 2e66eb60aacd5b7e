import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { SPACE } from "../../constants/theme";
import { layoutBalance } from "../../domain/figures/balance";
import { describeFigure } from "../../domain/figures/describe";
import {
  formatBalance,
  getBalanceCaption,
  listBalanceMoves,
  type BalanceState,
} from "../../domain/figures/playgrounds/balance-moves";
import type { BalanceFigure } from "../../domain/models/figure";
import { speakMarkup } from "../../domain/typeset/speech";
import { Formula } from "../math/Formula";
import { MathText } from "../math/MathText";
import { announce } from "../ui/announce";
import { Button } from "../ui/Button";
import { themedStyles } from "../ui/theme";
import { SceneView } from "./SceneView";
import { useViewport } from "./useViewport";

export function BalancePlayground({
  initialState,
}: {
  readonly initialState: BalanceFigure;
}): ReactElement {
  const styles = useStyles();
  const [viewport, onLayout] = useViewport();
  const [state, setState] = useState<BalanceState>(initialState);

  const applyState = (nextState: BalanceState): void => {
    setState(nextState);
    announce(speakMarkup(`$${formatBalance(nextState)}$. ${getBalanceCaption(nextState)}`));
  };

  return (
    <View onLayout={onLayout} style={styles.playground}>
      <SceneView
        scene={layoutBalance(state, viewport, { tilted: state.tilted, sizedFor: initialState })}
        description={describeFigure(state)}
      />
      <Formula source={formatBalance(state)} />
      <View style={styles.caption}>
        <MathText markup={getBalanceCaption(state)} color="muted" align="center" />
      </View>
      {listBalanceMoves(state, initialState).map(({ label, result }, index) => (
        <Button
          key={index}
          label={label}
          variant="tinted"
          compact
          disabled={!result}
          onPress={() => result && applyState(result)}
        />
      ))}
      <Button
        label="Start over"
        icon="rotate-ccw"
        variant="text"
        onPress={() => applyState(initialState)}
      />
    </View>
  );
}

const useStyles = themedStyles(({ type }) => ({
  playground: { gap: SPACE.sm },
  // Room for two lines keeps the buttons still as the caption changes.
  caption: { minHeight: 2 * type.body.lineHeight },
}));
