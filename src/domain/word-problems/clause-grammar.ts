import { equation, quotient, rational, variable } from "../algebra/syntax/build";
import type { Expr, Relation } from "../algebra/syntax/nodes";
import { parseExpression } from "../algebra/syntax/parse";
import {
  matchAfter,
  matchAny,
  matchAs,
  matchNumberIn,
  matchSequence,
  matchWords,
  type Parser,
} from "./combinators";
import { buildExpressionGrammar } from "./expression-grammar";
import type { ProblemType, QuantityDefinition } from "./problem-type";
import type { Token } from "./tokenize";

/** What one clause states or asks. */
export interface Clause {
  readonly equations?: readonly Relation[];
  readonly targets?: readonly Expr[];
  readonly decimalPlaces?: number;
}

const EQUALS =
  "is|was|equals|measures|gives|will_be|is_equal_to|is_the_same_as|,_the_result_is|the_result_is";
const QUESTION =
  "find|calculate|determine|what's|what’s|whats|what_is|what_are|what_was|how_long_is";
/** Indexed by decimal places. */
const ROUNDING_UNITS = ["whole_number|whole_percent|percent|dollar", "tenth", "hundredth|cent"];

/** Equates `symbol` to the token's number. Months convert to years. */
function assignValue(symbol: Expr | undefined, { value, unit }: Token): Relation[] {
  if (!symbol || !value) return [];
  return [equation(symbol, unit === "month" ? quotient(value, rational(12)) : value)];
}

function buildQuantityClauses(definition: QuantityDefinition): Parser<Clause>[] {
  const { valuePatterns = [], questionPatterns = [] } = definition;
  const symbol = parseExpression(definition.symbol);
  return [
    ...valuePatterns.map((pattern) =>
      matchSequence([matchNumberIn(pattern)], (number) => ({
        equations: assignValue(symbol, number),
      })),
    ),
    ...questionPatterns.map((pattern) => matchAs(pattern, { targets: [symbol] })),
  ];
}

export function buildClauseGrammar(type: ProblemType): Parser<Clause> {
  const { quantity, group, expression } = buildExpressionGrammar(type);
  const named = matchAny(
    group,
    matchSequence([quantity], (symbol) => [symbol]),
  );
  const interrogative = type.quantities.find(({ isInterrogative }) => isInterrogative);
  return matchAny<Clause>(
    // Questions take priority, so that "What is the number?" does not parse as an equation.
    matchSequence([matchAfter(QUESTION, named)], (targets) => ({ targets })),
    matchSequence([matchAfter(QUESTION, named), matchAfter("and", named)], (first, second) => ({
      targets: [...first, ...second],
    })),
    matchSequence([expression, matchAfter(EQUALS, expression)], (left, right) => ({
      equations: [equation(left, right)],
    })),
    matchSequence(
      [matchAfter(QUESTION, expression)],
      (value) => interrogative && { equations: [equation(variable(interrogative.symbol), value)] },
    ),
    matchSequence([quantity, matchNumberIn("of|=|:? #")], (symbol, number) => ({
      equations: assignValue(symbol, number),
    })),
    matchSequence(
      [group, matchNumberIn("are|of|measure? #"), matchNumberIn("and|by #")],
      (members, first, second) =>
        members.length === 2
          ? { equations: [...assignValue(members[0], first), ...assignValue(members[1], second)] }
          : undefined,
    ),
    // The problem type's formula already states this.
    matchSequence(
      [group, matchWords("are complementary|supplementary")],
      (_members, _tokens) => ({}),
    ),
    ...type.quantities.flatMap(buildQuantityClauses),
    ...ROUNDING_UNITS.map((unit, decimalPlaces) =>
      matchAs(`round your|the? answer|answers? to the nearest ${unit} of_a_percent?`, {
        decimalPlaces,
      }),
    ),
  );
}
