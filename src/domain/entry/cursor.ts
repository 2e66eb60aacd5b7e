import type { Atom, Row } from "../typeset/notation";

/** A place in a row, with everything around it, so that a cursor is also the whole entry. */
export interface Cursor {
  readonly before: Row;
  readonly after: Row;
  /** The structure whose slot this row is. `parent` stands where the structure was lifted out. */
  readonly inside?: { readonly structure: Atom; readonly slot: number; readonly parent: Cursor };
}

type Side = "start" | "end";

export function cursorAt(side: Side, row: Row): Cursor {
  return side === "start" ? { before: [], after: row } : { before: row, after: [] };
}

function enter(parent: Cursor, structure: Atom, slot: number, side: Side): Cursor {
  return { ...cursorAt(side, structure.slots[slot] ?? []), inside: { structure, slot, parent } };
}

/** Steps over the edge of a slot: into the neighbouring slot, or else out of the structure. */
function crossEdge({ before, after, inside }: Cursor, direction: 1 | -1): Cursor {
  if (!inside) return { before, after };
  const { parent, slot } = inside;
  const slots = inside.structure.slots.map((row, at) =>
    at === slot ? [...before, ...after] : row,
  );
  const structure = { ...inside.structure, slots };
  if (slots[slot + direction]) {
    return enter(parent, structure, slot + direction, direction > 0 ? "start" : "end");
  }
  return direction > 0
    ? { ...parent, before: [...parent.before, structure] }
    : { ...parent, after: [structure, ...parent.after] };
}

export function moveRight(cursor: Cursor): Cursor {
  const [next] = cursor.after;
  if (!next) return crossEdge(cursor, 1);
  const rest = { ...cursor, after: cursor.after.slice(1) };
  if (next.slots.length > 0) return enter(rest, next, 0, "start");
  return { ...rest, before: [...cursor.before, next] };
}

export function moveLeft(cursor: Cursor): Cursor {
  const previous = cursor.before[cursor.before.length - 1];
  if (!previous) return crossEdge(cursor, -1);
  const rest = { ...cursor, before: cursor.before.slice(0, -1) };
  if (previous.slots.length > 0) return enter(rest, previous, previous.slots.length - 1, "end");
  return { ...rest, after: [previous, ...cursor.after] };
}

/** Deletes one character. At the start of a slot, the structure goes and its contents stay. */
export function deleteBack(cursor: Cursor): Cursor {
  const { before, after, inside } = cursor;
  const previous = before[before.length - 1];
  if (previous?.slots.length) return deleteBack(moveLeft(cursor));
  if (previous || !inside) return { ...cursor, before: before.slice(0, -1) };
  const { structure, slot, parent } = inside;
  return {
    ...parent,
    before: parent.before.concat(...structure.slots.slice(0, slot)),
    after: after.concat(...structure.slots.slice(slot + 1), parent.after),
  };
}

export function wholeRow(cursor: Cursor): Row {
  return cursor.inside ? wholeRow(crossEdge(cursor, 1)) : [...cursor.before, ...cursor.after];
}

function stepsThrough(slots: readonly Row[]): number {
  return slots.reduce((steps, slot) => steps + 1 + stepsAcross(slot), 0);
}

function stepsAcross(row: Row): number {
  return row.reduce((steps, atom) => steps + 1 + stepsThrough(atom.slots), 0);
}

/** How many presses of the right arrow lead here from the start: an index into a drawing's stops. */
export function stopOf({ before, inside }: Cursor): number {
  if (!inside) return stepsAcross(before);
  const earlierSlots = inside.structure.slots.slice(0, inside.slot);
  return stopOf(inside.parent) + stepsThrough(earlierSlots) + 1 + stepsAcross(before);
}

export function cursorAtStop(row: Row, stop: number): Cursor {
  let cursor = cursorAt("start", row);
  for (let step = 0; step < stop; step += 1) cursor = moveRight(cursor);
  return cursor;
}
