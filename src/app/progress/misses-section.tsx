import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { MissList } from "../../components/progress/MissList";
import { MissSheet } from "../../components/progress/MissSheet";
import { MistakeList } from "../../components/progress/MistakeList";
import { Card } from "../../components/ui/Card";
import { ListRow } from "../../components/ui/ListRow";
import { SectionTitle } from "../../components/ui/SectionTitle";
import type { MissedQuestion } from "../../domain/models/progress";
import { useMisses } from "../../hooks/progress/use-misses";

export function MissesSection(): ReactElement {
  const navigation = useNavigation();
  const { recent, recurring } = useMisses();
  const [selectedMiss, setSelectedMiss] = useState<MissedQuestion>();

  return (
    <>
      {recurring.length > 0 && (
        <>
          <SectionTitle>Recurring mistakes</SectionTitle>
          <MistakeList
            mistakes={recurring}
            onPractice={(mistakeId) =>
              navigation.navigate("Practice", { set: "mistake", mistakeId })
            }
          />
        </>
      )}
      <SectionTitle>Recent misses</SectionTitle>
      {recent.length > 0 ? (
        <MissList misses={recent} onOpen={setSelectedMiss} />
      ) : (
        <Card flush>
          <ListRow
            icon="check"
            title="No misses so far"
            subtitle="Questions that you miss are kept here with their steps, and so are mistakes that you repeat."
          />
        </Card>
      )}
      {selectedMiss && (
        <MissSheet
          miss={selectedMiss}
          onClose={() => setSelectedMiss(undefined)}
          onPractice={() => {
            setSelectedMiss(undefined);
            navigation.navigate("Practice", { set: "drill", skillId: selectedMiss.skillId });
          }}
        />
      )}
    </>
  );
}
