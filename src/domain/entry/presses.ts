import { readPhrase } from "../algebra/syntax/phrases";
import { isSingleValue, type Atom } from "../typeset/notation";
import { readNotation } from "../typeset/read";
import { applyCommand, EMPTY_ENTRY, textOf } from "./editor";
import { skillKeypad } from "./keypads";
import type { Key } from "./keys";
import { writeRow } from "./write";

const KEY_IDS = new Map([
  ["<=", "≤"],
  [">=", "≥"],
  ["!=", "≠"],
  [", ", ","],
  ["no solution", "None"],
  ["all real numbers", "All"],
  ["infinitely many solutions", "All"],
  ["undefined", "Undefined"],
]);

function keyIds({ kind, text, slots }: Atom): string[] {
  if (text === " ") return [];
  if (slots.length === 0) return [KEY_IDS.get(readPhrase(text) ?? text) ?? text];
  // Stepping out and back in makes a slot keep a whole expression, with no need of brackets.
  const stepIn = kind === "fraction" || slots.every(isSingleValue) ? [] : ["right", "left"];
  return [text, ...stepIn, ...slots.flatMap((slot) => [...slot.flatMap(keyIds), "right"])];
}

export function textAfter(presses: readonly Key[]): string {
  return textOf(
    presses.reduce(
      (entry, { command }) => (command.kind === "page" ? entry : applyCommand(entry, command)),
      EMPTY_ENTRY,
    ),
  );
}

/** Presses that enter `answer` on a skill's keypad, or undefined if it lacks the keys. */
export function pressesFor(answer: string, extraKeys: readonly string[]): Key[] | undefined {
  const keys = skillKeypad(extraKeys).flatMap((row) => row.map(({ key }) => key));
  const row = readNotation(answer.replace(/\*/g, "×"));
  const ids = row.flatMap(keyIds);
  while (ids[ids.length - 1] === "right") ids.pop();

  const presses = ids.flatMap(
    (id) => keys.find((key) => (key.cap.kind === "word" ? key.cap.text : key.id) === id) ?? [],
  );
  const isEntered = readPhrase(answer) ? presses.length > 0 : textAfter(presses) === writeRow(row);
  return isEntered ? presses : undefined;
}
