import type { ReactElement } from "react";
import { Image, View } from "react-native";
import { RADIUS } from "../../constants/theme";
import { themedStyles } from "../ui/theme";

export function Logo(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.halo}>
      <Image source={require("../../assets/images/splash-icon.png")} style={styles.mark} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  halo: {
    padding: 10,
    borderWidth: 1,
    borderColor: colors.glow,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.glow,
  },
  mark: { width: 152, height: 152 },
}));
