import { AXIS, beside, lowered, stacked, type Box } from "./box";
import { bracketBox } from "./constructs";
import { DISPLAY, joinCells, type Cell } from "./layout";
import { isLetter } from "./notation";

type Line = readonly Cell[];

function isRelation(cell: Cell): boolean {
  return cell.role === "relation";
}

function letterCount(line: Line): number {
  return new Set(line.filter(({ atom }) => isLetter(atom)).map(({ atom }) => atom.text)).size;
}

/** The equations of a system. A list of results, such as x = 1, y = 2, is not one. */
export function splitSystem(cells: Line): Line[] | undefined {
  const lines: Cell[][] = [[]];
  for (const cell of cells) {
    const separates = cell.depth === 0 && (cell.role === "comma" || cell.atom.text === "and");
    if (separates) lines.push([]);
    else lines[lines.length - 1]?.push(cell);
  }
  const isSystem =
    lines.length > 1 &&
    lines.every((line) => line.some(isRelation)) &&
    lines.some((line) => letterCount(line) > 1);
  return isSystem ? lines : undefined;
}

/** Stacks equations behind a brace, with their = signs in a column if `width` has room for it. */
export function systemBox(lines: readonly Line[], width: number): Box {
  const equations = lines.map((line) => ({
    box: joinCells(line, DISPLAY),
    leftSide: joinCells(line.slice(0, line.findIndex(isRelation) + 1), DISPLAY).width,
  }));
  const column = Math.max(...equations.map(({ leftSide }) => leftSide));
  const braced = (aligned: boolean): Box => {
    const stack = stacked(
      equations.map(({ box, leftSide }) => ({ box, x: aligned ? column - leftSide : 0 })),
      0.35,
    );
    const centred = lowered(stack, (stack.ascent - stack.descent) / 2 - AXIS);
    const reach = { ascent: centred.ascent + 0.15, descent: centred.descent + 0.15 };
    return beside([bracketBox("{", reach, 1), 0.1, centred]);
  };
  const aligned = braced(true);
  return aligned.width <= width ? aligned : braced(false);
}
