import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACE, type Tone } from "../../constants/theme";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { CappedFontScale, useTheme } from "./theme";

interface Props {
  readonly title: string;
  /** Small capitals above the title. */
  readonly label?: string;
  readonly tone?: Tone;
  /** Goes back when left out. */
  readonly onBack?: () => void;
  readonly right?: ReactNode;
  readonly children?: ReactNode;
}

/** The header of a screen above the tabs. */
export function DetailHeader({
  title,
  label,
  tone = "accent",
  onBack,
  right,
  children,
}: Props): ReactElement {
  const navigation = useNavigation();
  const { tones } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <View
      style={[styles.header, { paddingTop: top + SPACE.sm, backgroundColor: tones[tone].solid }]}
    >
      <CappedFontScale>
        <View style={styles.row}>
          <IconButton
            icon="arrow-left"
            label="Back"
            variant="header"
            onPress={onBack ?? navigation.goBack}
          />
          <View style={styles.titles}>
            {label ? (
              <AppText variant="label" color="onSolid">
                {label}
              </AppText>
            ) : null}
            <AppText variant="section" color="onSolid" heading={1} numberOfLines={3}>
              {title}
            </AppText>
          </View>
          {right}
        </View>
        {children}
      </CappedFontScale>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm },
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  titles: { flex: 1, paddingLeft: SPACE.xs },
});
