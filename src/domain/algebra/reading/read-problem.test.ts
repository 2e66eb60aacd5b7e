import { describeProblem } from "../solvers/describe";
import { readProblem } from "./read-problem";

function describeText(text) {
  const problem = readProblem(text);
  return problem.ok ? describeProblem(problem.value) : problem.fault;
}

const SPELLINGS = {
  "Solve $2x-3=7$ for $x$.": [
    "2x-3=7",
    "SOLVE 2X − 3 = 7",
    "slove 2x-3=7",
    "Solve and check: 2x-3=7",
    "12. 2x-3=7",
    "(b) 2x-3=7",
    "algebra 1 homework: 2x-3=7",
    "i tried 3 times 2x-3=7",
    "Solve the equation below 2x-3=7",
    "2x-3=7 dont get it",
    "find the solution set of 2x-3=7",
    "Solve each equation. 1) 2x-3=7",
    "Solve each equation with decimal coefficients: 2x-3=7",
    "can u help me w 2x-3=7",
    "Exercise 4 - if 2x-3=7, what is x",
    "Warm-up: Use inverse operations to solve 2x-3=7 and verify your answer",
    "Task 3: Find the value(s) of the variable: 2x-3=7. Not sure what to do first.",
    "okay next: determine x such that 2x-3=7, cheers",
    "Part (a): 2x-3=7 <- solve this",
    "break it down for me 2x-3=7",
    "whats the easiest way to solve 2x-3=7",
    "Solve 2x-3=7. Write your answer in lowest terms.",
    "Question 22\n2x-3=7",
    "find x 2x-3=7",
    "If 2x - 3 = 7, what is x?",
    "2x-3=7 x=?",
    "p. 45 #3 (2 points) solve -> 2x-3=7 (I don't get it)",
    "which value of x makes 2x-3=7 true",
    "hi! can u help me pleaseee 2x-3=7 😭",
    "I was sick on Monday. 2x-3=7",
    "\\(2x-3=7\\)",
  ],
  "Simplify $7-12$.": [
    "7-12 = I have no idea",
    "7-12= im lost",
    "7-12 =\nThank you",
    "Evaluate without a calculator: 7-12",
  ],
  "Solve $Prt=I$ for $r$.": ["Prt = I solve for r"],
  "Solve $x-3=7$ for $x$.": ["find x x-3=7", "X-3=7", "x minus 3 equals 7"],
  "Solve $-x<=4$ for $x$.": [
    "−x ≤ 4",
    "find x -x<=4",
    "yo -x<=4",
    "Solve - x <= 4",
    "Solve: $-x \\leq 4$",
  ],
  "Solve $3/4=x/12$ for $x$.": ["3:4=x:12", "\\frac{3}{4}=\\frac{x}{12}"],
  "Solve $A=bh$ for $h$.": [
    "Solve for h: A=bh",
    "Solve A=bh with respect to h",
    "make h the subject of A = bh",
  ],
  "Solve $x^2=9$ for $x$ by factoring.": ["factor x²=9", "solve x**2=9 by factoring"],
  "Simplify $sqrt(50)+x^2$.": ["√50+x²", "simplfy sqrt(50)+x^2", "what's √50 + x² = ?"],
  "Solve $2a+b=6$ for $a$.": [
    "solve for a using 2a+b=6",
    "get a by itself: 2a+b=6",
    "isolate a in 2a+b=6",
  ],
  "Simplify $(x+1)(x+8)$.": ["Multiply out and collect like terms: (x+1)(x+8)"],
  "Factor $3n^2+6in$.": ["factor 3n^2+6in"],
  "Simplify $7x-(3x-2)$.": ["When 3x-2 is subtracted from 7x, the result is"],
  "Simplify $m^2*m^3$.": [
    "Simplify. Your answer should contain only positive exponents. m^2 ⋅ m^3",
    "Simplify m^2*m^3 so that all exponents are positive. Include all steps",
    "one more thing, what's the simplified version of m^2*m^3",
    "Simplify m^2*m^3 (no negative exponents)?",
    "can u use the laws of exponents to simplify m^2*m^3",
    "Use exponent rules to simplify m^2*m^3",
    "Simplify. Assume all variables are positive. m^2*m^3",
  ],
  "Find the x-intercept of $y=2x-6$.": ["where does y=2x-6 cross the x axis"],
  "Find the intercepts of $y=2x-6$.": ["find where y=2x-6 crosses the x-axis and y-axis"],
  "Evaluate $2x+1$ when $x=-3$.": [
    "substitute -3 for x in 2x+1",
    "plug in -3 for x: 2x+1",
    "Replace x with -3 in 2x+1",
  ],
  "Solve $x^2=9$ for $x$ by square roots.": [
    "square root property x^2=9",
    "solve by taking square roots x^2=9",
  ],
  "Simplify $sqrt(32)$.": [
    "rad 32",
    "can you simplify √32, no decimals?",
    "can you simplify √32, without a calculator?",
    "simplify the surd √32 (no decimals)",
    "simplify radical 32",
    "square root 32",
  ],
  "Solve $y=2x+3$ for $y$ when $x=0$.": ["y=2x+3 when x equals zero"],
  "Factor $x^2-9$.": [
    "factorise x^2-9",
    "Express x^2-9 as a product of factors",
    "Factor over the integers: x^2-9",
    "Factor x^2-9. If it cannot be factored, write prime.",
    "factorr x^2-9",
    "what are the factors of x² – 9",
  ],
  "Evaluate $at$ when $a=2$ and $t=3$.": [
    "Evaluate at when a=2 and t=3",
    "if a=2, t=3, what is at",
  ],
  "Evaluate $a+t$ when $a=2$ and $t=3$.": ["Evaluate a+t at a=2 and t=3", "a+t (a=2, t=3)"],
  "Solve the system $x+y=5$ and $x-y=1$.": [
    "x+y=5\r\nx-y=1",
    "x + y = 5 x - y = 1",
    "solve for x and y x+y=5, x-y=1",
    "{x+y=5, x-y=1}",
    "1) x+y=5\n2) x-y=1",
    "Equation 1: x+y=5\nEquation 2: x-y=1",
    "Where do the lines x+y=5 and x-y=1 intersect?",
    "\\begin{cases} x+y=5 \\\\ x-y=1 \\end{cases}",
  ],
  "Solve the system $x+y=5$ and $x-y=1$ by elimination.": [
    "Solve by the addition method: x+y=5, x-y=1",
  ],
  "Find the slope of the line through $(1, 200)$ and $(3, 4)$.": [
    "find m for (1,200) and (3,4)",
    "slope of (1,200) (3,4)",
    "rate of change between A(1,200) and B(3,4)",
  ],
  "Write the equation of the line with slope $2$ and y-intercept $3$.": [
    "A line has slope 2 and crosses the y-axis at (0,3). Write its equation",
    "Write the equation for a line with m = 2 and a y-intercept of 3",
    "m=2, b=3 write the equation",
    "line with slope = 2 and y intercept (0,3)",
  ],
  "Find $f(3)$ when $f(x)=2x+1$.": ["f(x)=2x+1 f(3)", "f(x)=2x+1 when x=3"],
  "Find the next term of the sequence $3, 7, 11$.": ["3, 7, 11, ...", "what comes next 3,7,11"],
  "Find the 12th term of the sequence $3, 7, 11$.": [
    "first term 3 and common difference 4, find the twelfth term",
  ],
  "Is $x=5$ a solution of $2x+3=7$?": ["2x+3=7, is it x=5?", "check whether 5 satisfies 2x+3=7"],
};

