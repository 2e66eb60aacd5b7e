import { uniq } from "es-toolkit";
import { REVERSED } from "../../../../src/domain/algebra/sets/links";
import { parse } from "../../../../src/domain/algebra/syntax/parse";
import { print } from "../../../../src/domain/algebra/syntax/print";
import { mapChildren } from "../../../../src/domain/algebra/syntax/traverse";
import { valueAt } from "./reading";

const SYMBOLS = { "-": "−", "<=": "≤", ">=": "≥", sqrt: "√", "^2": "²", "^3": "³" };

/** Reverses the order of terms, sides and list items. */
function reverseOrder(node) {
  if (node.kind === "tuple") return node;
  if (node.kind === "list") return { ...node, items: node.items.map(reverseOrder).toReversed() };
  if (node.kind === "sum") return { ...node, terms: node.terms.map(reverseOrder).toReversed() };
  if (node.kind !== "relation") return mapChildren(node, reverseOrder);
  const comparators = node.comparators.map((comparator) => REVERSED[comparator]).toReversed();
  return { ...node, comparators, sides: node.sides.map(reverseOrder).toReversed() };
}

function listNumberSpellings(answer) {
  const decimal = valueAt(answer).toLocaleString("en-US", { maximumFractionDigits: 4 });
  return [`x=${answer}`, `${answer} units`, `$${decimal}`, valueAt(answer).toFixed(9)];
}

/** The key of a typed question as a student may enter it from a keyboard, or paste it. */
export function listSpellings({ answer, form, choices }) {
  if (choices) return [];
  const node = parse(answer);
  if (node.kind === "phrase") return [`${answer.toUpperCase()}.`];
  return uniq([
    answer.toUpperCase(),
    answer.replaceAll(" ", ""),
    answer.replace(/[<>]=?|[-+=/(),]/g, " $& "),
    answer.replace(/-|[<>]=|sqrt|\^[23](?!\d)/g, (symbol) => SYMBOLS[symbol]),
    answer.replace(/(\d)(?=[a-z(])/g, "$1*"),
    answer.replace(/([\da-z)])-/g, "$1+-"),
    print(reverseOrder(node)),
    ...(form === "number" ? listNumberSpellings(answer) : []),
  ]);
}
