import { checkQuestion } from "../../../../src/domain/algebra/checking/check-question";
import { tryMath } from "../../../../src/domain/algebra/errors";
import { readPhrase } from "../../../../src/domain/algebra/syntax/phrases";
import { pressesFor, textAfter } from "../../../../src/domain/entry/presses";
import { keyFaults } from "./confirm";
import { formulasIn, sameMath } from "./reading";
import { findDisplayFaults } from "./display-faults";

const FAR_POINTS = ["(0, 999)", "(0, -999)", "(999, 0)", "(-999, 0)"];

const verdictOn = (question, typed) => checkQuestion(question, typed).verdict;

function perturbedKeys({ answer, form }) {
  if (form === "any-pair") return FAR_POINTS;
  if (readPhrase(answer)) return ["1", "(1, 1)", "x<1"];
  if (!/\d/.test(answer)) return [`${answer}+1`];
  return [answer.replace(/\d(?=\D*$)/, (digit) => (digit === "9" ? "7" : `${Number(digit) + 1}`))];
}

/** A closing line such as 25+20=45 or 3sqrt(2)≈4.2 ends at its last side. */
function endsAtKey(question) {
  const line = formulasIn(question.steps.at(-1) ?? "").at(-1) ?? "";
  return [line, line.split(/[=≈]/).at(-1)].some((end) => verdictOn(question, end) === "correct");
}

function typedFaults(question) {
  const { answer, acceptForms, extraKeys } = question;
  const presses = pressesFor(answer, extraKeys);
  return [
    acceptForms.some((form) => verdictOn(question, form) !== "correct") &&
      "the checker refuses an accepted form",
    !perturbedKeys(question).some((key) => verdictOn(question, key) === "incorrect") &&
      "a perturbed key is not marked wrong",
    !(presses && verdictOn(question, textAfter(presses)) === "correct") &&
      "the key cannot be typed on the skill's keypad",
    !endsAtKey(question) && "the steps do not end at the key",
  ];
}

/** Two choices are equal when they have the same words around math of the same value. */
function areEqual(first, second) {
  const wordsOf = (choice) => choice.replace(/(?<!\\)\$[^$]+\$/g, "$");
  const others = formulasIn(second);
  const isSame = (source, at) =>
    source === others[at] || tryMath(() => sameMath(source, others[at])).value;
  return wordsOf(first) === wordsOf(second) && formulasIn(first).every(isSame);
}

function choiceFaults(question) {
  const { choices = [], steps } = question;
  return [
    choices.length < 2 && "there are no choices",
    choices.filter((choice) => verdictOn(question, choice) === "correct").length !== 1 &&
      "not exactly one choice is right",
    choices.some((choice, at) => choices.slice(0, at).some((other) => areEqual(choice, other))) &&
      "two choices are equal",
    steps[0].startsWith("So the right choice") && "no step explains the choice",
  ];
}

/** Everything that is wrong with one question. */
export function questionFaults(question) {
  const { kind, stem, choices = [], hints, steps, figure, answer } = question;
  return [
    ...keyFaults(question),
    verdictOn(question, answer) !== "correct" && "the checker refuses the key",
    kind !== "choice" && choices.length > 0 && "a typed question has choices",
    ...(kind === "choice" ? choiceFaults(question) : typedFaults(question)),
    new Set(hints.filter(Boolean)).size !== 2 && "it needs two different hints",
    ...findDisplayFaults([stem, ...choices, ...hints, ...steps], figure),
    ...(kind === "choice" ? [] : findDisplayFaults([`$${answer.replace("undefined", "0")}$`])),
  ].filter(Boolean);
}

export function hintShowsAnswer(question) {
  const { kind, hints, answer } = question;
  if (kind === "choice") return hints.some((hint) => hint.includes(answer));
  return hints.flatMap(formulasIn).some((source) => verdictOn(question, source) === "correct");
}
