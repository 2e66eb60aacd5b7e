import type { MathNode } from "../syntax/nodes";
import { expressionsIn, someNode } from "../syntax/traverse";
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
  readonly sources?: Iterable<MathNode>;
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

/** Yields the candidates in groups of falling likelihood, one group per source. */
function* generateCandidateGroups(input: DiagnosisInput): Generator<readonly Candidate[]> {
  const { written, sources = [], problemCandidates = [] } = input;
  yield problemCandidates;
  const showsFormula = someNode(written, ({ kind }) => kind === "plusMinus" || kind === "root");
  const searched: MathNode[] = [];
  let nodeCount = 0;
  for (const source of sources) {
    const size = expressionsIn(source).length;
    if (size > MAX_LINE_NODES) continue;
    nodeCount += size;
    if (nodeCount > MAX_TOTAL_NODES) break;
    yield [
      ...listCandidates(source, written),
      ...(searched.length === 0 ? findFactoringMistakes(source, written) : []),
      ...(showsFormula ? listFormulaCandidates(source, written) : []),
    ];
    searched.push(source);
  }
  // Last, because nothing in `written` shows that the formula was used.
  if (!showsFormula) yield searched.flatMap((source) => listFormulaCandidates(source, written));
}

/**
 * Names the mistake whose faulty rule reproduces `written`. The earliest source wins; within it, a
 * match side by side wins over one that needs further correct moves.
 */
export function diagnoseLine(input: DiagnosisInput): MistakeId | undefined {
  if (expressionsIn(input.written).length > MAX_LINE_NODES) return undefined;
  const match = createMatcher(input.written);
  for (const candidates of generateCandidateGroups(input)) {
    let fallbackId: MistakeId | undefined;
    for (const { id, result } of candidates) {
      const strength = match(result);
      if (strength === "sides") return id;
      if (strength) fallbackId ??= id;
    }
    if (fallbackId) return fallbackId;
  }
  return undefined;
}
