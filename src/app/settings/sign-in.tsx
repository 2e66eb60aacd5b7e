import { valibotResolver } from "@hookform/resolvers/valibot";
import { useState, type ReactElement } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { Keyboard } from "react-native";
import { EmailField } from "../../components/settings/EmailField";
import { Intro } from "../../components/settings/Intro";
import { PasswordField } from "../../components/settings/PasswordField";
import { Banner } from "../../components/ui/Banner";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { DetailHeader } from "../../components/ui/DetailHeader";
import { Dialog } from "../../components/ui/Dialog";
import { Screen } from "../../components/ui/Screen";
import { signInFormSchema } from "../../domain/models/credentials";
import { useAccountAction } from "../../hooks/settings/use-account-action";
import { useAllowances, useRecordField } from "../../hooks/use-record";
import type { ScreenProps } from "../navigation/routes";

export default function SignIn({ navigation }: ScreenProps<"SignIn">): ReactElement {
  const knownEmail = useRecordField("user")?.email;
  const hasProgress = useRecordField("fold").last !== null;
  const { tier } = useAllowances();
  const [asking, setAsking] = useState(false);
  const { run, busy, error } = useAccountAction();
  const form = useForm({
    resolver: valibotResolver(signInFormSchema),
    defaultValues: { email: knownEmail ?? "", password: "" },
  });

  const signIn = (keepGuestProgress: boolean): Promise<unknown> =>
    form.handleSubmit(async (credentials) => {
      setAsking(false);
      const signedIn = await run((account) => account.signIn(credentials, keepGuestProgress));
      if (signedIn && navigation.isFocused()) navigation.popToTop();
    })();
  const askFirst = form.handleSubmit(() => {
    Keyboard.dismiss();
    setAsking(true);
  });
  const submit = (): void => void (!knownEmail && hasProgress ? askFirst() : signIn(true));

  return (
    <Screen header={<DetailHeader label="Account" title="Sign in" />}>
      <Intro icon="log-in" title="Welcome back" message="Pick up where you left off." />
      {!knownEmail && tier === "premium" && (
        <Banner
          tone="premium"
          message="You bought Premium as a guest. After you sign in, use Restore purchases to move it to your account."
        />
      )}
      <Card>
        <FormProvider {...form}>
          <EmailField returnKey="next" onReturn={() => form.setFocus("password")} />
          <PasswordField autoComplete="current-password" onReturn={submit} />
        </FormProvider>
        {error ? <Banner tone="danger" message={error} /> : null}
        <Button label="Sign in" busy={busy} onPress={submit} />
        <Button
          label="Forgot password?"
          variant="text"
          onPress={() => navigation.navigate("ForgotPassword")}
        />
      </Card>
      <Dialog
        visible={asking}
        title="Add this device's progress?"
        message="A guest has answered questions here. If that was you, add the work to your account. Otherwise it is deleted. The guest's tutor chats are deleted either way."
        confirm={{ label: "Add to my account", onPress: () => void signIn(true) }}
        alternative={{ label: "Delete it and sign in", onPress: () => void signIn(false) }}
        onCancel={() => setAsking(false)}
      />
    </Screen>
  );
}
