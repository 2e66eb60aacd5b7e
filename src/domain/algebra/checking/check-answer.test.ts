import fc from "fast-check";
import { anyExpression } from "../../../../test/support/arbitrary-math";
import { print } from "../syntax/print";
import { checkAnswer } from "./check-answer";
import { checkQuestion } from "./check-question";

const VERDICTS = ["correct", "wrong-form", "incorrect", "unreadable"];

/** A form, a key, then the answers that earn each of the four verdicts, split by " | ". */
// prettier-ignore
const TABLE = [
  ["number", "12", "12 cm | 12cm | 12 m | 12m | 12 sq. ft. | 12 cm² | 12° | 12 °F | 12ºF | 12 F | 12\" | a(5)=12 | a5=12 | $12 | 12$ | 12 miles per hour | 12 m/s | =12 | x = 12. | f(3)=12 | slope = 12 | about 12 | 012 | {12} | 12%", "3*4 | 24÷2 | -(-12) | sqrt(144) | 2x=24 | x=24/2=12", "13 cm | 1.2 | 2x=12 | None | undefined | 12.001", "12x | 12xy | 12 thousand | 12 squared | 12 below zero | f(12)=3 | twelve | 1 2 | 12, 13 | x>12 | ±12 | (12,1) | ."],
  ["number", "1250000", "1,250,000 | 1 250 000 | $1,250,000.00", "1.25×10^6 | 1.25e6", "1,250", "1,25,000"],
  ["number", "-5", "-$5 | $-5 | (-5) | 5/-1", "0-5", "5", "5-"],
  ["number", "3/2", "1½ | 1 and 1/2 | 3÷2 | 1.5/1 | 150%", "1+1/2", "11/2", "1-1/2 | 1,5 | 1 3/2"],
  ["number", "-2/3", "-0.6666 | -0.6667 | -.666667 | -0.66666666 | 2/-3", "", "-0.6668 | -0.6665 | 0.6667 | -0.666 | -6667/10000", ""],
  ["number", "1/32", "0.03125 | 0.0312 | 0.0313", "", "0.031", ""],
  ["number", "0.00002", "0.000020 | 1/50000", "", "0.0000 | 0.00003", ""],
  ["number", "25%", "25 | 25 % | 0.25 | 1/4 | 25 percent", "", "2.5% | 0.25%", "%"],
  ["number", "0.25", "25%", "", "0.25% | 25", ""],
  ["number", "no solution", "None | no solutions. | No real solution | ∅ | {} | x = no solution | there is no solution", "", "0 | All | x=0", "2+ | undefined | no | N/A | impossible | 2=5"],
  ["number", "all real numbers", "All | infinitely many solutions | ℝ | x is any real number", "", "None | 1", "R | x=x | 0=0"],
  ["pair", "infinitely many solutions", "All | all real numbers | infinite", "", "None | (1,2)", ""],
  ["number", "undefined", "Undefined | m = undefined", "", "0 | None", "5/0"],
  ["number", "yes", "Yes | true", "", "no", ""],
  ["percent", "30", "30 | 30% | 30 percent | 30% decrease", "0.3 | 3/10", "0.3% | 3 | 70", ""],
  ["percent", "12.5%", "12.5 | 12.50% | 12 1/2%", "0.125 | 1/8", "125", ""],
  ["rounded", "562.43", "562.43 | $562.43 | 562.430", "562.432 | 500(1.04)^3", "562.4 | 562.44 | 562.436", ""],
  ["rounded", "12.50", "12.5", "12.499", "12.49 | 13", ""],
  ["scientific", "3.2×10^-4", "3.2*10^(-4) | 3.2x10^-4 | 3.2x(10^-4) | (3.2)x10^-4 | 3.2 X 10⁻⁴ | 3.2e-4 | 3.20×10^-4", "0.00032 | 32×10^-5 | 0.32×10^-3", "3.2×10^4 | 3.3×10^-4", "3.2×10^"],
  ["simplified", "3x-2", "-2+3x | 3x+(-2) | y=3x-2 | f(x)=3x-2 | 3x-2. | x*3-2 | 3x^1-2", "3x-2+0 | 3x-2+0y | -(2-3x) | (6x-4)/2 | 6x/2-2 | 3x-4/2 | 3x-2x^0", "3y-2 | None", "3x-2=0 | idk | x3-2"],
  ["simplified", "x/2+3", "(x+6)/2 | 0.5x+3 | 1/2x+3", "(1/2)(x+6) | 2x/4+3", "1/(2x)+3", ""],
  ["simplified", "(2x)/(3y^2)", "2x/(3y²) | (2/3)x/y^2 | 2x/(3y**2)", "2xy^-2/3 | 4x/(6y^2) | 2xy/(3y^3)", "3x/(2y^2)", "2x/3y^2"],
  ["simplified", "x+3", "3+1x", "(x^2-9)/(x-3) | (x^2+3x)/x | x-(-3)", "", "x=x+3"],
  ["simplest-radical", "6sqrt(2)", "6√2 | √2*6 | 6 sqrt 2", "√72 | 3√8 | 2√2+4√2 | 12/√2 | 8.4853 | 2√3√6", "2√6 | 8.49", "6√"],
  ["simplest-radical", "sqrt(3)/3", "(1/3)√3 | √3/3", "1/√3 | √(1/3) | 2√3/6", "√3", ""],
  ["factored", "2x^2(x-3)", "2x*x(x-3) | (x-3)2x^2 | -2x^2(3-x)", "2x(x^2-3x) | x^2(2x-6) | 2x^2(x-1-2) | 1(2x^3-6x^2)", "2x(x-3) | prime", "2x^2(x-3)=0"],
  ["simplified", "y+4+1/(y+3)", "1/(y+3)+y+4", "(y^2+7y+13)÷(y+3) | y+(4y+13)/(y+3) | y+3+(y+4)/(y+3) | y^2/(y+3)+7y/(y+3)+13/(y+3)", "y+4", ""],
  ["simplest-radical", "2-sqrt(3)", "-√3+2", "1/(2+√3)", "2+√3", ""],
  ["simplest-radical", "(-49-14sqrt(3))/37", "-(49+14√3)/37", "7/(-7+2sqrt(3))", "", ""],
  ["factored", "2^2*3*7", "2*2*3*7 | 7×3×2²", "2^2*21 | 1*4*3*7 | 84 | 2*2*2*10.5 | 2*2*(7/2)*6 | 2*2*3*(3+4)", "2*3*7", ""],
  ["factored", "3(x+2)", "(x+2)3 | -3(-x-2)", "3x+6 | (3x+6) | 6(x/2+1)", "", ""],
  ["equation", "y=800(0.85)^x", "f(x)=800*0.85^x | y=800(1-0.15)^x | y=800(17/20)^x | 800(.85)^x=y | y=680(0.85)^(x-1)", "800(0.85)^x", "y=800(1.15)^x | y=680^x", "A=800(0.85)^t"],
  ["equation", "a_n=3*2^(n-1)", "y=3(2)^(n-1) | an=1.5*2^n | a(n)=3×2^(n-1) | aₙ=3·2ⁿ⁻¹", "", "a_n=3*2^n", "y=3*2^n-1"],
  ["equation", "C=5n+20", "c=20+5n | y=5n+20 | C(n)=5n+20", "", "C=20n+5", ""],
  ["equation", "y=3", "3=y | y=0x+3", "", "x=3 | y>3", "y=3=x"],
  ["equation", "y=2x", "y/x=2", "", "xy=2x^2 | 0=0 | y^2=4x^2", ""],
  ["slope-intercept", "y=-(2/3)x+4", "y=-2/3x+4 | y=4-2x/3 | f(x)=-2/3x+4 | -2/3x+4=y | y=(-4/6)x+4 | y=(2/-3)x+4", "2x+3y=12 | y=(12-2x)/3 | -2/3x+4 | y=-2/3x+1+3", "y=-0.67x+4", ""],
  ["slope-intercept", "y=x/3-2/3", "y=0.3333x-0.6667", "", "y=0.33x-0.67 | y=0.3334x-2/3", ""],
  ["slope-intercept", "y=4x", "y=4x+0", "y=2x+2x | y=2*2x", "y=4", ""],
  ["point-slope", "y-2=3(x+1)", "y-2=3(x-(-1)) | y-5=3(x-0) | y-5=3x | 3(x+2)=y+1", "y=3x+5 | y-2=3x+3", "y+2=3(x-1)", ""],
  ["standard", "2x-3y=6", "-2x+3y=-6 | 4x-6y=12 | 6=2x-3y", "y=(2/3)x-2 | x-1.5y=3 | 2x-3y-6=0", "2x+3y=6", "2x-3y"],
  ["standard", "y=x^2-4x+1", "f(x)=x²-4x+1", "y=(x-2)^2-3 | y=1-4x+x^2", "y=x^2+4x+1", ""],
  ["standard", "x^2-4x+1=0", "0=x^2-4x+1", "x^2-4x=-1", "x^2-4x-1=0", ""],
  ["vertex", "y=2(x-3)^2+1", "y=1+2(x-3)² | f(x)=2(3-x)^2+1", "y=2x^2-12x+19 | y=2(x-3)^2+3-2 | y-1=2(x-3)^2", "y=2(x+3)^2+1", ""],
  ["isolated", "h=(2A)/b", "2A/b | h=2a/b | 2A/b=h | H=2(A/B) | h=A/(0.5b)", "bh=2A | A=bh/2", "h=A/(2b)", "h=A/.5b | h=A/(1/2)b"],
  ["isolated", "r=I/(Pt)", "r=i/(pt) | r=I/P/t", "", "r=IPt", "r=I/Pt"],
  ["isolated", "b=2A/h-B", "b=(2A-Bh)/h", "B=2A/h-b", "b=2A/h+B", ""],
  ["inequality", "x>3", "x>3 in | x>3 inches | 3<x<∞ | (3,∞) | (3, inf) | {x|x>3} | X > 3. | x>6/2", "2x>6 | x-3>0 | -x<-3 | x>1+2 | x>3 and x>1", "[3,∞) | x=3 | y>3 | All", "3 | x> | (∞,3)"],
  ["inequality", "-1<x<=3", "3>=x>-1 | x>-1 and x<=3 | x<=3, x>-1 | (-1,3] | x>-1 & x<=3", "0<x+1<=4", "x>-1 or x<=3 | [-1,3) | -1>x<=3", "x>-1x<=3"],
  ["inequality", "x<1 or x>=5", "x>=5 or 1>x | x<1, x≥5 | (-∞,1)∪[5,∞) | (-inf,1) U [5,inf) | x<1orx>=5 | x<1 U x>=5", "", "x<1 and x>=5 | 5<=x<1", ""],
  ["inequality", "y>=1/3", "f(x)>=1/3 | y≥0.3333 | [1/3,∞)", "", "y>=0.33", ""],
  ["inequality", "all real numbers", "(-∞,∞) | All", "", "x>0", ""],
  ["inequality", "5x+8y<=40", "40>=8y+5x | y<=5-5x/8", "", "5x+8y<40 | -5x-8y<=-40", "8p+5c<=40"],
  ["interval", "y<=1", "(-∞,1] | f(x)≤1 | range: y≤1 | R: y≤1", "x≤1", "x≤2 | y<1 | All", "1"],
  ["interval", "all real numbers", "All | (-∞,∞)", "", "y>=2", ""],
  ["isolated", "w=2kg", "w=2kg | 2gk", "", "w=2", ""],
  ["pair", "(1,200)", "Q(1, 200) | P = (1, 200) | (1,200) | 1,200 | 1, 200 | y=200 and x=1 | x=1 y=200 | (x,y)=(1,200) | (1;200) | (x=1, y=200)", "(2-1, 200)", "(200,1) | None", "1 | (1,2,3) | x=1, x=200 | 1 200"],
  ["pair", "m=2, b=-5", "2, -5 | b=-5, m=2", "", "-5, 2 | m=-5, b=2", ""],
  ["isolated", "A=lw", "A=l(w) | w(l)", "", "A=l+w", ""],
  ["isolated", "y<-3x+2", "y<2-3x", "", "y=-3x+2", "-3x+2"],
  ["equivalent", "-3n+18", "18-3n | cost = 18-3n | 18-3n dollars | 18-3n ft", "", "18-4x", "18-3x | y=18-3x"],
  ["pair", "(4,0), (0,-2)", "(0,-2) and (4,0)", "", "(4,0)", ""],
  ["roots", "3", "3,3 | x=3 or x=3 | {3} | 3 seconds", "(x-3)^2=0", "±3", ""],
  ["roots", "1,200", "1,200 | 200,1 | x=1,200 | x1=1, x2=200 | (1, 200) | 1; 200", "", "1200", "200 1"],
  ["roots", "-4,4", "+-4 | -+4 | x∈{4,-4} | +/-4 | 4 or -4 | x=4 x=-4", "±√16 | x^2=16", "4,-4,0", "4 -4"],
  ["roots", "1+sqrt(2), 1-sqrt(2)", "1±√2 | x=(2±√8)/2 | 2.4142, -0.4142", "(2±√(4+4))/2 | 1±1.4142", "-1±√2 | 2.41, -0.41", "1±√-2"],
];

