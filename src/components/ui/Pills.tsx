import type { ReactElement } from "react";
import { View } from "react-native";
import { MIN_TARGET, RADIUS, SPACE } from "../../constants/theme";
import { AppText } from "./AppText";
import { themedStyles } from "./theme";
import { Touchable } from "./Touchable";

interface Props<T> {
  /** What a screen reader calls the group. */
  readonly label: string;
  readonly options: readonly { readonly value: T; readonly label: string }[];
  readonly value: T | undefined;
  readonly onChange: (value: T) => void;
}

/** A choice of one among a few. It wraps when the options do not fit on a line. */
export function Pills<T>({ label, options, value, onChange }: Props<T>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.pill, chosen && styles.chosen]}
          >
            <AppText variant="captionStrong" center color={chosen ? "onAccent" : "ink"}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  group: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: 3,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.sunken,
  },
  pill: {
    flexGrow: 1,
    minWidth: MIN_TARGET,
    maxWidth: "100%",
    minHeight: MIN_TARGET,
    justifyContent: "center",
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.input,
  },
  chosen: { backgroundColor: colors.accent },
}));
