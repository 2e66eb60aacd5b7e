import type { Expr, MathNode } from "../syntax/nodes";
import { expressionsIn, someNode, termsOf } from "../syntax/traverse";
import { listCandidates, listFormulaCandidates, listRepairs } from "./candidates";
import type { MistakeId } from "./catalog";
import { createMatcher } from "./match";
import type { Candidate } from "./rules/rule";

/** Candidates grow with the square of a line's size, so these limits bound the search time. */
const MAX_LINE_NODES = 50;
const MAX_SUM_TERMS = 9;
const MAX_TOTAL_NODES = 110;

export function isSearchable(line: MathNode): boolean {
  const nodes = expressionsIn(line);
  return (
    nodes.length <= MAX_LINE_NODES && nodes.every((node) => termsOf(node).length <= MAX_SUM_TERMS)
  );
}

interface DiagnosisInput {
  readonly written: MathNode;
  /** Correct lines that the mistake may have been made on, most likely first. Read lazily. */
  readonly sources?: Iterable<MathNode>;
  /** Faulty results that follow from the problem's data instead of from a line. */
  readonly problemCandidates?: readonly Candidate[];
  /** Set when `written` has the correct solutions, which every harmless change would reproduce. */
  readonly requiresSameSides?: boolean;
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
  const visited = new Set<Expr>();
  let nodeCount = 0;
  for (const source of sources) {
    if (!isSearchable(source)) continue;
    nodeCount += expressionsIn(source).length;
    if (nodeCount > MAX_TOTAL_NODES) break;
    yield [
      ...listCandidates(source, written, visited),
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
  if (!isSearchable(input.written)) return undefined;
  const match = createMatcher(input.written);
  for (const candidates of generateCandidateGroups(input)) {
    let fallbackId: MistakeId | undefined;
    for (const { id, result } of candidates) {
      const strength = match(result);
      if (strength === "sides") return id;
      if (strength && !input.requiresSameSides) fallbackId ??= id;
    }
    if (fallbackId) return fallbackId;
  }
  return undefined;
}
