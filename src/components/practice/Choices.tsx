import type { ReactElement } from "react";
import { View } from "react-native";
import { RADIUS, SPACE } from "../../constants/theme";
import type { Markup } from "../../domain/typeset/markup";
import { speakMarkup } from "../../domain/typeset/speech";
import { MathText } from "../math/MathText";
import { IconTile } from "../ui/IconTile";
import { themedStyles } from "../ui/theme";
import { Touchable } from "../ui/Touchable";

interface Props {
  readonly choices: readonly Markup[];
  readonly chosen: string;
  /** Given once the question is graded. */
  readonly rightChoice?: string;
  readonly onChoose: (choice: Markup) => void;
}

const MARK_SIZE = 24;

export function Choices({ choices, chosen, rightChoice, onChoose }: Props): ReactElement {
  const styles = useStyles();
  const graded = rightChoice !== undefined;
  return (
    <View role="radiogroup" aria-label="Choices" style={styles.group}>
      {choices.map((choice) => {
        const checked = choice === chosen;
        const right = choice === rightChoice;
        const wrong = graded && checked && !right;
        return (
          <Touchable
            key={choice}
            role="radio"
            aria-checked={checked}
            aria-label={speakMarkup(choice) + (right ? ", the right answer" : "")}
            onPress={() => !graded && onChoose(choice)}
            style={[styles.choice, (checked || right) && styles.checked, wrong && styles.wrong]}
          >
            {right || wrong ? (
              <IconTile
                icon={right ? "check" : "x"}
                tone={right ? "accent" : "danger"}
                size={MARK_SIZE}
                solid
                round
              />
            ) : (
              <View style={[styles.radio, checked && styles.radioChecked]} />
            )}
            <View style={styles.text}>
              <MathText markup={choice} variant="reading" align="left" />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  group: { gap: SPACE.sm },
  choice: {
    minHeight: 54,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingHorizontal: 14,
    paddingVertical: SPACE.sm,
    borderWidth: 1.5,
    borderColor: colors.line,
    borderRadius: RADIUS.button,
    backgroundColor: colors.card,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  wrong: { borderColor: colors.danger, backgroundColor: tones.danger.tint },
  radio: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: RADIUS.pill,
  },
  radioChecked: { borderWidth: 7, borderColor: colors.accent },
  text: { flex: 1 },
}));
