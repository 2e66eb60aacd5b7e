import { deleteField, getDoc, getDocs } from "firebase/firestore/lite";
import { DOCUMENTS } from "./support/documents";
import { connectAs, createLearner, isAllowed, writeDocument } from "./support/environment";
import {
  deleteDocument,
  getParentDocuments,
  getReference,
  updateDocument,
} from "./support/operations";

const OPERATIONS = {
  read: (db, uid, name) => getDoc(getReference(db, uid, name)),
  list: (db, uid, name) => getDocs(getReference(db, uid, name).parent),
  create: writeDocument,
  update: updateDocument,
  delete: deleteDocument,
};

const OWNER_OPERATIONS = {
  learners: ["read", "create", "update"],
  attempts: ["read", "list", "create", "update"],
  skillProgress: ["read", "list", "create", "update"],
  reviewItems: ["read", "list", "create", "update", "delete"],
  dailyUsage: ["read", "list", "create", "update"],
  streak: ["read", "list", "create", "update"],
  tutorThreads: ["read", "list"],
  weeklyReports: ["read", "list"],
  entitlement: ["read", "list"],
  server: [],
  unknown: [],
  deletions: ["read"],
};

async function listAllowedOperations(name, getCallerUid) {
  const results = await Promise.all(
    Object.entries(OPERATIONS).map(async ([operationName, runOperation]) => {
      const target = operationName === "create" ? {} : { [name]: {} };
      const { uid } = await createLearner({ ...getParentDocuments(name), ...target });
      const request = runOperation(connectAs(getCallerUid(uid)), uid, name);
      return (await isAllowed(request)) ? [operationName] : [];
    }),
  );
  return results.flat();
}

describe.each(Object.keys(DOCUMENTS))("%s", (name) => {
  test(`the owner may: ${OWNER_OPERATIONS[name].join(", ") || "nothing"}`, async () => {
    expect(await listAllowedOperations(name, (uid) => uid)).toEqual(OWNER_OPERATIONS[name]);
  });

  test("fault 26: a stranger is denied every operation", async () => {
    expect(await listAllowedOperations(name, () => "stranger")).toEqual([]);
  });

  test("a signed-out client is denied every operation", async () => {
    expect(await listAllowedOperations(name, () => undefined)).toEqual([]);
  });
});

describe.each([
  ["learners", "isPremium", false, true],
  ["learners", "premiumExpiresAt", 1, 2],
  ["learners", "role", "student", "admin"],
  ["dailyUsage", "tutorAsks", 2, 0],
  ["streak", "freezesAvailable", 0, 2],
  ["streak", "freezeUsedDates", ["2026-03-01"], []],
])("the server's field %s.%s", (name, field, serverValue, clientValue) => {
  const createWithField = () => createLearner({ learners: {}, [name]: { [field]: serverValue } });

  test("fault 26: the owner cannot create a document with it", async () => {
    const { db, uid } = await createLearner(getParentDocuments(name));
    expect(await isAllowed(writeDocument(db, uid, name, { [field]: clientValue }))).toBe(false);
  });

  test("fault 26: the owner cannot add it", async () => {
    const { db, uid } = await createLearner({ learners: {}, [name]: {} });
    expect(await isAllowed(updateDocument(db, uid, name, { [field]: clientValue }))).toBe(false);
  });

  test.each([
    ["change it", (db, uid) => updateDocument(db, uid, name, { [field]: clientValue })],
    ["remove it", (db, uid) => updateDocument(db, uid, name, { [field]: deleteField() })],
    ["overwrite its document", (db, uid) => writeDocument(db, uid, name)],
    ["delete its document", (db, uid) => deleteDocument(db, uid, name)],
  ])("fault 26: the owner cannot %s", async (_, runOperation) => {
    const { db, uid } = await createWithField();
    expect(await isAllowed(runOperation(db, uid))).toBe(false);
  });

  test("the owner can still update its document", async () => {
    const { db, uid } = await createWithField();
    expect(await isAllowed(updateDocument(db, uid, name))).toBe(true);
  });
});
