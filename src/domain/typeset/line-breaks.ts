import type { Cell } from "./layout";

const COST = {
  line: 10,
  relation: 1,
  addition: 4,
  multiplication: 8,
  insideBrackets: 24,
  emptyLine: 6,
  shrinkRatio: 50,
  overflowingEm: 100,
} as const;

/** In ems. The x of "x = …" never stands on a line of its own. */
const SHORTEST_FIRST_LINE = 2.2;

/** What it costs to start a line with `cell`, where a reader would accept that at all. */
function breakCost(previous: Cell, cell: Cell): number | undefined {
  const nesting = cell.depth * COST.insideBrackets;
  if (previous.role === "comma" || cell.role === "joiner") return nesting - COST.addition;
  if (cell.role === "relation") return nesting + COST.relation;
  if (cell.role === "operator" && "+-±".includes(cell.atom.text)) return nesting + COST.addition;
  const isProduct = cell.role === "operator" || (previous.role === "close" && cell.role === "open");
  return isProduct ? nesting + COST.multiplication : undefined;
}

function getFitCost(lineWidth: number, width: number, maxWidth: number): number {
  if (lineWidth <= width) return COST.emptyLine * (1 - lineWidth / width) ** 2;
  if (lineWidth <= maxWidth) return COST.shrinkRatio * (lineWidth / width - 1);
  return COST.overflowingEm * (1 + lineWidth - maxWidth);
}

interface Breakpoint {
  readonly index: number;
  /** Where the line that starts here begins, along the unbroken row. */
  readonly x: number;
  /** The least cost of all the lines before it. */
  readonly total: number;
  readonly lineStart?: Breakpoint;
}

/**
 * Splits a row into lines no wider than `width`: as few and as even as can be, and before an =
 * sooner than a +. A line may reach `maxWidth` to avoid a poor break, and exceeds it only where it
 * has nowhere to break.
 */
export function breakLines(cells: readonly Cell[], width: number, maxWidth = width): Cell[][] {
  const breakpoints: Breakpoint[] = [{ index: 0, x: 0, total: 0 }];
  let end = 0;

  cells.forEach((cell, index) => {
    end += cell.gapBefore + cell.box.width;
    const next = cells[index + 1];
    const cost = next ? breakCost(cell, next) : 0;
    if (cost === undefined || (next && end < SHORTEST_FIRST_LINE)) return;
    const options = breakpoints.map((lineStart): Breakpoint => {
      const fitCost = getFitCost(end - lineStart.x, width, maxWidth);
      const total = lineStart.total + COST.line + cost + fitCost;
      return { index: index + 1, x: end + (next?.gapBefore ?? 0), total, lineStart };
    });
    breakpoints.push(options.reduce((best, option) => (option.total < best.total ? option : best)));
  });

  const lines: Cell[][] = [];
  for (let at = breakpoints.pop(); at?.lineStart; at = at.lineStart) {
    lines.unshift(cells.slice(at.lineStart.index, at.index));
  }
  return lines;
}
