import type { MistakeId } from "../algebra/mistakes/catalog";
import type { Markup } from "../typeset/markup";
import type { AnswerKey } from "./answer";
import type { Figure, Playground } from "./figure";

export const SKILL_IDS = [
  "number-operations",
  "expressions",
  "real-numbers",
  "two-step-equations",
  "multi-step-equations",
  "formulas-proportions",
  "linear-inequalities",
  "compound-inequalities",
  "functions",
  "slope",
  "graphing-lines",
  "writing-lines",
  "systems-substitution",
  "systems-elimination",
  "inequality-systems",
  "exponent-rules",
  "polynomial-operations",
  "factoring",
  "solving-quadratics",
  "quadratic-graphs",
  "linear-word-problems",
  "exponential-models",
  "data-problems",
] as const;

export type SkillId = (typeof SKILL_IDS)[number];
export type ChapterId = 1 | 2 | 3 | 4 | 5 | 6 | 7;
export type Difficulty = 1 | 2 | 3;

export interface Chapter {
  readonly id: ChapterId;
  readonly title: string;
}

/** A skill's place in the course, which screens and the fold need without its content. */
export interface SkillOutline {
  readonly id: SkillId;
  readonly chapterId: ChapterId;
  /** From 1 to 23 across the course. */
  readonly order: number;
  readonly title: string;
  readonly prerequisites: readonly SkillId[];
}

export interface Skill extends SkillOutline {
  /** One sentence on what the learner will be able to do. */
  readonly summary: string;
  /** The words that a worksheet or a student would use for it. */
  readonly keywords: readonly string[];
  readonly lessonCards: readonly LessonCard[];
}

export interface LessonCard {
  readonly id: string;
  readonly kind: "explain" | "example" | "check";
  readonly title: string;
  readonly body: Markup;
  readonly steps: readonly Markup[];
  /** The card warns of the usual trap. */
  readonly trap?: boolean;
  readonly figure?: Figure;
  readonly playground?: Playground;
  /** On the check card, which is always the last. */
  readonly question?: Question;
}

/** The answer, or the text of the choice, that results from a mistake. */
export type PredictedAnswer = readonly [mistakeId: MistakeId, answer: string];

/** For a choice question, `answer` is the text of the right choice. */
export interface Question extends AnswerKey {
  /** Holds its template and seed, so the question can be made again. */
  readonly id: string;
  readonly template: string;
  readonly skillId: SkillId;
  readonly kind: "numeric" | "choice" | "expression";
  readonly stem: Markup;
  readonly figure?: Figure;
  readonly choices?: readonly Markup[];
  readonly acceptForms: readonly string[];
  readonly hints: readonly [nudge: Markup, firstMove: Markup];
  readonly steps: readonly Markup[];
  readonly difficulty: Difficulty;
  readonly placement: boolean;
  readonly chapterTest: boolean;
  /** The skill's keys beyond the base keypad: single characters, or, None, All or Undefined. */
  readonly extraKeys: readonly string[];
  /** The problem as the engine reads it ("Solve: 2x+3=7"), where the engine can solve it. */
  readonly problem?: string;
  /** The mistakes that cannot be diagnosed from `problem`, most likely first. */
  readonly predictedAnswers?: readonly PredictedAnswer[];
}

/** What choosing a question needs to know of a template, without making one. */
export interface TemplateInfo extends Pick<
  Question,
  "skillId" | "kind" | "difficulty" | "placement" | "chapterTest"
> {
  /** The skill's id and the template's name, such as "slope.two-points". */
  readonly id: string;
  /** Quick enough for timed fluency. */
  readonly timed: boolean;
  /** The mistakes that it gives practice against. */
  readonly mistakes: readonly MistakeId[];
}
