import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { DetailHeader } from "../../components/ui/DetailHeader";
import { IconButton } from "../../components/ui/IconButton";
import { useAllowances, useRemaining } from "../../hooks/use-record";

export function TutorHeader(): ReactElement {
  const navigation = useNavigation();
  const { tutorAsks } = useRemaining();
  const { tutorAsksPerDay } = useAllowances();
  return (
    <DetailHeader
      title="Tutor"
      label={
        Number.isFinite(tutorAsksPerDay)
          ? `${tutorAsks} of ${tutorAsksPerDay} asks left`
          : "Unlimited asks"
      }
      right={
        <IconButton
          icon="clock"
          label="Past help"
          variant="header"
          onPress={() => navigation.navigate("TutorHistory")}
        />
      }
    />
  );
}
