import { checkWork } from "../../../src/domain/algebra/work/check-work";
import { splitWork } from "../../../src/domain/algebra/work/split-work";

const getStatuses = (lines) => checkWork(lines).lines.map(({ status }) => status);

test.each([
  ["3(x-2)=12", "3x-2=12", "$3x⟦-2⟧=12$"],
  ["2x+7=19", "2x=19+7", "$2x=19+⟦7⟧$"],
  ["3x+9=24", "x+9=8", "$x+⟦9⟧=8$"],
  ["3x=12", "x=36", "$x=⟦36⟧$"],
  ["7x-3(2x+5)", "7x-6x+15", "$7x-6x+⟦15⟧$"],
  ["x^2+x-6", "(x+3)(x+2)", "$(x+3)(⟦x+2⟧)$"],
  ["(x-1)(x+2)=0", "x=1 or x=2", "$x=1 or ⟦x=2⟧$"],
  ["x^2+3x-1=0", "x=(3±sqrt(13))/2", "$x=(⟦3⟧±sqrt(13))/2$"],
  ["-2x<6", "x<-3", "$⟦x<-3⟧$"],
])("after %s, highlights the faulty part of %s", (problem, line, expected) => {
  expect(checkWork([problem, line]).lines[1].display).toBe(expected);
});

test("without explainsFaults, marks a wrong line but does not diagnose it", () => {
  const report = checkWork(["3(x-2)=12", "3x-2=12"], { explainsFaults: false });
  expect(report.lines[1]).toEqual({ status: "wrong", display: "$3x-2=12$" });
});

test("leaves the lines after the first wrong one unchecked", () => {
  expect(getStatuses(["2x+7=19", "2x=26", "x=13"])).toEqual(["problem", "wrong", "unchecked"]);
});

test("keeps checking after an unreadable line", () => {
  expect(getStatuses(["2x+7=19", "2x=(", "x=6"])).toEqual(["problem", "unreadable", "correct"]);
});

test.each([
  [["x^2=9", "x=3"], /two square roots/],
  [["(x-4)(x+3)=0", "x=4"], /only part of the answer/],
  [["sqrt(x+2)=x", "x=2 or x=-1"], /Test each one/],
  [["2x<6", "x=3"], /only the boundary/],
])("marks %j as incomplete", (lines, message) => {
  expect(checkWork(lines).lines[1]).toMatchObject({
    status: "incomplete",
    message: expect.stringMatching(message),
  });
});

test("a wrong line after the answer cancels the finished state", () => {
  expect(checkWork(["2x=4", "x=2", "x=3"]).isFinished).toBe(false);
});

test("reports the skill of the named mistake", () => {
  expect(checkWork(["3(x-2)=12", "3x-2=12"]).skillId).toBe("expressions");
});

test("reports the skill of the problem when no mistake is named", () => {
  expect(checkWork(["x^2-49"]).skillId).toBe("factoring");
});

const BAD_INPUTS = [
  ["empty input", "  ", /Nothing has been entered/],
  ["10,000 characters", "1+".repeat(5000), /too long/],
  ["500 nested brackets", `${"(".repeat(500)}1${")".repeat(500)}`, /too long/],
  ["100 nested brackets", `${"(".repeat(100)}1+1${")".repeat(100)}`, /at most 20 deep/],
  ["9^9^9^9", "9^9^9^9", /too large/],
  ["an unclosed bracket", "2(x+1=4", /closing/],
];

test.each(BAD_INPUTS)("refuses %s as a problem", (_name, text, message) => {
  expect(checkWork([text]).lines[0]).toMatchObject({
    status: "unreadable",
    message: expect.stringMatching(message),
  });
});

describe.each(["2x+3=7", "2(x+3)", "x+y=7, x-y=3"])("in work on %s", (problem) => {
  test.each(BAD_INPUTS)("refuses %s as a line", (_name, text, message) => {
    expect(checkWork([problem, text]).lines[1]).toMatchObject({
      status: "unreadable",
      message: expect.stringMatching(message),
    });
  });
});

test.each([
  ["y=2", /no “y”/],
  ["2x=", /missing after “=”/],
  ["5x", /both sides/],
  ["no idea", /isn't math/],
])("refuses the line %s with its cause", (text, message) => {
  expect(checkWork(["2x+3=7", text]).lines[1].message).toMatch(message);
});

test("refuses more than 60 lines", () => {
  expect(checkWork(["2x=4", ...Array(61).fill("x=2")]).lines[0].message).toMatch(/60 lines/);
});

test("escapes markup in a line that is shown as typed", () => {
  expect(checkWork(["2x=4", "**$hello"]).lines[1].display).toBe("\\*\\*\\$hello");
});

test.each([
  ["2x+3=7\r\n\r\n2x=4\r\nx=2", ["2x+3=7", "2x=4", "x=2"]],
  ["Factor:\nx^2-4\n(x-2)(x+2)", ["Factor: x^2-4", "(x-2)(x+2)"]],
  ["x+y=7\nx-y=3\n2x=10", ["x+y=7, x-y=3", "2x=10"]],
  ["Solve the system\nx+y=7\nx-y=3", ["Solve the system: x+y=7, x-y=3"]],
  ["2x+y=5\ny=5-2x", ["2x+y=5", "y=5-2x"]],
  ["Solve for y: 2x+y=5\ny=5+2x", ["Solve for y: 2x+y=5", "y=5+2x"]],
])("splits the pasted text %j into a problem and its lines", (text, expected) => {
  expect(splitWork(text)).toEqual(expected);
});
