import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { UncoveredTopics } from "../../components/progress/UncoveredTopics";
import { Card } from "../../components/ui/Card";
import { ListRow } from "../../components/ui/ListRow";
import { SectionTitle } from "../../components/ui/SectionTitle";
import { Sheet } from "../../components/ui/Sheet";
import { TEST_SIZES } from "../../domain/learning/scores";
import { useExamChapterIds } from "../../hooks/exam/use-exam-plan";
import { useAllowances, useProgress } from "../../hooks/use-record";
import { ExamRow } from "../exam/exam-row";

const UNCOVERED_TITLE = "What a real exam adds";

export function ExamSection(): ReactElement {
  const navigation = useNavigation();
  const examChapterIds = useExamChapterIds();
  const { practiceExam: isUnlocked } = useAllowances();
  const result = useProgress().scores.practiceExam;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const scope = `${TEST_SIZES.exam} questions on ${examChapterIds ? "your exam's chapters" : "the whole course"}`;
  const scores = result ? `. Last score ${result.latest}, best ${result.best}` : "";

  return (
    <>
      <SectionTitle>Before your exam</SectionTitle>
      <Card flush>
        <ExamRow />
        <ListRow
          divider
          icon={isUnlocked ? "clipboard" : "lock"}
          tone="premium"
          title="Practice exam"
          subtitle={isUnlocked ? scope + scores : `${scope}, with Premium`}
          onPress={() =>
            isUnlocked
              ? navigation.navigate("Practice", { set: "exam" })
              : navigation.navigate("Paywall")
          }
        />
        <ListRow
          divider
          icon="compass"
          tone="neutral"
          title={UNCOVERED_TITLE}
          subtitle="Topics and tasks that this course leaves out"
          onPress={() => setIsSheetOpen(true)}
        />
      </Card>
      <Sheet visible={isSheetOpen} title={UNCOVERED_TITLE} onClose={() => setIsSheetOpen(false)}>
        <UncoveredTopics />
      </Sheet>
    </>
  );
}
