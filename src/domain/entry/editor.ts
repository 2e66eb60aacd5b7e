import { LIMITS } from "../algebra/limits";
import { convertLatex } from "../algebra/reading/latex";
import { readPhrase } from "../algebra/syntax/phrases";
import { getStructureDepth, spell, type Row } from "../typeset/notation";
import { readNotation } from "../typeset/read";
import { rolesOf } from "../typeset/roles";
import { buildStructures } from "../typeset/structure";
import { readSymbols } from "../typeset/symbols";
import {
  cursorAt,
  cursorAtStop,
  deleteBack,
  moveLeft,
  moveRight,
  wholeRow,
  type Cursor,
} from "./cursor";
import { writeRow } from "./write";

/**
 * Keys pressed one after another are read together as plain text, so the + of x^2+3 leaves the
 * exponent by itself. A slot that the learner has moved into keeps whatever is typed there.
 */
export interface Entry {
  readonly cursor: Cursor;
  /** The keys typed since the cursor was last moved, and where it stood then. */
  readonly run?: Run;
  /** The member of `LIMITS` for which the last command was rejected. */
  readonly exceededLimit?: "characters" | "nesting";
}

interface Run {
  readonly from: Cursor;
  readonly keys: readonly string[];
}

export type Command =
  | { readonly kind: "type" | "paste" | "replace"; readonly text: string }
  | { readonly kind: "fraction" | "left" | "right" | "start" | "end" | "delete" | "deleteForward" }
  | { readonly kind: "place"; readonly stop: number };

export const EMPTY_ENTRY: Entry = { cursor: { before: [], after: [] } };

export function textOf({ cursor }: Entry): string {
  return writeRow(wholeRow(cursor));
}

function replay(run: Run): Entry {
  const text = run.keys.join("");
  const { row, openSlots } = buildStructures([...run.from.before, ...readSymbols(text)]);
  let cursor: Cursor = { ...run.from, before: row };
  for (let depth = 0; depth < openSlots && !text.endsWith(" "); depth += 1)
    cursor = moveLeft(cursor);
  return { cursor, run: run.keys.length > 0 ? run : undefined };
}

/** An =, a comma, an "or" or a bracket that was opened outside has no place in a slot. */
function belongsOutside(slot: Row, text: string): boolean {
  const { roles, partners } = rolesOf([...slot, ...readSymbols(text)]);
  const role = roles[slot.length];
  if (role === "close") return !partners.has(slot.length);
  return role === "relation" || role === "comma" || role === "joiner";
}

/** Whether `entry` is a finished answer in words, such as "no solution". Input replaces it. */
function isPhrase({ cursor, run }: Entry): boolean {
  return !run && readPhrase(spell(wholeRow(cursor))) !== undefined;
}

function typeText(entry: Entry, text: string): Entry {
  const { cursor, run = { from: cursor, keys: [] } } = entry;
  const previous = cursor.before[cursor.before.length - 1];
  if (isPhrase(entry)) return typeText(EMPTY_ENTRY, text);
  if (text === "^" && !previous) return entry;
  if (text === "^" && !entry.run && previous?.kind === "exponent")
    return { cursor: moveLeft(cursor) };
  if (run.from.inside && cursor.after.length === 0 && belongsOutside(cursor.before, text)) {
    return typeText({ cursor: moveRight(cursor) }, text);
  }
  return replay({ ...run, keys: [...run.keys, text] });
}

/** The term before the cursor becomes the numerator. With none there, the numerator comes first. */
function startFraction(entry: Entry): Entry {
  const typed = typeText(entry, "/");
  const lacksNumerator = typed.cursor.inside?.structure.slots[0]?.length === 0;
  return lacksNumerator ? { cursor: moveLeft(typed.cursor) } : typed;
}

function pasteText(entry: Entry, text: string): Entry {
  const { cursor } = isPhrase(entry) ? EMPTY_ENTRY : entry;
  return { cursor: { ...cursor, before: [...cursor.before, ...readNotation(convertLatex(text))] } };
}

function executeCommand(entry: Entry, command: Command): Entry {
  const { cursor, run } = entry;
  switch (command.kind) {
    case "type": {
      const maySpellPlusMinus = run?.keys[run.keys.length - 1] === "+";
      const isFraction = command.text === "/" && !maySpellPlusMinus;
      return isFraction ? startFraction(entry) : typeText(entry, command.text);
    }
    case "fraction":
      return startFraction(entry);
    case "paste":
      return pasteText(entry, command.text);
    case "replace":
      return { cursor: cursorAt("end", readNotation(command.text)) };
    case "left":
      return { cursor: moveLeft(cursor) };
    case "right":
      return { cursor: moveRight(cursor) };
    case "start":
    case "end":
      return { cursor: cursorAt(command.kind, wholeRow(cursor)) };
    case "place":
      return { cursor: cursorAtStop(wholeRow(cursor), command.stop) };
    case "delete":
      return run ? replay({ ...run, keys: run.keys.slice(0, -1) }) : { cursor: deleteBack(cursor) };
    case "deleteForward":
      return cursor.after.length > 0 ? { cursor: deleteBack(moveRight(cursor)) } : entry;
  }
}

function findExceededLimit(entry: Entry): Entry["exceededLimit"] {
  if (getStructureDepth(wholeRow(entry.cursor)) > LIMITS.nesting) return "nesting";
  return textOf(entry).length > LIMITS.characters ? "characters" : undefined;
}

/** The entry after `command`. A command that would exceed a limit changes only `exceededLimit`. */
export function applyCommand(entry: Entry, command: Command): Entry {
  if ("text" in command && command.text.length > LIMITS.characters) {
    return { ...entry, exceededLimit: "characters" };
  }
  const edited = executeCommand(entry, command);
  const isInsertion = "text" in command || command.kind === "fraction";
  const exceededLimit = isInsertion ? findExceededLimit(edited) : undefined;
  return { ...(exceededLimit ? entry : edited), exceededLimit };
}
