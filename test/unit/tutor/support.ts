import * as library from "../../../src/content/catalog";
import { Random } from "../../../src/domain/random";
import { answerQuery } from "../../../src/domain/tutor/answer-query";

/** Sends each query (text or a `TutorQuery`) in one thread, and returns the last result. */
export function askInThread(...queries) {
  const history = [];
  const random = new Random(1);
  let result;
  for (const query of queries) {
    const fields = typeof query === "string" ? { text: query } : { text: "", ...query };
    result = answerQuery(fields, { library, history, random });
    if (result.reply) history.push(result.reply);
  }
  return result;
}

export const getReply = (...queries) => askInThread(...queries).reply;

/** The math that each step ends with, without markup. */
export const listResultLines = (steps) =>
  steps.map((step) => step.split("\n").pop().replace(/[$⟦⟧]/g, ""));
