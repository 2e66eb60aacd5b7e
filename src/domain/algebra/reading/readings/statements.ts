import { MathError } from "../../errors";
import type { Problem, QuadraticMethod, Statement, Values } from "../../solvers/problem";
import type { Expr } from "../../syntax/nodes";
import { someNode, variablesOf } from "../../syntax/traverse";
import {
  hasCall,
  isEquation,
  isNumeric,
  takeValues,
  toAssignment,
  toPoint,
  toStatement,
} from "../items";
import type { Item, Reading, Request } from "../request";
import type { Cue } from "../vocabulary";

const SOLVING: readonly Cue[] = ["solve", "solution", "equation", "simplify", "evaluate", "graph"];
const METHOD_CUES = ["square-roots", "completing-the-square", "quadratic-formula"] as const;

/** Separates the letters that stand alone, as in "solve for h" or "what is x", from the other items. */
function takeNames(items: readonly Item[]): { names: string[]; rest: Item[] } {
  const names = items.flatMap(({ node }) => (node.kind === "variable" ? [node.name] : []));
  return { names: [...new Set(names)], rest: items.filter(({ node }) => node.kind !== "variable") };
}

function chooseUnknown(statement: Statement, letters: string[], name?: string): string | undefined {
  if (name) {
    const isSameLetter = (letter: string): boolean => letter.toLowerCase() === name.toLowerCase();
    return letters.includes(name) ? name : letters.find(isSameLetter);
  }
  if (letters.length <= 1) return letters[0];
  if (statement.kind === "list") return undefined;
  if (statement.comparators[0] !== "=" && [...letters].sort().join() === "x,y") return "y";
  throw new MathError(
    "ambiguous",
    `That has more than one letter. Say which to solve for, like “Solve for ${letters[1]}”.`,
  );
}

function getNamedMethod(cues: ReadonlySet<Cue>): QuadraticMethod | undefined {
  return cues.has("factor") ? "factoring" : METHOD_CUES.find((cue) => cues.has(cue));
}

function hasVariablePowerOrRoot(statement: Statement): boolean {
  return someNode(
    statement,
    (part) => (part.kind === "power" || part.kind === "root") && variablesOf(part).length > 0,
  );
}

function readSolve({ cues, items }: Request): Problem | undefined {
  const { names, rest } = takeNames(items);
  const statement = toStatement(rest);
  if (!statement || names.length > 1) return undefined;
  if (hasCall(statement)) return undefined;
  // With no square to undo, "square root" was part of the math and not the name of a method.
  if (cues.has("square-roots") && !hasVariablePowerOrRoot(statement)) return undefined;
  // "2x + 3 = 7, x = 5" is a problem and an attempted answer, not two conditions.
  const isJoinedByAnd = statement.kind === "list" && statement.joiner === "and";
  if (isJoinedByAnd && statement.items.some(isEquation)) return undefined;
  if (isJoinedByAnd && !rest[1]?.words.includes("and")) {
    throw new MathError(
      "ambiguous",
      "Put “and” or “or” between the inequalities, or ask about one at a time.",
    );
  }
  if (statement.kind === "relation" && statement.comparators.join() === "=,=") {
    throw new MathError("ambiguous", "That has two equals signs. Put a comma between equations.");
  }
  const unknown = chooseUnknown(statement, variablesOf(statement), names[0]);
  return unknown ? { task: "solve", statement, unknown, method: getNamedMethod(cues) } : undefined;
}

/** "Solve d = rt for t when d = 120 and r = 40". */
function readSolveWithValues({ cues, items }: Request): Problem | undefined {
  const { names, rest: relations } = takeNames(items);
  const { values, rest } = takeValues(relations);
  const statement = toStatement(rest);
  if (statement?.kind !== "relation" || values.size === 0) return undefined;
  const isConditional = items.some(({ words }) => /\b(when|if|given|where)\b/.test(words.join()));
  if (!isConditional && names.length === 0 && values.size === 1) return undefined;
  const letters = variablesOf(statement);
  const [unknown, another] = letters.filter((letter) => !values.has(letter));
  const isEveryValueUsed = letters.length === values.size + 1;
  if (!unknown || another || !isEveryValueUsed || names.some((name) => name !== unknown)) {
    return undefined;
  }
  return { task: "solve", statement, unknown, values, method: getNamedMethod(cues) };
}

function readSystem({ cues, items }: Request): Problem | undefined {
  const { names, rest } = takeNames(items);
  const statement = toStatement(rest);
  if (statement?.kind !== "list" || statement.joiner === "or") return undefined;
  const [first, second] = statement.items.filter(isEquation);
  const letters = variablesOf(statement);
  if (!first || !second || letters.length !== 2) return undefined;
  if (!names.every((name) => letters.includes(name))) return undefined;
  if (statement.items.every(toAssignment) || hasCall(statement)) return undefined;
  const method = (["substitution", "elimination"] as const).find((cue) => cues.has(cue));
  return { task: "system", equations: [first, second], method };
}

/** The values that a bare number or a point gives to the letters of a statement. */
function readCandidateValues({ node }: Item, statement: Statement): Values | undefined {
  const letters = variablesOf(statement).sort();
  const point = toPoint(node);
  const isOnAxes = letters.every((letter) => letter === "x" || letter === "y");
  const [first, second] = point && isOnAxes ? ["x", "y"] : letters;
  if (!first) return undefined;
  if (!second) return isNumeric(node) ? new Map([[first, node]]) : undefined;
  return point && new Map<string, Expr>().set(first, point[0]).set(second, point[1]);
}

function readVerification({ items }: Request): Problem | undefined {
  const candidate = items.find(({ node }) => node.kind !== "relation");
  const assigned = takeValues(items);
  const statement = toStatement(
    candidate ? items.filter((item) => item !== candidate) : assigned.rest,
  );
  const values =
    candidate && statement ? readCandidateValues(candidate, statement) : assigned.values;
  if (!statement || !values?.size) return undefined;
  const isGiven = variablesOf(statement).every((letter) => values.has(letter));
  return isGiven ? { task: "verify", statement, values } : undefined;
}

export const STATEMENT_READINGS: readonly Reading[] = [
  {
    needs: ["whether"],
    allows: ["solution", "solve", "equation", "system", "line", "graph"],
    read: readVerification,
  },
  { needs: [], allows: [...SOLVING, "rule"], read: readSolveWithValues },
  {
    needs: [],
    allows: [...SOLVING, "system", "substitution", "elimination", "many"],
    read: readSystem,
  },
  { needs: ["system"], allows: [...SOLVING, "line"], read: readSystem },
  { needs: [], allows: [...SOLVING, ...METHOD_CUES, "factor", "zeros"], read: readSolve },
  { needs: ["solve"], allows: [...SOLVING, "rule", "part"], read: readSolve },
];
