import memoizeOne from "memoize-one";
import MiniSearch, { type SearchResult } from "minisearch";
import { stemmer } from "stemmer";
import { proseOf, readMarkup } from "../typeset/markup";
import { listTeachingCards, type CourseLibrary, type SkillCard } from "./library";

export interface LessonMatch extends SkillCard {
  /** The query is about this card, as opposed to sharing an incidental word with it. */
  readonly isOnTopic: boolean;
}

const FIELD_WEIGHTS = { title: 3, definedTerms: 3, skill: 2, body: 1 };
/** An on-topic card matches more than this fraction of the query's terms. */
const MIN_TERM_COVERAGE = 0.5;
/** A lesson's first card introduces its topic, so it wins a query that only names the topic. */
const FIRST_CARD_BOOST = 1.25;
const MIN_FUZZY_TERM_LENGTH = 6;

const STOP_WORDS = new Set(
  `a about actually again all also always am an and any are as at be because been but by can cant
  confused could did didnt do does doesnt dont even ever exactly explain for from get go going got has
  have help here hey hi how i if im in into is isnt it its just know like me my need of ok on or please
  pls really should so some stuff supposed teach tell than thanks that the their them then there these
  they thing things this those to u understand up us use want was we what whats when where which who
  why will with would you your`.split(/\s+/),
);

function tokenize(text: string): string[] {
  return (
    text
      .toLowerCase()
      .replace(/['’]/g, "")
      // In "what does X mean", "mean" is not the statistic.
      .replace(/(\bwhat do(?:es)? .*)\bmean\b/, "$1")
      .split(/[^a-z]+/)
      .filter((word) => word && !STOP_WORDS.has(word))
  );
}

function extractFields({ skill, card }: SkillCard): Record<keyof typeof FIELD_WEIGHTS, string> {
  const boldTexts = readMarkup(card.body)
    .flat()
    .map((span) => (span.kind === "text" && span.bold ? span.text : ""));
  return {
    title: card.title,
    definedTerms: boldTexts.join(" "),
    skill: [skill.title, ...skill.keywords].join(" "),
    body: proseOf(card.body),
  };
}

function isOnTopic({ queryTerms, match }: SearchResult, query: string): boolean {
  // Variable names help the ranking ("y-intercept") but say nothing about the topic.
  const isWord = (term: string): boolean => term.length > 1;
  const matchesKeyField = Object.entries(match).some(
    ([term, fields]) => isWord(term) && fields.some((field) => field !== "body"),
  );
  const termCount = new Set(tokenize(query).map(stemmer).filter(isWord)).size;
  return matchesKeyField && queryTerms.filter(isWord).length > termCount * MIN_TERM_COVERAGE;
}

const getIndex = memoizeOne((library: CourseLibrary) => {
  const cards = listTeachingCards(library);
  const index = new MiniSearch({
    fields: Object.keys(FIELD_WEIGHTS),
    tokenize,
    processTerm: (word) => stemmer(word),
    searchOptions: {
      boost: FIELD_WEIGHTS,
      boostDocument: (id: number) =>
        cards[id]?.skill === cards[id - 1]?.skill ? 1 : FIRST_CARD_BOOST,
      fuzzy: (term) => term.length >= MIN_FUZZY_TERM_LENGTH && 1,
      weights: { fuzzy: 0.3, prefix: 0 },
    },
  });
  index.addAll(cards.map((card, id) => ({ id, ...extractFields(card) })));
  return { cards, index };
});

/** Returns the lesson cards that match `query`, best first. */
export function searchLessons(library: CourseLibrary, query: string): LessonMatch[] {
  const { cards, index } = getIndex(library);
  return index.search(query).flatMap((result) => {
    const card = cards[result.id as number];
    return card ? [{ ...card, isOnTopic: isOnTopic(result, query) }] : [];
  });
}
