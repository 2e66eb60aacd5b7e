import MiniSearch from "minisearch";
import type { SkillId, SkillOutline } from "../domain/models/course";
import { skillOutline } from "../domain/models/outline";
import { proseOf } from "../domain/typeset/markup";
import type { SkillContent } from "./authoring/types";
import { SKILL_CONTENTS } from "./chapters";

export interface SkillMatch extends SkillOutline {
  readonly summary: string;
}

const FIELD_WEIGHTS = { title: 6, keywords: 6, summary: 2, lesson: 1 };

type Entry = Record<keyof typeof FIELD_WEIGHTS, string> & { id: SkillId };

const MAX_QUERY_LENGTH = 120;
const MAX_RESULTS = 6;
/** Ranks the skill with the keyword "point-slope form" above the one titled "Slope". */
const PHRASE_BOOST = 3;
/** A skill that only mentions a word in passing is left out when another one teaches it. */
const MIN_RELATIVE_SCORE = 0.25;
const STOP_WORDS = "a an and are by do does for how i in is it me my of on the to what why with";

let index: MiniSearch<Entry> | undefined;

function tokenize(text: string): string[] {
  return (
    text
      .toLowerCase()
      .replace(/[.'’]/g, "")
      .match(/[a-z\d]+/g) ?? []
  );
}

/** Whether the skill's title or one of its keywords contains `words`, adjacent and in order. */
function containsPhrase(skillId: SkillId, words: readonly string[]): boolean {
  const keywords = SKILL_CONTENTS.find(({ id }) => id === skillId)?.keywords ?? [];
  return [skillOutline(skillId).title, ...keywords].some((text) =>
    tokenize(text).join(" ").includes(words.join(" ")),
  );
}

function buildEntry({ id, summary, keywords, lesson }: SkillContent): Entry {
  return {
    id,
    title: skillOutline(id).title,
    keywords: keywords.join(" "),
    summary,
    lesson: lesson.cards.map(({ title, body }) => `${title} ${proseOf(body)}`).join(" "),
  };
}

function buildIndex(): MiniSearch<Entry> {
  const stopWords = new Set(STOP_WORDS.split(" "));
  const built = new MiniSearch<Entry>({
    fields: Object.keys(FIELD_WEIGHTS),
    tokenize,
    processTerm: (term) => (stopWords.has(term) ? null : term.replace(/(...[^s])s$/, "$1")),
    searchOptions: {
      boost: FIELD_WEIGHTS,
      prefix: (term) => term.length > 1,
      // Two swapped letters count as two edits.
      fuzzy: (term) => (term.length > 3 ? 0.35 : false),
      maxFuzzy: 2,
      weights: { prefix: 0.5, fuzzy: 0.1 },
    },
  });
  built.addAll(SKILL_CONTENTS.map(buildEntry));
  return built;
}

/** The skills that match `query`, by descending score. Terms match by prefix and with typos. */
export function searchSkills(query: string): SkillMatch[] {
  index ??= buildIndex();
  const words = tokenize(query.trim().slice(0, MAX_QUERY_LENGTH));
  const boostDocument = (skillId: SkillId): number =>
    words.length > 1 && containsPhrase(skillId, words) ? PHRASE_BOOST : 1;
  const results = index.search(words.join(" "), { boostDocument }).slice(0, MAX_RESULTS);
  const minScore = (results[0]?.score ?? 0) * MIN_RELATIVE_SCORE;
  return results
    .filter(({ score }) => score >= minScore)
    .flatMap((result) => SKILL_CONTENTS.filter(({ id }) => id === result.id))
    .map(({ id, summary }) => ({ ...skillOutline(id), summary }));
}
