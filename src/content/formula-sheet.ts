import type { ChapterId } from "../domain/models/course";
import type { Markup } from "../domain/typeset/markup";

interface FormulaEntry {
  readonly name: string;
  readonly body: Markup;
}

/** The facts that a learner may look up while practicing, chapter by chapter. */
export const FORMULA_SHEET: Readonly<Record<ChapterId, readonly FormulaEntry[]>> = {
  1: [
    {
      name: "Order of operations",
      body: "Parentheses, then exponents. Multiply and divide from left to right. Add and subtract from left to right.",
    },
    { name: "Subtracting a negative", body: "$a-(-b)=a+b$" },
    { name: "Multiplying and dividing fractions", body: "$a/b*c/d=(ac)/(bd)$\n$a/b÷c/d=a/b*d/c$" },
    { name: "Distributive property", body: "$a(b+c)=ab+ac$" },
    {
      name: "Square roots",
      body: "$sqrt(ab)=sqrt(a)*sqrt(b)$\n$sqrt(a/b)=sqrt(a)/sqrt(b)$\nHere $a$ and $b$ are positive.",
    },
  ],
  2: [
    { name: "Cross products", body: "If $a/b=c/d$, then $ad=bc$." },
    { name: "Percent", body: '$"part"/"whole"="percent"/100$' },
    { name: "Rectangle: area and perimeter", body: "$A=lw$\n$P=2l+2w$" },
    { name: "Triangle: area", body: "$A=(1/2)bh$" },
    {
      name: "Units",
      body: `1 foot = 12 inches, 1 yard = 3 feet
        1 mile = 5,280 feet
        1 meter = 100 centimeters
        1 kilometer = 1,000 meters
        1 pound = 16 ounces
        1 gallon = 4 quarts, 1 quart = 4 cups`,
    },
  ],
  3: [
    {
      name: "Inequality words",
      body: "$<$ less than, fewer than\n$<=$ at most, no more than\n$>$ more than, over\n$>=$ at least, no less than",
    },
    {
      name: "Flipping the symbol",
      body: "Flip it when you multiply or divide both sides by a negative number.",
    },
    {
      name: "Absolute value",
      body: `For a positive number $c$:
        $|x|=c$ means $x=-c$ or $x=c$.
        $|x|<c$ means $-c<x<c$.
        $|x|>c$ means $x<-c$ or $x>c$.`,
    },
  ],
  4: [
    { name: "Slope", body: '$m="rise"/"run"=(y_2-y_1)/(x_2-x_1)$' },
    { name: "Average rate of change", body: "$(f(b)-f(a))/(b-a)$" },
    {
      name: "Slope-intercept form",
      body: "$y=mx+b$\nThe slope is $m$ and the $y$-intercept is $b$.",
    },
    { name: "Point-slope form", body: "$y-y_1=m(x-x_1)$" },
    { name: "Standard form of a line", body: "$Ax+By=C$" },
    { name: "Direct variation", body: "$y=kx$" },
    {
      name: "Parallel and perpendicular lines",
      body: "Parallel lines have equal slopes. The slopes of perpendicular lines multiply to $-1$.",
    },
    { name: "Arithmetic sequence", body: "$a_n=a_1+(n-1)d$\nThe common difference is $d$." },
  ],
  5: [
    {
      name: "How many solutions?",
      body: "Different slopes: one solution.\nParallel lines: no solution.\nThe same line: infinitely many.",
    },
    {
      name: "Graphing an inequality",
      body: "The line is dashed for $<$ and $>$, and solid for $<=$ and $>=$.\nShade above it for $y>mx+b$ and below it for $y<mx+b$.",
    },
  ],
  6: [
    { name: "Multiplying and dividing powers", body: "$a^m*a^n=a^(m+n)$\n$a^m/a^n=a^(m-n)$" },
    { name: "Power of a power or product", body: "$(a^m)^n=a^(mn)$\n$(ab)^n=a^n b^n$" },
    { name: "Zero and negative exponents", body: "$a^0=1$\n$a^(-n)=1/a^n$\nHere $a$ is not $0$." },
    { name: "Rational exponents", body: "$a^(1/2)=sqrt(a)$\n$a^(2/3)=(cbrt(a))^2$" },
    { name: "Difference of squares", body: "$a^2-b^2=(a+b)(a-b)$" },
    { name: "Perfect squares", body: "$(a+b)^2=a^2+2ab+b^2$\n$(a-b)^2=a^2-2ab+b^2$" },
    { name: "Quadratic formula", body: "For $ax^2+bx+c=0$:\n$x=(-b±sqrt(b^2-4ac))/(2a)$" },
    {
      name: "Discriminant",
      body: "$b^2-4ac$\nPositive: two real solutions. Zero: one. Negative: none.",
    },
    { name: "Axis of symmetry", body: "For $y=ax^2+bx+c$:\n$x=-b/(2a)$" },
    { name: "Vertex form", body: "$y=a(x-h)^2+k$\nThe vertex is $(h, k)$." },
  ],
  7: [
    { name: "Distance, rate and time", body: "$d=rt$" },
    { name: "Percent change", body: '$("new"-"original")/"original"*100$' },
    {
      name: "Exponential growth and decay",
      body: "$y=a(1+r)^x$\n$y=a(1-r)^x$\nThe starting value is $a$, and $r$ is the rate as a decimal.",
    },
    {
      name: "Compound interest",
      body: "$A=P(1+r/n)^(nt)$\nInterest is added to $P$ dollars $n$ times a year for $t$ years.",
    },
    { name: "Geometric sequence", body: "$a_n=a_1*r^(n-1)$\nThe common ratio is $r$." },
    {
      name: "Mean and median",
      body: '$"mean"="sum"/"count"$\nThe median is the middle value once the values are in order.',
    },
    { name: "Interquartile range", body: '$"IQR"=Q_3-Q_1$' },
    { name: "Residual", body: '$"actual"-"predicted"$' },
  ],
};