const rows = TABLE.flatMap(([form, answer, ...groups]) =>
  groups.flatMap((group, at) =>
    group
      .split(" | ")
      .filter(Boolean)
      .map((typed) => [form, answer, typed, VERDICTS[at]]),
  ),
);

test.each(rows)("%s %s: %s is %s", (form, answer, typed, verdict) => {
  expect(checkAnswer({ form, answer }, typed).verdict).toBe(verdict);
});

test.each(TABLE)("the %s key %s passes its own check", (...[form, answer]) => {
  expect(checkAnswer({ form, answer }, answer)).toEqual({ verdict: "correct" });
});

test("any point that meets the condition is right, and one on a dashed boundary is not", () => {
  const key = { form: "any-pair", answer: "(0,5)", condition: "y>2x+1 and x+y<=8" };
  const verdicts = ["(-3, 2)", "y=8, x=0", "(1,3)", "(0,9)"].map(
    (typed) => checkAnswer(key, typed).verdict,
  );
  expect(verdicts).toEqual(["correct", "correct", "incorrect", "incorrect"]);
});

test("an accepted form is right in any spelling", () => {
  const key = { form: "rounded", answer: "562.43", acceptForms: ["500(1.04)^3"] };
  expect(checkAnswer(key, "500×1.04³").verdict).toBe("correct");
  expect(checkAnswer(key, "500×1.4³").verdict).toBe("incorrect");
});

