import type { MistakeEntry } from "./entry";

export const GRAPH_MISTAKES = {
  "slope-run-over-rise": {
    skillId: "slope",
    title: "Run over rise",
    cause: "The change in $x$ was put over the change in $y$.",
    advice: "Slope is rise over run: the change in $y$ goes on top.",
  },
  "slope-mixed-order": {
    skillId: "slope",
    title: "Subtracting in two orders",
    cause: "The top and the bottom of the slope start from different points.",
    advice: "Start from the same point in both subtractions.",
  },
  "slope-adds-coordinates": {
    skillId: "slope",
    title: "Adding the coordinates",
    cause: "The coordinates were added, but slope compares changes.",
    advice: "Subtract to find the rise and the run.",
  },
  "slope-read-before-solving": {
    skillId: "graphing-lines",
    title: "Reading the slope too early",
    cause: "The coefficient of $x$ was taken as the slope before $y$ was alone.",
    advice: "Solve for $y$ first, then read the slope.",
  },
  "slope-intercept-swapped": {
    skillId: "graphing-lines",
    title: "Slope and intercept swapped",
    cause: "The slope and the intercept changed places.",
    advice: "In $y=mx+b$, the slope multiplies $x$ and the intercept stands alone.",
  },
  "coordinates-swapped": {
    skillId: "graphing-lines",
    title: "Coordinates swapped",
    cause: "The $x$ and $y$ values changed places.",
    advice: "A point lists $x$ first and $y$ second.",
  },
  "point-slope-sign": {
    skillId: "writing-lines",
    title: "Signs in point-slope form",
    cause: "A coordinate of the point went in with the wrong sign.",
    advice: "Point-slope form subtracts both coordinates: $y-y_1=m(x-x_1)$.",
  },
  "point-as-intercept": {
    skillId: "writing-lines",
    title: "Using a point as the intercept",
    cause: "The $y$ value of the point was used as the intercept.",
    advice: "The intercept is where $x$ is zero. Put the point into $y=mx+b$ to find $b$.",
  },
  "perpendicular-sign-only": {
    skillId: "writing-lines",
    title: "Opposite but not reciprocal",
    cause: "The slope changed sign but was not turned over.",
    advice: "Perpendicular slopes are opposite reciprocals: flip the fraction and change the sign.",
  },
  "perpendicular-reciprocal-only": {
    skillId: "writing-lines",
    title: "Reciprocal but not opposite",
    cause: "The slope was turned over but kept its sign.",
    advice: "Perpendicular slopes are opposite reciprocals: flip the fraction and change the sign.",
  },
  "substitute-without-brackets": {
    skillId: "systems-substitution",
    title: "Substituting without parentheses",
    cause: "What replaced the letter went in without parentheses.",
    advice: "Put parentheses around whatever you substitute, then simplify.",
  },
  "scale-some-terms": {
    skillId: "systems-elimination",
    title: "Scaling part of an equation",
    cause: "The equation was multiplied through, but a term was skipped.",
    advice: "Multiply every term, the one after the equals sign too.",
  },
  "combine-equations-unevenly": {
    skillId: "systems-elimination",
    title: "Adding some columns, subtracting others",
    cause: "Some terms of the two equations were added and others were subtracted.",
    advice: "Do the same in every column, and take care when you subtract a negative.",
  },
  "vertex-sign": {
    skillId: "quadratic-graphs",
    title: "The sign of the vertex",
    cause: "The $x$ value of the vertex has the wrong sign.",
    advice: "Both $x=-b/(2a)$ and $y=a(x-h)^2+k$ have a minus built in.",
  },
} satisfies Record<string, MistakeEntry>;
