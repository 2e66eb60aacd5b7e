import { useEffect, useRef, type ReactElement } from "react";
import { View } from "react-native";
import { RADIUS, SPACE } from "../../constants/theme";
import type { Markup } from "../../domain/typeset/markup";
import { speakMarkup } from "../../domain/typeset/speech";
import { MathText } from "../math/MathText";
import { IconTile } from "../ui/IconTile";
import { themedStyles } from "../ui/theme";
import { Touchable } from "../ui/Touchable";
import { getVerdictStyle } from "./verdict-wording";

interface Props {
  readonly choices: readonly Markup[];
  readonly selectedChoice: string;
  /** Defined once the question is graded. */
  readonly correctChoice?: string;
  /** Moves the keyboard focus to the first choice on mount. */
  readonly autoFocus?: boolean;
  readonly onSelect: (choice: Markup) => void;
}

const MARK_SIZE = 24;

export function Choices({
  choices,
  selectedChoice,
  correctChoice,
  autoFocus,
  onSelect,
}: Props): ReactElement {
  const styles = useStyles();
  const firstChoice = useRef<View>(null);
  const isGraded = correctChoice !== undefined;

  useEffect(() => {
    if (autoFocus) firstChoice.current?.focus();
  }, [autoFocus]);

  return (
    <View role="radiogroup" aria-label="Choices" style={styles.group}>
      {choices.map((choice, index) => {
        const isSelected = choice === selectedChoice;
        const isCorrect = choice === correctChoice;
        const isWrong = isGraded && isSelected && !isCorrect;
        const { icon, tone } = getVerdictStyle(isCorrect);
        return (
          <Touchable
            key={choice}
            ref={index === 0 ? firstChoice : undefined}
            role="radio"
            aria-checked={isSelected}
            aria-label={speakMarkup(choice) + (isCorrect ? ", the right answer" : "")}
            onPress={() => !isGraded && onSelect(choice)}
            style={[
              styles.choice,
              (isSelected || isCorrect) && styles.selected,
              isWrong && styles.wrong,
            ]}
          >
            {isCorrect || isWrong ? (
              <IconTile icon={icon} tone={tone} size={MARK_SIZE} solid round />
            ) : (
              <View style={[styles.radio, isSelected && styles.radioSelected]} />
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
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  wrong: { borderColor: tones.warning.ink, backgroundColor: tones.warning.tint },
  radio: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: RADIUS.pill,
  },
  radioSelected: { borderWidth: 7, borderColor: colors.accent },
  text: { flex: 1 },
}));
