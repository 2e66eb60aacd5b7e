import { renderReportHtml } from "./report-html";

const ROW = { skillId: "slope", questions: 8, correct: 6, masteryBefore: 80, masteryAfter: 61 };
const REPORT = {
  weekStart: "2026-03-02",
  questionsDone: 8,
  accuracy: 0.75,
  daysPracticed: 2,
  skillsMastered: [],
  skillsSlipped: ["slope"],
  rows: [ROW],
};

test("the page holds the week, the summary and a row for each skill", () => {
  const html = renderReportHtml(REPORT, "2026-03-09");
  expect(html).toContain("Mar 2 – Mar 8, 2026");
  expect(html).toContain("8 questions, 75% correct, over 2 days");
  expect(html).toContain(
    "<td>Slope and rate of change</td><td>8</td><td>75%</td><td>61</td><td>−19</td>",
  );
  expect(html).toContain("<h2>Slipped</h2>");
  expect(html).not.toContain("<h2>Mastered</h2>");
});

test("text never becomes markup", () => {
  const html = renderReportHtml(
    { ...REPORT, rows: [{ ...ROW, questions: "<b>8</b>" }] },
    "2026-03-09",
  );
  expect(html).toContain("<td>&lt;b&gt;8&lt;/b&gt;</td>");
});
