import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { COLUMN_WIDTH } from "../../constants/theme";
import { themedStyles } from "../ui/theme";

/** Keeps the app at a phone's width in a wide window. */
export function Column({ children }: { readonly children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.window}>
      <View role="main" style={styles.column}>
        {children}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  window: { flex: 1, alignItems: "center", backgroundColor: colors.backdrop },
  column: {
    flex: 1,
    width: "100%",
    maxWidth: COLUMN_WIDTH,
    overflow: "hidden",
    backgroundColor: colors.page,
    boxShadow: `0 0 32px ${colors.shade}`,
  },
}));
