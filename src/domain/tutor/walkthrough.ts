import { tryMath, type Outcome } from "../algebra/errors";
import { surdOf } from "../algebra/exact/value";
import { readProblem } from "../algebra/reading/read-problem";
import { getAnswerKey } from "../algebra/solvers/answer-key";
import { describeProblem } from "../algebra/solvers/describe";
import { getSolutionFigure } from "../algebra/solvers/figure";
import type { Solution } from "../algebra/solvers/problem";
import { getProblemSkill } from "../algebra/solvers/skill";
import { solve } from "../algebra/solvers/solve";
import { stepMarkup, type Step } from "../algebra/steps/step";
import { list } from "../algebra/syntax/build";
import type { MathNode } from "../algebra/syntax/nodes";
import { print } from "../algebra/syntax/print";
import { signChoices } from "../algebra/syntax/traverse";
import type { AnswerKey } from "../models/answer";
import type { Question } from "../models/course";
import type { Figure } from "../models/figure";
import type { TutorTopic } from "../models/tutor";
import type { Markup } from "../typeset/markup";
import { parseWordProblem } from "../word-problems/parse-word-problem";
import { solveWordProblem } from "../word-problems/solve-word-problem";
import type { WordProblem } from "../word-problems/word-problem";
import {
  buildAnswerExpression,
  describeConclusion,
  describeQuestion,
  describeSetup,
} from "../word-problems/wording";
import {
  describeAnswerFormat,
  extractAnswerFormat,
  type AnswerFormat,
  type FormattedAnswer,
} from "./answer-format/answer-format";
import { formatAnswer } from "./answer-format/format-answer";

export interface WalkthroughStep {
  readonly markup: Markup;
  /** Missing for a step that is only prose, or that a content author wrote. */
  readonly engineStep?: Step;
}

/** A solved problem, word problem or course question, in the one shape that replies are built from. */
export interface Walkthrough {
  readonly understood: Markup;
  readonly problemFigure?: Figure;
  readonly steps: readonly WalkthroughStep[];
  /** The number of leading `steps` that translate a word problem. */
  readonly setupStepCount: number;
  /** Accepts the result of the last step. */
  readonly key: AnswerKey;
  readonly choices?: readonly Markup[];
  readonly answer: string;
  readonly conclusion?: Markup;
  readonly solutionFigure?: Figure;
  readonly topic: TutorTopic;
  /** Set when the engine solves the problem directly. */
  readonly solution?: Solution;
  readonly question?: Question;
  /** Set when the last two `steps` rewrite the exact answer, as by rounding it. */
  readonly formatted?: FormattedAnswer;
}

export function toWalkthroughStep(engineStep: Step): WalkthroughStep {
  return { markup: stepMarkup(engineStep), engineStep };
}

function buildSolutionWalkthrough(solution: Solution, problemText: string): Walkthrough {
  return {
    understood: describeProblem(solution.problem),
    steps: solution.steps.map(toWalkthroughStep),
    setupStepCount: 0,
    key: getAnswerKey(solution),
    answer: print(solution.answer),
    solutionFigure: getSolutionFigure(solution),
    topic: { problemText, skillId: getProblemSkill(solution.problem) },
    solution,
  };
}

function listSolutionSteps(solution: Solution, formatted?: FormattedAnswer): WalkthroughStep[] {
  const formatSteps = formatted
    ? [{ markup: formatted.instruction }, { markup: formatted.result }]
    : [];
  return [...solution.steps.map(toWalkthroughStep), ...formatSteps];
}

function buildFormattedWalkthrough(
  solution: Solution,
  problemText: string,
  format: AnswerFormat,
): Walkthrough {
  const exact = buildSolutionWalkthrough(solution, problemText);
  const understood = `${exact.understood} ${describeAnswerFormat(format)}`;
  const formatted = formatAnswer(solution, format);
  if (!formatted) return { ...exact, understood };
  const { key, choices, answer } = formatted;
  const steps = listSolutionSteps(solution, formatted);
  return { ...exact, understood, steps, key, choices, answer, formatted };
}

