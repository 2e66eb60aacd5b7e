import { readPhrase } from "../algebra/syntax/phrases";
import { endsMixedNumber, isLetter, isSingleValue, type Atom, type Row } from "../typeset/notation";
import { endsValue, rolesOf, startsValue, type Role } from "../typeset/roles";

/** Two exponents side by side look like one, so they are written as one. */
function withJoinedExponents(row: Row): Row {
  return row.reduce<Atom[]>((joined, atom) => {
    const last = joined[joined.length - 1];
    if (atom.kind !== "exponent" || last?.kind !== "exponent") joined.push(atom);
    else joined[joined.length - 1] = { ...last, slots: [[...last.slots, ...atom.slots].flat()] };
    return joined;
  }, []);
}

function operand(slot: Row): string {
  return isSingleValue(slot) ? writeRow(slot) : `(${writeRow(slot)})`;
}

function writeWord({ text }: Atom, role: Role | undefined): string {
  if (role === "joiner") return ` ${text} `;
  return text === "abs" || readPhrase(text) ? text : `"${text}"`;
}

/** Text that the parser reads just as the row looks. */
export function writeRow(written: Row): string {
  const row = withJoinedExponents(written);
  const { roles } = rolesOf(row);

  const writeAtom = (atom: Atom, index: number): string => {
    const [first = [], second = []] = atom.slots;
    const touchesNext = startsValue(roles[index + 1]);
    switch (atom.kind) {
      case "fraction": {
        const fraction = `${operand(first)}/${operand(second)}`;
        if (endsMixedNumber(row, index)) return ` ${fraction}${touchesNext ? " " : ""}`;
        return touchesNext || endsValue(roles[index - 1]) ? `(${fraction})` : fraction;
      }
      case "exponent":
      case "subscript": {
        const wouldRunOn = touchesNext && !isLetter(row[index + 1]);
        return atom.text + (wouldRunOn ? `(${writeRow(first)})` : operand(first));
      }
      case "root":
        return `${atom.text === "√" ? "sqrt" : atom.text}(${writeRow(first)})`;
      case "word":
        return writeWord(atom, roles[index]);
      case "symbol":
        return roles[index] === "comma" ? ", " : atom.text;
    }
  };
  return row.map(writeAtom).join("");
}
