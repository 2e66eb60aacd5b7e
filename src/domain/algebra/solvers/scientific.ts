import { MathError } from "../errors";
import { decimalIn, numberIn } from "../rules/read";
import { isScientific, normalize, scaledIn } from "../rules/scientific";
import { SIMPLIFYING } from "../rules/simplifying";
import { divide } from "../rules/wording/arithmetic";
import { applyRules } from "../steps/driver";
import { wordReasons } from "../steps/reason";
import type { Stage } from "../steps/rule";
import type { Worked } from "../steps/step";
import { decimal } from "../syntax/build";
import { isExpr, type Expr } from "../syntax/nodes";
import { simplifyLine } from "./simplify";

function withStep({ steps, answer }: Worked, rule: string, { after, reason }: Stage): Worked<Expr> {
  const step = { rule, reason: wordReasons([reason]), before: answer, after, changed: [after] };
  return { steps: [...steps, step], answer: after };
}

/** Ends the work on a decimal, by dividing out a fraction if it ended on one. */
function endingInDecimal({ steps, answer }: Worked<Expr>): Worked<Expr> {
  if (decimalIn(answer)) return { steps, answer };
  const value = numberIn(answer);
  const after = value && decimal(value);
  if (!after || !decimalIn(after)) {
    throw new MathError("unsupported", "That doesn't come out as a decimal that ends.");
  }
  return withStep({ steps, answer }, "divide", { after, reason: divide(answer, after) });
}

/** A number, or the result of a calculation, as a × 10ⁿ with a from 1 up to 10. */
export function toScientific(expr: Expr): Worked {
  const worked = applyRules(
    expr,
    SIMPLIFYING,
    ({ answer }) => isExpr(answer) && !!scaledIn(answer),
  );
  const { steps, answer } = worked;
  if (!isExpr(answer)) return worked;
  const scaled = scaledIn(answer);
  if (scaled)
    return isScientific(scaled)
      ? worked
      : withStep(worked, "scientific-notation", normalize(scaled));

  const number = endingInDecimal({ steps, answer });
  const coefficient = decimalIn(number.answer);
  if (!coefficient?.n) throw new MathError("unsupported", "Zero has no scientific notation.");
  return withStep(number, "scientific-notation", normalize({ coefficient, exponent: 0 }));
}

/** A number, or the result of a calculation, written out in full. */
export function toStandardNotation(expr: Expr): Worked {
  const { steps, answer } = simplifyLine(expr);
  return isExpr(answer) ? endingInDecimal({ steps, answer }) : { steps, answer };
}
