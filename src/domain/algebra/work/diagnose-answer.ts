import type { MistakeId } from "../mistakes/catalog";
import { checkWork } from "./check-work";

export function diagnoseAnswer(problemText: string, typedAnswer: string): MistakeId | undefined {
  return checkWork([problemText, typedAnswer]).lines[1]?.mistakeId;
}
