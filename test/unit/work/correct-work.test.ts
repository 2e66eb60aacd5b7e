import { checkWork } from "../../../src/domain/algebra/work/check-work";

/** Lines are separated by " | ". */
function summarizeWork(work) {
  const { lines, isFinished } = checkWork(work.split(" | "));
  return { rejected: lines.filter(({ message }) => message), isFinished };
}

const ROUTES = [
  "2x+9=3 | 2x+6=0 | 2(x+3)=0 | -3=x",
  "2(x+3)=2x+6 | 6=6 | all real numbers",
  "2x+3=2x+5 | 3=5 | no solution",
  "3x+4=3x+9 | 4≠9 | no solution",
  "x^2+2x+5=0 | D=4-20=-16 | -16<0 | no solution",
  "4x+5x=0 | 9x=0 | 3x=0 | x=0",
  "2.4x+3.6x=0 | 2x+3x=0 | x=0",
  "x/2+x/3=0 | 5x=0 | x=0",
  "3x=x | 0=x",
  "(2/3)(4x+3)=2 | 3=4x+3 | x=0",
  "2.5x=0 | 2.5x/2.5=0/2.5 | x=0",
  "(2/3)(x+3)=(2/3)x+4 | x+3=x+6 | 3=6 | 0=1 | no solution",
  "(2/3)x^2+4=0 | x^2=-6 | no solution",
  "1.5|x|+7=1 | |x|=-4 | no solution",
  "x+1=4 | (x+1)^2=16 | x=3 or x=-5 | x=3",
  "(x-4)(x+3)=0 | x-4=0 | x=4 | x+3=0 | x=-3",
  "(x-1)(x^2+1)=0 | x^2+1=0 | x-1=0 | x=1",
  "x^2=9 | x=3 | x=-3",
  "x^2=9 | |x|=3 | x=±3",
  "|2x-1|=5 | 2x-1=5 | x=3 | 2x-1=-5 | x=-2",
  "|x-1|<4 | x-1<4 | x<5 | x-1>-4 | x>-3 | -3<x<5",
  "1<2x+3<=9 | 1<2x+3 | -1<x | 2x+3<=9 | x<=3 | (-1, 3]",
  "2x<6 | 2x=6 | x=3 | 2(0)<6 | x<3",
  "sqrt(x+2)=x | x+2=x^2 | (x-2)(x+1)=0 | x=2 or x=-1 | sqrt(1)=-1 | x=2",
  "x/(x-2)=2/(x-2) | x≠2 | x=2 | no solution",
  "x^2-5x+6=0 | a=1, b=-5, c=6 | D=b^2-4ac=1 | x=(-b±sqrt(D))/(2a) | x=(5±1)/2 | x1=3, x2=2",
  "x^4-5x^2+4=0 | u=x^2 | u^2-5u+4=0 | u=1 or u=4 | x=±1, x=±2",
  "x^2+x+1=0 | x=(-1±sqrt(-3))/2 | no real solutions",
  "x^2+5x+6=0 | (x+2)(x+3) | {-2, -3}",
  "2(x+3)=14 | 2(x+3)=2x+6 | 2x+6=14 | 14-6=8 | x=4",
  "Factor 2x^2+7x+3 | ac=6 | 6, 1 | 6+1=7 | 2x^2+6x+x+3 | 2x(x+3)+(x+3) | (2x+1)(x+3)",
  "x^2-49 | (x-7)(x+7)",
  "Factor x^2+1 | prime",
  "1/2+1/5 | 2*5=10 | 5/10+2/10 | 7/10",
  "5/(3-3) | 5/0 | undefined",
  "Write 45000 in scientific notation | 45*10^3 | 4.5*10^4",
  "Evaluate x^2-2x when x=-3 | x=-3 | (-3)^2-2(-3) | 9+6 | 15",
  "f(x)=2x+1, find f(3) | f(3)=2(3)+1 | f(3)=7",
  "Solve A=(1/2)bh for h | 2A=bh | h=2A/b",
  "Solve d=rt for t when d=120 and r=40 | t=d/r | t=120/40 | t=3",
  "y=mx+b | y-b=mx | x=(y-b)/m",
  "Solve A/l=w for A | A=l(w)",
  "2x-3y<6 | -3y<6-2x | y>(2/3)x-2",
  "x+y=7, x-y=3 | 2x=10 | x=5 | 5+y=7 | y=2",
  "x+y=7, x-y=3 | y=7-x | x-(7-x)=3 | x=5 | (x, y)=(5, 2)",
  "y=2x+1, 4x-2y=5 | 4x-2(2x+1)=5 | -2=5 | no solution",
  "x+y=1, 2x+2y=2 | 0=0 | infinitely many solutions",
  "Find the slope through (1,2) and (4,8) | m=(y2-y1)/(x2-x1) | m=(2-8)/(1-4) | = -6/-3 | slope = 2",
  "Find the slope through (1,2) and (4,8) | rise=6 | run=3 | m=rise/run=6/3=2",
  "Find the slope through (1,2) and (1,8) | m=6/0 | the slope is undefined",
  "Write the line through (1,2) and (4,8) | m=2 | y=mx+b | 8=2(4)+b | b=0 | y=2x",
  "Write the line perpendicular to y=2x+1 through (4,3) | m=2 | m=-1/2 | y-3=(-1/2)(x-4) | y=-x/2+5",
  "Find the slope and y-intercept of 2x+y=5 | y=-2x+5 | slope: -2, y-intercept: 5",
  "Find the intercepts of 2x+3y=6 | y=0 | 2x=6 | x-intercept: (3, 0) | 3y=6 | y=2",
  "Find the vertex of y=x^2-4x+1 | x=-b/(2a) | x=2 | f(2)=4-8+1 | vertex (2, -3)",
  "How many solutions does x^2+3x+1=0 have? | b^2-4ac=9-4=5 | 5>0 | two solutions",
  "Is x=3 a solution of 2x+1=8? | 2(3)+1=8 | 7=8 | no",
  "Find the 20th term of 3, 7, 11 | d=4 | an=a_1+(n-1)d | a20=3+19*4 | 79",
];

