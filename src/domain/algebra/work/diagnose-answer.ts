import type { MistakeId } from "../mistakes/catalog";
import { readProblem } from "../reading/read-problem";
import { checkWork } from "./check-work";

/** In work on an equation a bare "-3" is a note to subtract 3, so an answer gets its "x=". */
function labelNegativeAnswer(problemText: string, typedAnswer: string): string {
  if (!/^-[\d./]+$/.test(typedAnswer)) return typedAnswer;
  const reading = readProblem(problemText);
  return reading.ok && reading.value.task === "solve"
    ? `${reading.value.unknown}=${typedAnswer}`
    : typedAnswer;
}

/** Names the single mistake that, with correct moves before and after it, gives `typedAnswer`. */
export function diagnoseAnswer(problemText: string, typedAnswer: string): MistakeId | undefined {
  return checkWork([problemText, labelNegativeAnswer(problemText, typedAnswer)]).lines[1]
    ?.mistakeId;
}
