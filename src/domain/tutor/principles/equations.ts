import { isInequality } from "../../algebra/solvers/equations/sides";
import type { Step } from "../../algebra/steps/step";
import type { Principle } from "./principle";

function isInequalityStep({ before }: Step): boolean {
  return (before.kind === "relation" || before.kind === "list") && isInequality(before);
}

export const EQUATION_PRINCIPLES: readonly Principle[] = [
  {
    rules: ["add-to-both-sides", "subtract-from-both-sides"],
    text: "Think of a balance scale. If you add or take away the same amount on every side, it does not tip. Choose the move that undoes the term in your way.",
  },
  {
    rules: ["divide-both-sides", "multiply-both-sides", "multiply-by-reciprocal"],
    appliesTo: isInequalityStep,
    text: "Multiplying or dividing every side by a positive number keeps them in the same order. A negative number reverses the order, so the inequality sign flips: $2<4$, but $-2>-4$.",
  },
  {
    rules: ["divide-both-sides", "multiply-both-sides"],
    text: "Multiplying and dividing undo each other. Do it to every side, so that they all change by the same factor.",
  },
  {
    rules: ["clear-fractions", "clear-decimals", "cross-multiply"],
    text: "Multiplying every term on each side by the same amount changes both sides in the same way. We pick an amount that gets rid of the fractions or decimals.",
  },
  {
    rules: ["swap-sides", "order-chain"],
    text: "A statement can be read from either end. It says the same thing, as long as the open end of any inequality sign still faces the greater side.",
  },
  {
    rules: ["always-true", "never-true"],
    text: "A solution is a number that makes the statement true. Sometimes the choice of number makes no difference: then either every number works or none does.",
  },
  {
    rules: ["union"],
    appliesTo: (step) => !isInequalityStep(step),
    text: "Each case can give its own solutions. The answer is all of them together.",
  },
  {
    rules: ["intersection", "union", "split-chain"],
    text: "With “and”, a number has to pass both tests. With “or”, passing one is enough.",
  },
  {
    rules: ["square-both-sides"],
    text: "Equal amounts stay equal when you square both. But opposites become equal too, which can let in an extra answer, so each answer has to be tested in the original.",
  },
  {
    rules: ["reject-extraneous"],
    text: "Squaring, clearing a denominator and removing absolute value bars can each let in an extra answer. So every answer has to be tested in the original.",
  },
  {
    rules: ["restrict-to-domain"],
    text: "The equation does not know what its letters stand for. A solution also has to make sense in the story.",
  },
  {
    rules: ["set-to-zero", "zero-product", "solve-each"],
    text: "Zero is special: a product is zero only when one of its factors is. That can turn one hard equation into easy ones.",
  },
  {
    rules: ["split-signs"],
    text: "The sign $±$ is short for two calculations: one that adds, and one that subtracts.",
  },
  {
    rules: ["square-roots"],
    text: "A number and its opposite have the same square. So when you undo a square, you have to allow for both signs.",
  },
  {
    rules: ["complete-the-square"],
    text: "Picture the $x^2$ and $x$ terms as a square with one corner missing. Filling in that corner makes a perfect square.",
  },
  {
    rules: ["quadratic-formula"],
    text: "The quadratic formula is completing the square, done once with letters. So it works for every equation of the form $ax^2+bx+c=0$.",
  },
  {
    rules: ["discriminant"],
    text: "The discriminant is the part under the root in the quadratic formula. A positive number has two square roots, zero has one, and a negative has no real ones.",
  },
  {
    rules: ["count-solutions"],
    text: "A solution is a number that makes the equation true. There may be none, a few, or infinitely many.",
  },
  {
    rules: ["add-equations", "subtract-equations"],
    text: "The two sides of an equation are equal, so combining two equations does the same thing to both sides. We do it so that one letter cancels.",
  },
  {
    rules: ["scale-equations"],
    text: "Multiplying a whole equation by a number other than zero keeps its solutions. We pick numbers that let one letter cancel.",
  },
  {
    rules: ["write-pair"],
    text: "A system is solved by values that make both equations true at once, so the answer needs a value for each letter.",
  },
];
