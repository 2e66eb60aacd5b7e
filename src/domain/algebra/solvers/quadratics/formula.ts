import { valueOf } from "../../exact/value";
import {
  equation,
  list,
  negation,
  phrase,
  plusMinus,
  product,
  quotient,
  rational,
  root,
  sum,
  variable,
} from "../../syntax/build";
import type { Expr, MathNode, Relation } from "../../syntax/nodes";
import { print } from "../../syntax/print";
import { signChoices } from "../../syntax/traverse";
import { cannotSolve, type Board } from "../board";
import { writtenValue } from "../equations/written-value";
import { discriminantLines, discriminantOf, quadraticOf } from "./coefficients";
import { toSimplestStandardForm } from "./standard-form";
import * as say from "./wording";

export function solveByFormula(board: Board, start: Relation, unknown: string): void {
  const quadratic = quadraticOf(toSimplestStandardForm(board, start, unknown).sides[0], unknown);
  if (!quadratic) throw cannotSolve();
  const { a, b } = quadratic;
  const equalTo = (values: readonly Expr[]): MathNode =>
    list(
      values.map((value) => equation(variable(unknown), value)),
      "or",
    );
  const withRoot = (radical: Expr): Expr =>
    quotient(sum([rational(b.neg()), plusMinus(radical)]), rational(a.mul(2)));

  const [substituted, multiplied, discriminant] = discriminantLines(quadratic, rational);
  const top = sum([negation(rational(b)), plusMinus(root(substituted))]);
  const filled = quotient(top, product([rational(2), rational(a)]));
  board.write(say.quadraticFormula(quadratic, unknown), equalTo([filled]), [filled]);
  board.write(say.multiplyOut(), equalTo([withRoot(root(multiplied))]), [multiplied]);
  board.write(say.underRoot(multiplied), equalTo([withRoot(root(discriminant))]), [discriminant]);
  if (discriminantOf(quadratic).s < 0n) {
    board.write(say.negativeDiscriminant(discriminant), phrase("no solution"));
    return;
  }

  const size = writtenValue(valueOf(root(discriminant)), rational);
  board.write(say.simplifyRoot(root(discriminant), size), equalTo([withRoot(size)]), [size]);
  const choices = signChoices(withRoot(size));
  const roots = choices.map((choice) => writtenValue(valueOf(choice), board.writeNumber));
  if (discriminantOf(quadratic).n === 0n)
    board.write(say.oneRoot(), equalTo(roots.slice(1)), roots);
  else if (print(equalTo(choices)) === print(equalTo(roots)))
    board.amend(say.WRITE_BOTH, equalTo(roots));
  else if (size.kind !== "number") board.write(say.reduceRoots(), equalTo(roots), roots);
  else {
    board.write(say.splitSigns(), equalTo(choices), choices);
    board.write(say.workOutRoots(), equalTo(roots), roots);
  }
}
