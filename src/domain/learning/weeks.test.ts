import { attempt, attempts, MONDAY, placed } from "../../../test/support/learning";
import { SKILL_IDS } from "../models/course";
import { foldAttempts } from "./fold";
import { masteryChart, reportOfWeek, tallyOfWeek } from "./weeks";

const reportAfter = (history, weekStart) =>
  reportOfWeek(tallyOfWeek(foldAttempts(history).weeks, weekStart));

test("a report covers the graded answers from Monday to Sunday", () => {
  const history = [
    attempt({ day: "2026-12-27" }),
    placed(["slope"], { day: "2026-12-28" }),
    ...attempts(7, { day: "2026-12-28" }),
    attempt({ day: "2027-01-03", skillId: "slope", correct: false }),
    attempt({ day: "2027-01-03", mode: "lessonCheck" }),
    attempt({ day: "2027-01-04" }),
  ];
  expect(reportAfter(history, "2026-12-28")).toEqual({
    weekStart: "2026-12-28",
    questionsDone: 8,
    accuracy: 7 / 8,
    daysPracticed: 2,
    skillsMastered: ["number-operations"],
    skillsSlipped: ["slope"],
    rows: [
      {
        skillId: "number-operations",
        questions: 7,
        correct: 7,
        masteryBefore: 30,
        masteryAfter: 94,
      },
      { skillId: "slope", questions: 1, correct: 0, masteryBefore: 80, masteryAfter: 56 },
    ],
  });
});

test("a skill that slips and recovers within the week is neither mastered nor slipped", () => {
  const history = [
    ...attempts(8, { day: "2026-02-25" }),
    ...attempts(2, { correct: false }),
    ...attempts(4),
  ];
  expect(reportAfter(history, MONDAY)).toMatchObject({ skillsMastered: [], skillsSlipped: [] });
});

test("a week without practice has an empty report", () => {
  expect(reportAfter([], MONDAY)).toMatchObject({ questionsDone: 0, accuracy: 0, rows: [] });
});

test("the chart has eight weeks, and stays level through those without work", () => {
  const { weeks, skills } = foldAttempts([
    placed(SKILL_IDS.slice(0, 3), { day: "2025-11-03" }),
    placed(SKILL_IDS.slice(3, 6), { day: "2026-02-04" }),
    ...attempts(8, { skillId: "slope" }),
  ]);
  const chart = masteryChart(weeks, skills, "2026-03-04");
  expect(chart.map((point) => point.mastery)).toEqual([10, 10, 10, 21, 21, 21, 21, 25]);
  expect(chart[0]).toMatchObject({ weekStart: "2026-01-12", questions: 0 });
  expect(chart[7]).toMatchObject({ weekStart: MONDAY, questions: 8 });
});
