import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

const DIRECTORY = join(__dirname, "../concept-questions");

/** Rows of { skillId, card, question }, where `card` is the id of the lesson card that answers. */
export const CONCEPT_QUESTIONS = readdirSync(DIRECTORY).flatMap((fileName) =>
  JSON.parse(readFileSync(join(DIRECTORY, fileName), "utf8")),
);
