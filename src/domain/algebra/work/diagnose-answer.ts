import type { MistakeId } from "../mistakes/catalog";
import { checkWork } from "./check-work";

/** Names the single mistake that, with correct moves before and after it, gives `typedAnswer`. */
export function diagnoseAnswer(problemText: string, typedAnswer: string): MistakeId | undefined {
  return checkWork([problemText, typedAnswer]).lines[1]?.mistakeId;
}
