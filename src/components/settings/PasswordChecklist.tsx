import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { RADIUS, SPACE } from "../../constants/theme";
import { PASSWORD_RULES } from "../../domain/models/credentials";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { themedStyles } from "../ui/theme";

/** Shows which rules the enclosing form's `password` field satisfies. */
export function PasswordChecklist(): ReactElement {
  const styles = useStyles();
  const password = useWatch<{ password: string }>({ name: "password" });
  return (
    <View role="list" aria-label="What a password needs" style={styles.list}>
      {PASSWORD_RULES.map(({ label, pattern }) => {
        const isMet = pattern.test(password);
        return (
          <View
            key={label}
            accessible
            role="listitem"
            aria-label={`${label}: ${isMet ? "done" : "not yet"}`}
            style={styles.rule}
          >
            <Icon
              name={isMet ? "check-circle" : "circle"}
              size={18}
              color={isMet ? "accent" : "muted"}
            />
            <AppText variant="caption" color={isMet ? "ink" : "muted"} style={styles.label}>
              {label}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  list: {
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: RADIUS.button,
    backgroundColor: colors.accentTint,
  },
  rule: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  label: { flex: 1 },
}));
