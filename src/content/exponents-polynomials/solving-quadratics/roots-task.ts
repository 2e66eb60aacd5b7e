import { task } from "../../authoring/tasks";
import type { Draft } from "../../authoring/types";

/** Every equation with rational or no roots has this instruction, so it does not reveal their count. */
export function buildRootsTask(
  method: "factoring" | "square roots",
  equation: string,
): Pick<Draft, "stem" | "problem"> {
  return task(
    "Solve for $x$. Put a comma between solutions, or enter **None** if no real number works.",
    `Solve by ${method}`,
    equation,
  );
}
