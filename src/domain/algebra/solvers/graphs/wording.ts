import { formula, type Markup } from "../../../typeset/markup";
import type { NumberWriter } from "../../exact/to-expression";
import type { Expr, Relation } from "../../syntax/nodes";
import { print } from "../../syntax/print";
import type { Quadratic } from "../quadratics/coefficients";
import { describeCoefficients } from "../quadratics/wording";
import type { Explanation } from "../step-writer";

export const WRITE_STANDARD_FORM = "First write it in the form $y=ax^2+bx+c$.";

export function describeCrossing(graph: Relation, axis: string, zeroed: string): Markup {
  return `On the $${axis}$-axis, $${zeroed}$ is $0$. To find the $${axis}$-intercept, substitute $0$ for $${zeroed}$ in ${formula(graph)}.`;
}

export function describeDirectCrossing(graph: Relation, axis: string): Markup {
  return `To find the $${axis}$-intercept, solve ${formula(graph)}.`;
}

export function describeNoCrossing(axis: string): Markup {
  return `No real number makes that true, so the graph doesn't cross the $${axis}$-axis.`;
}

export function describeZeros(output: string): Markup {
  return `The zeros are the inputs that make the output $0$, so set $${output}$ to $0$.`;
}

export function describeVertexHeight(input: string, value: Expr): Markup {
  return `To find the height of the vertex, substitute ${formula(value)} for $${input}$ in the equation.`;
}

export function explainInterceptPoints(pointCount: number): Explanation {
  const subject = pointCount > 1 ? "each intercept" : "the intercept";
  return {
    rule: "write-intercepts",
    reason:
      pointCount > 0 ? `Write ${subject} as a point, $(x, y)$.` : "There is no point to give.",
  };
}

export function explainDiscriminant(quadratic: Quadratic, writeNumber: NumberWriter): Explanation {
  return {
    rule: "discriminant",
    reason: `Put ${describeCoefficients(quadratic, writeNumber)} into the discriminant, $D=b^2-4ac$.`,
  };
}

export function explainDiscriminantSign(): Explanation {
  return {
    rule: "discriminant",
    reason:
      "A positive discriminant means two real solutions, zero means one, and a negative one means none. Count the solutions.",
  };
}

export function explainCountSolutions(): Explanation {
  return { rule: "count-solutions", reason: "Count the values that make the equation true." };
}

export function explainExtremeValue(extreme: "maximum" | "minimum"): Explanation {
  const [sign, direction, position] =
    extreme === "maximum" ? ["negative", "down", "highest"] : ["positive", "up", "lowest"];
  return {
    rule: "extreme-value",
    reason: `The squared term has a ${sign} coefficient, so the parabola opens ${direction} and the vertex is its ${position} point. The ${extreme} value is the height of the vertex.`,
  };
}

export function explainReadVertexForm(): Explanation {
  return {
    rule: "read-vertex-form",
    reason:
      "Match it to vertex form, $y=a(x-h)^2+k$. The form subtracts $h$, so $h$ has the opposite sign to the one you see.",
  };
}

export function explainVertexFromForm(): Explanation {
  return { rule: "write-vertex", reason: "The vertex is the point $(h, k)$." };
}

export function explainAxisFromForm(input: string): Explanation {
  return { rule: "write-axis", reason: `The axis of symmetry is the vertical line $${input}=h$.` };
}

export function explainAxisFormula(input: string, a: Expr, b: Expr): Explanation {
  return {
    rule: "axis-formula",
    reason: `The axis of symmetry, $${input}=(-b)/(2a)$, runs through the vertex. Put in $a=${print(a)}$ and $b=${print(b)}$.`,
  };
}

export function explainSimplifyAxis(): Explanation {
  return {
    rule: "work-out",
    reason: "Simplify the fraction to get the equation of the axis. Watch the signs.",
  };
}

export function explainCorner(): Explanation {
  return {
    rule: "find-corner",
    reason: "The graph is a V. Its vertex is where the inside of the bars is $0$.",
  };
}

export function explainVertexPoint(input: string, output: string): Explanation {
  return {
    rule: "write-vertex",
    reason: `Work out $${output}$, and write the vertex as a point, $(${input}, ${output})$.`,
  };
}

export function explainFactorLeading(a: Expr, input: string): Explanation {
  return {
    rule: "factor-leading-coefficient",
    reason: `Factor ${formula(a)} out of the two $${input}$ terms.`,
  };
}

export function explainAddAndRemove(a: Expr, added: Expr, removed: Expr): Explanation {
  const scaling = print(a) === "1" ? "" : `, where it gets multiplied by ${formula(a)}`;
  const correction =
    removed.kind === "negation"
      ? `subtract ${formula(removed.operand)}`
      : `add ${formula(removed)}`;
  return {
    rule: "complete-the-square",
    reason: `Add ${formula(added)} inside the parentheses${scaling}. To keep the value the same, ${correction} outside.`,
  };
}

export function explainVertexForm(): Explanation {
  return {
    rule: "write-as-square",
    reason: "Write the trinomial as a square, and simplify the numbers outside.",
  };
}
