import { compact } from "es-toolkit";
import type { BalanceFigure, Pan } from "../../models/figure";
import type { Markup } from "../../typeset/markup";

export interface BalanceState extends BalanceFigure {
  /** One unit was removed from the left pan only. */
  readonly tilted?: boolean;
}

export interface BalanceMove {
  readonly label: string;
  /** Undefined where the move is not possible. */
  readonly result?: BalanceState;
}

function isValidPan({ boxes, units }: Pan): boolean {
  return [boxes, units].every((count) => Number.isInteger(count) && count >= 0);
}

function removeUnit(pan: Pan): Pan {
  return { ...pan, units: pan.units - 1 };
}

function createMove(label: string, result: BalanceState, isAllowed: boolean): BalanceMove {
  return isAllowed && isValidPan(result.left) && isValidPan(result.right)
    ? { label, result }
    : { label };
}

function isSolved({ left, right, tilted }: BalanceState): boolean {
  const panWithBox = left.boxes > 0 ? left : right;
  return !tilted && left.boxes + right.boxes === 1 && panWithBox.units === 0;
}

/** The same moves in the same order for every `state` reached from `initial`, so buttons stay put. */
export function listBalanceMoves(state: BalanceState, initial: BalanceFigure): BalanceMove[] {
  const { left, right, tilted = false } = state;
  const applyToBoth = (label: string, change: (pan: Pan) => Pan): BalanceMove =>
    createMove(label, { ...state, left: change(left), right: change(right) }, !tilted);
  const divisor = Math.abs(initial.left.boxes - initial.right.boxes);
  return compact([
    initial.left.boxes > 0 &&
      initial.right.boxes > 0 &&
      applyToBoth("Take a box off both sides", (pan) => ({ ...pan, boxes: pan.boxes - 1 })),
    applyToBoth("Take 1 off both sides", removeUnit),
    divisor > 1 &&
      applyToBoth(`Divide both sides by ${divisor}`, ({ boxes, units }) => ({
        boxes: boxes / divisor,
        units: units / divisor,
      })),
    tilted
      ? createMove(
          "Take 1 off the right too",
          { ...state, right: removeUnit(right), tilted: false },
          true,
        )
      : createMove(
          "Take 1 off the left only",
          { ...state, left: removeUnit(left), tilted: true },
          right.units > 0,
        ),
  ]);
}

function formatPan({ boxes, units }: Pan): string {
  return compact([boxes > 0 && `${boxes === 1 ? "" : boxes}x`, units]).join("+") || "0";
}

export function formatBalance({ left, right, tilted }: BalanceState): string {
  return `${formatPan(left)}${tilted ? "!=" : "="}${formatPan(right)}`;
}

export function getBalanceCaption(state: BalanceState): Markup {
  if (state.tilted) return "It tipped! Only one side changed, so the sides aren’t equal.";
  if (isSolved(state)) return `Solved! One box weighs $${state.left.units + state.right.units}$.`;
  return "The balance is level. Can you get one box alone and keep it that way?";
}
