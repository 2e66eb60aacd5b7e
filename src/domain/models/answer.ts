/** What a question asks the answer to look like. */
export type AnswerForm =
  | "number"
  | "simplified"
  | "factored"
  | "equivalent"
  | "equation"
  | "slope-intercept"
  | "inequality"
  | "pair"
  | "roots"
  | "simplest-radical"
  | "scientific"
  | "vertex"
  | "standard"
  | "point-slope"
  /** A formula solved for the letter that the key isolates. */
  | "isolated"
  /** A number of percent, with or without the sign. */
  | "percent"
  /** An inequality in one letter that describes a set of numbers, such as a domain or a range. */
  | "interval"
  /** A number rounded to as many places as the key shows. */
  | "rounded"
  /** Any point that satisfies the key's `condition`. */
  | "any-pair";

export interface AnswerKey {
  readonly form: AnswerForm;
  /** In the parser's syntax, or a phrase such as "no solution". */
  readonly answer: string;
  /** Other answers that are right too. */
  readonly acceptForms?: readonly string[];
  /** For "any-pair": the inequalities that the point has to satisfy, joined by "and". */
  readonly condition?: string;
}

export type Verdict = "correct" | "incorrect" | "wrong-form" | "unreadable";

/** "wrong-form" and "unreadable" are refusals: nothing is graded or counted. */
export type CheckResult =
  | { readonly verdict: Extract<Verdict, "correct" | "incorrect"> }
  | { readonly verdict: Extract<Verdict, "wrong-form" | "unreadable">; readonly message: string };
