import { degree, termDegree, type Polynomial } from "../exact/polynomial";
import { polynomialToExpr, sortedTerms } from "../exact/to-expression";
import { polynomialOf } from "../exact/value";
import { contains } from "../rules/read";
import type { Worked } from "../steps/step";
import { list, rational } from "../syntax/build";
import type { Expr } from "../syntax/nodes";
import { print } from "../syntax/print";
import { simplifyExpression } from "./simplify";
import { createUnsupportedError, StepWriter } from "./step-writer";

/** `polynomialOf` treats π, √x and |x| as symbols, which would count toward a degree. */
function requirePolynomial(expr: Expr): Polynomial {
  const hasOtherSymbol =
    contains(expr, "root") || contains(expr, "absolute") || /π|\^\D/.test(print(expr));
  const polynomial = hasOtherSymbol ? undefined : polynomialOf(expr);
  if (!polynomial?.size) {
    throw createUnsupportedError("I can do that only for a polynomial, like 3x² − x + 1.");
  }
  return polynomial;
}

function writeDescendingOrder(expr: Expr, polynomial: Polynomial): StepWriter {
  const writer = new StepWriter(expr);
  writer.copySteps(simplifyExpression(expr).steps);
  writer.writeStep(
    {
      rule: "order-terms",
      reason: "Write the terms in order, highest degree first. Each term keeps its own sign.",
    },
    polynomialToExpr(polynomial, writer.writeNumber),
  );
  return writer;
}

/** Writes a polynomial in standard form. */
export function convertToDescendingOrder(expr: Expr): Worked {
  return writeDescendingOrder(expr, requirePolynomial(expr)).getResult();
}

export function findDegree(expr: Expr): Worked {
  const polynomial = requirePolynomial(expr);
  const writer = writeDescendingOrder(expr, polynomial);
  const degrees = sortedTerms(polynomial).map((term) => rational(termDegree(term)));
  writer.writeStep(
    {
      rule: "degree",
      reason:
        "For the degree of a term, add the exponents on its letters. A letter with no exponent counts $1$, and a plain number has degree $0$.",
    },
    list(degrees, ","),
  );
  writer.writeStep(
    { rule: "degree", reason: "The degree of the polynomial is the greatest of those." },
    rational(degree(polynomial)),
  );
  return writer.getResult();
}
