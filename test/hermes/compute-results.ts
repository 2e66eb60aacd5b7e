import { makeHistory } from "../../dev/tools/history";
import * as library from "../../src/content/catalog";
import { checkQuestion } from "../../src/domain/algebra/checking/check-question";
import { checkWork } from "../../src/domain/algebra/work/check-work";
import { foldAttempts } from "../../src/domain/learning/fold";
import { progressOn } from "../../src/domain/learning/progress";
import { SKILL_IDS } from "../../src/domain/models/course";
import { previewMessage } from "../../src/domain/tutor/preview";
import { speakMarkup } from "../../src/domain/typeset/speech";

const TODAY = "2026-03-10";

const MESSAGES = [
  "pls solve #3) 2X² − 8 = 0",
  "factor 123456789012x^2-123456789012",
  "Five less than twice a number is 11. Find the number.",
  "9^9^9^9",
];

const WORKSHEETS = [
  ["3(x-2)=12", "3x-2=12", "3x=14"],
  ["-2x<6", "x<-3"],
  ["x^2-5x+6=0", "(x-2)(x-3)=0", "x=2 or x=3"],
];

/** Exercises the domain code that runs on a phone. The result has to be the same on every VM. */
export function computeResults() {
  const questions = SKILL_IDS.flatMap((skillId) => library.templatesOf(skillId)).map(({ id }) =>
    library.makeQuestion(id, 1),
  );
  const history = makeHistory({ today: TODAY, days: 56, attempts: 600 });
  return JSON.stringify({
    questions,
    verdicts: questions.map((question) =>
      [question.answer, "7/3"].map((typed) => checkQuestion(question, typed)),
    ),
    speech: questions.map(({ stem }) => speakMarkup(stem)),
    previews: MESSAGES.map(previewMessage),
    workReports: WORKSHEETS.map((lines) => checkWork(lines)),
    progress: progressOn(foldAttempts(history), TODAY),
  });
}
