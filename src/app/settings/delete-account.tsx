import { valibotResolver } from "@hookform/resolvers/valibot";
import { useState, type ReactElement } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { Keyboard } from "react-native";
import Toast from "react-native-toast-message";
import { Intro } from "../../components/settings/Intro";
import { PasswordField } from "../../components/settings/PasswordField";
import { Banner } from "../../components/ui/Banner";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { DetailHeader } from "../../components/ui/DetailHeader";
import { Dialog } from "../../components/ui/Dialog";
import { Screen } from "../../components/ui/Screen";
import { passwordFormSchema } from "../../domain/models/credentials";
import { useAccountAction } from "../../hooks/settings/use-account-action";
import { useAllowances, useRecordField } from "../../hooks/use-record";
import type { ScreenProps } from "../navigation/routes";

export default function DeleteAccount({ navigation }: ScreenProps<"DeleteAccount">): ReactElement {
  const hasPassword = Boolean(useRecordField("user")?.email);
  const { tier } = useAllowances();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const { runAction, isBusy, error } = useAccountAction({
    "wrong-password": "That password isn't right. Nothing was deleted.",
  });
  const form = useForm({
    resolver: valibotResolver(passwordFormSchema),
    defaultValues: { password: "" },
  });

  const openDialog = (): void => {
    Keyboard.dismiss();
    setIsDialogVisible(true);
  };
  const submitForm = (): void =>
    void (hasPassword ? form.handleSubmit(openDialog)() : openDialog());
  const deleteAccount = async (): Promise<void> => {
    const isDeleted = await runAction((account) =>
      account.deleteAccount(form.getValues("password")),
    );
    setIsDialogVisible(false);
    if (!isDeleted) return;
    Toast.show({ type: "success", text1: "Account deleted" });
    navigation.popToTop();
  };

  return (
    <Screen header={<DetailHeader label="Account" title="Delete account" tone="danger" />}>
      <Intro
        icon="trash-2"
        tone="danger"
        title="This removes everything"
        message="Your answers, mastery, streak, tutor chats, reports and sign-in go, from this device and from our server. You need to be online."
      />
      {tier === "premium" && (
        <Banner
          tone="premium"
          message="Deleting your account doesn't stop Premium payments. Cancel the subscription in your app store first."
        />
      )}
      {hasPassword && (
        <Card>
          <FormProvider {...form}>
            <PasswordField autoComplete="current-password" onReturn={submitForm} />
          </FormProvider>
          <Button
            label="Forgot password?"
            variant="text"
            onPress={() => navigation.navigate("ForgotPassword")}
          />
        </Card>
      )}
      {error ? <Banner tone="danger" message={error} /> : null}
      <Button label="Delete my account" tone="danger" onPress={submitForm} />
      <Button label="Keep my account" variant="secondary" onPress={navigation.goBack} />
      <Dialog
        visible={isDialogVisible}
        title="Delete your account?"
        message="This can't be undone."
        confirm={{ label: "Delete for good", onPress: deleteAccount }}
        destructive
        busy={isBusy}
        onCancel={() => setIsDialogVisible(false)}
      />
    </Screen>
  );
}
