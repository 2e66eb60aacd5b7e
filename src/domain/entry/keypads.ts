import { keyOf, type Key, type PageName } from "./keys";

export interface PlacedKey {
  readonly key: Key;
  /** Its share of the row's width, in columns. */
  readonly span: number;
}

export type KeyRows = readonly (readonly PlacedKey[])[];

const NUMBER_BLOCK = ["7 8 9", "4 5 6", "1 2 3", "0 . -"];
const NUMBER_COLUMNS = 3;
/** With the numbers that makes seven, the most that stay 44 points wide on a narrow phone. */
const MOST_SIDE_COLUMNS = 4;
/** Each of these takes two columns of one row. */
const DOUBLES = [["Undefined"], ["≤", "≥"], ["<", ">"], ["(", ")"], ["None", "All"]];

const LETTER_PAGE = [
  "a b c d e f g",
  "h i j k l m delete",
  "n o p q r s t",
  "u v w x y z =",
  "numbers capitals signs space + left right",
];

const FULL_PAGES: Readonly<Record<Exclude<PageName, "capitals">, readonly string[]>> = {
  numbers: [
    "< > ≤ ≥ | ± or",
    "7 8 9 ÷ x y delete",
    "4 5 6 × / ^ √",
    "1 2 3 - ( ) ,",
    "letters 0 . + = left right",
  ],
  letters: LETTER_PAGE,
  signs: [
    "None All Undefined",
    "7 8 9 ÷ π % delete",
    "4 5 6 × and _ ∛",
    "1 2 3 - [ ] space",
    "numbers 0 . + ≠ left right",
  ],
};

function placed(ids: readonly string[], span = 1): PlacedKey[] {
  return ids.map((id) => ({ key: keyOf(id), span }));
}

function capitalized(id: string): string {
  if (id === "capitals") return "letters";
  return id.length === 1 ? id.toUpperCase() : id;
}

/** A page of the keypad for any problem. */
export function fullKeypad(page: PageName): KeyRows {
  if (page === "capitals") return LETTER_PAGE.map((row) => placed(row.split(" ").map(capitalized)));
  return FULL_PAGES[page].map((row) => placed(row.split(" ")));
}

/** Deals keys into rows with the given room, keeping doubles together. The last row is the rest. */
function deal(ids: readonly string[], room: readonly number[]): string[][] {
  const rows = room.map((free) => ({ free, doubles: [] as string[] }));
  let singles = [...ids];
  for (const double of DOUBLES.filter((keys) => keys.every((id) => ids.includes(id)))) {
    const row = [rows[2], rows[1], rows[3]].find((candidate) => candidate && candidate.free >= 2);
    if (!row) continue;
    row.free -= 2;
    row.doubles.unshift(...double);
    singles = singles.filter((id) => !double.includes(id));
  }
  return [...rows.map(({ free, doubles }) => [...singles.splice(0, free), ...doubles]), singles];
}

/**
 * The numbers, and beside them as few columns as hold the other keys, so that up to ten extra keys
 * add no height. The arrows and Delete widen to fill what is spare.
 */
export function skillKeypad(extraKeys: readonly string[]): KeyRows {
  const numbers = NUMBER_BLOCK.map((row) => row.split(" "));
  const letters = extraKeys.filter((id) => /^[a-z]$/i.test(id));
  const ids = [...new Set(["x", ...letters, "/", "^", ...extraKeys])].filter(
    (id) => !numbers.flat().includes(id),
  );
  const cells = [...ids, "delete", "left", "right"].length + Number(ids.includes("Undefined"));
  const columns = Math.min(Math.ceil(cells / numbers.length), MOST_SIDE_COLUMNS);
  const spare = Math.max(0, columns * numbers.length - cells);
  const arrowsSpan = spare >= columns - 2 ? columns : 2;
  const deleteSpan = Math.min(columns, 1 + spare - (arrowsSpan - 2));

  const room = [columns - deleteSpan, columns, columns, columns - arrowsSpan];
  const editing = [
    placed(["delete"], deleteSpan),
    [],
    [],
    placed(["left", "right"], arrowsSpan / 2),
  ];
  // Where the answers are pairs, "all real numbers" would be untrue.
  const takesPairs = ids.includes("(") && ids.includes(",");
  const dealt = deal(ids, room).map((row) =>
    row.map((id) => (id === "All" && takesPairs ? "AllPairs" : id)),
  );
  const rest = dealt.pop() ?? [];
  const rows = dealt.map((side, at) => [
    ...placed(numbers[at] ?? []),
    ...placed(side, (room[at] ?? 0) / side.length),
    ...(editing[at] ?? []),
  ]);
  while (rest.length > 0) rows.unshift(placed(rest.splice(0, NUMBER_COLUMNS + columns)));
  return rows;
}
