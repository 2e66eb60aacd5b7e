import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { makeQuestion, templatesOf } from "../../../src/content/catalog";
import { checkQuestion } from "../../../src/domain/algebra/checking/check-question";
import { SKILL_IDS } from "../../../src/domain/models/course";
import { findPrinciple } from "../../../src/domain/tutor/principles";
import { buildQuestionWalkthrough } from "../../../src/domain/tutor/walkthrough";
import { getReply } from "./support";

const CONCEPT_DIRECTORY = join(__dirname, "../content/concept-questions");
const conceptQuestions = readdirSync(CONCEPT_DIRECTORY).flatMap((fileName) =>
  JSON.parse(readFileSync(join(CONCEPT_DIRECTORY, fileName), "utf8")),
);

describe.each(SKILL_IDS)("%s", (skillId) => {
  const questions = templatesOf(skillId).map(({ id }) => makeQuestion(id, 1));
  const concepts = conceptQuestions.filter((concept) => concept.skillId === skillId);
  const listFailingIds = (predicate) =>
    questions.filter((question) => !predicate(question)).map(({ id }) => id);

  test("a reply to each template adds a step to its worked steps", () => {
    const addsStep = ({ id, steps }) =>
      getReply({ questionId: id }).steps.some((step) => !steps.includes(step));
    expect(listFailingIds(addsStep)).toEqual([]);
  });

  test("a reply to each template has a check question that accepts the answer", () => {
    const acceptsAnswer = ({ id, answer }) => {
      const { key, choices } = getReply({ questionId: id });
      return checkQuestion({ ...key, choices }, answer).verdict === "correct";
    };
    expect(listFailingIds(acceptsAnswer)).toEqual([]);
  });

  test("the first step of a reply to each template can be explained", () => {
    expect(listFailingIds(({ id }) => getReply({ questionId: id }, "why step 1"))).toEqual([]);
  });

  test("each engine rule that its templates use has a principle", () => {
    const steps = questions.flatMap(
      (question) => buildQuestionWalkthrough(question).solution?.steps ?? [],
    );
    expect(steps.filter((step) => !findPrinciple(step)).map(({ rule }) => rule)).toEqual([]);
  });

  test("has at least three concept questions", () => {
    expect(concepts.length).toBeGreaterThanOrEqual(3);
  });
});

test.each(conceptQuestions)(
  "“$question” is answered from the $skillId lesson",
  ({ question, skillId }) => {
    expect(getReply(question)).toMatchObject({ kind: "concept", topic: { skillId } });
  },
);

test("a concept reply includes a worked example", () => {
  expect(getReply("why does the sign flip?").steps).toContainEqual(
    expect.stringContaining("**Example:"),
  );
});

test.each([
  ["what is a variable", "expressions"],
  ["what is a reciprocal", "number-operations"],
  ["how do you solve for x", "two-step-equations"],
  ["how do i graph a line", "graphing-lines"],
  ["why is x^0 = 1", "exponent-rules"],
  ["wat is a polynomal", "polynomial-operations"],
  ["how do you add fractions", "number-operations"],
  ["why cant you divide by zero", "number-operations"],
])("%j is answered from the lesson that introduces it", (question, skillId) => {
  expect(getReply(question).topic.skillId).toBe(skillId);
});

test.each(["are you real", "you are mean", "whats your name", "tell me a story", "thanks"])(
  "small talk such as %j gets no lesson",
  (text) => {
    expect(getReply(text)).toBeUndefined();
  },
);
