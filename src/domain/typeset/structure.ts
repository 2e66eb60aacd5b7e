import { LIMITS } from "../algebra/limits";
import { readsAsCall } from "../algebra/syntax/brackets";
import { getStructureDepth, isDigit, isLetter, spell, type Atom, type Row } from "./notation";
import { rolesOf, startsValue, type RowRoles } from "./roles";

/** Deeper signs and brackets stay flat, which bounds the recursion of layout and speech. */
const MAX_DEPTH = 2 * LIMITS.nesting + 2;

export interface Structured {
  readonly row: Row;
  /** How many nested slots at the end could still grow, as the exponent of x^2 can. */
  readonly openSlots: number;
}

/**
 * Turns the signs / ^ _ and √ into structures, giving each the operands that the parser gives it.
 * It refuses nothing: a missing operand is an empty slot.
 */
export function buildStructures(atoms: Row): Structured {
  const builder = new StructureBuilder(atoms);
  return { row: builder.readRow(atoms.length), openSlots: builder.openSlots };
}

/** The inside of brackets that only group, which a slot does by position. */
function ungrouped(row: Row): Row {
  const isGroup =
    /^[({]$/.test(row[0]?.text ?? "") && rolesOf(row).partners.get(0) === row.length - 1;
  return isGroup ? row.slice(1, -1) : row;
}

class StructureBuilder {
  openSlots = 0;
  private at = 0;
  private depth = 0;
  private readonly atoms: Row;
  private readonly grammar: RowRoles;

  constructor(atoms: Row) {
    this.atoms = atoms;
    this.grammar = rolesOf(atoms);
  }

  readRow(end: number): Row {
    const row: Atom[] = [];
    let productStart = 0;
    while (this.at < end) {
      const separatesNumbers = this.sees(" ") && isDigit(this.atoms[this.at + 1]);
      if (this.sees("/") && this.depth + getStructureDepth(row.slice(productStart)) < MAX_DEPTH) {
        const numerator = ungrouped(row.splice(productStart));
        if (row[row.length - 1]?.text === " ") row.pop();
        productStart = row.length;
        row.push(...this.readStructure("fraction", () => this.readPower(), [numerator]));
      } else if (this.seesOperand() && !separatesNumbers) {
        row.push(...this.readPower());
      } else {
        productStart = row.push(...this.take());
      }
    }
    return row;
  }

  private sees(symbols: string): boolean {
    const atom = this.atoms[this.at];
    return atom?.kind === "symbol" && symbols.includes(atom.text);
  }

  private seesOperand(): boolean {
    return startsValue(this.grammar.roles[this.at]) || this.sees("√∛∜^_");
  }

  private take(): Row {
    this.at += 1;
    return this.atoms.slice(this.at - 1, this.at);
  }

  private takeWhile(test: () => boolean): Row {
    const start = this.at;
    while (test()) this.at += 1;
    return this.atoms.slice(start, this.at);
  }

  /** Calls `read` one level deeper. At `MAX_DEPTH`, takes the atoms before `end` unchanged instead. */
  private readNested(read: () => Row, end = this.at): Row {
    if (this.depth >= MAX_DEPTH) return this.takeWhile(() => this.at < end);
    this.depth += 1;
    const row = read();
    this.depth -= 1;
    return row;
  }

  private readStructure(kind: Atom["kind"], readOperand: () => Row, earlier: Row[] = []): Row {
    const sign = this.take();
    const operand = [...this.takeWhile(() => this.sees("+-±")), ...this.readNested(readOperand)];
    const slot = ungrouped(operand);
    if (slot === operand && this.at === this.atoms.length) this.openSlots += 1;
    return sign.map((atom) => ({ ...atom, kind, slots: [...earlier, slot] }));
  }

  private readPower(): Row {
    const base = [...this.readPrimary(), ...this.takeWhile(() => this.sees("%"))];
    if (!this.sees("^")) return base;
    return [...base, ...this.readStructure("exponent", () => this.readPower())];
  }

  private readPrimary(): Row {
    const { roles } = this.grammar;
    const atom = this.atoms[this.at];
    if (this.sees("√∛∜")) return this.readStructure("root", () => this.readPrimary());
    if (this.sees("_")) return this.readStructure("subscript", () => this.readPrimary());
    if (roles[this.at] === "open") return this.readBracketed();
    if (isLetter(atom) || atom?.text === "abs") return this.readName();
    if (!isDigit(atom)) return roles[this.at] === "value" ? this.take() : [];
    return this.takeWhile(
      () => isDigit(this.atoms[this.at]) || (this.sees(",") && roles[this.at] === "value"),
    );
  }

  private readName(): Row {
    const name = [...this.take(), ...(this.sees("_") ? this.readPrimary() : [])];
    if (!this.sees("(")) return name;
    const contents = this.atoms.slice(this.at + 1, this.grammar.partners.get(this.at));
    const isCall = spell(name) === "abs" || readsAsCall(spell(name), spell(contents));
    return isCall ? [...name, ...this.readBracketed()] : name;
  }

  private readBracketed(): Row {
    const closer = this.grammar.partners.get(this.at);
    const end = closer ?? this.enclosingEnd();
    return [
      ...this.take(),
      ...this.readNested(() => this.readRow(end), end),
      ...(closer === undefined ? [] : this.take()),
    ];
  }

  /** A bracket that is not closed runs to the end of whatever holds it. */
  private enclosingEnd(): number {
    const { partners } = this.grammar;
    let end = this.at;
    while (end < this.atoms.length && (partners.get(end) ?? end) >= this.at) end += 1;
    return end;
  }
}
