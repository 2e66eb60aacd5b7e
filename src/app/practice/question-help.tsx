import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import Toast from "react-native-toast-message";
import { Help } from "../../components/practice/Help";
import { WorkSheet } from "../../components/practice/WorkSheet";
import { Dialog } from "../../components/ui/Dialog";
import type { Question } from "../../domain/models/course";
import { revealsSetup } from "../../domain/practice/problem-setup";
import type { SessionItem } from "../../domain/practice/session";
import type { AnswerStore } from "../../domain/practice/submission";
import { useOnline } from "../../hooks/use-online";
import { useRemaining } from "../../hooks/use-record";

interface Props {
  readonly question: Question;
  readonly item: SessionItem;
  readonly savedAnswer: AnswerStore;
  readonly onChange: (change: Partial<SessionItem>) => void;
}

export function QuestionHelp({ question, item, savedAnswer, onChange }: Props): ReactElement {
  const navigation = useNavigation();
  const online = useOnline();
  const { tutorAsks } = useRemaining();
  const [overlay, setOverlay] = useState<"no-asks" | "work">();
  const closeOverlay = (): void => setOverlay(undefined);

  // Opening the tutor costs credit, so it is not opened when it cannot answer.
  const askTutor = (): void => {
    if (!item.tutorOpened && !online) {
      Toast.show({
        type: "info",
        text1: "The tutor needs a connection",
        text2: "Hints and steps still work.",
      });
    } else if (!item.tutorOpened && tutorAsks === 0) {
      setOverlay("no-asks");
    } else {
      onChange({ tutorOpened: true });
      navigation.navigate("Tutor", {
        questionId: question.id,
        answer: savedAnswer.read(question.id),
        work: item.workLines.join("\n"),
      });
    }
  };

  const openWorkSheet = (): void => {
    if (revealsSetup(question)) onChange({ workCountsAsHint: true });
    setOverlay("work");
  };

  const openPaywall = (): void => {
    closeOverlay();
    navigation.navigate("Paywall");
  };

  return (
    <>
      <Help
        question={question}
        item={item}
        onChange={onChange}
        onAskTutor={askTutor}
        onWorkItOut={question.problem ? openWorkSheet : undefined}
      />
      {question.problem && (
        <WorkSheet
          visible={overlay === "work"}
          problem={question.problem}
          lines={item.workLines}
          onChange={onChange}
          onClose={closeOverlay}
        />
      )}
      <Dialog
        visible={overlay === "no-asks"}
        title="No tutor asks left today"
        message="More arrive at midnight, and Premium has no limit. Hints and steps still work."
        confirm={{ label: "Get Premium", onPress: openPaywall }}
        cancelLabel="Not now"
        onCancel={closeOverlay}
      />
    </>
  );
}
