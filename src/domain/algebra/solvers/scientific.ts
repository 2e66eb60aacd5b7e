import { MathError } from "../errors";
import { decimalIn, numberIn } from "../rules/read";
import { isScientific, normalize, scaledIn, type Scaled } from "../rules/scientific";
import { SIMPLIFYING } from "../rules/simplifying";
import { divide } from "../rules/wording/arithmetic";
import { applyRules, appendStep } from "../steps/driver";
import type { Worked } from "../steps/step";
import { decimal } from "../syntax/build";
import { isExpr, type Expr } from "../syntax/nodes";
import { simplifyLine } from "./simplify";

/** Ends the work on a decimal, by dividing out a fraction if it ended on one. */
function convertAnswerToDecimal(worked: Worked<Expr>): Worked<Expr> {
  if (decimalIn(worked.answer)) return worked;
  const value = numberIn(worked.answer);
  const after = value && decimal(value);
  if (!after || !decimalIn(after)) {
    throw new MathError("unsupported", "That doesn't come out as a decimal that ends.");
  }
  return appendStep(worked, "divide", after, divide(worked.answer, after));
}

function appendNormalization(worked: Worked, scaled: Scaled): Worked {
  const { after, reason } = normalize(scaled);
  return appendStep(worked, "scientific-notation", after, reason);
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
  if (scaled) return isScientific(scaled) ? worked : appendNormalization(worked, scaled);

  const number = convertAnswerToDecimal({ steps, answer });
  const coefficient = decimalIn(number.answer);
  if (!coefficient?.n) throw new MathError("unsupported", "Zero has no scientific notation.");
  return appendNormalization(number, { coefficient, exponent: 0 });
}

/** A number, or the result of a calculation, written out in full. */
export function toStandardNotation(expr: Expr): Worked {
  const { steps, answer } = simplifyLine(expr);
  return isExpr(answer) ? convertAnswerToDecimal({ steps, answer }) : { steps, answer };
}
