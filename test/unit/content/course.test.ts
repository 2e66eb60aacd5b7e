import { uniq } from "es-toolkit";
import { questionById, templatesOf } from "../../../src/content/catalog";
import { SKILL_CONTENTS } from "../../../src/content/chapters";
import { FORMULA_SHEET } from "../../../src/content/formula-sheet";
import { MISTAKES } from "../../../src/domain/algebra/mistakes/catalog";
import { PLACEMENT_GROUPS } from "../../../src/domain/learning/placement";
import { SKILL_IDS } from "../../../src/domain/models/course";
import { findDisplayFaults } from "./support/display-faults";

const TEMPLATES = SKILL_IDS.flatMap(templatesOf);

test("all 23 skills have content, in course order", () => {
  expect(SKILL_CONTENTS.map(({ id }) => id)).toEqual(SKILL_IDS);
  expect(SKILL_CONTENTS).toHaveLength(23);
});

test("the course has at least 160 templates", () => {
  expect(TEMPLATES.length).toBeGreaterThanOrEqual(160);
});

test("at most a third of the templates are multiple choice", () => {
  const choiceCount = TEMPLATES.filter(({ kind }) => kind === "choice").length;
  expect(choiceCount).toBeLessThanOrEqual(TEMPLATES.length / 3);
});

test("template ids are unique", () => {
  const ids = TEMPLATES.map(({ id }) => id);
  expect(uniq(ids)).toEqual(ids);
});

test("template ids have the format skill-id.template-name", () => {
  expect(TEMPLATES.filter(({ id }) => !/^[a-z-]+\.[a-z\d-]+$/.test(id))).toEqual([]);
});

test("every cataloged mistake has a template that practices it", () => {
  const practicedIds = TEMPLATES.flatMap(({ mistakes }) => mistakes);
  expect(Object.keys(MISTAKES).filter((id) => !practicedIds.includes(id))).toEqual([]);
});

test.each(PLACEMENT_GROUPS.map((group) => [group.join(", "), group]))(
  "placement has templates of difficulty 2 and 3 for %s",
  (_, group) => {
    const templates = group.flatMap(templatesOf).filter(({ placement }) => placement);
    expect(uniq(templates.map(({ difficulty }) => difficulty)).sort()).toEqual([2, 3]);
  },
);

test("no placement template is multiple choice", () => {
  expect(TEMPLATES.filter(({ placement, kind }) => placement && kind === "choice")).toEqual([]);
});

test.each(["", "expressions", "expressions.retired:4", "gone.like-terms:4", "expressions.words:x"])(
  "%j is the id of no question",
  (id) => {
    expect(questionById(id)).toBeUndefined();
  },
);

test.each(Object.entries(FORMULA_SHEET))(
  "the formula sheet of chapter %s renders",
  (_, entries) => {
    expect(entries).not.toEqual([]);
    expect(findDisplayFaults(entries.map(({ body }) => body))).toEqual([]);
  },
);
