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
    rules: ["divide-each-term", "long-division"],
    text: "Dividing a sum shares out every part of it, so no term can be skipped.",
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
    rules: ["evaluate-power"],
    text: "An exponent counts how many times the base is used as a factor. It does not multiply the base.",
  },
  {
    rules: ["product-of-powers", "quotient-of-powers"],
    text: "Exponents count factors. Multiplying puts more factors in, and dividing cancels some out.",
  },
  {
    rules: ["power-of-power", "stacked-powers", "power-of-product"],
    text: "An exponent outside parentheses makes that many copies of everything inside.",
  },
  {
    rules: ["zero-exponent", "negative-exponent"],
    text: "Each time an exponent goes down by one, the value is divided by the base. The pattern keeps going through zero and into the negatives.",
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
    ],
    text: "Each place in a number is worth ten times the next, so a power of ten only keeps track of where the decimal point goes.",
  },
  {
    rules: ["simplify-root", "root-of-fraction", "undo-root"],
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
    rules: ["factor-trinomial", "prime"],
    text: "Factoring undoes multiplying. In $(x+p)(x+q)$, the numbers $p$ and $q$ add to make the middle term and multiply to make the last.",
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