test("an unclear answer is refused even when the key has other accepted forms", () => {
  const key = { form: "rounded", answer: "500(1.04)^6", acceptForms: ["632.66"] };
  expect(checkAnswer(key, "500(1.04)^2×3").verdict).toBe("unreadable");
});

test.each([
  ["2 hrs", "correct"],
  ["3 hours", "incorrect"],
  ["120 minutes", "unreadable"],
  ["2 minutes", "unreadable"],
  ["2%", "unreadable"],
])("%s is %s for a stem that asks for hours", (typed, verdict) => {
  const question = { form: "number", answer: "2", stem: "After how many hours do they meet?" };
  expect(checkQuestion(question, typed).verdict).toBe(verdict);
});

test("a unit from the figure is accepted when the stem names none", () => {
  const question = { form: "number", answer: "5.5", stem: "What is the median of the data?" };
  expect(checkQuestion(question, "5.5 inches").verdict).toBe("correct");
});

test.each([
  ["1+".repeat(5000), /too long/],
  [`${"(".repeat(500)}1${")".repeat(500)}`, /too long/],
  [`${"(".repeat(200)}1${")".repeat(200)}`, /at most 20 deep/],
  ["9^9^9^9", /too large/],
  ["2,75", /point for a decimal/],
  ["", /Nothing/],
])("refusal %# names its cause", (typed, message) => {
  expect(checkAnswer({ form: "number", answer: "1" }, typed)).toEqual({
    verdict: "unreadable",
    message: expect.stringMatching(message),
  });
});

test("a choice is graded by its text, and no choice is refused", () => {
  const question = { form: "number", answer: "$2x$", choices: ["$2x$", "$x+x$"] };
  const verdicts = ["$2x$", "$x+x$", ""].map((typed) => checkQuestion(question, typed).verdict);
  expect(verdicts).toEqual(["correct", "incorrect", "unreadable"]);
});

test("any keystrokes get a verdict against any key", () => {
  const keys = fc.constantFrom(..."0123xyn+-/^().,=<>±√|%$ ", " or ", "None", "∞", "]");
  const typing = fc.oneof(
    fc.string({ unit: keys, maxLength: 9 }),
    anyExpression.map((tree) => print(tree)),
  );
  fc.assert(
    fc.property(fc.constantFrom(...TABLE), typing, ([form, answer], typed) => {
      expect(VERDICTS).toContain(checkAnswer({ form, answer }, typed).verdict);
    }),
    { seed: 1, numRuns: 3000 },
  );
});
