import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { RADIUS, SPACE } from "../../constants/theme";
import type { Markup } from "../../domain/typeset/markup";
import { AppText } from "../ui/AppText";
import { themedStyles } from "../ui/theme";
import { MathText } from "./MathText";

interface Props {
  readonly steps: readonly Markup[];
  /** How many steps have been revealed; all of them when left out. */
  readonly shown?: number;
  /** The number of the first step, for a list that continues another. */
  readonly firstNumber?: number;
  readonly renderAfterStep?: (index: number) => ReactNode;
}

/** Worked steps, numbered down a rail. */
export function StepList({ steps, shown, firstNumber = 1, renderAfterStep }: Props): ReactElement {
  const styles = useStyles();
  const visible = steps.slice(0, shown);
  return (
    <View role="list">
      {visible.map((step, index) => {
        const continues = index < visible.length - 1;
        return (
          <View key={index} role="listitem" style={styles.step}>
            <View style={styles.margin}>
              <View style={styles.number}>
                <AppText variant="captionStrong" color="accent" center>
                  {firstNumber + index}
                </AppText>
              </View>
              {continues && <View style={styles.rail} />}
            </View>
            <View style={[styles.body, continues && styles.spaced]}>
              <MathText markup={step} align="left" />
              {renderAfterStep?.(index)}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors, type }) => ({
  step: { flexDirection: "row", gap: SPACE.md },
  margin: { alignItems: "center" },
  number: {
    width: type.body.lineHeight + 2,
    height: type.body.lineHeight + 2,
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentTint,
  },
  rail: { flex: 1, width: 2, marginVertical: SPACE.xs, backgroundColor: colors.line },
  body: { flex: 1, paddingTop: 1 },
  spaced: { paddingBottom: SPACE.lg },
}));
