import { needsLesson } from "./next-step";

test.each([
  [{}, true],
  [{ lessonDone: true }, false],
  [{ everPassed: true }, false],
  [{ attempts: 1 }, false],
])("needsLesson for a new skill with %j is %s", (changes, expected) => {
  const skill = { lessonDone: false, everPassed: false, attempts: 0, ...changes };
  expect(needsLesson(skill)).toBe(expected);
});
