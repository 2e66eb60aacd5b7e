import { attempt, attempts, progressAfter } from "../../../test/support/learning";
import { foldAttempts } from "./fold";
import { MAX_REVIEW_ITEMS, updateReviews } from "./review";

const miss = (fields) => attempt({ questionId: "q", correct: false, ...fields });
const review = (fields) => attempt({ mode: "review", reviewOf: "q", ...fields });

test("a wrong answer is due tomorrow, across the year's end", () => {
  const history = [miss({ day: "2026-12-31" })];
  expect(progressAfter(history, "2026-12-31").dueReviews).toEqual([]);
  expect(progressAfter(history, "2027-01-01").dueReviews).toMatchObject([
    { questionId: "q", intervalDays: 1, ease: 2.5, lapses: 0, reviewed: false },
  ]);
});

test.each(["placement", "lessonCheck"])("a wrong %s answer makes no item", (mode) => {
  expect(foldAttempts([miss({ mode })]).reviews).toEqual([]);
});

test.each([
  [1, 2.5, true, 3, 2.5, 0],
  [3, 2.5, true, 8, 2.5, 0],
  [1, 2.3, true, 2, 2.4, 0],
  [1, 1.4, true, 1, 1.5, 0],
  [25, 2.3, true, 58, 2.4, 0],
  [3000, 2.5, true, 3650, 2.5, 0],
  [20, 2.5, false, 1, 2.3, 1],
  [2, 1.4, false, 1, 1.3, 1],
])(
  "interval %i at ease %d, right: %s, gives %i at %d",
  (old, oldEase, correct, intervalDays, ease, lapses) => {
    const [item] = foldAttempts([miss()]).reviews;
    const items = updateReviews(
      [{ ...item, intervalDays: old, ease: oldEase }],
      review({ correct }),
    );
    expect(items).toMatchObject([{ questionId: "q", intervalDays, ease, lapses, reviewed: true }]);
  },
);

test("fault 18: an interval counts calendar days across daylight saving", () => {
  const { reviews } = foldAttempts([miss({ day: "2026-03-06" }), review({ day: "2026-03-07" })]);
  expect(reviews[0].dueDay).toBe("2026-03-10");
});

test("missing the question again outside a review resets its item", () => {
  const { reviews } = foldAttempts([miss(), review(), miss({ day: "2026-03-04" })]);
  expect(reviews).toMatchObject([{ dueDay: "2026-03-05", intervalDays: 1, reviewed: false }]);
});

test("a full list retires its best-known item to take a new miss", () => {
  const history = [
    ...attempts(MAX_REVIEW_ITEMS - 1, { correct: false }),
    miss(),
    review(),
    miss({ questionId: "newest" }),
  ];
  const ids = foldAttempts(history).reviews.map((item) => item.questionId);
  expect(ids).toHaveLength(MAX_REVIEW_ITEMS);
  expect(ids).toContain("newest");
  expect(ids).not.toContain("q");
});
