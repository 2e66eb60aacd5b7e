import type { MathNode } from "../syntax/nodes";
import { expressionsIn } from "../syntax/traverse";
import { listCandidates, listFormulaCandidates, listRepairs } from "./candidates";
import type { MistakeId } from "./catalog";
import { createMatcher } from "./match";
import type { Candidate } from "./rules/rule";

/** Candidates grow with the square of a line's size, so these limits bound the search time. */
export const MAX_LINE_NODES = 60;
const MAX_TOTAL_NODES = 240;

export interface DiagnosisInput {
  readonly written: MathNode;
  /** Correct lines that the mistake may have been made on, most likely first. Read lazily. */
  readonly sources: Iterable<MathNode>;
  /** Faulty results that follow from the problem's data instead of from a line. */
  readonly problemCandidates?: readonly Candidate[];
}

function findFactoringMistakes(source: MathNode, written: MathNode): Candidate[] {
  const repairs = listRepairs(written);
  if (repairs.length === 0) return [];
  const matchSource = createMatcher(source);
  return repairs
    .filter(({ result }) => matchSource(result))
    .map(({ id }) => ({ id, result: written }));
}

function* generateCandidates(input: DiagnosisInput): Generator<Candidate> {
  const { written, sources, problemCandidates = [] } = input;
  yield* problemCandidates;
  const searched: MathNode[] = [];
  let nodeCount = 0;
  for (const source of sources) {
    const size = expressionsIn(source).length;
    if (size > MAX_LINE_NODES) continue;
    nodeCount += size;
    if (nodeCount > MAX_TOTAL_NODES) break;
    yield* listCandidates(source, written);
    if (searched.length === 0) yield* findFactoringMistakes(source, written);
    searched.push(source);
  }
  // Last, because negated roots more often come from reading factors than from the formula.
  for (const source of searched) yield* listFormulaCandidates(source, written);
}

/**
 * Names the mistake whose faulty rule reproduces `written`. A match side by side wins over one that
 * needs further correct moves; otherwise the earlier source and the earlier rule win.
 */
export function diagnoseLine(input: DiagnosisInput): MistakeId | undefined {
  if (expressionsIn(input.written).length > MAX_LINE_NODES) return undefined;
  const match = createMatcher(input.written);
  let fallbackId: MistakeId | undefined;
  for (const { id, result } of generateCandidates(input)) {
    const strength = match(result);
    if (strength === "sides") return id;
    if (strength) fallbackId ??= id;
  }
  return fallbackId;
}
