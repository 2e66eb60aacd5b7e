import { useState, type ReactElement } from "react";
import Toast from "react-native-toast-message";
import { Banner } from "../../components/ui/Banner";
import { Dialog } from "../../components/ui/Dialog";
import { ListRow } from "../../components/ui/ListRow";
import { useAccountAction } from "../../hooks/settings/use-account-action";

export function ResetRow(): ReactElement {
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const { runAction, isBusy, error, clearError } = useAccountAction();

  const closeDialog = (): void => {
    setIsDialogVisible(false);
    clearError();
  };
  const resetProgress = async (): Promise<void> => {
    if (!(await runAction((account) => account.resetProgress()))) return;
    closeDialog();
    Toast.show({ type: "success", text1: "Progress reset", text2: "You're back at Chapter 1." });
  };

  return (
    <>
      <ListRow
        icon="rotate-ccw"
        tone="warning"
        title="Reset progress"
        subtitle="Start the course again"
        onPress={() => setIsDialogVisible(true)}
      />
      <Dialog
        visible={isDialogVisible}
        title="Reset your progress?"
        message="This clears your mastery, answers, Smart Review and streak on every device, and can't be undone. Premium, tutor chats, past weekly reports and today's limits stay."
        confirm={{ label: "Reset progress", onPress: resetProgress }}
        destructive
        busy={isBusy}
        onCancel={closeDialog}
      >
        {error ? <Banner tone="danger" message={error} /> : null}
      </Dialog>
    </>
  );
}
