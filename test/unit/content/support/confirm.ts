import { existsSync } from "node:fs";
import { join } from "node:path";
import { memoize } from "es-toolkit";
import { checkQuestion } from "../../../../src/domain/algebra/checking/check-question";
import { readProblem } from "../../../../src/domain/algebra/reading/read-problem";
import { solve } from "../../../../src/domain/algebra/solvers/solve";
import { print } from "../../../../src/domain/algebra/syntax/print";
import { formulasIn, numbersIn, sameMath, valueAt } from "./reading";

const loadSolvers = memoize((skillId) => {
  const filePath = join(__dirname, "../solvers", `${skillId}.ts`);
  return existsSync(filePath) ? jest.requireActual(filePath).solvers : {};
});

/** All of the problem's math is printed in the stem, so the engine solves what the student sees. */
function stemShowsProblem({ stem, problem }) {
  const printed = formulasIn(stem).sort((a, b) => b.length - a.length);
  const rest = printed.reduce((text, source) => text.replaceAll(source, " "), problem);
  return !/[\d=<>+*/^]|-(?![a-z]{2})/.test(rest);
}

function engineAnswer(problem) {
  const read = readProblem(problem);
  const solved = read.ok ? solve(read.value) : read;
  if (!solved.ok) throw new Error(`The engine declines “${problem}”: ${solved.message}`);
  return print(solved.value.answer);
}

function isNear({ answer, form }, value) {
  const places = answer.split(".")[1]?.replace(/\D/g, "").length ?? 0;
  const unit = 10 ** -places * (answer.endsWith("%") ? 0.01 : 1);
  return Math.abs(valueAt(answer) - value) < 1e-9 + (form === "rounded" ? unit / 2 : 0);
}

/** A finding is the answer as a number or as text, or a test that only the right answer passes. */
function agrees(question, finding) {
  const { answer, choices } = question;
  if (typeof finding === "function") {
    const passing = (choices ?? [answer]).filter((candidate) => finding(candidate));
    return passing.length === 1 && passing[0] === answer;
  }
  if (choices) return finding === answer;
  if (typeof finding === "number") return isNear(question, finding);
  return ["correct", "wrong-form"].includes(checkQuestion(question, finding).verdict);
}

function engineFaults(question) {
  const found = engineAnswer(question.problem);
  const shows = (choice) => sameMath(formulasIn(choice)[0] ?? choice, found);
  return agrees(question, question.choices ? shows : found) ? [] : [`the engine finds ${found}`];
}

/** Confirms the key from what is printed, by routes other than the template that made it. */
export function keyFaults(question) {
  const { stem, choices, figure, problem } = question;
  const faults = problem ? engineFaults(question) : [];
  const solver = loadSolvers(question.skillId)[question.template.split(".")[1]];
  if (solver) {
    const shown = { stem, formulas: formulasIn(stem), numbers: numbersIn(stem), choices, figure };
    const finding = solver(shown);
    if (!agrees(question, finding)) faults.push(`its solver finds ${finding}`);
  } else if (!problem || !stemShowsProblem(question)) {
    faults.push(`nothing confirms the key: add a solver to solvers/${question.skillId}.ts`);
  }
  return faults;
}