const NOTATIONS = [
  "2(x+3)+x | = 2x+6+x | = 3x+6",
  "2(x+3)+x | 2(x+3)+x=2x+6+x=3x+6",
  "2x+3=7 | -3 -3 | 2x=4 | /2 /2 | x=2",
  "2x+3=7 | −3    −3 | ------ | 2x=4 | ÷2 | x=2",
  "5x=2x+9 | -2x | 3x=9 | x=3",
  "2x+3=7 | -3 | 2x=7-3=4 | x=4/2 | =2",
  "2x+3=7 | 1. 2x=4 | 2) x=2",
  "2x+3=7 | Step 1: 2x=4 | Step 2: X = 2.",
  "2x+3=7 | Subtract 3 from both sides | 2x=4 (now divide by 2) | so x=2 ✓",
  "2x+3=7 | subtract 3: 2x=4 | 2x=4 divide by 2 | Answer: 2",
  "2x+3=7 | 2x=4 → x=2",
  "2x+3=7 | 2x=4 => x=2",
  "2x+3=7 | => 2x=4 | ∴ x=2",
  "2x+3=7 | 2x=4, x=2 | Check: 2(2)+3=7 | 7=7 true",
  "2x+3=7 | $x=\\frac{4}{2}$ | x = 2 cm",
  "2x+3=2x+5 | 3=5, no solution",
  "x²−9=0 | x² = 9 | x = 3 and x = −3",
  "x^2-5x+6=0 | x-2=0   x-3=0 | x=2   x=3",
  "x^2-5x+6=0 | x=2, 3",
  "x^2=2 | x≈±1.4",
  "3x=7 | x=7/3≈2.33",
  "3x=7 | x=2 1/3",
  "3x=-2 | x=-0.66666",
  "Write 45000 in scientific notation | 4.5 x 10^4",
  "x+y=7, x-y=3 | x=5 y=2",
];

test.each(ROUTES)("accepts the route %s", (work) => {
  expect(summarizeWork(work)).toEqual({ rejected: [], isFinished: true });
});

test.each(NOTATIONS)("reads the notation %s", (work) => {
  expect(summarizeWork(work)).toEqual({ rejected: [], isFinished: true });
});

test.each([
  "2x+3=7",
  "2x+3=7 | x=4/2",
  "2(x+3)+x | 2x+6+x",
  "4x^2-36 | (2x-6)(2x+6)",
  "sqrt(72) | 2sqrt(18)",
  "|x+1|=3 | x+1=3",
  "2(x+3)=2x+6 | 0=0",
  "x+y=7, x-y=3 | x=5",
  "Write the line with slope 2 through (3,4) | y-4=2(x-3)",
  "Evaluate 2x-3 when x=3 | x=3",
  "Graph y=2x+3 | x=0, y=3 | x=1, y=5 | x=2 | y=7",
  "Graph y=2x+3 | y=2(1)+3 | y=2(2)+3 | y=4+3 | y=7",
  "Graph y=2x+3 | x=1 | x=2 | y=5 | y=7",
  "Graph y=2x+3 | y=0 | 0=2x+3 | -3=2x | x-intercept = -3/2",
  "Graph 2x+3y=12 | 2x+3(0)=12 | 2x=12 | x=6 | y=4",
  "Graph 2x+3y=12 | y=2 | 2x+6=12 | x=3 | y=-2 | x=9",
  "Graph 2x+3y=12 | y=4-(2/3)x | y=4-(2/3)(3) | y=4-(2/3)(6)",
  "Graph y=x^2-4x+3 | x=4/2=2 | y=-1 | (x-1)(x-3)=0 | x=1 or x=3",
  "Graph y=x^2+4 | 0=x^2+4 | x^2=-4",
  "Graph y>2x+1 | 1>2(2)+1 | 1>5 | false",
])("accepts %s as unfinished", (work) => {
  expect(summarizeWork(work)).toEqual({ rejected: [], isFinished: false });
});
