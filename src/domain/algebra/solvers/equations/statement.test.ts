import {
  formatAnswer,
  formatSolution,
  solveText,
  trySolveText,
} from "../../../../../test/support/solution-steps";
import { getSubsteps, stepMarkup } from "../../steps/step";
import { print } from "../../syntax/print";

test.each([
  ["2x+3=7", "2x=4 → x=4/2 → x=2"],
  ["8x=-3", "(8x)/8=(-3)/8 → x=-3/8"],
  ["x/4=20", "x=20*4 → x=80"],
  ["(2/3)x+4=10", "(2/3)x=6 → x=6*3/2 → x=9"],
  ["3(x-2)+4=5x-8", "3x-6+4=5x-8 → 3x-2=5x-8 → -2=2x-8 → 2x-8=-2 → 2x=6 → x=6/2 → x=3"],
  ["6x-10=-4x", "10x-10=0 → 10x=10 → x=10/10 → x=1"],
  ["x/2+1=x/3+3", "3x+6=2x+18 → x+6=18 → x=18-6 → x=12"],
  ["0.7x+0.4=0.6x+2.4", "7x+4=6x+24 → x+4=24 → x=24-4 → x=20"],
  ["(x+1)/6=3/2", "2(x+1)=6*3 → 2(x+1)=18 → 2x+2=18 → 2x=16 → x=16/2 → x=8"],
  ["2(x+1)=2x+2", "2x+2=2x+2 → 2=2 → all real numbers"],
  ["2x+1=2x+3", "1=3 → no solution"],
])("solves the linear equation %s", (text, expected) => {
  expect(formatSolution(text)).toBe(expected);
});

test.each([
  ["Solve for w: P=2l+2w", "2l+2w=P → 2w=P-2l → (2w)/2=(P-2l)/2 → w=(P-2l)/2"],
  ["Solve for h: A=(1/2)bh", "2A=bh → bh=2A → (bh)/b=(2A)/b → h=(2A)/b"],
  ["Solve for V: D=m/V", "DV=m → (DV)/D=m/D → V=m/D"],
  ["Solve for x: ax-cx=b", "x(a-c)=b → (x(a-c))/(a-c)=b/(a-c) → x=b/(a-c)"],
  ["Solve for x: x(a+b)=c", "(x(a+b))/(a+b)=c/(a+b) → x=c/(a+b)"],
  ["Solve for y: 5x+2y=20", "2y=-5x+20 → y=(-5x+20)/2 → y=-(5/2)x+10"],
  ["Solve d=rt for t when d=120 and r=40", "120=40t → 40t=120 → t=120/40 → t=3"],
])("rearranges the formula in %s", (text, expected) => {
  expect(formatSolution(text)).toBe(expected);
});

test.each([
  ["-3x+4<=19", "-3x<=15 → x>=15/(-3) → x>=-5"],
  ["5>x+1", "x+1<5 → x<5-1 → x<4"],
  ["-4<=2-3x<11", "-6<=-3x<9 → (-6)/(-3)>=x>9/(-3) → 2>=x>-3 → -3<x<=2"],
  ["2x>4 and x-1<5", "x>2 and x-1<5 → x>2 and x<6 → 2<x<6"],
  ["x+1<0 or 3x>=6", "x<-1 or 3x>=6 → x<-1 or x>=2"],
  ["x>5 and x<2", "no solution"],
  ["x<5 or x>2", "all real numbers"],
])("solves the inequality %s", (text, expected) => {
  expect(formatSolution(text)).toBe(expected);
});

test.each([
  ["2|x-5|+3=9", "2|x-5|=6 → |x-5|=3 → x-5=3 or x-5=-3 → x=3+5 or x=-3+5 → x=8 or x=2"],
  ["|2x-1|<5", "-5<2x-1<5 → -4<2x<6 → (-4)/2<x<6/2 → -2<x<3"],
  ["|x+2|>=3", "x+2<=-3 or x+2>=3 → x<=-3-2 or x>=3-2 → x<=-5 or x>=1"],
  ["|x-4|=0", "x-4=0 → x=0+4 → x=4"],
  ["|3x-7|+3<1", "|3x-7|<-2 → no solution"],
])("removes the absolute value in %s", (text, expected) => {
  expect(formatSolution(text)).toBe(expected);
});

test.each([
  ["|x-1|=2x+4", "x=-1"],
  ["sqrt(x+2)=x", "x=2"],
  ["sqrt(x+1)=x", "x=(1+sqrt(5))/2"],
  ["x/(x-2)=2/(x-2)", "no solution"],
])("rejects only the extraneous solution of %s", (text, expected) => {
  expect(formatAnswer(text)).toBe(expected);
});

test("a step gives its reason and highlights what changed", () => {
  expect(stepMarkup(solveText("2x+3=7").steps[0])).toBe(
    "Subtract $3$ from both sides to get $2x$ by itself.\n$2x=⟦4⟧$",
  );
});

test("substeps show the operation on both sides", () => {
  const substeps = getSubsteps(solveText("2x+3=7").steps[0]);
  expect(substeps.map(({ after }) => print(after))).toEqual(["2x+3-3=7-3", "2x=4"]);
});

test("substeps of the first part leave the second part unsolved", () => {
  const substeps = getSubsteps(solveText("2x+3<7 or 3x-1>20").steps[0]);
  expect(substeps.map(({ after }) => print(after))).toEqual([
    "2x+3-3<7-3 or 3x-1>20",
    "2x<4 or 3x-1>20",
  ]);
});

test("dividing an inequality by a negative number explains the reversal", () => {
  expect(solveText("-2x<6").steps[0].reason).toContain("flip the inequality sign");
});

test.each([
  ["2^x=8", "unsupported"],
  ["x^2>4", "unsupported"],
  ["x^3+x=1", "unsupported"],
  ["1/x<2", "unsupported"],
  ["Solve for x: ax<b", "unsupported"],
  ["x+π<x+4", "unsupported"],
  ["x/0=1", "undefined"],
  ["x=9^9^9^9", "too-large"],
])("declines %s as %s", (text, fault) => {
  expect(trySolveText(text)).toMatchObject({ ok: false, fault });
});
