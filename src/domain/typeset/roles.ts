import { isDigit, isLetter, type Row } from "./notation";

/** What an atom does in its row. A "sign" is the minus of −3, an "operator" that of 5 − 3. */
export type Role =
  "value" | "sign" | "operator" | "relation" | "open" | "close" | "comma" | "joiner";

export interface RowRoles {
  readonly roles: readonly Role[];
  /** The index of each paired bracket's partner, both ways. */
  readonly partners: ReadonlyMap<number, number>;
}

const SYMBOL_ROLES = new Map(
  (
    [
      ["sign", ["+", "-", "±"]],
      ["operator", ["*", "×", "÷", "∪", "∩", "/", "^", "_", "√", "∛", "∜"]],
      ["relation", ["=", "<", ">", "<=", ">=", "!=", "≈", "→", ":"]],
      ["open", ["(", "[", "{"]],
      ["close", [")", "]", "}"]],
      ["comma", [",", ", ", ";"]],
      ["joiner", ["or", "and"]],
    ] as const
  ).flatMap(([role, texts]) => texts.map((text): [string, Role] => [text, role])),
);

const NUMBER = /[1-9]\d{0,2}(?:,\d{3})+(?!\d)|[\d.]+/g;

export function endsValue(role: Role | undefined): boolean {
  return role === "value" || role === "close";
}

export function startsValue(role: Role | undefined): boolean {
  return role === "value" || role === "open";
}

/** The indexes of the commas that are part of a number, as in 12,500. */
function thousandsCommas(row: Row): Set<number> {
  const commas = new Set<number>();
  if (!row.some((atom) => atom.text === ",")) return commas;
  const characters = row.map(({ text }) => (text.length === 1 ? text : " ")).join("");
  for (const { 0: digits, index } of characters.matchAll(NUMBER)) {
    [...digits].forEach((digit, offset) => digit === "," && commas.add(index + offset));
  }
  return commas;
}

/** As in the parser, a bar after a value closes an open one, except after the 2 of |5-2|3-1||. */
function closesBar(row: Row, index: number, openers: readonly number[]): boolean {
  let openBars = 0;
  while (row[openers[openers.length - 1 - openBars] ?? -1]?.text === "|") openBars += 1;
  if (openBars === 0) return false;
  const next = row[index + 1];
  if (!isDigit(row[index - 1]) || !(isDigit(next) || isLetter(next))) return true;
  return row.slice(index + 1).filter((atom) => atom.text === "|").length <= openBars;
}

/** Any closing bracket pairs with any opening one, so that [2, 5) is a pair. */
export function rolesOf(row: Row): RowRoles {
  const roles: Role[] = [];
  const partners = new Map<number, number>();
  const openers: number[] = [];
  const inNumbers = thousandsCommas(row);

  row.forEach(({ text, slots }, index) => {
    const afterValue = endsValue(roles[index - 1]);
    let role = SYMBOL_ROLES.get(text) ?? "value";
    if (slots.length > 0 || inNumbers.has(index)) role = "value";
    else if (role === "sign" && afterValue) role = "operator";
    else if (text === "|") role = afterValue && closesBar(row, index, openers) ? "close" : "open";
    roles.push(role);

    if (role === "open") openers.push(index);
    if (role !== "close") return;
    let opener = openers.pop();
    while (text !== "|" && row[opener ?? -1]?.text === "|") opener = openers.pop();
    if (opener !== undefined) partners.set(opener, index).set(index, opener);
  });
  return { roles, partners };
}
