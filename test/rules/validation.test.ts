import { omit } from "es-toolkit/object";
import { deleteField, doc, serverTimestamp, setDoc, writeBatch } from "firebase/firestore/lite";
import {
  ATTEMPT_MODES,
  MAX_ANSWER_LENGTH,
  TEST_KINDS,
  attemptSchema,
} from "../../src/domain/models/attempt";
import { SKILL_IDS } from "../../src/domain/models/course";
import { BATCH_SIZE } from "../../src/services/backend";
import { createAttemptData, createLearnerData, DOCUMENTS } from "./support/documents";
import { createLearner, isAllowed, writeDocument } from "./support/environment";
import {
  deleteDocument,
  getParentDocuments,
  getReference,
  updateDocument,
} from "./support/operations";

const CLIENT_COLLECTIONS = [
  "learners",
  "attempts",
  "skillProgress",
  "reviewItems",
  "dailyUsage",
  "streak",
];

/** Returns the fields for which the owner can create `transformData(validData, field)`. */
async function listAcceptedFields(name, fields, transformData) {
  const results = await Promise.all(
    fields.map(async (field) => {
      const { db, uid } = await createLearner(getParentDocuments(name));
      const data = transformData(DOCUMENTS[name].createData(uid), field);
      return (await isAllowed(setDoc(getReference(db, uid, name), data))) ? [field] : [];
    }),
  );
  return results.flat();
}

describe.each(CLIENT_COLLECTIONS)("%s", (name) => {
  const requiredFields = Object.keys(DOCUMENTS[name].createData("uid"));

  test("every required field is enforced", async () => {
    const omitField = (data, field) => omit(data, [field]);
    expect(await listAcceptedFields(name, requiredFields, omitField)).toEqual([]);
  });

  test("no field, known or unknown, accepts an arbitrary map", async () => {
    const otherFields = name === "attempts" ? Object.keys(attemptSchema.entries) : ["reportDueAt"];
    const fields = [...new Set([...requiredFields, ...otherFields, "unknown"])];
    const replaceField = (data, field) => ({ ...data, [field]: { nested: true } });
    expect(await listAcceptedFields(name, fields, replaceField)).toEqual([]);
  });

  test("fault 15: a deleted uid cannot create a document", async () => {
    const { db, uid } = await createLearner({ deletions: {} });
    expect(await isAllowed(writeDocument(db, uid, name))).toBe(false);
  });
});

test.each([
  ["learners", "authUid", "stranger"],
  ["learners", "gradeLevel", 13],
  ["learners", "startChapter", 8],
  ["learners", "timezone", "x".repeat(65)],
  ["learners", "exam", { date: "2026-06-01", chapterIds: [8] }],
  ["learners", "resetCount", 1],
  ["attempts", "learnerId", "stranger"],
  ["attempts", "id", "other"],
  ["attempts", "answer", "x".repeat(MAX_ANSWER_LENGTH + 1)],
  ["attempts", "questionId", "x".repeat(121)],
  ["attempts", "hintsUsed", 3],
  ["attempts", "day", "2026-13-01"],
  ["attempts", "placedSkillIds", ["calculus"]],
  ["skillProgress", "mastery", 101],
  ["reviewItems", "ease", 2.6],
  ["dailyUsage", "practiceCount", -1],
  ["streak", "current", 3],
])("an out-of-range %s.%s is denied", async (name, field, value) => {
  const { db, uid } = await createLearner(getParentDocuments(name));
  expect(await isAllowed(writeDocument(db, uid, name, { [field]: value }))).toBe(false);
});

test.each([
  ["reset", true, "learners", { resetCount: 3, resetAt: serverTimestamp() }],
  ["reset with the device's time", false, "learners", { resetCount: 3, resetAt: new Date(0) }],
  ["lower resetCount", false, "learners", { resetCount: 1, resetAt: serverTimestamp() }],
  ["change createdAt", false, "learners", { createdAt: serverTimestamp() }],
  ["lower reportDueAt", true, "learners", { reportDueAt: 99 }],
  ["raise reportDueAt", false, "learners", { reportDueAt: 101 }],
  ["remove reportDueAt", false, "learners", { reportDueAt: deleteField() }],
  ["raise practiceCount", true, "dailyUsage", { practiceCount: 6 }],
  ["lower practiceCount", false, "dailyUsage", { practiceCount: 4 }],
  ["repeat an attempt", true, "attempts", { correct: true }],
  ["change an attempt", false, "attempts", { correct: false }],
])("the owner may %s: %s", async (_, expected, name, fields) => {
  const { db, uid } = await createLearner({
    learners: { resetCount: 2, reportDueAt: 100 },
    dailyUsage: { practiceCount: 5 },
    attempts: { resetCount: 2, correct: true },
  });
  expect(await isAllowed(updateDocument(db, uid, name, fields))).toBe(expected);
});

test.each(["attempts", "skillProgress", "reviewItems", "streak"])(
  "a device that missed a reset cannot write %s",
  async (name) => {
    const { db, uid } = await createLearner({ learners: { resetCount: 1 } });
    expect(await isAllowed(writeDocument(db, uid, name, { resetCount: 0 }))).toBe(false);
  },
);

test.each(["attempts", "skillProgress"])("%s from before a reset can be deleted", async (name) => {
  const { db, uid } = await createLearner({ learners: { resetCount: 1 }, [name]: {} });
  expect(await isAllowed(deleteDocument(db, uid, name))).toBe(true);
});

test("an existing Learner cannot be recreated to clear its resetCount", async () => {
  const { db, uid } = await createLearner({ learners: { resetCount: 1 } });
  const request = setDoc(getReference(db, uid, "learners"), createLearnerData(uid));
  expect(await isAllowed(request)).toBe(false);
});

test("a full batch of maximum-size attempts is accepted", async () => {
  const { db, uid } = await createLearner();
  const maxLengthId = "x".repeat(120);
  const batch = writeBatch(db);
  for (let index = 0; index < BATCH_SIZE; index++) {
    const data = createAttemptData(uid, {
      id: String(index).padEnd(120, "x"),
      questionId: maxLengthId,
      skillId: SKILL_IDS[index],
      mode: ATTEMPT_MODES[index % ATTEMPT_MODES.length],
      testKind: TEST_KINDS[index % TEST_KINDS.length],
      answer: "√".repeat(MAX_ANSWER_LENGTH),
      hintsUsed: 2,
      reviewOf: maxLengthId,
      setId: maxLengthId,
      mistakeId: maxLengthId,
      timedSeconds: 300,
      placedSkillIds: SKILL_IDS,
    });
    // A field added to the schema must be added here, and therefore to the rules.
    expect(Object.keys(data)).toEqual(expect.arrayContaining(Object.keys(attemptSchema.entries)));
    batch.set(doc(db, `learners/${uid}/attempts/${data.id}`), data);
  }
  expect(await isAllowed(batch.commit())).toBe(true);
});
