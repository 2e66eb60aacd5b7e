import { attempt, attempts, placed } from "../../../test/support/learning";
import { SKILL_IDS } from "../models/course";
import { foldAttempts } from "./fold";
import { getReadiness } from "./readiness";
import { continueSkill, listSkills, missingPrerequisites } from "./skills";

const skillsAfter = (history) => foldAttempts(history).skills;
const master = (skillIds) => skillIds.flatMap((skillId) => attempts(8, { skillId }));
const idsOf = (skills) => skills.map((skill) => skill.skillId);

describe("locks", () => {
  test("a new learner has 23 skills at 0, and only the first is new", () => {
    const skills = listSkills(skillsAfter([]));
    expect(skills.map((skill) => skill.mastery)).toEqual(Array(23).fill(0));
    expect(skills.map((skill) => skill.state)).toEqual(["new", ...Array(22).fill("locked")]);
  });

  test("a skill opens once every prerequisite has been passed", () => {
    const skills = skillsAfter([placed(["number-operations", "expressions"])]);
    expect(skills["two-step-equations"].state).toBe("new");
    expect(skills["exponent-rules"].state).toBe("locked");
    expect(missingPrerequisites(skills, "exponent-rules")).toEqual(["real-numbers"]);
  });

  test("a slip does not lock it again", () => {
    const skills = skillsAfter([...attempts(8), ...attempts(3, { correct: false })]);
    expect([skills["number-operations"].state, skills.expressions.state]).toEqual([
      "learning",
      "new",
    ]);
  });
});

test.each([
  ["a new learner", [], 1, "number-operations"],
  ["a later starting chapter", [], 3, "linear-inequalities"],
  ["a skill that slipped", [...attempts(8), ...attempts(3, { correct: false })], 1, "expressions"],
  ["only an earlier skill left", [placed(SKILL_IDS.filter((id) => id !== "slope"))], 5, "slope"],
  ["everything placed", [placed(SKILL_IDS)], 7, "linear-word-problems"],
  [
    "one of Chapter 7 mastered",
    [placed(SKILL_IDS), ...master(["linear-word-problems"])],
    7,
    "exponential-models",
  ],
  [
    "all of Chapter 7 mastered",
    [placed(SKILL_IDS), ...master(SKILL_IDS.slice(20))],
    7,
    "number-operations",
  ],
  ["everything mastered", master(SKILL_IDS), 1, undefined],
])("Continue with %s", (_, history, startChapter, expected) => {
  expect(continueSkill(skillsAfter(history), startChapter)).toBe(expected);
});

describe("readiness", () => {
  const skills = skillsAfter([
    placed(["number-operations", "expressions"]),
    attempt({ skillId: "expressions" }),
    ...attempts(2, { skillId: "real-numbers" }),
    attempt({ skillId: "two-step-equations" }),
  ]);

  test("lists the weakest first, and ties in course order", () => {
    expect(idsOf(getReadiness(skills, [1, 2]).belowMastery)).toEqual([
      "multi-step-equations",
      "formulas-proportions",
      "two-step-equations",
      "real-numbers",
    ]);
  });

  test("counts placed skills apart until they are practised", () => {
    const { ready, unconfirmed, belowMastery } = getReadiness(skills);
    expect([idsOf(ready), idsOf(unconfirmed)]).toEqual([["expressions"], ["number-operations"]]);
    expect(belowMastery).toHaveLength(21);
  });
});
