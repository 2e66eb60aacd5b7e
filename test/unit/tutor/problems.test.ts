import fc from "fast-check";
import { checkAnswer } from "../../../src/domain/algebra/checking/check-answer";
import { MISTAKES } from "../../../src/domain/algebra/mistakes/catalog";
import { askInThread, getReply, listResultLines } from "./support";

describe("a typed problem", () => {
  test("is restated as it was parsed", () => {
    expect(getReply("hi can u help, #4) 2X + 3 = 7 pls").understood).toBe(
      "Solve $2x+3=7$ for $x$.",
    );
  });

  test("has its last move withheld until the check question", () => {
    const { steps, ending } = getReply("2x+3=7");
    expect(listResultLines(steps)).toEqual(["2x=4"]);
    expect(listResultLines(ending).pop()).toBe("x=2");
  });

  test("of one step gets a first step that does not contain the answer", () => {
    expect(listResultLines(getReply("3*4").steps)).toEqual(["3*4"]);
  });

  test.each([
    ["2x+3=7", "2"],
    ["-2x<6", "x>-3"],
    ["factor x^2+5x+6", "(x+3)(x+2)"],
    ["x+y=5\nx-y=1", "(3,2)"],
    ["1) x+y=5\n2) x-y=1", "(3,2)"],
    ["what is the answer to -3+9", "6"],
    ["how do I get y alone in x+y=6", "y=6-x"],
    ["x+1=x", "none"],
    ["Five less than twice a number is 11. Find the number.", "8"],
  ])("%j has a check question that accepts %s", (text, answer) => {
    expect(checkAnswer(getReply(text).key, answer).verdict).toBe("correct");
  });

  test.each([
    ["-2x<6", "number-line"],
    ["x+y=5\nx-y=1", "plane"],
  ])("%j ends with a %s figure", (text, kind) => {
    expect(getReply(text).endingFigure.kind).toBe(kind);
  });

  test("keeps an instruction that is on a later line", () => {
    expect(getReply("2x+3y=6\nsolve for x").understood).toBe("Solve $2x+3y=6$ for $x$.");
  });
});

describe("the student's own work", () => {
  test.each([
    "2x+6=20, I got 13",
    "2x+6=20 my answer is x=13 but thats wrong",
    "2x+6=20\n2x=26\nx=13",
  ])("%j opens with the named mistake", (text) => {
    expect(getReply(text).opening).toContain(MISTAKES["move-term-keep-sign"].cause);
  });

  test("a correct answer is confirmed", () => {
    expect(getReply("2x+6=20 is it 7?").opening).toContain("That is right");
  });

  test("the steps continue from the last correct line", () => {
    const { steps } = getReply({ stem: "3(x-2)=12", attempt: ["x-2=4", "x=2"] });
    expect(listResultLines(steps)).toEqual(["x=4+2"]);
  });

  test("markup characters in an answer stay text", () => {
    expect(getReply({ stem: "2x=8", answer: "**$hello$**" }).opening).toContain(
      "\\*\\*\\$hello\\$\\*\\*",
    );
  });
});

describe("declining", () => {
  test.each([
    ["empty text", "  ", /Nothing has been entered/],
    ["a syntax error", "solve 2x+=7", /missing after/],
    ["a huge power", "9^9^9^9", /too large/],
    ["deep nesting", `${"(".repeat(200)}1${")".repeat(200)}`, /at most 20 deep/],
    ["a solved equation", "x=5", /nothing left to do/],
    ["an off-topic request", "write my history essay", /only help with Algebra I/],
    ["math beyond the course", "solve sin(x)=1", /not sure enough/],
  ])("%s gets a message that names the cause", (_description, text, expectedMessage) => {
    expect(askInThread(text).refusal).toMatchObject({
      reason: "declined",
      message: expect.stringMatching(expectedMessage),
    });
  });

  test("an unparsed word problem points to the word-problem lesson", () => {
    const text =
      "Two trains leave a station at 40 and 60 miles per hour. When are they 300 miles apart?";
    expect(askInThread(text).refusal.skillId).toBe("linear-word-problems");
  });

  test("no text makes the tutor throw", () => {
    const fragment = fc.oneof(
      fc.constantFrom(
        ..."solve why step 2 x y = + - / ^ ( ) \n $ 0 7 1.5 % of a number is twice the sum and what".split(
          " ",
        ),
        " i got ",
        " another way ",
      ),
      fc.string({ unit: "grapheme", maxLength: 2 }),
    );
    const text = fc.array(fragment, { maxLength: 14 }).map((fragments) => fragments.join(" "));
    fc.assert(
      fc.property(text, (message) => {
        const { reply, refusal } = askInThread("2x+3=7", message);
        expect(reply ?? refusal).toBeDefined();
      }),
      { seed: 1, numRuns: 400 },
    );
  });
});
