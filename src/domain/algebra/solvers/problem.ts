import type { Worked } from "../steps/step";
import type { Expr, List, Relation } from "../syntax/nodes";

/** An equation or inequality, or several of them joined by "and", "or" or a comma. */
export type Statement = Relation | List;

export type Point = readonly [x: Expr, y: Expr];

export type QuadraticMethod =
  "factoring" | "square-roots" | "completing-the-square" | "quadratic-formula";
export type SystemMethod = "substitution" | "elimination";
export type Method = QuadraticMethod | SystemMethod;

export type LineForm = "slope-intercept" | "point-slope" | "standard";

/** The givens that determine a line. */
export type LineFacts =
  | { readonly kind: "two-points"; readonly points: readonly [Point, Point] }
  | { readonly kind: "point-slope"; readonly slope: Expr; readonly point: Point }
  | { readonly kind: "slope-intercept"; readonly slope: Expr; readonly intercept: Expr }
  | { readonly kind: "parallel" | "perpendicular"; readonly to: Relation; readonly point: Point }
  | { readonly kind: "horizontal" | "vertical"; readonly point: Point }
  | { readonly kind: "equation"; readonly equation: Relation };

export type SequenceQuestion =
  | { readonly kind: "next"; readonly count: number }
  | { readonly kind: "term"; readonly position: number }
  | { readonly kind: "rule" | "difference" | "ratio" };

export type Values = ReadonlyMap<string, Expr>;

/** What a student has been asked to do, and the math to do it to. */
export type Problem =
  | {
      readonly task: "simplify" | "factor" | "scientific" | "standard-notation";
      readonly expr: Expr;
      /** For "simplify": the terms are also put in descending order. */
      readonly isStandardForm?: true;
    }
  | { readonly task: "degree"; readonly expr: Expr }
  | { readonly task: "gcf" | "lcm"; readonly terms: readonly Expr[] }
  | { readonly task: "evaluate"; readonly expr: Expr; readonly values: Values }
  | {
      readonly task: "solve";
      readonly statement: Statement;
      readonly unknown: string;
      /** Values given for the other letters. */
      readonly values?: Values;
      readonly method?: QuadraticMethod;
    }
  | {
      readonly task: "system";
      readonly equations: readonly [Relation, Relation];
      readonly method?: SystemMethod;
    }
  | { readonly task: "verify"; readonly statement: Statement; readonly values: Values }
  | { readonly task: "slope-between"; readonly points: readonly [Point, Point] }
  | { readonly task: "line"; readonly facts: LineFacts; readonly form: LineForm }
  | {
      readonly task:
        | "slope"
        | "slope-and-intercept"
        | "parallel-slope"
        | "perpendicular-slope"
        | "intercepts"
        | "x-intercept"
        | "y-intercept"
        | "graph"
        | "zeros"
        | "discriminant"
        | "solution-count"
        | "vertex"
        | "axis"
        | "maximum"
        | "minimum"
        | "vertex-form";
      readonly equation: Relation;
    }
  | {
      readonly task: "function-value";
      readonly name: string;
      readonly parameter: string;
      readonly rule: Expr;
      readonly input: Expr;
    }
  | {
      readonly task: "sequence";
      readonly terms: readonly Expr[];
      readonly question: SequenceQuestion;
    };

export type ProblemOf<Task extends Problem["task"]> = Problem & { readonly task: Task };

export interface Solution extends Worked {
  readonly problem: Problem;
  /** The method that was used, where the problem has several. */
  readonly method?: Method;
}

export type SolverResult = Omit<Solution, "problem">;

/** An equation and the variable to solve it for. */
export interface Target {
  readonly line: Relation;
  readonly unknown: string;
}
