import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { MIN_TARGET, SPACE } from "../../constants/theme";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { LiveMessage } from "../ui/LiveMessage";
import { Touchable } from "../ui/Touchable";

/** The `isAgeConfirmed` field of the form around it. */
export function AgeCheckbox(): ReactElement {
  const { field, fieldState } = useController<{ isAgeConfirmed: boolean }>({
    name: "isAgeConfirmed",
  });
  const { value: checked, onChange } = field;
  const error = fieldState.error?.message;
  return (
    <View>
      <Touchable
        role="checkbox"
        aria-checked={checked}
        onPress={() => onChange(!checked)}
        style={styles.row}
      >
        <Icon
          name={checked ? "check-square" : "square"}
          size={24}
          color={checked ? "accent" : "muted"}
        />
        <AppText style={styles.label}>
          {"I am 13 or older, or this is my parent's or guardian's email."}
        </AppText>
      </Touchable>
      {error ? (
        <LiveMessage message={error}>
          <AppText variant="captionStrong" color="danger">
            {error}
          </AppText>
        </LiveMessage>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TARGET, flexDirection: "row", alignItems: "center", gap: SPACE.md },
  label: { flex: 1 },
});
