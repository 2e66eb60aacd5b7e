import { uniq } from "es-toolkit/array";
import memoizeOne from "memoize-one";
import MiniSearch, { type SearchResult } from "minisearch";
import type { LessonCard } from "../models/course";
import { proseOf, readMarkup } from "../typeset/markup";
import { listTeachingCards, type CourseLibrary, type SkillCard } from "./library";
import { extractSearchTerms } from "./search-terms";

const FIELD_WEIGHTS = { title: 3, definedTerms: 3, skill: 2, body: 1 };
/** A card is on topic only if it matches more than this fraction of the query's terms. */
const MIN_TERM_COVERAGE = 0.5;
/** A lesson's first card introduces its topic, so it wins a query that only names the topic. */
const FIRST_CARD_BOOST = 1.25;
const MIN_FUZZY_TERM_LENGTH = 6;

function listDefinedTerms({ body }: LessonCard): string[] {
  return readMarkup(body)
    .flat()
    .flatMap((span) => (span.kind === "text" && span.bold ? [span.text] : []));
}

function extractFields({ skill, card }: SkillCard): Record<keyof typeof FIELD_WEIGHTS, string> {
  return {
    title: card.title,
    definedTerms: listDefinedTerms(card).join(" "),
    skill: [skill.title, ...skill.keywords].join(" "),
    body: proseOf(card.body),
  };
}

const getIndex = memoizeOne((library: CourseLibrary) => {
  const cards = listTeachingCards(library);
  const index = new MiniSearch({
    fields: Object.keys(FIELD_WEIGHTS),
    tokenize: extractSearchTerms,
    searchOptions: {
      boost: FIELD_WEIGHTS,
      boostDocument: (id: number) =>
        cards[id]?.skill === cards[id - 1]?.skill ? 1 : FIRST_CARD_BOOST,
      fuzzy: (term) => term.length >= MIN_FUZZY_TERM_LENGTH && 1,
      weights: { fuzzy: 0.3, prefix: 0 },
    },
  });
  index.addAll(cards.map((card, id) => ({ id, ...extractFields(card) })));
  const definitions = cards.flatMap((entry) =>
    listDefinedTerms(entry.card).map((term) => ({
      key: extractSearchTerms(term).join(" "),
      entry,
    })),
  );
  return { cards, index, definitions };
});

/** Returns the lesson cards that share any term with `query`, best first. */
export function searchLessons(library: CourseLibrary, query: string): SkillCard[] {
  const { cards, index } = getIndex(library);
  return index.search(query).flatMap(({ id }) => cards[id as number] ?? []);
}

/** Variable names help the ranking ("y-intercept") but say nothing about the topic. */
function isWord(term: string): boolean {
  return term.length > 1;
}

function isOnTopic({ queryTerms, match }: SearchResult, wordCount: number): boolean {
  const matchedCount = queryTerms.filter(isWord).length;
  // One word is weak evidence, so it has to be a keyword and not just part of a card's title.
  const keyFields =
    matchedCount > 1 ? ["title", "definedTerms", "skill"] : ["definedTerms", "skill"];
  const matchesKeyField = Object.entries(match).some(
    ([term, fields]) => isWord(term) && fields.some((field) => keyFields.includes(field)),
  );
  return matchesKeyField && matchedCount > wordCount * MIN_TERM_COVERAGE;
}

/** The card that answers `question`: the first that defines exactly its term, or else the best match. */
export function findConceptCard(library: CourseLibrary, question: string): SkillCard | undefined {
  const { cards, index, definitions } = getIndex(library);
  const terms = extractSearchTerms(question);
  if (terms.length === 0) return undefined;
  const definition = definitions.find(({ key }) => key === terms.join(" "));
  if (definition) return definition.entry;
  const wordCount = uniq(terms.filter(isWord)).length;
  const result = index.search(question).find((candidate) => isOnTopic(candidate, wordCount));
  return result && cards[result.id as number];
}
