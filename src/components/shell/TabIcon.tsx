import type { ReactElement } from "react";
import { View } from "react-native";
import { RADIUS } from "../../constants/theme";
import { Icon, type IconName } from "../ui/Icon";
import { themedStyles } from "../ui/theme";

interface Props {
  readonly icon: IconName;
  readonly focused: boolean;
}

export function TabIcon({ icon, focused }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.pill, focused && styles.focused]}>
      <Icon name={icon} size={21} color={focused ? "accent" : "muted"} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  pill: {
    width: 58,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
  focused: { backgroundColor: colors.accentTint },
}));
