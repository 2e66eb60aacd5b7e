import { useEffect, useRef, useState, type RefObject } from "react";
import { Keyboard, type TextInput } from "react-native";
import type { Action } from "../ui/Button";
import type { IconName } from "../ui/Icon";

interface KeypadSwitch {
  /** The input has to set `showSoftInputOnFocus` to the opposite. */
  readonly isKeypadShown: boolean;
  readonly hideKeypad: () => void;
  /** For the `IconButton` that switches. */
  readonly buttonProps: Action & { readonly icon: IconName };
}

/** Switches the text input at `inputRef` between the math keypad and the soft keyboard. */
export function useKeypadSwitch(
  inputRef: RefObject<TextInput | null>,
  initialMode: "keypad" | "keyboard",
): KeypadSwitch {
  const [isKeypadShown, setIsKeypadShown] = useState(initialMode === "keypad");
  const isFocusPending = useRef(false);

  // `showSoftInputOnFocus` only takes effect on focus, so a switch blurs the input and refocuses it.
  const switchMode = (): void => {
    Keyboard.dismiss();
    isFocusPending.current = true;
    setIsKeypadShown(!isKeypadShown);
  };

  useEffect(() => {
    if (isFocusPending.current) inputRef.current?.focus();
    isFocusPending.current = false;
  }, [inputRef, isKeypadShown]);

  return {
    isKeypadShown,
    hideKeypad: () => setIsKeypadShown(false),
    buttonProps: isKeypadShown
      ? { icon: "type", label: "Show keyboard", onPress: switchMode }
      : { icon: "grid", label: "Show math keypad", onPress: switchMode },
  };
}
