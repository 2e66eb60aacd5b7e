import type { KeyboardEvent } from "react";
import type { Role } from "react-native";

function clickOnSpace(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== " ") return;
  event.preventDefault();
  event.currentTarget.click();
}

/** react-native-web activates only the button role on Space. */
export function getSpaceKeyProps(role: Role | undefined): object {
  return role === "radio" || role === "checkbox" || role === "switch"
    ? { onKeyDown: clickOnSpace }
    : {};
}
