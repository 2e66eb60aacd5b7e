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
  const unsaved = useRecordField("pendingCount") + useRecordField("rejectedCount");
  const [asking, setAsking] = useState(false);
  const { run, busy, error } = useAccountAction();
  const signOut = async (): Promise<void> => {
    if (await run((account) => account.signOut())) onSignedOut();
  };
  return (
    <>
      <Button label="Sign out" variant="secondary" compact onPress={() => setAsking(true)} />
      <Dialog
        visible={asking}
        title="Sign out?"
        message={
          unsaved > 0
            ? `You have ${formatCount(unsaved, "answer")} not yet saved online. That work stays hidden on this device until you sign in here again.`
            : "Your progress stays in your account, and leaves this device."
        }
        confirm={{ label: "Sign out", onPress: signOut }}
        busy={busy}
        onCancel={() => setAsking(false)}
      >
        {error ? <Banner tone="danger" message={error} /> : null}
      </Dialog>
    </>
  );
}

export function AccountCard({ onSignedOut }: Props): ReactElement {
  const navigation = useNavigation();
  const email = useRecordField("user")?.email;
  const lapsed = useObservable(useServices().sync.activity) === "signed-out";
  const signIn = (): void => navigation.navigate("SignIn");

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
        <Button label="Sign in" variant="secondary" compact onPress={signIn} />
      </Card>
    );
  }
  return (
    <Card>
      <Intro
        icon={lapsed ? "user-x" : "user-check"}
        tone={lapsed ? "warning" : "accent"}
        title={email}
        message={
          lapsed
            ? "Your sign-in has run out. The password may have changed, or the account was deleted."
            : "Sign in with this email on any device to find your progress there."
        }
      />
      {lapsed && <Button label="Sign in again" onPress={signIn} />}
      <SignOutButton onSignedOut={onSignedOut} />
    </Card>
  );
}
