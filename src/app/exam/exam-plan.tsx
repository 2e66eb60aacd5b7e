import { useRef, type ReactElement } from "react";
import { Controller } from "react-hook-form";
import type { ScrollView } from "react-native";
import { ChapterChecklist } from "../../components/exam/ChapterChecklist";
import { DateField } from "../../components/exam/DateField";
import { PlanOutlook } from "../../components/exam/PlanOutlook";
import { AppText } from "../../components/ui/AppText";
import { Banner } from "../../components/ui/Banner";
import { Button } from "../../components/ui/Button";
import { DetailHeader } from "../../components/ui/DetailHeader";
import { Screen } from "../../components/ui/Screen";
import { SectionTitle } from "../../components/ui/SectionTitle";
import type { Exam } from "../../domain/models/exam";
import { useExamForm } from "../../hooks/exam/use-exam-form";
import { useServices } from "../../hooks/services-context";
import { useLearner } from "../../hooks/use-record";
import type { ScreenProps } from "../navigation/routes";

export default function ExamPlan({ navigation }: ScreenProps<"ExamPlan">): ReactElement {
  const { record } = useServices();
  const { exam: savedExam } = useLearner();
  const { control, handleSubmit, dateRange, preview } = useExamForm(savedExam);
  const scrollRef = useRef<ScrollView>(null);

  async function saveExam(exam: Exam | null): Promise<void> {
    await record.updateLearner({ exam });
    navigation.popTo("Tabs", { screen: "Home" });
  }
  const submitForm = (): Promise<void> =>
    handleSubmit(saveExam, () => scrollRef.current?.scrollTo({ y: 0 }))();

  return (
    <Screen
      scrollRef={scrollRef}
      header={<DetailHeader title="Exam plan" />}
      footer={<Button label="Save plan" onPress={submitForm} />}
    >
      <SectionTitle>When is your exam?</SectionTitle>
      <Controller
        control={control}
        name="date"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <>
            <DateField label="Exam date" value={value} onChange={onChange} {...dateRange} />
            {error && <Banner tone="danger" message={error.message} />}
          </>
        )}
      />
      <SectionTitle>What does it cover?</SectionTitle>
      <Controller
        control={control}
        name="chapterIds"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <>
            {error && <Banner tone="danger" message={error.message} />}
            <ChapterChecklist value={value} onChange={onChange} />
          </>
        )}
      />
      {preview ? (
        <PlanOutlook plan={preview} />
      ) : (
        <AppText color="muted">
          Home will count the days down and list what to do on each: reviews, your weakest skills
          and the next lesson.
        </AppText>
      )}
      {savedExam && (
        <Button variant="text" tone="danger" label="Remove plan" onPress={() => saveExam(null)} />
      )}
    </Screen>
  );
}
