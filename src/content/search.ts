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

const LONGEST_QUERY = 120;
const MOST_MATCHES = 6;
/** A skill that only mentions a word in passing is left out when another one teaches it. */
const SHARE_OF_BEST_SCORE = 0.25;
const FILLER = "a an and are by do does for how i in is it me my of on the to what why with";

let index: MiniSearch<Entry> | undefined;

function entryOf({ id, summary, keywords, lesson }: SkillContent): Entry {
  return {
    id,
    title: skillOutline(id).title,
    keywords: keywords.join(" "),
    summary,
    lesson: lesson.cards.map(({ title, body }) => `${title} ${proseOf(body)}`).join(" "),
  };
}

function buildIndex(): MiniSearch<Entry> {
  const filler = new Set(FILLER.split(" "));
  const built = new MiniSearch<Entry>({
    fields: Object.keys(FIELD_WEIGHTS),
    tokenize: (text) =>
      text
        .toLowerCase()
        .replace(/[.'’]/g, "")
        .split(/[^a-z\d]+/),
    processTerm: (term) => (filler.has(term) ? null : term.replace(/(...[^s])s$/, "$1")),
    searchOptions: {
      boost: FIELD_WEIGHTS,
      prefix: (term) => term.length > 1,
      // Two swapped letters count as two edits.
      fuzzy: (term) => (term.length > 3 ? 0.35 : false),
      maxFuzzy: 2,
      weights: { prefix: 0.5, fuzzy: 0.1 },
    },
  });
  built.addAll(SKILL_CONTENTS.map(entryOf));
  return built;
}

/** The skills that teach the words of a worksheet, best first. Typos and part-words are fine. */
export function searchSkills(query: string): SkillMatch[] {
  index ??= buildIndex();
  const results = index.search(query.trim().slice(0, LONGEST_QUERY)).slice(0, MOST_MATCHES);
  const leastScore = (results[0]?.score ?? 0) * SHARE_OF_BEST_SCORE;
  return results
    .filter(({ score }) => score >= leastScore)
    .flatMap((result) => SKILL_CONTENTS.filter(({ id }) => id === result.id))
    .map(({ id, summary }) => ({ ...skillOutline(id), summary }));
}
