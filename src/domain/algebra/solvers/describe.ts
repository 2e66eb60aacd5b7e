import { formula, type Markup } from "../../typeset/markup";
import { equality, listInWords } from "../steps/reason";
import { list, tuple, variable } from "../syntax/build";
import type { Expr } from "../syntax/nodes";
import type {
  LineFacts,
  Method,
  Point,
  Problem,
  ProblemOf,
  SequenceQuestion,
  Values,
} from "./problem";

/** Completes "Solve … by". */
const METHOD_NAMES: Readonly<Record<Method, string>> = {
  factoring: "factoring",
  "square-roots": "square roots",
  "completing-the-square": "completing the square",
  "quadratic-formula": "the quadratic formula",
  substitution: "substitution",
  elimination: "elimination",
};

/** Instructions for the tasks that take one formula, which replaces "{}". */
const TEMPLATES = {
  factor: "Factor {}.",
  scientific: "Write {} in scientific notation.",
  "standard-notation": "Write {} in standard notation.",
  degree: "Find the degree of {}.",
  "parallel-slope": "Find the slope of a line parallel to {}.",
  "perpendicular-slope": "Find the slope of a line perpendicular to {}.",
  slope: "Find the slope of {}.",
  "slope-and-intercept": "Find the slope and y-intercept of {}.",
  intercepts: "Find the intercepts of {}.",
  "x-intercept": "Find the x-intercept of {}.",
  "y-intercept": "Find the y-intercept of {}.",
  graph: "Graph {}.",
  zeros: "Find the zeros of {}.",
  discriminant: "Find the discriminant of {}.",
  "solution-count": "How many real solutions does {} have?",
  vertex: "Find the vertex of {}.",
  maximum: "Find the maximum value of {}.",
  minimum: "Find the minimum value of {}.",
  axis: "Find the axis of symmetry of {}.",
  "vertex-form": "Write {} in vertex form.",
} as const;

function formatPoint(point: Point): Markup {
  return formula(tuple(point));
}

function formatValues(values: Values): Markup {
  return [...values].map(([name, value]) => equality(variable(name), value)).join(" and ");
}

function formatOrdinal(position: number): string {
  const isTeen = Math.floor(position / 10) % 10 === 1;
  return `${position}${(!isTeen && ["st", "nd", "rd"][(position % 10) - 1]) || "th"}`;
}

function describeMethod(method: Method | undefined): string {
  return method ? ` by ${METHOD_NAMES[method]}` : "";
}

function describeLine(facts: LineFacts): Markup {
  switch (facts.kind) {
    case "equation":
      return formula(facts.equation);
    case "two-points":
      return `the equation of the line through ${facts.points.map(formatPoint).join(" and ")}`;
    case "point-slope":
      return `the equation of the line with slope ${formula(facts.slope)} through ${formatPoint(facts.point)}`;
    case "slope-intercept":
      return `the equation of the line with slope ${formula(facts.slope)} and y-intercept ${formula(facts.intercept)}`;
    case "parallel":
    case "perpendicular":
      return `the equation of the line ${facts.kind} to ${formula(facts.to)} through ${formatPoint(facts.point)}`;
    default:
      return `the equation of the ${facts.kind} line through ${formatPoint(facts.point)}`;
  }
}

function describeSequenceQuestion(question: SequenceQuestion): string {
  switch (question.kind) {
    case "next":
      return question.count === 1 ? "next term" : `next ${question.count} terms`;
    case "term":
      return `${formatOrdinal(question.position)} term`;
    case "rule":
      return "nth term";
    default:
      return `common ${question.kind}`;
  }
}

function describeFunctionValue({
  name,
  parameter,
  rule,
  input,
}: ProblemOf<"function-value">): Markup {
  const buildCall = (argument: Expr): Expr => ({ kind: "call", name, argument });
  return `Find ${formula(buildCall(input))} when ${equality(buildCall(variable(parameter)), rule)}.`;
}

/** States `problem` as a textbook instruction. `readProblem` reads it back to the same problem. */
export function describeProblem(problem: Problem): Markup {
  switch (problem.task) {
    case "simplify":
      return problem.isStandardForm
        ? `Write ${formula(problem.expr)} in standard form.`
        : `Simplify ${formula(problem.expr)}.`;
    case "evaluate":
      return `Evaluate ${formula(problem.expr)} when ${formatValues(problem.values)}.`;
    case "solve": {
      const { statement, unknown, values, method } = problem;
      const condition = values ? ` when ${formatValues(values)}` : "";
      return `Solve ${formula(statement)} for $${unknown}$${condition}${describeMethod(method)}.`;
    }
    case "system":
      return `Solve the system ${problem.equations.map((line) => formula(line)).join(" and ")}${describeMethod(problem.method)}.`;
    case "verify":
      return `Is ${formatValues(problem.values)} a solution of ${formula(problem.statement)}?`;
    case "slope-between":
      return `Find the slope of the line through ${problem.points.map(formatPoint).join(" and ")}.`;
    case "line": {
      const isImplied = problem.form === "slope-intercept" && problem.facts.kind !== "equation";
      return `Write ${describeLine(problem.facts)}${isImplied ? "" : ` in ${problem.form} form`}.`;
    }
    case "gcf":
    case "lcm": {
      const name = problem.task === "gcf" ? "greatest common factor" : "least common multiple";
      return `Find the ${name} of ${listInWords(problem.terms.map((term) => formula(term)))}.`;
    }
    case "function-value":
      return describeFunctionValue(problem);
    case "sequence":
      return `Find the ${describeSequenceQuestion(problem.question)} of the sequence ${formula(list(problem.terms, ","))}.`;
    default: {
      const math = formula("expr" in problem ? problem.expr : problem.equation);
      // A replacer function keeps the "$" in `math` from being read as a replacement pattern.
      return TEMPLATES[problem.task].replace("{}", () => math);
    }
  }
}