describe.each(Object.entries(SPELLINGS))("%s", (expected, texts) => {
  test.each([expected, ...texts])("is read from %j", (text) => {
    expect(describeText(text)).toBe(expected);
  });
});

test.each([
  "if 2x+3=7 what is 4x",
  "what is the leading coefficient of x^2+1",
  "what property is 2(x+3)=2x+6",
  "I need the domain. y=1/x",
  "x^2=5. Round to the nearest tenth.",
  "solve for y: 2x+3=7",
  "is y=2x+1 a function",
  "distance between (1,2) and (3,4)",
  "factors of 12",
  "expand (x+1)^2 and give the last term",
  "simplify just the parentheses 2(3+4)+1",
  "write 0.75 in lowest terms",
  "where y=2x+4 never crosses the x axis",
  "expand (x+1)^3 and give the second term",
  "simplify the denominator of 6/(2+4)",
  "write 0.25+0.25 as a simplified fraction",
  "simplify 1/4+1/4 using decimals",
  "2x+3=7. How much do I keep?",
  "5*4. What does my sister get?",
  "write 5-3 as a sum",
  "write 3^4 as a product",
  "starting value of y=2x+5",
  "0.5+0.25 (no decimals)",
  "write 2*2*2 in exponential form",
  "solve 2x=3 over the integers",
  "square root: x+9=5",
  "2x to the zero",
  "negative 3 squared",
  "find a point that doesnt lie on y=2x+1",
  "what values cant x be in 1/(x-2)=3",
  "is (1,5) above y=2x+1",
  "is x=3 wrong for x+1=4",
  "how do i know y=2x+1 is linear",
  "what is the even solution of x^2-5x+6=0",
  "Assume all variables are positive. x^2=9",
  "factor out the gcf 2x^2-8",
  "5 less than x is 7",
  "two plus two",
  "2x+3=7\n3x-1=5",
  "what is slope",
])("declines %j rather than answer another question", (text) => {
  expect(describeText(text)).toBe("unsupported");
});

test.each([
  ["x2+5x+6=0", /x\^2/],
  ["help - 3x + 5 = 20", /minus sign/],
  ["Solve for x - 3x+5=20", /minus sign/],
  ["80 plus 20%", /percent of what/],
  ["square root of x+9=5", /under the root/],
  ["solve radical 2x+1=5", /under the root/],
  ["root x+9=5", /under the root/],
  ["solve the absolute value equation x-3=5", /absolute value bars/],
  ["Problem 5 - 2x+3=7", /problem's number/],
  ["Problem 5 - sqrt(9)+1", /problem's number/],
  ["hw 5 x+3=7", /problem's number/],
  ["P=2l+2w", /which to solve for/],
  ["[4] (x+1)(x-2)", /problem's number/],
  ["(30) (x+1)(x-2)", /problem's number/],
  ["x+1>2\nx-1<5", /“and” or “or”/],
])("names what is ambiguous in %j", (text, cause) => {
  expect(readProblem(text)).toMatchObject({
    fault: "ambiguous",
    message: expect.stringMatching(cause),
  });
});

test.each([
  ["empty", " \n"],
  ["too-long", "1+".repeat(5000)],
  ["too-deep", `${"(".repeat(100)}x${")".repeat(100)}`],
])("refuses %s text", (fault, text) => {
  expect(describeText(text)).toBe(fault);
});
