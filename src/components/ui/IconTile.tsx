import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, type Tone } from "../../constants/theme";
import { Icon, type IconName } from "./Icon";
import { useTheme } from "./theme";

interface Props {
  readonly icon: IconName;
  readonly tone?: Tone;
  readonly size?: number;
  /** A white icon on the full colour, in place of the tint. */
  readonly solid?: boolean;
  readonly round?: boolean;
}

export function IconTile({ icon, tone = "accent", size = 44, solid, round }: Props): ReactElement {
  const colors = useTheme().tones[tone];
  const shape = {
    width: size,
    height: size,
    borderRadius: round ? RADIUS.pill : Math.min(RADIUS.tile, size / 3),
    backgroundColor: solid ? colors.solid : colors.tint,
  };
  return (
    <View style={[styles.tile, shape]}>
      <Icon name={icon} size={size / 2} color="onSolid" tone={solid ? undefined : tone} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: "center", justifyContent: "center" } });
