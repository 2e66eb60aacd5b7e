import type { Markup } from "../../typeset/markup";
import type { MistakeEntry } from "./entries/entry";
import { EXPRESSION_MISTAKES } from "./entries/expressions";
import { GRAPH_MISTAKES } from "./entries/graphs";
import { READING_MISTAKES } from "./entries/reading";
import { SOLVING_MISTAKES } from "./entries/solving";

const ENTRIES = {
  ...EXPRESSION_MISTAKES,
  ...SOLVING_MISTAKES,
  ...GRAPH_MISTAKES,
  ...READING_MISTAKES,
};

/** Attempts store these ids, so they are never renamed. */
export type MistakeId = keyof typeof ENTRIES;

export const MISTAKES: Readonly<Record<MistakeId, MistakeEntry>> = ENTRIES;

export function isMistakeId(id: string): id is MistakeId {
  return Object.keys(MISTAKES).includes(id);
}

/** What went wrong, then how to avoid it. */
export function explainMistake(id: MistakeId): Markup {
  return `${MISTAKES[id].cause} ${MISTAKES[id].advice}`;
}
