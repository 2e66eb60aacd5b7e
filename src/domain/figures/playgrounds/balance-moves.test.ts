import { formatBalance, getBalanceCaption, listBalanceMoves } from "./balance-moves";

const INITIAL = { kind: "balance", left: { boxes: 3, units: 1 }, right: { boxes: 1, units: 7 } };

function applyMoves(...labels) {
  return labels.reduce(
    (state, label) => listBalanceMoves(state, INITIAL).find((move) => move.label === label).result,
    INITIAL,
  );
}

test("a move on both sides gives an equivalent equation", () => {
  expect(formatBalance(applyMoves("Take a box off both sides"))).toBe("2x+1=7");
});

test("isolating one box reports its weight", () => {
  const state = applyMoves(
    "Take a box off both sides",
    "Take 1 off both sides",
    "Divide both sides by 2",
  );
  expect(getBalanceCaption(state)).toBe("Solved! One box weighs $3$.");
});

test("a division that would split an item is unavailable", () => {
  expect(applyMoves("Divide both sides by 2")).toBeUndefined();
});

test("a weight cannot be removed from a pan that has none", () => {
  expect(applyMoves("Take 1 off both sides", "Take 1 off both sides")).toBeUndefined();
});

test("a move on one side makes the sides unequal", () => {
  expect(formatBalance(applyMoves("Take 1 off the left only"))).toBe("3x!=x+7");
});

test("repeating the move on the other side restores equality", () => {
  expect(formatBalance(applyMoves("Take 1 off the left only", "Take 1 off the right too"))).toBe(
    "3x=x+6",
  );
});
