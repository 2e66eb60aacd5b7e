import type { ReactElement } from "react";
import { View } from "react-native";
import { SPACE } from "../../constants/theme";
import type { ChapterId } from "../../domain/models/course";
import { CHAPTERS } from "../../domain/models/outline";
import type { Markup } from "../../domain/typeset/markup";
import { chapterLabel } from "../course/wording";
import { MathText } from "../math/MathText";
import { AppText } from "../ui/AppText";
import { Disclosure } from "../ui/Disclosure";
import { Sheet } from "../ui/Sheet";
import { themedStyles } from "../ui/theme";

interface Props {
  readonly formulas: Readonly<Record<ChapterId, readonly { name: string; body: Markup }[]>>;
  /** This chapter comes first, and open. */
  readonly chapterId: ChapterId;
  readonly visible: boolean;
  readonly onClose: () => void;
}

export function FormulaSheet({ formulas, chapterId, visible, onClose }: Props): ReactElement {
  const styles = useStyles();
  const otherChapterIds = CHAPTERS.map(({ id }) => id).filter((id) => id !== chapterId);
  return (
    <Sheet visible={visible} title="Formula sheet" onClose={onClose}>
      <AppText variant="caption" color="muted">
        Looking here costs nothing.
      </AppText>
      <View>
        {[chapterId, ...otherChapterIds].map((id) => (
          <Disclosure
            key={id}
            initiallyOpen={id === chapterId}
            style={styles.chapter}
            summary={
              <AppText variant="strong" tone={id}>
                {chapterLabel(id)}
              </AppText>
            }
          >
            {formulas[id].map(({ name, body }) => (
              <View key={name} style={styles.formula}>
                <AppText variant="label" color="muted">
                  {name}
                </AppText>
                <MathText markup={body} />
              </View>
            ))}
          </Disclosure>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  chapter: { paddingVertical: 14, borderTopWidth: 1, borderColor: colors.line },
  formula: { gap: SPACE.xs, paddingBottom: SPACE.lg },
}));
