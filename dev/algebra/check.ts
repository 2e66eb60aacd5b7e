import { checkAnswer } from "../../src/domain/algebra/checking/check-answer";
import type { AnswerForm, CheckResult } from "../../src/domain/models/answer";

export interface CheckRequest {
  readonly form: AnswerForm;
  readonly expected: string;
  readonly typed: string;
}

export function check({ form, expected, typed }: CheckRequest): CheckResult {
  return checkAnswer({ form, answer: expected }, typed);
}
