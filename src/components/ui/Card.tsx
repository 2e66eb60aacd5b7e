import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { RADIUS, SPACE } from "../../constants/theme";
import { themedStyles } from "./theme";
import { Touchable } from "./Touchable";

interface Props extends ViewProps {
  /** Makes the whole card one button, so it must hold no other control. */
  readonly onPress?: () => void;
  /** No padding or gaps, for a card of list rows. */
  readonly flush?: boolean;
}

export function Card({ onPress, flush, style, ...rest }: Props): ReactElement {
  const styles = useStyles();
  const look = [styles.card, !flush && styles.padded, style];
  if (!onPress) return <View style={look} {...rest} />;
  return <Touchable onPress={() => onPress()} style={look} {...rest} />;
}

const useStyles = themedStyles(({ colors, cardShadow }) => ({
  card: { borderRadius: RADIUS.card, backgroundColor: colors.card, boxShadow: cardShadow },
  padded: { padding: SPACE.lg, gap: SPACE.md },
}));
