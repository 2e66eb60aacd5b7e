import { beside, type Box } from "./box";
import { blankBox, characterBox } from "./characters";
import { bracketBox, exponentBox, layoutFraction, rootBox, subscriptBox } from "./constructs";
import { endsMixedNumber, type Atom, type Row } from "./notation";
import { endsValue, rolesOf, startsValue, type Role } from "./roles";

interface Style {
  readonly scale: number;
  /** A fraction's parts keep their size only in "display". A "script" is also set tighter. */
  readonly level: "display" | "text" | "script";
  /** Adds a stop at each place where a cursor can stand. */
  readonly editable?: boolean;
}

export const DISPLAY: Style = { scale: 1, level: "display" };
export const INLINE: Style = { scale: 1, level: "text" };

/** An atom, laid out but not yet placed on a line. */
export interface Cell {
  readonly atom: Atom;
  readonly box: Box;
  readonly role: Role;
  readonly gapBefore: number;
  /** How many brackets are open before it. */
  readonly depth: number;
}

const SMALLEST_SCALE = 0.55;
const HIGHLIGHT_PADDING = 0.12;
const ROOT_INDEXES: Readonly<Record<string, string>> = { "∛": "3", "∜": "4" };
const SPACE_AROUND: Partial<Record<Role, number>> = { operator: 0.22, relation: 0.28, joiner: 0.5 };

function shrunk(style: Style, factor: number, level: Style["level"]): Style {
  return { ...style, level, scale: Math.max(SMALLEST_SCALE, style.scale * factor) };
}

function slotBox(row: Row | undefined, style: Style): Box {
  if (row?.length) return layoutRow(row, style);
  const blank = blankBox(style.scale);
  return beside([blank.width / 2, layoutRow([], style), -blank.width / 2, blank]);
}

function atomBox(atom: Atom, style: Style, previous: Box | undefined): Box {
  // Inside a highlighted structure, the parts need no highlight of their own.
  const [first, second] = atom.marked ? atom.slots.map(unmarked) : atom.slots;
  const { scale, level } = style;
  switch (atom.kind) {
    case "fraction": {
      const part = level === "display" ? shrunk(style, 1, "text") : shrunk(style, 0.8, level);
      return layoutFraction(slotBox(first, part), slotBox(second, part), scale, part.scale);
    }
    case "exponent":
      return exponentBox(
        slotBox(first, shrunk(style, 0.7, "script")),
        previous?.ascent ?? 0,
        scale,
      );
    case "subscript":
      return subscriptBox(slotBox(first, shrunk(style, 0.7, "script")), scale);
    case "root":
      return rootBox(slotBox(first, style), ROOT_INDEXES[atom.text], scale);
    default:
      return characterBox(atom, scale);
  }
}

function unmarked(row: Row): Row {
  return row.map((atom) => ({ ...atom, marked: false, slots: atom.slots.map(unmarked) }));
}

function getGapBefore(row: Row, roles: readonly Role[], index: number): number {
  const [left, right] = [roles[index - 1], roles[index]];
  if (!left || !right || left === "open" || right === "close" || right === "comma") return 0;
  if (left === "comma" || row[index]?.text === "✓") return 0.3;
  const touchesWord = [row[index - 1], row[index]].some((atom) => atom?.kind === "word");
  if (touchesWord && endsValue(left) && startsValue(right)) {
    return row[index]?.kind === "exponent" ? 0 : 0.25;
  }
  return Math.max(SPACE_AROUND[left] ?? 0, SPACE_AROUND[right] ?? 0);
}

export function layoutCells(row: Row, style: Style): Cell[] {
  const { roles, partners } = rolesOf(row);
  const { scale } = style;
  const spacing = style.level === "script" ? 0.2 * scale : scale;
  const cells: Cell[] = [];
  let depth = 0;

  row.forEach((atom, index) => {
    const role = roles[index] ?? "value";
    const openerAt = partners.get(index) ?? index;
    const opener = cells[openerAt];
    const isSmall = style.level === "display" && endsMixedNumber(row, index);
    let box = atomBox(atom, isSmall ? { ...style, level: "text" } : style, cells[index - 1]?.box);
    if (opener) {
      const contents = beside(cells.slice(openerAt + 1).map((cell) => cell.box));
      cells[openerAt] = { ...opener, box: bracketBox(opener.atom.text, contents, scale) };
      box = bracketBox(atom.text, contents, scale);
    } else if (atom.kind === "fraction" && row[index + 1]?.kind === "exponent") {
      // Without brackets, the exponent would seem to belong to the numerator.
      box = beside([bracketBox("(", box, scale), box, bracketBox(")", box, scale)]);
    }
    cells.push({ atom, box, role, depth, gapBefore: spacing * getGapBefore(row, roles, index) });
    if (role === "open") depth += 1;
    else if (opener) depth = opener.depth;
  });
  return cells;
}

/** Sets cells on one line, with each run of marked ones in a highlight. */
export function joinCells(cells: readonly Cell[], { scale, editable }: Style): Box {
  const stop: Box = { kind: "stop", width: 0, ascent: 0.78 * scale, descent: 0.18 * scale };
  const stops = editable ? [stop] : [];
  const padding = HIGHLIGHT_PADDING * scale;
  const line: (Box | number)[] = [];
  let highlightStart = 0;

  cells.forEach(({ atom, box, gapBefore: fullGap }, index) => {
    const previous = cells[index - 1];
    // A highlight's padding takes its room from the gap beside it, where there is one.
    const atEdge = previous?.atom.marked !== atom.marked;
    const gap = previous ? (atEdge ? Math.max(fullGap - padding / 2, padding / 3) : fullGap) : 0;
    line.push(gap / 2, ...stops, gap / 2);
    if (atEdge) highlightStart = line.length;
    line.push(box);
    if (atom.marked && !cells[index + 1]?.atom.marked) {
      const run = beside([padding, ...line.splice(highlightStart), padding]);
      const ascent = Math.max(run.ascent, 0.72 * scale) + padding;
      const descent = Math.max(run.descent + padding / 2, 0.26 * scale);
      line.push({ ...run, ascent, descent, marked: true });
    }
  });
  return beside([...line, ...stops]);
}

export function layoutRow(row: Row, style: Style): Box {
  return joinCells(layoutCells(row, style), style);
}
