import type { ReactElement } from "react";
import { View } from "react-native";
import { RADIUS, SPACE } from "../../constants/theme";
import type { GraphState, Parameter } from "../../domain/figures/playgrounds/graph-model";
import { Formula } from "../math/Formula";
import { AppText } from "../ui/AppText";
import { IconButton } from "../ui/IconButton";
import { themedStyles } from "../ui/theme";

interface Props {
  readonly parameter: Parameter;
  readonly onChange: (state: GraphState) => void;
}

export function ParameterStepper({ parameter, onChange }: Props): ReactElement {
  const styles = useStyles();
  const { symbol, name, value, decreased, increased } = parameter;
  return (
    <View style={styles.row}>
      <AppText variant="captionStrong" color="muted">
        {name}
      </AppText>
      <View style={styles.stepper}>
        <IconButton
          icon="minus"
          label={`Decrease ${symbol}`}
          tone="accent"
          disabled={!decreased}
          onPress={() => decreased && onChange(decreased)}
        />
        <View style={styles.value}>
          <Formula source={`${symbol}=${value}`} size="small" singleLine />
        </View>
        <IconButton
          icon="plus"
          label={`Increase ${symbol}`}
          tone="accent"
          disabled={!increased}
          onPress={() => increased && onChange(increased)}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, fontScale, largeText }) => ({
  row: largeText
    ? { gap: SPACE.xs }
    : {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "space-between",
        flexWrap: "wrap",
      },
  stepper: {
    flexDirection: "row",
    alignItems: "center",
    width: largeText ? "100%" : 168,
    minHeight: 44 * fontScale,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.accentTint,
  },
  value: { flex: 1 },
}));
