import { uniq } from "es-toolkit";
import { getSkill, templatesOf } from "../../../src/content/catalog";
import { SKILL_CONTENTS } from "../../../src/content/chapters";
import { Random } from "../../../src/domain/random";
import { CONCEPT_QUESTIONS } from "./support/concept-questions";
import { findDisplayFaults } from "./support/display-faults";
import { questionFaults } from "./support/question-faults";

const DRAW_COUNT = 1000;
const MIN_DISTINCT_QUESTIONS = 300;
const MAX_CARD_LENGTH = 650;

describe.each(SKILL_CONTENTS.map((content) => [content.id, content]))("%s", (skillId, content) => {
  describe("templates", () => {
    const templates = templatesOf(skillId);

    test("number at least 8", () => {
      expect(templates.length).toBeGreaterThanOrEqual(8);
    });

    test("cover all three difficulties", () => {
      expect(uniq(templates.map(({ difficulty }) => difficulty)).sort()).toEqual([1, 2, 3]);
    });

    test.each(["timed", "chapterTest"])("include one marked %s", (mark) => {
      expect(templates.some((template) => template[mark])).toBe(true);
    });

    test("yield at least 300 different questions in 1,000 draws", () => {
      const prompts = new Set();
      for (let seed = 0; seed < DRAW_COUNT && prompts.size < MIN_DISTINCT_QUESTIONS; seed += 1) {
        const { stem, figure } = content.templates[seed % templates.length].make(new Random(seed));
        prompts.add(JSON.stringify([stem, figure]));
      }
      expect(prompts.size).toBe(MIN_DISTINCT_QUESTIONS);
    });
  });

  describe("lesson", () => {
    const cards = getSkill(skillId).lessonCards;

    test("has 3 to 6 cards and ends with a check", () => {
      expect(cards.map(({ kind }) => kind).join(" ")).toMatch(/^((explain|example) ){2,5}check$/);
    });

    test("has unique card ids", () => {
      expect(uniq(cards.map(({ id }) => id))).toHaveLength(cards.length);
    });

    test("has a worked example", () => {
      expect(cards.some(({ kind }) => kind === "example")).toBe(true);
    });

    test("has a trap card", () => {
      expect(cards.some(({ trap }) => trap)).toBe(true);
    });

    test("has engine steps for each problem", () => {
      const unsolved = content.lesson.cards.filter(
        ({ problem, steps = [] }, index) => problem && cards[index].steps.length === steps.length,
      );
      expect(unsolved).toEqual([]);
    });

    test("keeps each card short", () => {
      const longCards = cards.filter(
        ({ body }) => body.replace(/ +/g, " ").length > MAX_CARD_LENGTH,
      );
      expect(longCards).toEqual([]);
    });

    test("renders its text and figures", () => {
      const faults = cards.flatMap(({ body, steps, figure }) =>
        findDisplayFaults([body, ...steps], figure),
      );
      expect(faults).toEqual([]);
    });

    test("has a sound check question", () => {
      expect(questionFaults(cards.at(-1).question)).toEqual([]);
    });

    test("is the subject of three concept questions", () => {
      const questions = CONCEPT_QUESTIONS.filter(({ card }) => cards.some(({ id }) => id === card));
      expect(questions.length).toBeGreaterThanOrEqual(3);
    });
  });
});
