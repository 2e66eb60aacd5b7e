import { escapeMarkup, formula, type Markup } from "../../typeset/markup";
import { tryMath } from "../errors";
import { explainMistake } from "../mistakes/catalog";
import type { Problem } from "../solvers/problem";
import { solve } from "../solvers/solve";
import type { MathNode } from "../syntax/nodes";
import { someNode, variablesOf } from "../syntax/traverse";
import { createJudge } from "./create-judge";
import type { Acceptance, Fault, Judge } from "./judges/judge";
import { isResultVariable } from "./judges/result-label";
import { readLine } from "./read-line";
import type { CheckedLine } from "./report";
import { restoreExactValues } from "./rounding";

const MAX_ECHO_LENGTH = 120;

/** Shows `text` exactly as typed, shortened if it is long. */
export function echoText(text: string): Markup {
  const line = text.slice(0, MAX_ECHO_LENGTH).replace(/\s+/g, " ").trim();
  return escapeMarkup(text.length > MAX_ECHO_LENGTH ? `${line}…` : line);
}

function formatLine(text: string, nodes: readonly MathNode[], parts?: readonly MathNode[]): Markup {
  const hasResultLabel = nodes.some((node) => variablesOf(node).some(isResultVariable));
  if (nodes.length === 0 || hasResultLabel) return echoText(text);
  return nodes.map((node) => formula(node, parts)).join("\n");
}

function describeFault({ mistakeId, message }: Omit<Fault, "parts">): Partial<CheckedLine> {
  return mistakeId ? { mistakeId, message: explainMistake(mistakeId) } : { message };
}

/** Checks the lines of one solution in order. The constructor throws a `MathError` to refuse. */
export class WorkChecker {
  private readonly judge: Judge;
  private readonly answer: MathNode | undefined;
  private readonly lines: CheckedLine[] = [];
  private readonly lineIndexes = new Map<MathNode, number>();
  private previous: MathNode | undefined;

  constructor(
    problem: Problem,
    private readonly explainsFaults = true,
  ) {
    const solution = solve(problem);
    this.judge = createJudge(problem, solution);
    this.answer = solution.ok ? solution.value.answer : undefined;
    this.previous = problem.task === "solve" ? problem.statement : undefined;
  }

  addLine(text: string): void {
    const outcome = tryMath(() => this.checkLine(text));
    const display = echoText(text);
    if (outcome.ok) this.lines.push(outcome.value);
    else if (this.hasStatus("wrong")) this.lines.push({ status: "unchecked", display });
    else this.lines.push({ status: "unreadable", display, message: escapeMarkup(outcome.message) });
  }

  getLines(): CheckedLine[] {
    const omission = this.hasStatus("wrong") ? undefined : this.judge.findOmission?.();
    return this.lines.map((line, index) =>
      omission && index === this.lineIndexes.get(omission.line)
        ? { ...line, status: "incomplete", ...describeFault(omission) }
        : line,
    );
  }

  isFinished(): boolean {
    return this.judge.isFinished() && !this.hasStatus("wrong") && !this.hasStatus("unreadable");
  }

  private hasStatus(status: CheckedLine["status"]): boolean {
    return this.lines.some((line) => line.status === status);
  }

  private checkLine(text: string): CheckedLine {
    const nodes = readLine(text, this.judge.context, this.previous);
    this.previous = nodes[nodes.length - 1] ?? this.previous;
    if (this.hasStatus("wrong")) return { status: "unchecked", display: formatLine(text, nodes) };
    let status: Acceptance = "note";
    for (const node of nodes) {
      const acceptance = this.acceptNode(node) ?? this.acceptRounded(node, text);
      if (!acceptance) return this.rejectNode(node, nodes, text);
      if (acceptance === "correct") status = acceptance;
    }
    // The tree has no ≈, and typesetting it as = would state something false.
    return { status, display: formatLine(text, /[≈~]/.test(text) ? [] : nodes) };
  }

  private acceptNode(node: MathNode): Acceptance | undefined {
    this.lineIndexes.set(node, this.lines.length);
    return this.judge.acceptLine(node);
  }

  private acceptRounded(node: MathNode, text: string): Acceptance | undefined {
    const exact = restoreExactValues(node, this.answer, /[≈~]/.test(text));
    return exact && this.acceptNode(exact);
  }

  private rejectNode(node: MathNode, nodes: readonly MathNode[], text: string): CheckedLine {
    if (!this.explainsFaults) return { status: "wrong", display: formatLine(text, nodes) };
    const outcome = tryMath(() => this.judge.explainLine(node));
    const fault = outcome.ok
      ? outcome.value
      : { parts: [], message: escapeMarkup(outcome.message) };
    const parts = someNode(node, (part) => fault.parts.includes(part)) ? fault.parts : [node];
    return { status: "wrong", display: formatLine(text, nodes, parts), ...describeFault(fault) };
  }
}
