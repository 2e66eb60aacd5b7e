import { getSkill, questionById, templatesOf } from "../../../src/content/catalog";
import { SKILL_CONTENTS } from "../../../src/content/chapters";
import { FORMULA_SHEET } from "../../../src/content/formula-sheet";
import { MISTAKES } from "../../../src/domain/algebra/mistakes/catalog";
import { PLACEMENT_GROUPS } from "../../../src/domain/learning/placement";
import { SKILL_IDS } from "../../../src/domain/models/course";
import { Random } from "../../../src/domain/random";
import { questionFaults } from "./support/question-faults";
import { textFaults } from "./support/text-faults";

const DRAWS = 1000;
const LONGEST_CARD = 650;

const distinct = (values) => [...new Set(values)].sort();

describe.each(SKILL_IDS)("%s", (skillId) => {
  const templates = templatesOf(skillId);

  test("has templates for every difficulty and kind of practice", () => {
    expect(distinct(templates.map(({ id }) => id))).toHaveLength(templates.length);
    expect(templates.filter(({ id }) => !/^[a-z-]+\.[a-z\d-]+$/.test(id))).toEqual([]);
    expect(distinct(templates.map(({ difficulty }) => difficulty))).toEqual([1, 2, 3]);
    expect(templates.some(({ timed }) => timed)).toBe(true);
    expect(templates.some(({ chapterTest }) => chapterTest)).toBe(true);
  });

  test("gives practice against each of its mistakes", () => {
    const practiced = SKILL_IDS.flatMap(templatesOf).flatMap(({ mistakes }) => mistakes);
    const own = Object.keys(MISTAKES).filter((id) => MISTAKES[id].skillId === skillId);
    expect(own.filter((id) => !practiced.includes(id))).toEqual([]);
  });

  test("yields at least 300 different questions in 1,000 draws", () => {
    const written = SKILL_CONTENTS.find(({ id }) => id === skillId).templates;
    const shown = Array.from({ length: DRAWS }, (_, seed) => {
      const { stem, figure } = written[seed % written.length].make(new Random(seed));
      return JSON.stringify([stem, figure]);
    });
    expect(new Set(shown).size).toBeGreaterThanOrEqual(300);
  });

  test("has a lesson of 3 to 6 short cards, with an example, a trap and a closing check", () => {
    const cards = getSkill(skillId).lessonCards;
    expect(cards.map(({ kind }) => kind).join(" ")).toMatch(/^((explain|example) ){2,5}check$/);
    expect(distinct(cards.map(({ id }) => id))).toHaveLength(cards.length);
    expect(cards.some(({ kind }) => kind === "example")).toBe(true);
    expect(cards.some(({ trap }) => trap)).toBe(true);
    expect(cards.filter(({ body }) => body.replace(/ +/g, " ").length > LONGEST_CARD)).toEqual([]);
    expect(cards.flatMap((card) => textFaults([card.body, ...card.steps], card.figure))).toEqual(
      [],
    );
    expect(questionFaults(cards.at(-1).question)).toEqual([]);
  });
});

test("the course has at least 160 templates, at most a third of them multiple choice", () => {
  const templates = SKILL_IDS.flatMap(templatesOf);
  const choices = templates.filter(({ kind }) => kind === "choice");
  expect(choices.length).toBeLessThanOrEqual(templates.length / 3);
  expect(templates.length).toBeGreaterThanOrEqual(160);
});

test.each(PLACEMENT_GROUPS.map((group) => [group.join(", "), group]))(
  "placement has typed questions of difficulty 2 and 3 for %s",
  (_, group) => {
    const templates = group.flatMap(templatesOf).filter(({ placement }) => placement);
    expect(distinct(templates.map(({ difficulty }) => difficulty))).toEqual([2, 3]);
    expect(templates.filter(({ kind }) => kind === "choice")).toEqual([]);
  },
);

test.each(["", "expressions", "expressions.retired:4", "gone.like-terms:4", "expressions.words:x"])(
  "%j is the id of no question",
  (id) => {
    expect(questionById(id)).toBeUndefined();
  },
);

test("the formula sheet renders", () => {
  const entries = Object.values(FORMULA_SHEET).flat();
  expect(textFaults(entries.map(({ body }) => body))).toEqual([]);
});
