import { equation } from "../algebra/syntax/build";
import type { Expr, Relation } from "../algebra/syntax/nodes";
import { substitute, variablesOf } from "../algebra/syntax/traverse";

interface Definition {
  readonly source: Relation;
  readonly name: string;
  readonly value: Expr;
}

export interface ReducedSystem {
  /** The equations that remain to be solved. */
  readonly equations: readonly Relation[];
  /** The eliminated variables, in terms of the remaining ones. */
  readonly definitions: ReadonlyMap<string, Expr>;
}

function findDefinitions(source: Relation): Definition[] {
  const [left, right] = source.sides;
  return [
    { side: left, value: right },
    { side: right, value: left },
  ].flatMap(({ side, value }) =>
    side.kind === "variable" && !variablesOf(value).includes(side.name)
      ? [{ source, name: side.name, value }]
      : [],
  );
}

/** Substitutes each equation with an isolated variable into the others, constants first. */
export function eliminateVariables(
  equations: readonly Relation[],
  definitions: ReadonlyMap<string, Expr> = new Map(),
): ReducedSystem {
  const candidates = equations.flatMap(findDefinitions);
  const next = candidates.find(({ value }) => variablesOf(value).length === 0) ?? candidates[0];
  if (!next || equations.length === 1) return { equations, definitions };

  const substituteNext = (expr: Expr): Expr => substitute(expr, new Map([[next.name, next.value]]));
  return eliminateVariables(
    equations
      .filter((other) => other !== next.source)
      .map(({ sides: [left, right] }) => equation(substituteNext(left), substituteNext(right))),
    new Map([...definitions].map(([name, value]) => [name, substituteNext(value)])).set(
      next.name,
      next.value,
    ),
  );
}
