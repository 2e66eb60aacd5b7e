import { endsMixedNumber, isDigit, isLetter } from "../../src/domain/typeset/notation";

/**
 * Evaluates a row of notation as a reader sees it, without the parser: each fraction, exponent and
 * root groups its own slots. Throws if the row is not a complete expression.
 */
export function evaluateNotation(row, values) {
  let index = 0;
  const accept = (text) => row[index]?.kind === "symbol" && row[index].text === text && ++index > 0;
  const evaluateSlots = (atom) => atom.slots.map((slot) => evaluateNotation(slot, values));

  function readNumber() {
    let digits = "";
    while (isDigit(row[index])) digits += row[index++].text;
    return Number(digits) + (endsMixedNumber(row, index) ? readPrimary() : 0);
  }

  function readPrimary() {
    if (isDigit(row[index])) return readNumber();
    const atom = row[index++];
    if (isLetter(atom)) return values[atom.text];
    if (atom?.kind === "root") return Math.sqrt(evaluateSlots(atom)[0]);
    if (atom?.kind === "fraction") return evaluateSlots(atom).reduce((top, bottom) => top / bottom);
    if (atom?.text !== "(") throw new Error(`Expected a value at index ${index - 1}`);
    const value = readSum();
    if (!accept(")")) throw new Error(`Expected ")" at index ${index}`);
    return value;
  }

  function readPower() {
    const base = readPrimary();
    if (row[index]?.kind !== "exponent") return base;
    // Adjacent exponents are drawn as one.
    const exponent = [];
    while (row[index]?.kind === "exponent") exponent.push(...row[index++].slots[0]);
    return base ** evaluateNotation(exponent, values);
  }

  function readImplicitProduct() {
    if (accept("-")) return -readImplicitProduct();
    if (accept("+")) return readImplicitProduct();
    let value = readPower();
    while (index < row.length && !"+-×÷*)".includes(row[index].text)) value *= readPower();
    return value;
  }

  function readProduct() {
    let value = readImplicitProduct();
    for (;;) {
      if (accept("×") || accept("*")) value *= readImplicitProduct();
      else if (accept("÷")) value /= readImplicitProduct();
      else return value;
    }
  }

  function readSum() {
    let value = readProduct();
    for (;;) {
      if (accept("+")) value += readProduct();
      else if (accept("-")) value -= readProduct();
      else return value;
    }
  }

  const value = readSum();
  if (index < row.length) throw new Error(`Unexpected "${row[index].text}" at index ${index}`);
  return value;
}
