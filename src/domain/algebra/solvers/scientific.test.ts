import { formatSteps } from "../../../../test/support/expression-steps";
import { tryMath } from "../errors";
import { parseExpression } from "../syntax/parse";
import { toScientific, toStandardNotation } from "./scientific";

test.each([
  ["0.00052", "5.2×10^(-4)"],
  ["-37000", "-3.7×10^4"],
  ["45×10^3", "4.5×10^4"],
  ["(3.2×10^5)(4×10^-2)", "(3.2*4)×(10^5*10^(-2)) → 12.8×10^3 → 1.28×10^4"],
  ["(2×10^3)/(8×10^-5)", "2/8×10^3/10^(-5) → 0.25×10^8 → 2.5×10^7"],
  ["(5×10^3)^2", "5^2×(10^3)^2 → 25×10^6 → 2.5×10^7"],
  ["3×10^5+4×10^4", "300000+40000 → 340000 → 3.4×10^5"],
])("steps to scientific notation: %s", (text, expected) => {
  expect(formatSteps(toScientific, text)).toBe(expected);
});

test.each([
  ["6.2×10^-3", "0.0062"],
  ["-1.05×10^6", "-1050000"],
  ["(4×10^2)(2×10^-5)", "(4*2)×(10^2*10^(-5)) → 8×10^(-3) → 0.008"],
])("steps to standard notation: %s", (text, expected) => {
  expect(formatSteps(toStandardNotation, text)).toBe(expected);
});

test.each(["0", "1/3", "2x"])("%s has no exact scientific notation", (text) => {
  expect(tryMath(() => toScientific(parseExpression(text))).fault).toBe("unsupported");
});
