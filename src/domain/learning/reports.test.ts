import { attempt, attempts, MONDAY, progressAfter } from "../../../test/support/learning";
import { reportFor, reportWeeks } from "./reports";
import { formatReportSummary, formatWeekRange } from "./wording";

const TODAY = "2026-03-11";
const reportAfter = (history, fromServer = [], weekStart = MONDAY) =>
  reportFor(weekStart, progressAfter(history, TODAY), fromServer);

test("the server's report stands after a reset, and gives way to attempts that it has not seen", () => {
  const stored = reportAfter(attempts(3));
  expect(reportAfter([], [stored])).toBe(stored);
  expect(reportAfter(attempts(5), [stored]).questionsDone).toBe(5);
});

test("the weeks on offer skip idle and future ones", () => {
  const history = [attempt({ day: "2026-02-11" }), attempt({ day: "2027-03-01" })];
  const stored = [
    { weekStart: "2025-09-01", questionsDone: 4 },
    { weekStart: "2025-09-08", questionsDone: 0 },
  ];
  expect(reportWeeks(progressAfter(history, TODAY), stored)).toEqual([
    "2026-03-09",
    MONDAY,
    "2026-02-09",
    "2025-09-01",
  ]);
});

test.each([
  [[], MONDAY, "No practice last week"],
  [[], "2026-03-09", "No practice yet this week"],
  [attempts(1), MONDAY, "1 question, 100% correct"],
  [
    [attempt({ correct: false }), ...attempts(8)],
    MONDAY,
    "9 questions, 89% correct, 1 skill mastered",
  ],
])("summary line %#", (history, weekStart, line) => {
  expect(formatReportSummary(reportAfter(history, [], weekStart), TODAY)).toBe(line);
});

test("a week's dates cross the year's end", () => {
  expect(formatWeekRange("2026-12-28")).toBe("Dec 28 – Jan 3, 2027");
});
