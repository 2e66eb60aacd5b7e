import { print } from "../algebra/syntax/print";
import { parseWordProblem } from "./parse-word-problem";
import { solveWordProblem } from "./solve-word-problem";
import { buildAnswerExpression, describeSetup } from "./wording";

function solveText(text) {
  const problem = parseWordProblem(text);
  const solution = problem && solveWordProblem(problem);
  return solution?.answers
    .flat()
    .map((value) => print(buildAnswerExpression(value, problem.decimalPlaces)));
}

test.each([
  ["Nine less than four times a number is 31. Find the number.", ["10"]],
  ["Twice the sum of a number and 6 is 40.", ["14"]],
  ["7) THE SUM OF A NUMBER AND NEGATIVE FORTY-ONE IS −2", ["39"]],
  ["One number is 13 more than another. Their sum is 71. Find the numbers.", ["42", "29"]],
  ["The sum of three consecutive odd integers is 159. Find the integers.", ["51", "53", "55"]],
  ["A number increased by 20% is 60. Find the number.", ["50"]],
  ["A number increased by 7 is 12.", ["5"]],
  ["What is 20% less than 80?", ["64"]],
  ["The square of a negative number is 49. Find the number.", ["-7"]],
  ["The product of two consecutive positive integers is 56. Find the integers.", ["7", "8"]],
  ["what is 35% of 140", ["49"]],
  ["18 is what percent of 240?", ["7.5"]],
  ["A price increased from $64 to $80. Find the percent increase.", ["25"]],
  [
    "The length of a rectangle is 7 more than its width. Its perimeter is 66 cm. Find its dimensions.",
    ["20", "13"],
  ],
  ["The length of a rectangle is 2 more than the width. The area is 143. Find the width.", ["11"]],
  [
    "A triangular flag has an area of 91 square inches and a base of 14 inches. Find its height.",
    ["13"],
  ],
  ["Two angles of a triangle measure 38 and 77 degrees. Find the third angle.", ["65"]],
  ["Find the simple interest on $1,800 at 3.5% for 18 months.", ["94.5"]],
  ["10 is what percent of 70? Round to the nearest tenth.", ["14.3"]],
  ["I'm stuck on this one: 9 is what percent of 36? Show your work 🙏", ["25"]],
  ["my homework says twice a number is 18 i have no idea how to do this", ["9"]],
  ["Exercise 4 - Twice a number is 10. thanks so much", ["5"]],
])("solves %j", (text, expected) => {
  expect(solveText(text)).toEqual(expected);
});

test.each([
  ["an unused number", "A rectangle is 8 feet long and 5 feet wide, with 3 gates. Find its area."],
  [
    "an unparsed word that changes the question",
    "A rectangle is 8 feet long and 5 feet wide. Find half its area.",
  ],
  ["a dash after its number", "Exercise 4 - 30% of what number is 12?"],
  ["a dash after a greeting", "please help - 30% of what number is 12?"],
  ["mixed units", "A rectangle is 8 feet long and 5 inches wide. Find its area."],
  ["two possible parses", "The sum of a number and 6 divided by 2 is 10."],
  ["too few equations", "The sum of two numbers is 20. Find the numbers."],
  ["no solution in its domain", "The sum of two consecutive integers is 20. Find the integers."],
  [
    "a larger number that is smaller",
    "The sum of two numbers is -30. The larger is twice the smaller. Find the numbers.",
  ],
  [
    "sides that make no triangle",
    "The perimeter of a triangle is 30. Two sides are 3 and 4. Find the third side.",
  ],
  [
    "years in place of amounts",
    "The population grew from 2010 to 2020. Find the percent increase.",
  ],
  [
    "a question about another person",
    "Ana invested $2000 at 5% for 3 years. How much interest did Ben earn?",
  ],
  [
    "a question about another object",
    "A rectangular pool is 8 feet long and 5 feet wide. Find the area of the deck.",
  ],
  ["a target that is given", "Find the principal and interest on $500 at 4% for 3 years."],
  ["a negative length", "The perimeter of a rectangle is 10 and its length is 9. Find the width."],
])("declines a problem with %s", (_description, text) => {
  expect(solveText(text)).toBeUndefined();
});

test.each([
  "What is 20% of 50? How much do I keep?",
  "What is 20% of 50? What does my sister get?",
  "A rectangle is 8 feet long and 5 feet wide. Find its area. How much paint do I need?",
  "A rectangle is 8 feet long and 5 feet wide. Find its area and the carpet needed.",
  "A rectangle is 8 feet long and 5 feet wide. Find its area. Will a piano fit?",
  "Ana invested $2000 at 5% for 3 years. How much interest did she earn? How much does she have now?",
])("declines the unknown follow-up question in %j", (text) => {
  expect(solveText(text)).toBeUndefined();
});

test.each(["What do I do?", "What's the answer?", "How do I start?", "Can you help me?"])(
  "ignores the request for help %j",
  (request) => {
    expect(solveText(`What is 20% of 50? ${request}`)).toEqual(["10"]);
  },
);

test("the set-up quotes the words that each equation translates", () => {
  const problem = parseWordProblem("Nine less than a number is 31. Find the number.");
  expect(describeSetup(problem)).toEqual([
    "Start with names. Write $n$ for the number.",
    "Turn the words “Nine less than a number is 31” into symbols.\n$n-9=31$",
  ]);
});
