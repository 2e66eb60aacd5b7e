import { rationalOf } from "../../exact/value";
import type { Problem, SequenceQuestion } from "../../solvers/problem";
import { findPattern } from "../../solvers/sequences/pattern";
import { equation, rational } from "../../syntax/build";
import type { Expr } from "../../syntax/nodes";
import { print } from "../../syntax/print";
import { toAssignment, isEquation, isNumeric } from "../items";
import type { Item, Reading, Request } from "../request";
import type { Cue } from "../vocabulary";

/** f(x) = 2x + 1 together with f(3), with x = 3, or with f(x) = 7. */
function readFunction({ items }: Request): Problem | undefined {
  const nodes = items.map(({ node }) => node);
  const candidates = nodes.filter(isEquation).filter(({ sides }) => sides[0].kind === "call");
  const definition = candidates.find(({ sides }) => !isNumeric(sides[1])) ?? candidates[0];
  const [head, rule] = definition?.sides ?? [];
  if (head?.kind !== "call" || head.argument.kind !== "variable" || !rule) return undefined;
  const { name } = head;
  const parameter = head.argument.name;
  const [asked, extra] = nodes.filter(
    (node) => node !== definition && ![parameter, print(head)].includes(print(node)),
  );
  if (!asked || extra) return undefined;

  if (asked.kind === "call" && asked.name === name) {
    return { task: "function-value", name, parameter, rule, input: asked.argument };
  }
  const [letter, input] = toAssignment(asked) ?? [];
  if (input && letter === parameter)
    return { task: "function-value", name, parameter, rule, input };
  if (!isEquation(asked) || print(asked.sides[0]) !== print(head)) return undefined;
  return { task: "solve", statement: equation(rule, asked.sides[1]), unknown: parameter };
}

function readSequenceQuestion(
  { cues, position }: Request,
  count: number,
): SequenceQuestion | undefined {
  const asked: SequenceQuestion[] = [];
  if (position) asked.push({ kind: "term", position });
  if (cues.has("next")) asked.push({ kind: "next", count });
  if (cues.has("rule") || cues.has("equation")) asked.push({ kind: "rule" });
  if (cues.has("difference")) asked.push({ kind: "difference" });
  if (cues.has("ratio")) asked.push({ kind: "ratio" });
  if (asked.length > 0) return asked.length === 1 ? asked[0] : undefined;
  return cues.has("term") ? undefined : { kind: "next", count };
}

function buildSequenceProblem(request: Request, terms: Expr[], count = 1): Problem | undefined {
  const question = readSequenceQuestion(request, count);
  const otherKind = findPattern(terms)?.kind === "arithmetic" ? "geometric" : "arithmetic";
  return question && !request.cues.has(otherKind)
    ? { task: "sequence", terms, question }
    : undefined;
}

function readListedSequence(request: Request): Problem | undefined {
  const { items } = request;
  const isCounted = items[1]?.words[0] === "terms" && items[0]?.label === "next";
  const count = isCounted && items[0] ? Number(print(items[0].node)) : 1;
  const listed = items.slice(isCounted ? 1 : 0);
  const terms = listed.map(({ node }) => node).filter(isNumeric);
  const isOneList = listed.slice(1).every(({ words }) => words.every((word) => word === "and"));
  if (terms.length < 3 || terms.length < listed.length || !isOneList) return undefined;
  return buildSequenceProblem(request, terms, count);
}

/** "First term 3 and common difference 4", or "a_1 = 3, d = 4". */
function readDescribedSequence(request: Request): Problem | undefined {
  const readValue = ({ node, label }: Item, cue: Cue, letter: string): Expr[] => {
    const [name, value] = toAssignment(node) ?? [];
    if (value) return name === letter ? [value] : [];
    return label === cue && isNumeric(node) ? [node] : [];
  };
  const findGivenValue = (cue: Cue, letter: string): Expr | undefined =>
    request.items.flatMap((item) => readValue(item, cue, letter))[0];
  const first = findGivenValue("first-term", "a_1");
  const difference = findGivenValue("difference", "d");
  const change = difference ?? findGivenValue("ratio", "r");
  const start = first && rationalOf(first);
  const step = change && rationalOf(change);
  if (!start || !step || request.items.length > 2) return undefined;
  const later = [1, 2].map((n) => (difference ? start.add(step.mul(n)) : start.mul(step.pow(n))));
  const cues = new Set(request.cues);
  cues.delete(difference ? "difference" : "ratio");
  return buildSequenceProblem({ ...request, cues }, [
    first,
    ...later.map((term) => rational(term)),
  ]);
}

const SEQUENCES: readonly Cue[] = ["sequence", "next", "term", "common", "arithmetic", "geometric"];
const QUESTIONS: readonly Cue[] = ["rule", "equation", "difference", "ratio", "evaluate"];

export const FUNCTION_READINGS: readonly Reading[] = [
  { needs: [], allows: ["evaluate", "solve", "simplify"], read: readFunction },
  { needs: [...SEQUENCES, "rule"], allows: QUESTIONS, read: readListedSequence },
  { needs: SEQUENCES, allows: [...QUESTIONS, "first-term"], read: readDescribedSequence },
];
