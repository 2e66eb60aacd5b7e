import type { Markup } from "../../../domain/typeset/markup";
import { step, workedSteps } from "../../authoring/steps";

/** The step that sets up `equation` for `reason`, followed by the engine's solution of it. */
export function buildEquationSteps(reason: Markup, equation: string): Markup[] {
  return [step(reason, equation), ...workedSteps(`Solve: ${equation}`)];
}
