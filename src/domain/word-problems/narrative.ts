const YEAR_RANGE = /\bfrom (?:19|20)\d\d to (?:19|20)\d\d\b/i;
const LAST_SENTENCE = /^(.+[.?!]) (.+)$/;
/** The "Ben" of "did Ben earn", or the "deck" of "the area of the deck?". */
const QUESTION_SUBJECT =
  /\b(?:did|does|will) ([A-Z][a-z]+)|\b(?:area|perimeter|price|cost) of (?:the |an? )?([a-z]+)[.?!]?$/;
const GENERAL_SUBJECT = /^(?:it|rectangle|triangle|square|trapezoid)$/;

/**
 * The grammar skips narrative words, so it cannot see that two numbers are dates, or that the
 * question is about someone or something that the story never mentions.
 */
export function hasMisleadingNarrative(text: string): boolean {
  if (YEAR_RANGE.test(text)) return true;
  const [, story = "", question = ""] = LAST_SENTENCE.exec(text) ?? [];
  const [, name, noun] = QUESTION_SUBJECT.exec(question) ?? [];
  const subject = (name ?? noun)?.toLowerCase();
  return !!subject && !GENERAL_SUBJECT.test(subject) && !story.toLowerCase().includes(subject);
}
