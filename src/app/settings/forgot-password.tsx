import { valibotResolver } from "@hookform/resolvers/valibot";
import { useState, type ReactElement } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { EmailField } from "../../components/settings/EmailField";
import { Intro } from "../../components/settings/Intro";
import { Banner } from "../../components/ui/Banner";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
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
  const knownEmail = useRecordField("user")?.email;
  const [sentTo, setSentTo] = useState<string>();
  const { run, busy, error } = useAccountAction();
  const form = useForm({
    resolver: valibotResolver(emailFormSchema),
    defaultValues: { email: knownEmail ?? "" },
  });
  const submit = form.handleSubmit(async ({ email }) => {
    if (await run((account) => account.sendPasswordReset(email))) setSentTo(email);
  });
  const header = <DetailHeader label="Account" title="Forgot password" />;

  if (sentTo) {
    return (
      <Screen header={header}>
        <EmptyState
          solid
          icon="mail"
          title="Check your email"
          message={`If ${sentTo} has an account, a link to choose a new password is on its way. Look in the spam folder too.`}
          action={{ label: "Done", onPress: navigation.goBack }}
        >
          <Button label="Use another address" variant="text" onPress={() => setSentTo(undefined)} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <Intro
        icon="key"
        title="Get a new password"
        message="We'll email you a link to choose one."
      />
      <Card>
        <FormProvider {...form}>
          <EmailField returnKey="send" onReturn={() => void submit()} />
        </FormProvider>
        {error ? <Banner tone="danger" message={error} /> : null}
        <Button label="Send link" busy={busy} onPress={submit} />
      </Card>
    </Screen>
  );
}
