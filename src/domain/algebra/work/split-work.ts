import { tryMath } from "../errors";
import { readProblem } from "../reading/read-problem";
import { equivalent } from "../sets/equivalence";
import type { Problem } from "../solvers/problem";

/** A heading and the two equations of a system. */
const MAX_PROBLEM_LINE_COUNT = 3;

function splitLines(text: string): string[] {
  return text
    .split(/[\r\n\u2028\u2029]+/)
    .map((line) => line.trim())
    .filter(Boolean);
}

/** Two equivalent equations are a problem and its first line of work, not a system. */
function isIndependentSystem(problem: Problem): boolean {
  if (problem.task !== "system") return false;
  const outcome = tryMath(() => equivalent(...problem.equations));
  return outcome.ok && !outcome.value;
}

/** Puts a comma after an equation and a colon after a heading, unless one is already there. */
function appendLine(text: string, line: string): string {
  if (/[,:]$/.test(text)) return `${text} ${line}`;
  return `${text}${text.includes("=") ? "," : ":"} ${line}`;
}

/** Splits pasted text into the problem, which may span several lines, and the lines of work. */
export function splitWork(text: string): string[] {
  const lines = splitLines(text);
  const joinLines = (count: number): string => lines.slice(0, count).reduce(appendLine);
  const readings = lines
    .slice(0, MAX_PROBLEM_LINE_COUNT)
    .map((_, index) => readProblem(joinLines(index + 1)));
  // A lone equation in x and y reads as a graph, but may be the first equation of a system.
  if (readings[0]?.ok && readings[0].value.task !== "graph") return lines;
  const systemIndex = readings.findIndex(
    (reading) => reading.ok && isIndependentSystem(reading.value),
  );
  const lastIndex = systemIndex >= 0 ? systemIndex : readings.findIndex(({ ok }) => ok);
  return lastIndex > 0 ? [joinLines(lastIndex + 1), ...lines.slice(lastIndex + 1)] : lines;
}
