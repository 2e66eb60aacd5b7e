import { AXIS, beside, lowered, stacked, type Box, type Placed } from "./box";
import { bracketBox } from "./constructs";
import { DISPLAY, joinCells, type Cell } from "./layout";
import { isLetter } from "./notation";

type Line = readonly Cell[];

/** In ems. */
const CONDITION_GAP = 0.7;

function isRelation(cell: Cell): boolean {
  return cell.role === "relation";
}

function isConditionWord({ atom }: Cell): boolean {
  return atom.kind === "word" && atom.text === "if";
}

function countLetters(line: Line): number {
  return new Set(line.filter(({ atom }) => isLetter(atom)).map(({ atom }) => atom.text)).size;
}

function splitCells(cells: Line, isSeparator: (cell: Cell) => boolean): Line[] {
  const lines: Cell[][] = [[]];
  for (const cell of cells) {
    if (isSeparator(cell)) lines.push([]);
    else lines[lines.length - 1]?.push(cell);
  }
  return lines;
}

function stackBehindBrace(lines: readonly Omit<Placed, "y">[]): Box {
  const stack = stacked(lines, 0.35);
  const centered = lowered(stack, (stack.ascent - stack.descent) / 2 - AXIS);
  const extent = { ascent: centered.ascent + 0.15, descent: centered.descent + 0.15 };
  return beside([bracketBox("{", extent, 1), 0.1, centered]);
}

/**
 * Stacks a system behind a brace, with its relations in a column if that fits `width`. Returns
 * undefined if `cells` is not a system; a list of results such as x = 1, y = 2 is not one.
 */
export function layoutSystem(cells: Line, width: number): Box | undefined {
  const lines = splitCells(
    cells,
    ({ depth, role, atom }) => depth === 0 && (role === "comma" || atom.text === "and"),
  );
  const isSystem =
    lines.length > 1 &&
    lines.every((line) => line.some(isRelation)) &&
    lines.some((line) => countLetters(line) > 1);
  if (!isSystem) return undefined;

  const equations = lines.map((line) => ({
    box: joinCells(line, DISPLAY),
    leftWidth: joinCells(line.slice(0, line.findIndex(isRelation) + 1), DISPLAY).width,
  }));
  const column = Math.max(...equations.map(({ leftWidth }) => leftWidth));
  const aligned = stackBehindBrace(
    equations.map(({ box, leftWidth }) => ({ box, x: column - leftWidth })),
  );
  return aligned.width <= width
    ? aligned
    : stackBehindBrace(equations.map(({ box }) => ({ box, x: 0 })));
}

/**
 * Stacks the cases of `f(x)={2x "if" x<0; x+1 "if" x>=0}` behind one brace, with the conditions in
 * a column. Returns undefined if `cells` does not end in such a list.
 */
export function layoutPiecewise(cells: Line): Box | undefined {
  const braceIndex = cells.findIndex(({ atom }) => atom.text === "{");
  if (braceIndex < 0 || cells[cells.length - 1]?.atom.text !== "}") return undefined;
  const lines = splitCells(cells.slice(braceIndex + 1, -1), ({ atom }) => atom.text === ";");
  if (!lines.every((line) => line.some(isConditionWord))) return undefined;

  const cases = lines.map((line) => ({
    rule: joinCells(line.slice(0, line.findIndex(isConditionWord)), DISPLAY),
    condition: joinCells(line.slice(line.findIndex(isConditionWord)), DISPLAY),
  }));
  const column = Math.max(...cases.map(({ rule }) => rule.width)) + CONDITION_GAP;
  const rows = cases.map(({ rule, condition }) => ({
    box: beside([rule, column - rule.width, condition]),
    x: 0,
  }));
  const prefix = joinCells(cells.slice(0, braceIndex), DISPLAY);
  return beside([prefix, cells[braceIndex]?.gapBefore ?? 0, stackBehindBrace(rows)]);
}
