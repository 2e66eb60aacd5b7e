import { parseMessage, splitStatedAnswer } from "./parse-message";

test("the second equation of an unsupported system is not taken for work on a graph", () => {
  expect(parseMessage("x+y=5\nx-y=1 use matrices").ok).toBe(false);
});

test("a wrong line under a requested graph is kept as the attempt", () => {
  expect(parseMessage("Graph x+y=5\n(1, 9)").value.work.attempt).toEqual(["(1, 9)"]);
});

test("“how do I put” does not introduce a stated answer", () => {
  const text = "how do i put (2 + √5)² in simplest radical form";
  expect(splitStatedAnswer(text)).toEqual({ body: text });
});
