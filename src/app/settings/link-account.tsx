import { valibotResolver } from "@hookform/resolvers/valibot";
import type { ReactElement } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { AgeCheckbox } from "../../components/settings/AgeCheckbox";
import { EmailField } from "../../components/settings/EmailField";
import { PasswordChecklist } from "../../components/settings/PasswordChecklist";
import { PasswordField } from "../../components/settings/PasswordField";
import { AppText } from "../../components/ui/AppText";
import { Banner } from "../../components/ui/Banner";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { DetailHeader } from "../../components/ui/DetailHeader";
import { EmptyState } from "../../components/ui/EmptyState";
import { Screen } from "../../components/ui/Screen";
import { linkFormSchema } from "../../domain/models/credentials";
import { useAccountAction } from "../../hooks/settings/use-account-action";
import { useRecordField } from "../../hooks/use-record";
import type { ScreenProps } from "../navigation/routes";

export default function LinkAccount({ navigation }: ScreenProps<"LinkAccount">): ReactElement {
  const linkedEmail = useRecordField("user")?.email;
  const { run, busy, error } = useAccountAction();
  const form = useForm({
    resolver: valibotResolver(linkFormSchema),
    defaultValues: { email: "", password: "", isAgeConfirmed: false },
  });
  const submit = form.handleSubmit((credentials) => run((account) => account.link(credentials)));
  const header = <DetailHeader label="Account" title="Create an account" />;

  if (linkedEmail) {
    return (
      <Screen header={header}>
        <EmptyState
          solid
          icon="check"
          title="Your account is ready"
          message={`Sign in as ${linkedEmail} on any device to find your progress there.`}
          action={{ label: "Done", onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <AppText color="muted" center>
        Everything you have done so far comes with you.
      </AppText>
      <Card>
        <FormProvider {...form}>
          <EmailField returnKey="next" onReturn={() => form.setFocus("password")} />
          <PasswordField autoComplete="new-password" />
          <PasswordChecklist />
          <AgeCheckbox />
        </FormProvider>
        {error ? <Banner tone="danger" message={error} /> : null}
        <Button label="Create account" busy={busy} onPress={submit} />
      </Card>
      <Button
        label="Sign in instead"
        variant="secondary"
        compact
        onPress={() => navigation.navigate("SignIn")}
      />
      <View style={styles.links}>
        <Button label="Privacy" variant="text" onPress={() => navigation.navigate("Privacy")} />
        <Button label="Terms" variant="text" onPress={() => navigation.navigate("Terms")} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
});
