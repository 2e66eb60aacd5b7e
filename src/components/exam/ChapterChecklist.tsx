import type { ReactElement } from "react";
import { SPACE } from "../../constants/theme";
import type { ChapterId } from "../../domain/models/course";
import { CHAPTERS } from "../../domain/models/outline";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { themedStyles } from "../ui/theme";
import { Touchable } from "../ui/Touchable";

interface Props {
  readonly value: readonly ChapterId[];
  readonly onChange: (chapterIds: ChapterId[]) => void;
}

const ALL_CHAPTER_IDS = CHAPTERS.map(({ id }) => id);
const ROWS = [
  { label: "The whole course", ids: ALL_CHAPTER_IDS },
  ...CHAPTERS.map(({ id, title }) => ({ label: `${id}. ${title}`, ids: [id] })),
];

export function ChapterChecklist({ value, onChange }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Card flush role="group" aria-label="Chapters on the exam">
      {ROWS.map(({ label, ids }, index) => {
        const checked = ids.every((id) => value.includes(id));
        return (
          <Touchable
            key={label}
            role="checkbox"
            aria-checked={checked}
            onPress={() =>
              onChange(
                ALL_CHAPTER_IDS.filter((id) => (ids.includes(id) ? !checked : value.includes(id))),
              )
            }
            style={[styles.row, index > 0 && styles.divider]}
          >
            <Icon
              name={checked ? "check-square" : "square"}
              size={22}
              color={checked ? "accent" : "outline"}
            />
            <AppText variant={index === 0 ? "strong" : "body"} style={styles.label}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 11,
  },
  divider: { borderTopWidth: 1, borderColor: colors.line },
  label: { flex: 1 },
}));
