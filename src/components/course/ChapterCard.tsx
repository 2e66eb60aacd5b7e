import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE } from "../../constants/theme";
import { isPassed } from "../../domain/learning/mastery";
import type { Chapter, SkillId } from "../../domain/models/course";
import type { SkillProgress } from "../../domain/models/progress";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Disclosure } from "../ui/Disclosure";
import type { IconName } from "../ui/Icon";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";
import { useTheme } from "../ui/theme";
import { SkillRow } from "./SkillRow";

interface Props {
  readonly chapter: Chapter;
  readonly skills: readonly SkillProgress[];
  readonly testNote: string;
  readonly initiallyOpen: boolean;
  readonly onOpenSkill: (skillId: SkillId) => void;
  readonly onOpenTest: () => void;
}

const ICONS: Readonly<Record<Chapter["id"], IconName>> = {
  1: "layers",
  2: "divide",
  3: "code",
  4: "trending-up",
  5: "shuffle",
  6: "box",
  7: "file-text",
};

export function ChapterCard({
  chapter,
  skills,
  testNote,
  initiallyOpen,
  onOpenSkill,
  onOpenTest,
}: Props): ReactElement {
  const { largeText } = useTheme();
  const { id, title } = chapter;
  const passed = skills.filter(isPassed).length;
  const summary = (
    <View style={styles.summary}>
      {!largeText && (
        <IconTile icon={passed === skills.length ? "check" : ICONS[id]} tone={id} size={52} solid />
      )}
      <View style={styles.titles}>
        <AppText variant="label" tone={id}>{`Chapter ${id}`}</AppText>
        <AppText variant="section">{title}</AppText>
        <AppText
          variant="caption"
          color="muted"
        >{`${passed} of ${skills.length} skills done`}</AppText>
      </View>
    </View>
  );
  return (
    <Card flush>
      <Disclosure summary={summary} initiallyOpen={initiallyOpen} style={styles.heading}>
        {skills.map((skill) => (
          <SkillRow key={skill.skillId} skill={skill} divider onOpen={onOpenSkill} />
        ))}
        <ListRow
          icon="clipboard"
          tone={id}
          title={`Chapter ${id} test`}
          subtitle={testNote}
          divider
          onPress={onOpenTest}
        />
      </Disclosure>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { padding: SPACE.lg, borderRadius: RADIUS.card },
  summary: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  titles: { flex: 1 },
});
