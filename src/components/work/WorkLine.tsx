import type { ReactElement } from "react";
import { View } from "react-native";
import { MIN_TARGET, RADIUS, SPACE } from "../../constants/theme";
import { MISTAKES } from "../../domain/algebra/mistakes/catalog";
import type { CheckedLine } from "../../domain/algebra/work/report";
import { MathText } from "../math/MathText";
import { AppText } from "../ui/AppText";
import { IconTile } from "../ui/IconTile";
import { themedStyles, useTheme } from "../ui/theme";
import { Touchable } from "../ui/Touchable";
import { describeLine, STATUS_STYLES } from "./line-status";

interface Props extends CheckedLine {
  readonly lineNumber: number;
  readonly isEditing: boolean;
  readonly onEdit: () => void;
}

export function WorkLine({ lineNumber, isEditing, onEdit, ...line }: Props): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const { status, display, message, mistakeId } = line;
  const { icon, tone, label } = STATUS_STYLES[status];
  const isFlagged = status === "wrong" || Boolean(message);
  return (
    <View
      style={[
        styles.line,
        isFlagged && { backgroundColor: tones[tone].tint },
        isEditing && { borderColor: tones[tone].ink },
      ]}
    >
      <Touchable
        aria-label={describeLine(line, lineNumber)}
        accessibilityHint="Edits this line"
        onPress={() => onEdit()}
        style={styles.row}
      >
        <AppText variant="caption" color="muted" style={styles.number}>
          {lineNumber}
        </AppText>
        <View style={styles.math}>
          <MathText
            markup={display}
            align="left"
            tone="fault"
            color={tone === "neutral" ? "muted" : "ink"}
          />
        </View>
        <IconTile icon={icon} tone={tone} size={28} round solid={isFlagged} />
      </Touchable>
      {message ? (
        <View style={styles.explanation}>
          <AppText variant="strong" tone={tone}>
            {mistakeId ? MISTAKES[mistakeId].title : label}
          </AppText>
          <MathText markup={message} />
        </View>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles(() => ({
  line: { borderWidth: 1.5, borderColor: "transparent", borderRadius: RADIUS.button },
  row: {
    minHeight: MIN_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  number: { minWidth: SPACE.lg },
  math: { flex: 1 },
  explanation: { gap: SPACE.xs, paddingHorizontal: SPACE.md, paddingBottom: SPACE.md },
}));
