import { SKILL_IDS, type Chapter, type ChapterId, type SkillId, type SkillOutline } from "./course";

export const CHAPTERS: readonly Chapter[] = [
  { id: 1, title: "Foundations" },
  { id: 2, title: "Linear Equations" },
  { id: 3, title: "Inequalities" },
  { id: 4, title: "Graphing & Functions" },
  { id: 5, title: "Systems" },
  { id: 6, title: "Exponents & Polynomials" },
  { id: 7, title: "Word Problems" },
];

type Row = readonly [chapterId: ChapterId, title: string, ...prerequisites: SkillId[]];

const ROWS: Readonly<Record<SkillId, Row>> = {
  "number-operations": [1, "Signed numbers and order of operations"],
  expressions: [1, "Reading and simplifying expressions", "number-operations"],
  "real-numbers": [1, "Square roots and real numbers", "number-operations"],
  "two-step-equations": [2, "One- and two-step equations", "expressions"],
  "multi-step-equations": [2, "Multi-step equations", "two-step-equations"],
  "formulas-proportions": [2, "Proportions, units and formulas", "multi-step-equations"],
  "linear-inequalities": [3, "Solving inequalities", "multi-step-equations"],
  "compound-inequalities": [3, "Compound inequalities and absolute value", "linear-inequalities"],
  functions: [4, "Functions, domain and range", "expressions", "compound-inequalities"],
  slope: [4, "Slope and rate of change", "number-operations"],
  "graphing-lines": [4, "Graphing lines", "formulas-proportions", "slope"],
  "writing-lines": [4, "Writing linear rules", "graphing-lines"],
  "systems-substitution": [5, "Systems by graphing and substitution", "graphing-lines"],
  "systems-elimination": [5, "Systems by elimination", "systems-substitution"],
  "inequality-systems": [
    5,
    "Inequalities in two variables",
    "linear-inequalities",
    "systems-substitution",
  ],
  "exponent-rules": [6, "Exponent rules", "expressions", "real-numbers"],
  "polynomial-operations": [6, "Polynomial operations", "exponent-rules"],
  factoring: [6, "Factoring", "polynomial-operations"],
  "solving-quadratics": [
    6,
    "Solving quadratic equations",
    "real-numbers",
    "multi-step-equations",
    "factoring",
  ],
  "quadratic-graphs": [6, "Parabolas", "functions", "systems-substitution", "solving-quadratics"],
  "linear-word-problems": [
    7,
    "Linear word problems",
    "linear-inequalities",
    "writing-lines",
    "systems-elimination",
  ],
  "exponential-models": [
    7,
    "Growth, decay and geometric sequences",
    "writing-lines",
    "exponent-rules",
  ],
  "data-problems": [7, "Data and statistics", "writing-lines"],
};

export function skillOutline(id: SkillId): SkillOutline {
  const [chapterId, title, ...prerequisites] = ROWS[id];
  return { id, chapterId, order: SKILL_IDS.indexOf(id) + 1, title, prerequisites };
}

/** Every skill, in course order. */
export const SKILLS: readonly SkillOutline[] = SKILL_IDS.map(skillOutline);

export function skillsOfChapter(chapterId: ChapterId): SkillOutline[] {
  return SKILLS.filter((skill) => skill.chapterId === chapterId);
}
