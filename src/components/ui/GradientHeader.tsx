import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MIN_TARGET, RADIUS, SPACE } from "../../constants/theme";
import { AppText } from "./AppText";
import { CappedFontScale, useTheme } from "./theme";

interface Props {
  readonly title: string;
  readonly subtitle?: string;
  readonly right?: ReactNode;
  readonly children?: ReactNode;
}

/** The header of a tab. */
export function GradientHeader({ title, subtitle, right, children }: Props): ReactElement {
  const { headerGradient } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={headerGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.header, { paddingTop: top + SPACE.lg }]}
    >
      <CappedFontScale>
        <View style={styles.row}>
          <View style={styles.titles}>
            <AppText variant="title" color="onSolid" heading={1}>
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="captionStrong" color="onSolid">
                {subtitle}
              </AppText>
            ) : null}
          </View>
          {right}
        </View>
        {children}
      </CappedFontScale>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACE.md,
    paddingHorizontal: SPACE.gutter,
    paddingBottom: SPACE.gutter,
    borderBottomLeftRadius: RADIUS.panel,
    borderBottomRightRadius: RADIUS.panel,
  },
  row: { minHeight: MIN_TARGET, flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  titles: { flex: 1, gap: 2 },
});
