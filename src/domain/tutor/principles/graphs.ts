import type { Principle } from "./principle";

export const GRAPH_PRINCIPLES: readonly Principle[] = [
  {
    rules: ["slope-formula", "follow-slope"],
    text: "Slope is how much $y$ changes each time $x$ goes up by one. On a line, it is the same between any two points.",
  },
  {
    rules: ["read-slope", "read-slope-and-intercept", "slope-intercept-form", "plot-intercept"],
    text: "In $y=mx+b$, putting in $x=0$ leaves just $b$, so the line crosses the $y$-axis there. Each step to the right adds one more $m$, so $m$ is the slope.",
  },
  {
    rules: ["point-slope-form"],
    text: "From a known point to any other point on the line, the rise is the slope times the run. Point-slope form says exactly that.",
  },
  {
    rules: ["parallel-slope"],
    text: "Two different lines that rise or fall at the same rate never meet.",
  },
  {
    rules: ["perpendicular-slope"],
    text: "Perpendicular lines are a quarter turn apart. That turn swaps the rise and the run, and reverses one of them.",
  },
  {
    rules: ["horizontal-line", "zero-slope", "vertical-line", "vertical-slope"],
    text: "On a horizontal line $y$ never changes, so there is no rise. On a vertical line $x$ never changes, so there is no run.",
  },
  {
    rules: ["write-intercepts"],
    text: "Every point on the $x$-axis has $y=0$, and every point on the $y$-axis has $x=0$.",
  },
  {
    rules: ["boundary-line", "shade-region"],
    text: "The line is where the two sides are equal. The inequality is true on one whole side of it, and false on the other.",
  },
  {
    rules: ["axis-formula", "write-axis"],
    text: "A parabola is its own mirror image. It turns around at the vertex, which sits on the mirror line.",
  },
  {
    rules: ["write-vertex"],
    text: "The vertex is where the graph turns around. It is a point, so it has two coordinates.",
  },
  {
    rules: ["extreme-value"],
    text: "A parabola turns around only at its vertex, so that is as high or as low as it gets.",
  },
  {
    rules: ["find-corner"],
    text: "An absolute value is smallest when its inside is zero. That is where the graph turns around.",
  },
  {
    rules: ["plot-points"],
    text: "A graph is all the points that make the equation true. A few of them are enough to show where it goes.",
  },
  {
    rules: ["constant-function"],
    text: "If the rule has no letter in it, the output is the same for every input.",
  },
  {
    rules: ["read-vertex-form"],
    text: "A square is never negative, so the squared part is smallest when it is zero. That is where the parabola turns around.",
  },
  {
    rules: ["common-difference", "common-ratio", "next-terms"],
    text: "A sequence like this repeats one move from each term to the next. Once you find the move, you know the whole pattern.",
  },
  {
    rules: ["explicit-formula"],
    text: "The first term takes no moves to reach, and the second takes one. So term $n$ takes $n-1$ moves.",
  },
];
