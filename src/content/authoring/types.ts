import type { MistakeId } from "../../domain/algebra/mistakes/catalog";
import type { AnswerForm } from "../../domain/models/answer";
import type { Difficulty, LessonCard, Question, Skill } from "../../domain/models/course";
import type { Random } from "../../domain/random";
import type { Markup } from "../../domain/typeset/markup";
import type { MathPart } from "./math";

/** What a template writes. The catalog adds the rest of the question. */
export interface Draft extends Pick<
  Question,
  "stem" | "figure" | "choices" | "condition" | "hints" | "problem" | "predictedAnswers"
> {
  /** Built from the numbers that were drawn, never by the engine, which later confirms it. */
  readonly answer: MathPart;
  readonly acceptForms?: readonly string[];
  /** When left out, the engine's steps for `problem`. */
  readonly steps?: readonly Markup[];
  /** The letters of a formula, which join the skill's keys. */
  readonly letters?: readonly string[];
}

export interface Template {
  /** Unique in its skill. Saved attempts and review items hold it, so it never changes. */
  readonly name: string;
  readonly difficulty: Difficulty;
  readonly form: AnswerForm | "choice";
  readonly suits?: readonly ("placement" | "chapterTest" | "timed")[];
  /** The mistakes that it gives practice against. */
  readonly mistakes?: readonly MistakeId[];
  readonly make: (random: Random) => Draft;
}

/** A card with a `problem` or `steps` is a worked example, and any other explains. */
export interface CardDraft extends Pick<
  LessonCard,
  "title" | "body" | "trap" | "figure" | "playground"
> {
  /** Unique in its lesson. */
  readonly name: string;
  /** Written steps. They come before the engine's when the card has a `problem` too. */
  readonly steps?: readonly Markup[];
  readonly problem?: string;
}

export interface Lesson {
  readonly cards: readonly CardDraft[];
  /** The question on the closing card: the name of one of the skill's templates, and a seed. */
  readonly check: { readonly template: string; readonly seed: number };
}

export interface SkillContent extends Pick<Skill, "id" | "summary" | "keywords"> {
  readonly extraKeys: Question["extraKeys"];
  readonly lesson: Lesson;
  readonly templates: readonly Template[];
}
