import { rationalOf } from "../algebra/exact/value";
import { decimal, negation, power, quotient, rational, variable } from "../algebra/syntax/build";
import type { Expr } from "../algebra/syntax/nodes";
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
import {
  ADDITIVE_OPERATOR,
  buildDifference,
  buildProduct,
  buildSum,
  COMPARATIVE_OPERATOR,
  MULTIPLICATIVE_OPERATOR,
  OPERATOR_NOUN,
  type Operator,
} from "./operators";
import type { ProblemType } from "./problem-type";

export interface ExpressionGrammar {
  /** One named quantity: "the width". */
  readonly quantity: Parser<Expr>;
  /** Several quantities under one name: "the dimensions". */
  readonly group: Parser<Expr[]>;
  /** Any phrase with a value: "three less than twice the width". */
  readonly expression: Parser<Expr>;
}

const AS_MUCH_AS = "as_long_as|as_large_as|as_big_as|as_much_as?";
const DETERMINER = "the|a|an|its|whose|that|this|some?";
const NUMBER = matchSequence([matchNumberIn("#")], ({ value }) => value);

/** Matches `first (operator operand)*`, associating to the left. */
function matchChain(
  first: Parser<Expr>,
  operator: Parser<Operator>,
  operand: Parser<Expr>,
): Parser<Expr> {
  const matchRest = (left: Expr): Parser<Expr> => {
    const extended = matchSequence([operator, operand], (apply, right) => apply(left, right));
    return (context, index) => [
      { value: left, end: index },
      ...extended(context, index).flatMap(({ value, end }) => matchRest(value)(context, end)),
    ];
  };
  return (context, index) =>
    first(context, index).flatMap(({ value, end }) => matchRest(value)(context, end));
}

/** Matches `name` with its usual modifiers: "the measure of the third angle of a triangle". */
function matchNounPhrase<T>(name: string, value: T): Parser<T> {
  const noun = `${DETERMINER} measure_of|measures_of|value_of? ${DETERMINER} ${name}`;
  return matchAny(matchAs(noun, value), matchAs(`${noun} of …`, value));
}

/** Yields the percent inside `pattern` as a decimal. */
function matchPercentIn(pattern: string): Parser<Expr> {
  return matchSequence([matchNumberIn(pattern)], ({ value }) => {
    const percent = value && rationalOf(value);
    return percent && decimal(percent.div(100));
  });
}

/** "20% more than x" and "x increased by 20%" are both x + 0.2x. */
function matchPercentChange(
  base: Parser<Expr>,
  apply: Operator,
  comparative: string,
  verb: string,
): Parser<Expr> {
  const build = (amount: Expr, rate: Expr): Expr => apply(amount, buildProduct(rate, amount));
  return matchAny(
    matchSequence([matchPercentIn(`#% ${comparative} than`), base], (rate, amount) =>
      build(amount, rate),
    ),
    matchSequence([base, matchPercentIn(`is? ${verb} by #%`)], build),
  );
}

/** Matches a prefix that scales what follows: "twice", "two thirds of", "15% of". */
function matchCoefficient(quantity: Parser<Expr>): Parser<Expr> {
  return matchAny<Expr>(
    matchAs(`twice|double ${AS_MUCH_AS}`, rational(2)),
    matchAs("triple", rational(3)),
    matchAs(`half of? ${AS_MUCH_AS}`, quotient(rational(1), rational(2))),
    matchAs("what percent|percentage|% of", quotient(variable("p"), rational(100))),
    matchSequence(
      [matchAny(NUMBER, quantity), matchWords(`times ${AS_MUCH_AS}`)],
      (factor, _tokens) => factor,
    ),
    matchSequence([matchNumberIn("# of?")], ({ value }) =>
      value?.kind === "quotient" ? value : undefined,
    ),
    matchPercentIn("#% of"),
  );
}

export function buildExpressionGrammar(type: ProblemType): ExpressionGrammar {
  const groups = (type.groups ?? []).map(({ name, symbols }) => ({
    name,
    members: symbols.map(parseExpression),
  }));
  const group = matchAny(...groups.map(({ name, members }) => matchNounPhrase(name, members)));
  const quantity = matchAny(
    ...type.quantities.flatMap(({ names, symbol }) =>
      names.map((name) => matchNounPhrase(name, parseExpression(symbol))),
    ),
  );

  /** A non-commutative operator needs the order of `members` to be known. */
  const reduceGroup = (operator: Operator, members: Expr[] = []): Expr | undefined => {
    const isCommutative = operator === buildSum || operator === buildProduct;
    const isDefined = isCommutative || (operator === buildDifference && type.isOrdered);
    return isDefined && members.length > 1 ? members.reduce(operator) : undefined;
  };
  // Forward references, for the recursive rules.
  const nestedTerm: Parser<Expr> = (context, index) => term(context, index);
  const nestedFactor: Parser<Expr> = (context, index) => factor(context, index);

  const primary = matchAny(
    NUMBER,
    quantity,
    matchSequence([quantity, matchWords("squared")], (base, _tokens) => power(base, rational(2))),
    matchSequence([matchAfter("the square of", quantity)], (base) => power(base, rational(2))),
    matchSequence([matchAfter("the opposite of", quantity)], negation),
    matchSequence(
      [
        matchAfter("the?", OPERATOR_NOUN),
        matchAfter("of|between", nestedTerm),
        matchAfter("and", nestedTerm),
      ],
      (apply, left, right) => apply(left, right),
    ),
    matchSequence(
      [matchAfter("the?", OPERATOR_NOUN), matchAfter("of|between", group)],
      (operator, members) => reduceGroup(operator, members),
    ),
    matchSequence([matchAfter("their|whose", OPERATOR_NOUN)], (operator) =>
      reduceGroup(operator, groups[0]?.members),
    ),
  );
  const factor = matchAny(
    primary,
    matchSequence([matchCoefficient(quantity), nestedFactor], buildProduct),
  );
  const term = matchChain(factor, MULTIPLICATIVE_OPERATOR, primary);
  const terms = matchChain(term, ADDITIVE_OPERATOR, term);
  const expression = matchAny(
    terms,
    matchPercentChange(primary, buildSum, "more|greater", "increased"),
    matchPercentChange(primary, buildDifference, "less", "decreased|reduced"),
    matchSequence([term, COMPARATIVE_OPERATOR, terms], (left, apply, right) => apply(left, right)),
  );
  return { quantity, group, expression };
}
