import { counted, grouped, money } from "./words";

test.each([
  [money(12), "\\$12"],
  [money(1250.5), "\\$1,250.50"],
  [money(0.1 + 0.2), "\\$0.30"],
  [grouped(-1234567.8912), "-1,234,567.8912"],
  [counted(1, "apple"), "1 apple"],
  [counted(0, "apple"), "0 apples"],
  [counted(2000, "box", "boxes"), "2,000 boxes"],
])("writes %s", (actual, expected) => {
  expect(actual).toBe(expected);
});
