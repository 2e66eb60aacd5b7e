import { useState, type ReactElement } from "react";
import Toast from "react-native-toast-message";
import { Banner } from "../../components/ui/Banner";
import { Dialog } from "../../components/ui/Dialog";
import { ListRow } from "../../components/ui/ListRow";
import { useAccountAction } from "../../hooks/settings/use-account-action";

export function ResetRow(): ReactElement {
  const [asking, setAsking] = useState(false);
  const { run, busy, error, clearError } = useAccountAction();

  const close = (): void => {
    setAsking(false);
    clearError();
  };
  const reset = async (): Promise<void> => {
    if (!(await run((account) => account.resetProgress()))) return;
    close();
    Toast.show({ type: "success", text1: "Progress reset", text2: "You're back at Chapter 1." });
  };

  return (
    <>
      <ListRow
        divider
        icon="rotate-ccw"
        tone="warning"
        title="Reset progress"
        subtitle="Start the course again"
        onPress={() => setAsking(true)}
      />
      <Dialog
        visible={asking}
        title="Reset your progress?"
        message="This clears your mastery, answers, Smart Review and streak on every device, and can't be undone. Premium, tutor chats, past weekly reports and today's limits stay."
        confirm={{ label: "Reset progress", onPress: reset }}
        destructive
        busy={busy}
        onCancel={close}
      >
        {error ? <Banner tone="danger" message={error} /> : null}
      </Dialog>
    </>
  );
}
