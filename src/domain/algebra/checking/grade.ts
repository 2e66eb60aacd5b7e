import type { AnswerForm, AnswerKey, CheckResult } from "../../models/answer";
import { tryMath } from "../errors";
import { valueOf } from "../exact/value";
import { isExpr, type MathNode, type Phrase } from "../syntax/nodes";
import { expressionsIn, signChoices } from "../syntax/traverse";
import {
  gradeEquivalent,
  gradeFactored,
  gradeScientific,
  gradeSimplified,
} from "./graders/expressions";
import { CORRECT, INCORRECT, wrongKind, type Grader } from "./graders/grader";
import { gradeNumber, gradePercent, gradeRoots, gradeRounded } from "./graders/numbers";
import { gradeAnyPair, gradePair } from "./graders/points";
import {
  gradeEquation,
  gradeInequality,
  gradeInterval,
  gradeIsolated,
  gradePointSlope,
  gradeSlopeIntercept,
  gradeStandard,
  gradeVertex,
} from "./graders/relations";

const GRADERS: Readonly<Record<AnswerForm, Grader>> = {
  number: gradeNumber,
  percent: gradePercent,
  rounded: gradeRounded,
  roots: gradeRoots,
  scientific: gradeScientific,
  equivalent: gradeEquivalent,
  simplified: gradeSimplified,
  "simplest-radical": gradeSimplified,
  factored: gradeFactored,
  equation: gradeEquation,
  "slope-intercept": gradeSlopeIntercept,
  "point-slope": gradePointSlope,
  standard: gradeStandard,
  vertex: gradeVertex,
  isolated: gradeIsolated,
  inequality: gradeInequality,
  interval: gradeInterval,
  pair: gradePair,
  "any-pair": gradeAnyPair,
};

const SHORTEST_FORMS: readonly AnswerForm[] = ["simplified", "simplest-radical", "factored"];

/** One key stands for each of these pairs on the keypad. */
const SAME_MEANING: Partial<Record<Phrase, Phrase>> = {
  "infinitely many solutions": "all real numbers",
  "not a real number": "no solution",
};

export function samePhrase(left: Phrase, right: Phrase): boolean {
  return (SAME_MEANING[left] ?? left) === (SAME_MEANING[right] ?? right);
}

function gradeAgainstPhrase(typed: MathNode, expected: Phrase, key: AnswerKey): CheckResult {
  if (typed.kind === "phrase") {
    if (expected === "no solution" && (typed.phrase === "no" || typed.phrase === "undefined")) {
      throw wrongKind("If you mean that there is no solution, enter None.");
    }
    return samePhrase(typed.phrase, expected) ? CORRECT : INCORRECT;
  }
  // 5/0 for an undefined slope is refused, as it is anywhere else, rather than marked wrong.
  if (isExpr(typed)) signChoices(typed).forEach(valueOf);
  // "0=0" and "R" may mean the phrase, and are not answers of the key's form.
  if (tryMath(() => GRADERS[key.form](typed, typed, key)).ok) return INCORRECT;
  throw wrongKind("That isn’t a final answer. Enter a value, or a word that the question offers.");
}

/** Grades a parsed answer against one that is right. Throws a `MathError` to refuse it. */
export function grade(typed: MathNode, expected: MathNode, key: AnswerKey): CheckResult {
  if (expected.kind === "phrase") return gradeAgainstPhrase(typed, expected.phrase, key);
  if (typed.kind === "phrase") return INCORRECT;
  const grader = GRADERS[key.form];
  const result = grader(typed, expected, key);
  if (result.verdict !== "wrong-form") return result;
  // A form is asked for only when the right answer has it, as 3⁴⁹ and 500(1.04)³ do not.
  const isLonger = expressionsIn(typed).length > expressionsIn(expected).length;
  if (isLonger && SHORTEST_FORMS.includes(key.form)) return result;
  return grader(expected, expected, key).verdict === "wrong-form" ? CORRECT : result;
}
