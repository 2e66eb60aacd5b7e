import { MathError } from "../errors";
import { tooLarge } from "../limits";
import { START_WITHIN } from "../rules/wording/order";
import { phrase } from "../syntax/build";
import { isExpr, type Expr, type MathNode } from "../syntax/nodes";
import { variablesOf } from "../syntax/traverse";
import { isLineTooLong, printLine } from "./line-text";
import { Matcher, type Match } from "./matcher";
import { wordReasons, type Reason } from "./reason";
import { replaceNodes } from "./replace";
import type { DeadEnd, Rewrite, Rule, Stage } from "./rule";
import { getSubsteps, type Step, type Worked } from "./step";

const MAX_REWRITES = 60;

/** The stages that one node of a line goes through. */
interface Track {
  readonly target: Expr;
  readonly stages: readonly Stage[];
}

export function cannotFinish(): MathError {
  return new MathError("unsupported", "That one goes beyond the steps that I can show.");
}

/** Advances `tracks` in parallel, one step for each stage. A shorter track stays at its last stage. */
function buildParallelSteps(
  line: MathNode,
  rule: string,
  tracks: readonly Track[],
  buildSubsteps?: Step["buildSubsteps"],
): Step[] {
  const steps: Step[] = [];
  const currentStages = new Map<Expr, Stage>();
  const stageCount = Math.max(...tracks.map(({ stages }) => stages.length));
  let before = line;
  for (let index = 0; index < stageCount; index += 1) {
    const reasons: Reason[] = [];
    for (const { target, stages } of tracks) {
      const stage = stages[index];
      const previous = currentStages.get(target);
      if (stage) {
        currentStages.set(target, stage);
        reasons.push(stage.reason);
      } else if (previous) currentStages.set(target, { ...previous, changed: [] });
    }
    const { after, changed } = replaceNodes(line, currentStages);
    steps.push({ rule, reason: wordReasons(reasons), before, after, changed, buildSubsteps });
    before = after;
  }
  return steps;
}

function deadEndStep(line: MathNode, rule: string, { verdict, reason }: DeadEnd): Step {
  // One item without a value says nothing about the rest of a list.
  if (line.kind === "list") throw cannotFinish();
  return { rule, reason: wordReasons([reason]), before: line, after: phrase(verdict), changed: [] };
}

/**
 * Drops each of `substeps` that does not change the text, which starts as `startText`. Returns none
 * if a line is too long to be parsed again.
 */
function selectSubsteps(substeps: readonly Step[], startText: string): Step[] {
  const selected: Step[] = [];
  let previousText = startText;
  for (const substep of substeps) {
    const text = printLine(substep.after);
    if (isLineTooLong(text, substep.changed.length)) return [];
    if (text !== previousText) selected.push(substep);
    previousText = text;
  }
  return selected;
}

function buildSteps(line: MathNode, rule: string, matches: readonly Match[]): Step[] {
  const rewrites: { target: Expr; rewrite: Rewrite }[] = [];
  for (const { target, result } of matches) {
    if ("verdict" in result) return [deadEndStep(line, rule, result)];
    rewrites.push({ target, rewrite: result });
  }
  const buildTracks = (getStages: (rewrite: Rewrite) => readonly Stage[]): Track[] =>
    rewrites.map(({ target, rewrite }) => ({ target, stages: getStages(rewrite) }));
  const buildSubsteps = (): Step[] => {
    const subtracks = buildTracks((rewrite) => rewrite.buildSubstages?.() ?? [rewrite]);
    return selectSubsteps(buildParallelSteps(line, rule, subtracks), printLine(line));
  };
  const tracks = buildTracks((rewrite) => rewrite.leadUp?.concat(rewrite) ?? [rewrite]);
  const isSingleStep = tracks.every(({ stages }) => stages.length === 1);
  return buildParallelSteps(line, rule, tracks, isSingleStep ? buildSubsteps : undefined);
}

/** Arithmetic that starts inside a grouping says so, since that is the order of operations. */
function withStartingPlace(step: Step, { within: [grouping] }: Match): Step {
  if (!grouping || !isExpr(step.after) || variablesOf(step.before).length > 0) return step;
  return { ...step, reason: `${START_WITHIN[grouping]} ${step.reason}` };
}

/** Applies `rules` to a line until none fits, or until `isDone` says that the work so far will do. */
export function applyRules(
  start: MathNode,
  rules: readonly Rule[],
  isDone?: (soFar: Worked) => boolean,
): Worked {
  const matcher = new Matcher(rules);
  const steps: Step[] = [];
  let answer = start;
  let answerText: string | undefined;
  const earlierTexts: string[] = [];
  for (let rewriteCount = 0; !isDone?.({ steps, answer }); rewriteCount += 1) {
    const matches = matcher.findNextMatches(answer);
    const [first] = matches;
    if (!first) break;
    if (rewriteCount === MAX_REWRITES) throw cannotFinish();
    answerText ??= printLine(answer);
    for (const step of buildSteps(answer, first.rule.name, matches)) {
      answer = step.after;
      const text = printLine(answer);
      // A rewrite that changes only the tree, and not the text, is no step for a reader.
      if (text === answerText) continue;
      if (earlierTexts.includes(text)) throw cannotFinish();
      if (isLineTooLong(text, step.changed.length)) throw tooLarge();
      earlierTexts.push(answerText);
      answerText = text;
      steps.push(steps.length === 0 ? withStartingPlace(step, first) : step);
    }
  }
  return { steps, answer };
}

/** Carries on from where `first` ended. */
export function andThen(first: Worked, next: (line: MathNode) => Worked): Worked {
  const { steps, answer } = next(first.answer);
  return { steps: [...first.steps, ...steps], answer };
}

/** Appends a step that rewrites the whole line, unless `after` is written as the line already is. */
export function appendStep<Answer extends MathNode>(
  { steps, answer }: Worked,
  rule: string,
  after: Answer,
  reason: Reason,
): Worked<Answer> {
  const text = printLine(after);
  if (text === printLine(answer)) return { steps, answer: after };
  const changed = isExpr(after) ? [after] : [];
  if (isLineTooLong(text, changed.length)) throw tooLarge();
  return {
    steps: [...steps, { rule, reason: wordReasons([reason]), before: answer, after, changed }],
    answer: after,
  };
}

/** A solution of one step would jump to the answer, so its smaller steps stand in for it. */
export function unfoldLoneStep(worked: Worked): Worked {
  const [step, nextStep] = worked.steps;
  const substeps = step && !nextStep && getSubsteps(step);
  return substeps ? { ...worked, steps: substeps } : worked;
}