export function buildWordProblemWalkthrough(
  problem: WordProblem,
  source: Pick<TutorTopic, "problemText" | "translation">,
): Walkthrough | undefined {
  const solution = solveWordProblem(problem);
  if (!solution) return undefined;
  const setup = describeSetup(problem).map((markup) => ({ markup }));
  const lastLine = solution.steps[solution.steps.length - 1]?.after;
  const values = solution.answers
    .flat()
    .map((value) => buildAnswerExpression(value, problem.decimalPlaces));
  return {
    understood: describeQuestion(problem),
    steps: [...setup, ...solution.steps.map(toWalkthroughStep)],
    setupStepCount: setup.length,
    key: buildLastLineKey(lastLine, problem) ?? getAnswerKey(solution.equationSolution),
    answer: print(list(values, ",")),
    conclusion: describeConclusion(problem, solution),
    topic: { ...source, skillId: "linear-word-problems" },
  };
}

/** For a line such as "W = 12". The rounded value is accepted when `problem` asks for rounding. */
function buildLastLineKey(
  line: MathNode | undefined,
  { decimalPlaces }: WordProblem,
): AnswerKey | undefined {
  if (line?.kind !== "relation" || signChoices(line.sides[1]).length > 1) return undefined;
  const value = surdOf(line.sides[1]);
  const acceptForms = value ? [print(buildAnswerExpression(value, decimalPlaces))] : [];
  return { form: "number", answer: print(line.sides[1]), acceptForms };
}

function solveText(text: string): Outcome<Solution> {
  const problem = readProblem(text);
  return problem.ok ? solve(problem.value) : problem;
}

/** "Graph x > 3" needs no solving, so drawing it is the whole problem. */
function isNumberLineRequest(text: string, { problem, steps }: Solution): boolean {
  return steps.length === 0 && problem.task === "solve" && /graph|number line/i.test(text);
}

/** Solves free text. A failure carries the engine's message, which names the cause. */
export function buildTextWalkthrough(problemText: string): Outcome<Walkthrough> {
  const solution = solveText(problemText);
  if (solution.ok) {
    return tryMath(() =>
      isNumberLineRequest(problemText, solution.value)
        ? buildFormattedWalkthrough(solution.value, problemText, { kind: "number-line" })
        : buildSolutionWalkthrough(solution.value, problemText),
    );
  }
  if (solution.fault === "too-long") return solution;

  const wordProblem = parseWordProblem(problemText);
  const walkthrough = wordProblem && buildWordProblemWalkthrough(wordProblem, { problemText });
  if (walkthrough) return { ok: true, value: walkthrough };

  const request = extractAnswerFormat(problemText);
  if (!request) return solution;
  const exact = solveText(request.remainder);
  return exact.ok
    ? tryMath(() => buildFormattedWalkthrough(exact.value, problemText, request.format))
    : exact;
}

export function buildQuestionWalkthrough(question: Question): Walkthrough {
  const { form, answer, acceptForms, condition, problem } = question;
  const outcome = problem === undefined ? undefined : buildTextWalkthrough(problem);
  const solved = outcome?.ok ? outcome.value : undefined;
  return {
    understood: question.stem,
    problemFigure: question.figure,
    steps: question.steps.map(
      (markup) => solved?.steps.find((step) => step.markup === markup) ?? { markup },
    ),
    setupStepCount: 0,
    key: { form, answer, acceptForms, condition },
    choices: question.choices,
    answer,
    solutionFigure: question.figure ? undefined : solved?.solutionFigure,
    topic: { questionId: question.id, problemText: problem, skillId: question.skillId },
    solution: solved?.solution,
    question,
  };
}

/** Replaces the steps of `walkthrough` with those of another solution of the same problem. */
export function replaceSolution(walkthrough: Walkthrough, solution: Solution): Walkthrough {
  return {
    ...walkthrough,
    steps: listSolutionSteps(solution, walkthrough.formatted),
    setupStepCount: 0,
  };
}
