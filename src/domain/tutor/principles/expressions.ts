import type { Principle } from "./principle";

export const EXPRESSION_PRINCIPLES: readonly Principle[] = [
  {
    rules: ["combine-like-terms"],
    text: "Like terms count the same kind of thing, the way apples add to apples. So only the numbers in front change.",
  },
  {
    rules: ["distribute"],
    text: "Parentheses hold a group. Whatever multiplies the group has to multiply everything in it, the way doubling a recipe doubles every ingredient.",
  },
  {
    rules: ["divide-each-term"],
    text: "Dividing a sum shares out every part of it, so no term can be skipped.",
  },
  {
    rules: ["long-division"],
    text: "This works like long division with numbers: divide, multiply back and subtract. Then repeat with what is left.",
  },
  {
    rules: ["multiply-polynomials", "square-binomial", "multiply-conjugates"],
    text: "Picture a rectangle with one factor along each side. Its area has a piece for every pair of terms, so each term of one factor multiplies each term of the other.",
  },
  {
    rules: ["order-terms", "standard-order", "collect-factors"],
    text: "You can add in any order and multiply in any order, as long as each sign travels with its own term.",
  },
  {
    rules: ["evaluate-power", "expand-power"],
    text: "An exponent counts how many times the base is used as a factor. It does not multiply the base.",
  },
  {
    rules: ["product-of-powers", "quotient-of-powers"],
    text: "Exponents count factors. Multiplying puts more factors in, and dividing cancels some out.",
  },
  {
    rules: ["multiply", "divide"],
    appliesTo: ({ reason }) => reason.includes("the exponents"),
    text: "Numbers go with numbers, and each letter goes with itself. Exponents count factors: multiplying puts more in, and dividing cancels some out.",
  },
  {
    rules: ["power-of-power", "stacked-powers", "power-of-product"],
    text: "An exponent outside parentheses applies to every factor inside. A positive one makes that many copies, and the same rule holds for any other.",
  },
  {
    rules: ["zero-exponent", "negative-exponent"],
    text: "Each time an exponent goes down by one, the value is divided by the base. The pattern keeps going through zero and into the negatives.",
  },
  {
    rules: ["zero-to-the-zero"],
    text: "A zero exponent comes from dividing a power by itself. With a base of zero, that would be dividing by zero.",
  },
  {
    rules: ["even-power"],
    text: "In an even power the minus signs pair up, so a number and its opposite give the same result.",
  },
  {
    rules: ["rational-exponent"],
    text: "Exponents add when you multiply, so a one-half power times itself gives back the base. That is just what a square root does. Other fractions work the same way.",
  },
  {
    rules: [
      "scientific-notation",
      "move-decimal-point",
      "multiply-scientific",
      "divide-scientific",
      "raise-scientific",
    ],
    text: "Each place in a number is worth ten times the next, so a power of ten only keeps track of where the decimal point goes.",
  },
  {
    rules: [
      "simplify-root",
      "root-of-fraction",
      "undo-root",
      "power-of-root",
      "multiply-roots",
      "divide-roots",
    ],
    text: "A root undoes a power. With positive numbers it can be split over multiplying or dividing, but never over adding.",
  },
  {
    rules: ["rationalize", "conjugate"],
    text: "Multiplying the top and bottom by the same thing keeps a fraction's value. We choose the thing that leaves no root on the bottom.",
  },
  {
    rules: ["root-of-negative", "negative-discriminant"],
    text: "A positive times itself is positive, and so is a negative times itself. No real number has a negative square.",
  },
  {
    rules: ["common-factor", "factor-out-unknown", "factor-leading-coefficient"],
    text: "Factoring out is distributing in reverse. You can always check it by multiplying back.",
  },
  {
    rules: ["grouping", "split-middle-term"],
    text: "Terms can be split up and grouped without changing their sum. The aim is two groups that share a factor.",
  },
  {
    rules: ["prime-factor", "prime"],
    appliesTo: ({ rule, before }) => rule === "prime-factor" || before.kind === "number",
    text: "A prime is a whole number above one that divides only by one and itself. Every other whole number above one is a product of primes, in just one way.",
  },
  {
    rules: ["prime"],
    text: "Look for a common factor first, then for a pattern or a pair of numbers that fits. Not every polynomial can be factored with integers.",
  },
  {
    rules: ["gcf"],
    text: "A common factor has to divide every term, so it can use a prime or a letter only as often as the term that has the fewest.",
  },
  {
    rules: ["lcm"],
    text: "Every term has to divide a common multiple, so it needs each prime or letter as often as the term that has the most.",
  },
  {
    rules: ["degree"],
    text: "The degree of a term counts how many letters are multiplied in it, repeats included. A polynomial takes the greatest degree among its terms.",
  },
  {
    rules: ["factor-trinomial"],
    text: "Factoring undoes multiplying. In $(x+p)(x+q)$, the numbers $p$ and $q$ add to make the middle coefficient and multiply to make the last term.",
  },
  {
    rules: ["difference-of-squares"],
    text: "When you multiply $(A-B)(A+B)$, the middle terms cancel and leave $A^2-B^2$. Factoring runs that backward.",
  },
  {
    rules: ["perfect-square", "group-perfect-square", "write-as-square"],
    text: "Squaring a binomial gives two squares, and twice the product between them. When you spot that pattern, you can run it backward.",
  },
  {
    rules: ["sum-or-difference-of-cubes"],
    text: "When you multiply $(A+B)(A^2-AB+B^2)$, everything cancels except $A^3+B^3$. A difference works the same way, with the sign of $B$ changed.",
  },
  {
    rules: ["factor-theorem"],
    text: "A number that makes a polynomial zero has to make one of its factors zero. That tells you a factor.",
  },
];
