import { checkAnswer } from "../../src/domain/algebra/checking/check-answer";
import { readCases } from "./cases/read-cases";

test.each(readCases("answers"))("$id: $typed for $expected is $verdict", (row) => {
  expect(checkAnswer({ form: row.form, answer: row.expected }, row.typed).verdict).toBe(
    row.verdict,
  );
});
