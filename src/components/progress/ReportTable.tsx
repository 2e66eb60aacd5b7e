import type { ReactElement } from "react";
import { View } from "react-native";
import { SPACE } from "../../constants/theme";
import { formatMasteryChange, formatPercent } from "../../domain/learning/wording";
import { skillOutline } from "../../domain/models/outline";
import type { ReportRow } from "../../domain/models/report";
import { AppText } from "../ui/AppText";
import { themedStyles } from "../ui/theme";

function SkillRow({ row }: { readonly row: ReportRow }): ReactElement {
  const styles = useStyles();
  const { skillId, questions, correct, masteryBefore, masteryAfter } = row;
  const { title } = skillOutline(skillId);
  return (
    // VoiceOver and TalkBack have no table semantics here, so the row has one combined label.
    <View
      accessible
      role="row"
      aria-label={`${title}: ${correct} of ${questions} correct, mastery from ${masteryBefore} to ${masteryAfter}`}
      style={[styles.row, styles.divider]}
    >
      <AppText role="cell" variant="captionStrong" style={styles.skill}>
        {title}
      </AppText>
      <View role="cell" style={styles.numericCell}>
        <AppText variant="strong">{formatPercent(correct / questions)}</AppText>
        <AppText variant="caption" color="muted">
          {correct} of {questions}
        </AppText>
      </View>
      <View role="cell" style={styles.numericCell}>
        <AppText variant="strong">{masteryAfter}</AppText>
        {masteryAfter !== masteryBefore && (
          <AppText
            variant="captionStrong"
            tone={masteryAfter < masteryBefore ? "warning" : "accent"}
          >
            {formatMasteryChange(row)}
          </AppText>
        )}
      </View>
    </View>
  );
}

export function ReportTable({ rows }: { readonly rows: readonly ReportRow[] }): ReactElement {
  const styles = useStyles();
  return (
    <View role="table" aria-label="Results by skill">
      <View role="row" style={[styles.row, styles.head]}>
        {["Skill", "Correct", "Mastery"].map((heading, index) => (
          <View
            key={heading}
            role="columnheader"
            style={index === 0 ? styles.skill : styles.numericCell}
          >
            <AppText variant="captionStrong" color="accent">
              {heading}
            </AppText>
          </View>
        ))}
      </View>
      {rows.map((row) => (
        <SkillRow key={row.skillId} row={row} />
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors, largeText, fontScale }) => ({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: largeText ? "flex-start" : "center",
    columnGap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 10,
  },
  head: { backgroundColor: colors.accentTint },
  divider: { borderTopWidth: 1, borderColor: colors.line },
  skill: largeText ? { width: "100%" } : { flex: 1 },
  numericCell: largeText ? { flex: 1 } : { minWidth: 60 * fontScale, alignItems: "flex-end" },
}));
