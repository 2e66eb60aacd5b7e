import { valibotResolver } from "@hookform/resolvers/valibot";
import { useState, type ReactElement } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { Keyboard } from "react-native";
import { AccountScreen } from "../../components/settings/AccountScreen";
import { EmailField } from "../../components/settings/EmailField";
import { PasswordField } from "../../components/settings/PasswordField";
import { Banner } from "../../components/ui/Banner";
import { Button } from "../../components/ui/Button";
import { Dialog } from "../../components/ui/Dialog";
import { signInFormSchema } from "../../domain/models/credentials";
import { useAccountAction } from "../../hooks/settings/use-account-action";
import { useAllowances, useRecordField } from "../../hooks/use-record";
import type { ScreenProps } from "../navigation/routes";

export default function SignIn({ navigation }: ScreenProps<"SignIn">): ReactElement {
  const accountEmail = useRecordField("user")?.email;
  const hasGuestProgress = useRecordField("fold").last !== null && !accountEmail;
  const { tier } = useAllowances();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const { runAction, isBusy, error } = useAccountAction();
  const form = useForm({
    resolver: valibotResolver(signInFormSchema),
    defaultValues: { email: accountEmail ?? "", password: "" },
  });

  const signIn = (keepGuestProgress: boolean): Promise<unknown> =>
    form.handleSubmit(async (credentials) => {
      setIsDialogVisible(false);
      const isSignedIn = await runAction((account) =>
        account.signIn(credentials, keepGuestProgress),
      );
      if (isSignedIn && navigation.isFocused()) navigation.popToTop();
    })();
  const openDialog = form.handleSubmit(() => {
    Keyboard.dismiss();
    setIsDialogVisible(true);
  });
  const submitForm = (): void => void (hasGuestProgress ? openDialog() : signIn(true));

  return (
    <AccountScreen
      title="Welcome back"
      subtitle="Sign in to pick up where you left off."
      links={[{ label: "Forgot password?", onPress: () => navigation.navigate("ForgotPassword") }]}
    >
      {!accountEmail && tier === "premium" && (
        <Banner
          tone="premium"
          message="You bought Premium as a guest. After you sign in, use Restore purchases to move it to your account."
        />
      )}
      <FormProvider {...form}>
        <EmailField returnKey="next" onReturn={() => form.setFocus("password")} />
        <PasswordField autoComplete="current-password" onReturn={submitForm} />
      </FormProvider>
      {error ? <Banner tone="danger" message={error} /> : null}
      <Button label="Sign in" busy={isBusy} onPress={submitForm} />
      <Dialog
        visible={isDialogVisible}
        title="Add this device's progress?"
        message="A guest has answered questions here. If that was you, add the work to your account. Otherwise it is deleted. The guest's tutor chats are deleted either way."
        confirm={{ label: "Add to my account", onPress: () => void signIn(true) }}
        alternative={{ label: "Delete it and sign in", onPress: () => void signIn(false) }}
        onCancel={() => setIsDialogVisible(false)}
      />
    </AccountScreen>
  );
}
