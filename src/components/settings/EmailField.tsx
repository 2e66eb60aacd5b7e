import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { TextField } from "../ui/TextField";

interface Props {
  readonly returnKey: "next" | "send";
  readonly onReturn: () => void;
}

/** The `email` field of the form around it. */
export function EmailField({ returnKey, onReturn }: Props): ReactElement {
  const { field, fieldState } = useController<{ email: string }>({ name: "email" });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      label="Email"
      icon="mail"
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint={returnKey}
      submitBehavior={returnKey === "next" ? "submit" : "blurAndSubmit"}
      onSubmitEditing={onReturn}
    />
  );
}
