import { useState, type ReactElement } from "react";
import { useController } from "react-hook-form";
import { IconButton } from "../ui/IconButton";
import { TextField } from "../ui/TextField";

interface Props {
  readonly autoComplete: "new-password" | "current-password";
  readonly onReturn?: () => void;
}

/** The `password` field of the form around it. */
export function PasswordField({ autoComplete, onReturn }: Props): ReactElement {
  const { field, fieldState } = useController<{ password: string }>({ name: "password" });
  const { ref, value, onChange, onBlur } = field;
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      ref={ref}
      label="Password"
      icon="lock"
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      secureTextEntry={!isVisible}
      autoComplete={autoComplete}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
      onSubmitEditing={onReturn}
      right={
        <IconButton
          icon={isVisible ? "eye-off" : "eye"}
          label={isVisible ? "Hide password" : "Show password"}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
