import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { Intro } from "../../components/settings/Intro";
import { Banner } from "../../components/ui/Banner";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { Dialog } from "../../components/ui/Dialog";
import { formatCount } from "../../domain/words";
import { useServices } from "../../hooks/services-context";
import { useAccountAction } from "../../hooks/settings/use-account-action";
import { useObservable } from "../../hooks/use-observable";
import { useRecordField } from "../../hooks/use-record";

interface Props {
  readonly onSignedOut: () => void;
}

function SignOutButton({ onSignedOut }: Props): ReactElement {
  const unsavedCount = useRecordField("pendingCount") + useRecordField("rejectedCount");
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const { runAction, isBusy, error } = useAccountAction();
  const signOut = async (): Promise<void> => {
    if (await runAction((account) => account.signOut())) onSignedOut();
  };
  return (
    <>
      <Button
        label="Sign out"
        variant="secondary"
        compact
        onPress={() => setIsDialogVisible(true)}
      />
      <Dialog
        visible={isDialogVisible}
        title="Sign out?"
        message={
          unsavedCount > 0
            ? `You have ${formatCount(unsavedCount, "answer")} not yet saved online. That work stays hidden on this device until you sign in here again.`
            : "Your progress stays in your account, and leaves this device."
        }
        confirm={{ label: "Sign out", onPress: signOut }}
        busy={isBusy}
        onCancel={() => setIsDialogVisible(false)}
      >
        {error ? <Banner tone="danger" message={error} /> : null}
      </Dialog>
    </>
  );
}

export function AccountCard({ onSignedOut }: Props): ReactElement {
  const navigation = useNavigation();
  const email = useRecordField("user")?.email;
  const isSessionExpired = useObservable(useServices().sync.activity) === "signed-out";
  const openSignIn = (): void => navigation.navigate("SignIn");

  if (!email) {
    return (
      <Card>
        <Intro
          icon="user"
          title="You're a guest"
          message="With an account, your progress follows you to a new phone."
        />
        <Button
          label="Save progress to an account"
          onPress={() => navigation.navigate("LinkAccount")}
        />
        <Button label="Sign in" variant="secondary" compact onPress={openSignIn} />
      </Card>
    );
  }
  return (
    <Card>
      <Intro
        icon={isSessionExpired ? "user-x" : "user-check"}
        tone={isSessionExpired ? "warning" : "accent"}
        title={email}
        message={
          isSessionExpired
            ? "Your sign-in has run out. The password may have changed, or the account was deleted."
            : "Sign in with this email on any device to find your progress there."
        }
      />
      {isSessionExpired && <Button label="Sign in again" onPress={openSignIn} />}
      <SignOutButton onSignedOut={onSignedOut} />
    </Card>
  );
}
