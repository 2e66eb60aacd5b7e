import { SKILLS } from "../domain/models/outline";
import { searchSkills } from "./search";

const findSkillIds = (query) => searchSkills(query).map(({ id }) => id);

test.each([
  ["PEMDAS", "number-operations"],
  ["P.E.M.D.A.S.", "number-operations"],
  ["pemdsa", "number-operations"],
  ["Combining Like Terms", "expressions"],
  ["distrib", "expressions"],
  ["what is a coeficient?", "expressions"],
  ["simplifying radicles", "real-numbers"],
  ["2 step equations", "two-step-equations"],
  ["variables on both sides", "multi-step-equations"],
  ["literal equations", "formulas-proportions"],
  ["cross-multiply", "formulas-proportions"],
  ["at least", "linear-inequalities"],
  ["absolute vlaue", "compound-inequalities"],
  ["y-intercept", "graphing-lines"],
  ["Y‑intercepts", "graphing-lines"],
  ["y=mx+b", "graphing-lines"],
  ["f(x)", "functions"],
  ["rise over run", "slope"],
  ["point slope", "writing-lines"],
  ["system of equations", "systems-substitution"],
  ["graphing inequalities", "inequality-systems"],
  ["FOIL", "polynomial-operations"],
  ["quadradic formula", "solving-quadratics"],
])("%s leads to %s", (query, skillId) => {
  expect(findSkillIds(query)[0]).toBe(skillId);
});

test("every skill is found first by its own title", () => {
  expect(SKILLS.map(({ title }) => findSkillIds(title)[0])).toEqual(SKILLS.map(({ id }) => id));
});

test.each(["", "  ", "?!", "the", "photosynthesis", "constructor", "z".repeat(10_000)])(
  "query %# finds nothing",
  (query) => {
    expect(findSkillIds(query)).toEqual([]);
  },
);
