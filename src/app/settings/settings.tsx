import type { ReactElement } from "react";
import { PracticeSettings } from "../../components/settings/PracticeSettings";
import { Banner } from "../../components/ui/Banner";
import { Card } from "../../components/ui/Card";
import { DetailHeader } from "../../components/ui/DetailHeader";
import { Entrance } from "../../components/ui/Entrance";
import { ListRow } from "../../components/ui/ListRow";
import { Screen } from "../../components/ui/Screen";
import { SectionTitle } from "../../components/ui/SectionTitle";
import { useServices } from "../../hooks/services-context";
import { useStorageNotice } from "../../hooks/use-notices";
import { useLearner, useSettings } from "../../hooks/use-record";
import { useSyncOnFocus } from "../../hooks/use-sync";
import { ExamRow } from "../exam/exam-row";
import type { ScreenProps } from "../navigation/routes";
import { AccountCard } from "./account-card";
import { ResetRow } from "./reset-row";
import { StatusCard } from "./status-card";

export default function Settings({ navigation }: ScreenProps<"Settings">): ReactElement {
  const { record } = useServices();
  const settings = useSettings();
  const { gradeLevel } = useLearner();
  const storageNotice = useStorageNotice();
  useSyncOnFocus();

  return (
    <Screen header={<DetailHeader title="Settings" />}>
      {storageNotice && <Banner tone="warning" {...storageNotice} />}
      <Entrance>
        <AccountCard onSignedOut={() => navigation.popToTop()} />
      </Entrance>
      <Entrance order={1}>
        <StatusCard />
      </Entrance>

      <SectionTitle>Practice</SectionTitle>
      <PracticeSettings
        settings={settings}
        gradeLevel={gradeLevel}
        onSettingsChange={(changes) => void record.updateSettings(changes)}
        onGradeChange={(value) => void record.updateLearner({ gradeLevel: value })}
      />
      <Card flush>
        <ExamRow />
        <ListRow
          divider
          icon="compass"
          title="Retake placement test"
          subtitle="It never lowers your progress"
          onPress={() => navigation.navigate("Placement")}
        />
      </Card>

      <SectionTitle>Your data</SectionTitle>
      <Card flush>
        <ResetRow />
        <ListRow
          divider
          icon="trash-2"
          tone="danger"
          title="Delete account"
          subtitle="Remove everything, here and online"
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </Card>

      <SectionTitle>About</SectionTitle>
      <Card flush>
        <ListRow
          icon="shield"
          tone="neutral"
          title="Privacy"
          onPress={() => navigation.navigate("Privacy")}
        />
        <ListRow
          divider
          icon="file-text"
          tone="neutral"
          title="Terms"
          onPress={() => navigation.navigate("Terms")}
        />
      </Card>
    </Screen>
  );
}
