import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { MIN_TARGET, RADIUS } from "../../constants/theme";
import type { PlacedKey } from "../../domain/entry/keypads";
import type { Key } from "../../domain/entry/keys";
import { typesetDisplay } from "../../domain/typeset/typeset";
import { MathDrawing } from "../math/MathDrawing";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { themedStyles } from "../ui/theme";

const CAP_SIZE = 23;
const CAP_ROOM = 33;

interface Props {
  readonly placed: PlacedKey;
  readonly onCommand: (command: Key["command"]) => void;
  readonly disabled?: boolean;
}

function Cap({ cap }: Pick<Key, "cap">): ReactElement {
  const styles = useStyles();
  if (cap.kind === "icon") return <Icon name={cap.icon} size={21} />;
  if (cap.kind !== "math") return <AppText style={styles[cap.kind]}>{cap.text}</AppText>;
  const drawing = typesetDisplay(cap.text, Infinity);
  const size = Math.min(
    CAP_SIZE,
    CAP_ROOM / Math.max(drawing.width, drawing.ascent + drawing.descent),
  );
  return <MathDrawing drawing={drawing} size={size} />;
}

/** The target reaches its neighbours, so the gaps between keys cost it no width. */
export function KeyButton({ placed: { key, span }, onCommand, disabled }: Props): ReactElement {
  const styles = useStyles();
  const { label, cap, command } = key;
  const isControl = cap.kind === "icon" || command.kind === "page";
  const clear = (): void => onCommand({ kind: "replace", text: "" });
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onCommand(command)}
      onLongPress={command.kind === "delete" ? clear : undefined}
      style={[styles.target, { flexGrow: span }]}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.face,
            cap.kind === "digit" && styles.digitFace,
            isControl && styles.controlFace,
            pressed && styles.pressedFace,
          ]}
        >
          <Cap cap={cap} />
        </View>
      )}
    </Pressable>
  );
}

const useStyles = themedStyles(({ colors, dark }) => ({
  target: { flexBasis: 0, height: MIN_TARGET + 2, borderRadius: RADIUS.input },
  face: {
    flex: 1,
    margin: 2,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.input,
    backgroundColor: colors.accentTint,
    boxShadow: `0 1px 0 ${colors.shade}`,
  },
  digitFace: { backgroundColor: dark ? colors.line : colors.card },
  controlFace: { backgroundColor: dark ? colors.sunken : colors.line },
  pressedFace: { backgroundColor: colors.outline },
  // A cap keeps its size under large text, as on the system's keyboard: its key cannot widen.
  digit: { fontSize: 21, lineHeight: 26, fontWeight: "500", userSelect: "none" },
  word: { fontSize: 13, lineHeight: 18, fontWeight: "700", userSelect: "none" },
}));
