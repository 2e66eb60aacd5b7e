import { SKILLS } from "../domain/models/outline";
import { searchSkills } from "./search";

const found = (query) => searchSkills(query).map(({ id }) => id);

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
  ["FOIL", "polynomial-operations"],
  ["quadradic formula", "solving-quadratics"],
])("%s leads to %s", (query, skillId) => {
  expect(found(query)[0]).toBe(skillId);
});

test("every skill is found first by its own title", () => {
  expect(SKILLS.map(({ title }) => found(title)[0])).toEqual(SKILLS.map(({ id }) => id));
});

test.each(["", "  ", "?!", "the", "photosynthesis", "constructor", "z".repeat(10_000)])(
  "query %# finds nothing",
  (query) => {
    expect(found(query)).toEqual([]);
  },
);
