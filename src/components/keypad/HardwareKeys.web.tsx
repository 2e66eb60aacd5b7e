import {
  useEffect,
  useImperativeHandle,
  useRef,
  type CSSProperties,
  type KeyboardEvent,
  type ReactElement,
  type SyntheticEvent,
} from "react";
import { LIMITS } from "../../domain/algebra/limits";
import type { Command } from "../../domain/entry/editor";
import type { HardwareKeysProps } from "./HardwareKeys";

export const KEEPS_FOCUS = { onMouseDown: (event: SyntheticEvent): void => event.preventDefault() };

const CLEAR: Command = { kind: "replace", text: "" };

const COMMANDS: Readonly<Record<string, Command>> = {
  ArrowLeft: { kind: "left" },
  ArrowRight: { kind: "right" },
  Home: { kind: "start" },
  End: { kind: "end" },
  Backspace: { kind: "delete" },
  Delete: { kind: "deleteForward" },
};

function isAllSelected({ selectionStart, selectionEnd, value }: HTMLInputElement): boolean {
  return value !== "" && selectionStart === 0 && selectionEnd === value.length;
}

/** An invisible input over the field. It holds the entry's text, and the editor makes each change. */
export function HardwareKeys({
  ref,
  label,
  text,
  speech,
  autoFocus,
  disabled,
  onText,
  onCommand,
  onSubmit,
  onFocusChange,
}: HardwareKeysProps): ReactElement {
  const input = useRef<HTMLInputElement>(null);
  useImperativeHandle(ref, () => ({ focus: () => input.current?.focus() }));

  useEffect(() => {
    if (!autoFocus || disabled) return;
    const focus = (): void => input.current?.focus({ preventScroll: true });
    // Typing goes on in the field after a button, such as Hint, has taken the focus.
    const resume = ({ key, ctrlKey, metaKey }: globalThis.KeyboardEvent): void => {
      const isTaken = document.activeElement?.closest("input, textarea, [aria-modal]");
      if (/^\S$/.test(key) && !ctrlKey && !metaKey && !isTaken) focus();
    };
    focus();
    document.addEventListener("keydown", resume, true);
    return () => document.removeEventListener("keydown", resume, true);
  }, [autoFocus, disabled]);

  const handleText = (event: SyntheticEvent<HTMLInputElement>, characters: string): void => {
    event.preventDefault();
    // Text that the editor will reject must not cost the selected entry.
    const fitsLimit = characters.length <= LIMITS.characters;
    if (fitsLimit && isAllSelected(event.currentTarget)) onCommand(CLEAR);
    onText(characters);
  };

  const handleKeyDown = (event: KeyboardEvent<HTMLInputElement>): void => {
    const { key, altKey, repeat, currentTarget } = event;
    const command = COMMANDS[key];
    if (altKey || (!command && key !== "Enter")) return;
    event.preventDefault();
    const deletes = key === "Backspace" || key === "Delete";
    if (command) onCommand(deletes && isAllSelected(currentTarget) ? CLEAR : command);
    else if (!repeat) onSubmit();
    currentTarget.setSelectionRange(text.length, text.length);
  };

  useEffect(() => {
    if (input.current) input.current.value = text;
  }, [text]);

  return (
    <input
      ref={input}
      aria-label={label}
      aria-description={speech}
      inputMode="none"
      autoComplete="off"
      spellCheck={false}
      disabled={disabled}
      onKeyDown={handleKeyDown}
      onBeforeInput={(event) => handleText(event, event.data)}
      onPaste={(event) => handleText(event, event.clipboardData.getData("text"))}
      // Every edit but Cut is intercepted above.
      onInput={({ currentTarget }) => currentTarget.value === "" && onCommand(CLEAR)}
      onFocus={() => onFocusChange(true)}
      onBlur={() => onFocusChange(false)}
      style={INVISIBLE}
    />
  );
}

const INVISIBLE: CSSProperties = {
  position: "absolute",
  inset: 0,
  width: "100%",
  boxSizing: "border-box",
  opacity: 0,
  pointerEvents: "none",
  // Safari zooms in on any smaller input.
  fontSize: 16,
};
