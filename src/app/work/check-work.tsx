import { useState, type ReactElement } from "react";
import { DetailHeader } from "../../components/ui/DetailHeader";
import { Dialog } from "../../components/ui/Dialog";
import { IconButton } from "../../components/ui/IconButton";
import { Screen } from "../../components/ui/Screen";
import { ProblemForm } from "../../components/work/ProblemForm";
import { WorkPanel } from "../../components/work/WorkPanel";
import { useWorkDraft } from "../../hooks/work/use-work-draft";
import { WorkActions } from "./work-actions";

const TITLE = "Check my work";

export default function CheckWork(): ReactElement {
  const { draft, updateDraft, clearDraft } = useWorkDraft();
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  if (!draft) return <Screen header={<DetailHeader title={TITLE} />} />;
  const { problem, isProblemSubmitted, lines, entryText } = draft;

  if (!isProblemSubmitted) {
    return (
      <ProblemForm
        header={<DetailHeader title={TITLE} />}
        text={problem}
        onChangeText={(text) => updateDraft({ problem: text })}
        onSubmit={(text, pastedLines) =>
          updateDraft({
            problem: text,
            isProblemSubmitted: true,
            lines: [...lines, ...pastedLines],
          })
        }
      />
    );
  }

  const startNextProblem = (): void => {
    setIsConfirmingClear(false);
    clearDraft();
  };
  const hasWork = lines.length > 0 || entryText !== "";
  const newProblemButton = (
    <IconButton
      icon="file-plus"
      label="New problem"
      variant="header"
      onPress={hasWork ? () => setIsConfirmingClear(true) : startNextProblem}
    />
  );

  return (
    <Screen scroll={false} header={<DetailHeader title={TITLE} right={newProblemButton} />}>
      <WorkPanel
        problem={problem}
        lines={lines}
        onLinesChange={(nextLines) => updateDraft({ lines: nextLines })}
        initialEntryText={entryText}
        onEntryTextChange={(text) => updateDraft({ entryText: text })}
        onEditProblem={() => updateDraft({ isProblemSubmitted: false })}
        renderActions={(report) => (
          <WorkActions
            report={report}
            texts={[problem, ...lines]}
            onNextProblem={startNextProblem}
          />
        )}
      />
      <Dialog
        visible={isConfirmingClear}
        title="Start a new problem?"
        message="This clears the problem and the lines you have entered."
        confirm={{ label: "Clear and start", onPress: startNextProblem }}
        cancelLabel="Keep working"
        destructive
        onCancel={() => setIsConfirmingClear(false)}
      />
    </Screen>
  );
}
