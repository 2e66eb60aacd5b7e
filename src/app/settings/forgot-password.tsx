import { valibotResolver } from "@hookform/resolvers/valibot";
import { useState, type ReactElement } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { AccountScreen } from "../../components/settings/AccountScreen";
import { EmailField } from "../../components/settings/EmailField";
import { Banner } from "../../components/ui/Banner";
import { Button } from "../../components/ui/Button";
import { DetailHeader } from "../../components/ui/DetailHeader";
import { EmptyState } from "../../components/ui/EmptyState";
import { Screen } from "../../components/ui/Screen";
import { emailFormSchema } from "../../domain/models/credentials";
import { useAccountAction } from "../../hooks/settings/use-account-action";
import { useRecordField } from "../../hooks/use-record";
import type { ScreenProps } from "../navigation/routes";

export default function ForgotPassword({
  navigation,
}: ScreenProps<"ForgotPassword">): ReactElement {
  const accountEmail = useRecordField("user")?.email;
  const [recipient, setRecipient] = useState<string>();
  const { runAction, isBusy, error } = useAccountAction();
  const form = useForm({
    resolver: valibotResolver(emailFormSchema),
    defaultValues: { email: accountEmail ?? "" },
  });
  const submitForm = form.handleSubmit(async ({ email }) => {
    if (await runAction((account) => account.sendPasswordReset(email))) setRecipient(email);
  });

  if (recipient) {
    return (
      <Screen header={<DetailHeader title="Account" />}>
        <EmptyState
          solid
          icon="mail"
          title="Check your email"
          message={`If ${recipient} has an account, a link to choose a new password is on its way. Look in the spam folder too.`}
          action={{ label: "Done", onPress: navigation.goBack }}
        >
          <Button
            label="Use another address"
            variant="text"
            onPress={() => setRecipient(undefined)}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <AccountScreen title="Forgot password" subtitle="We'll email you a link to choose a new one.">
      <FormProvider {...form}>
        <EmailField returnKey="send" onReturn={() => void submitForm()} />
      </FormProvider>
      {error ? <Banner tone="danger" message={error} /> : null}
      <Button label="Send link" busy={isBusy} onPress={submitForm} />
    </AccountScreen>
  );
}
