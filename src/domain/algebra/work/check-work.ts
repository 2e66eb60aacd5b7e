import { escapeMarkup } from "../../typeset/markup";
import { MathError, tryMath } from "../errors";
import { MISTAKES } from "../mistakes/catalog";
import { isConstant } from "../mistakes/rules/terms";
import { readProblem } from "../reading/read-problem";
import { describeProblem } from "../solvers/describe";
import type { Problem } from "../solvers/problem";
import { getProblemSkill } from "../solvers/skill";
import { solve } from "../solvers/solve";
import { isExpr } from "../syntax/nodes";
import { isFullySimplified } from "./judges/statements";
import type { CheckedLine, WorkReport } from "./report";
import { echoText, WorkChecker } from "./work-checker";

export const MAX_LINE_COUNT = 60;

/** A bare polynomial that is already simplified, such as x² − 49, is a factoring problem. */
function inferTask(problem: Problem, text: string): Problem {
  if (problem.task !== "simplify" || /[a-z]{5}/i.test(text)) return problem;
  const { expr } = problem;
  if (expr.kind !== "sum" || isConstant(expr) || !isFullySimplified(expr)) return problem;
  const factoring: Problem = { task: "factor", expr };
  const solution = solve(factoring);
  return solution.ok && isExpr(solution.value.answer) ? factoring : problem;
}

/** A formula that names no unknown is solved for the variable that `lastLine` isolates. */
function readWorkProblem(text: string, lastLine = ""): Problem {
  const reading = readProblem(text);
  if (reading.ok) return inferTask(reading.value, text);
  const unknown = reading.fault === "ambiguous" && /^([a-z]) ?=/i.exec(lastLine)?.[1];
  const completed = unknown ? readProblem(`Solve for ${unknown}: ${text}`) : reading;
  if (!completed.ok) throw new MathError(reading.fault, reading.message);
  return completed.value;
}

function buildReport(
  problemText: string,
  workTexts: readonly string[],
  explainsFaults: boolean,
): WorkReport {
  if (workTexts.length > MAX_LINE_COUNT) {
    throw new MathError("too-long", `That is too long. Use at most ${MAX_LINE_COUNT} lines.`);
  }
  const problem = readWorkProblem(problemText, workTexts[workTexts.length - 1]);
  const checker = new WorkChecker(problem, explainsFaults);
  for (const text of workTexts) checker.addLine(text);

  const lines: CheckedLine[] = [
    { status: "problem", display: describeProblem(problem) },
    ...checker.getLines(),
  ];
  const wrongIndex = lines.findIndex(({ status }) => status === "wrong" || status === "incomplete");
  const mistakeId = lines[wrongIndex]?.mistakeId;
  return {
    lines,
    firstWrongIndex: wrongIndex < 0 ? undefined : wrongIndex,
    isFinished: checker.isFinished(),
    skillId: mistakeId ? MISTAKES[mistakeId].skillId : getProblemSkill(problem),
  };
}

/**
 * Checks a student's work. `texts[0]` is the problem and the rest are lines of work, in order.
 * Without `explainsFaults`, a wrong line is not diagnosed, which is most of the running time.
 */
export function checkWork(texts: readonly string[], { explainsFaults = true } = {}): WorkReport {
  const [problemText = "", ...workTexts] = texts;
  const outcome = tryMath(() => buildReport(problemText, workTexts, explainsFaults));
  if (outcome.ok) return outcome.value;
  const lines: CheckedLine[] = [
    {
      status: "unreadable",
      display: echoText(problemText),
      message: escapeMarkup(outcome.message),
    },
    ...workTexts.map((text): CheckedLine => ({ status: "unchecked", display: echoText(text) })),
  ];
  return { lines, isFinished: false };
}
