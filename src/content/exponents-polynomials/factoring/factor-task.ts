import { task } from "../../authoring/tasks";
import type { Draft } from "../../authoring/types";

/** Every expression has the same instruction, so that it does not reveal the method. */
export function buildFactorTask(expression: string): Pick<Draft, "stem" | "problem"> {
  return task("Factor completely.", "Factor", expression);
}
