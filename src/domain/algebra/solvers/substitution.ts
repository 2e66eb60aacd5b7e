import { formula, type Markup } from "../../typeset/markup";
import { unsigned } from "../rules/read";
import { listInWords } from "../steps/reason";
import { expressionsIn, variablesOf } from "../syntax/traverse";
import { substituteValues } from "./equations/sides";
import type { Statement, Values } from "./problem";
import type { StepWriter } from "./step-writer";

/** "$3$ for $x$ and $2$ for $y$", for the variables of `values` that occur in `line`. */
function describeValues(line: Statement, values: Values): Markup {
  const names = variablesOf(line);
  const used = [...values].filter(([name]) => names.includes(name));
  return listInWords(used.map(([name, value]) => `${formula(value)} for $${name}$`));
}

/** Writes `line` with `values` substituted and highlighted. */
export function writeSubstitution<Line extends Statement>(
  writer: StepWriter,
  line: Line,
  values: Values,
  reason: Markup = `Substitute ${describeValues(line, values)}.`,
): Line {
  const after = substituteValues(line, values);
  // `substitute` copies a negation to bracket it, so nodes are matched by their operands.
  const inserted = [...values.values()].map(unsigned);
  const changed = expressionsIn(after).filter((expr) => inserted.includes(unsigned(expr)));
  return writer.writeStep({ rule: "substitute", reason }, after, changed);
}
