import { valibotResolver } from "@hookform/resolvers/valibot";
import type { ReactElement } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { AccountScreen } from "../../components/settings/AccountScreen";
import { AgeCheckbox } from "../../components/settings/AgeCheckbox";
import { EmailField } from "../../components/settings/EmailField";
import { PasswordChecklist } from "../../components/settings/PasswordChecklist";
import { PasswordField } from "../../components/settings/PasswordField";
import { Banner } from "../../components/ui/Banner";
import { Button } from "../../components/ui/Button";
import { DetailHeader } from "../../components/ui/DetailHeader";
import { EmptyState } from "../../components/ui/EmptyState";
import { Screen } from "../../components/ui/Screen";
import { linkFormSchema } from "../../domain/models/credentials";
import { useAccountAction } from "../../hooks/settings/use-account-action";
import { useRecordField } from "../../hooks/use-record";
import type { ScreenProps } from "../navigation/routes";

export default function LinkAccount({ navigation }: ScreenProps<"LinkAccount">): ReactElement {
  const accountEmail = useRecordField("user")?.email;
  const { runAction, isBusy, error } = useAccountAction();
  const form = useForm({
    resolver: valibotResolver(linkFormSchema),
    defaultValues: { email: "", password: "", isAgeConfirmed: false },
  });
  const submitForm = form.handleSubmit((credentials) =>
    runAction((account) => account.link(credentials)),
  );

  if (accountEmail) {
    return (
      <Screen header={<DetailHeader title="Account" />}>
        <EmptyState
          solid
          icon="check"
          title="Your account is ready"
          message={`Sign in as ${accountEmail} on any device to find your progress there.`}
          action={{ label: "Done", onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  return (
    <AccountScreen
      title="Create an account"
      subtitle="Everything you have done comes with you."
      links={[
        { label: "Sign in instead", onPress: () => navigation.navigate("SignIn") },
        { label: "Privacy", onPress: () => navigation.navigate("Privacy") },
        { label: "Terms", onPress: () => navigation.navigate("Terms") },
      ]}
    >
      <FormProvider {...form}>
        <EmailField returnKey="next" onReturn={() => form.setFocus("password")} />
        <PasswordField autoComplete="new-password" />
        <PasswordChecklist />
        <AgeCheckbox />
      </FormProvider>
      {error ? <Banner tone="danger" message={error} /> : null}
      <Button label="Create account" busy={isBusy} onPress={submitForm} />
    </AccountScreen>
  );
}
