import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { CrisisCard } from "../../components/tutor/CrisisCard";
import { FailureNotice } from "../../components/tutor/FailureNotice";
import type { AskFailure } from "../../services/tutor.service";

interface Props {
  readonly failure: AskFailure;
  readonly onRetry: () => void;
}

export function AskFailureView({ failure, onRetry }: Props): ReactElement | null {
  const navigation = useNavigation();
  if (failure.reason === "crisis") return <CrisisCard />;
  // The composer shows the upgrade prompt whenever no asks are left.
  if (failure.reason === "daily-limit") return null;
  return (
    <FailureNotice
      decline={failure.reason === "declined" ? failure : undefined}
      onOpenLesson={(skillId) => navigation.navigate("Lesson", { skillId })}
      onRetry={onRetry}
    />
  );
}
