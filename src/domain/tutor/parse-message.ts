import { tryMath, type Outcome } from "../algebra/errors";
import { readProblem } from "../algebra/reading/read-problem";
import { parse } from "../algebra/syntax/parse";
import { checkWork } from "../algebra/work/check-work";
import { splitWork } from "../algebra/work/split-work";
import type { TutorQuery } from "../models/tutor";
import { buildTextWalkthrough, type Walkthrough } from "./walkthrough";

export type StudentWork = Pick<TutorQuery, "answer" | "attempt">;

export interface ParsedMessage {
  readonly walkthrough: Walkthrough;
  readonly work: StudentWork;
}

const ANSWER_PREFIX =
  /\b(?:(?:and|but) )?(?:i (?:got|get|keep getting|put|wrote)|i think (?:it['’]?s|it is|the answer is)|my answer(?: is| was|:)|(?:why )?is(?:n['’]?t)? (?:it|the answer)(?: not)?) (?!(?:to|for|of|if|when|[a-z] (?:alone|by))\b)/i;
/** After this, "I put" or "I get" continues a question and states no answer. */
const HOW_QUESTION_START = /\bhow (?:do|can|should|would) $/i;
const ANSWER_SUFFIX =
  /[,.]? (?:but|is (?:that|this|it)|am i|right|correct|why|what|and (?:it|i|my|the|that))\b[^]*|[?!.\s]+$/i;

/** Separates a stated answer ("… I got 5, is that right?") from the text before it. */
export function splitStatedAnswer(text: string): { body: string; answer?: string } {
  const [body = "", remainder] = text.split(ANSWER_PREFIX);
  if (HOW_QUESTION_START.test(body)) return { body: text };
  const answer = remainder?.replace(ANSWER_SUFFIX, "").trim();
  return answer && tryMath(() => parse(answer)).ok ? { body, answer } : { body: text };
}

/** A bare equation in x and y reads as a graph, but may be the first equation of a system. */
function isImplicitGraph(problemText: string): boolean {
  const problem = readProblem(problemText);
  return (
    problem.ok && problem.value.task === "graph" && !/graph|plot|sketch|draw/i.test(problemText)
  );
}

/** Parses a problem followed by lines of work. An unreadable line could change the question. */
function parseAttempt(body: string, answer: string | undefined): ParsedMessage | undefined {
  const lines = splitWork(body);
  const [problemText = "", ...attempt] = lines;
  if (attempt.length === 0) return undefined;
  const outcome = buildTextWalkthrough(problemText);
  if (!outcome.ok) return undefined;
  const report = checkWork(lines);
  if (report.lines.some(({ status }) => status === "unreadable")) return undefined;
  if (report.firstWrongIndex === 1 && isImplicitGraph(problemText)) return undefined;
  return { walkthrough: outcome.value, work: { answer, attempt } };
}

/** Finds the problem in `text`, and any answer or lines of work that accompany it. */
export function parseMessage(text: string): Outcome<ParsedMessage> {
  const { body, answer } = splitStatedAnswer(text);
  const outcome = buildTextWalkthrough(body);
  if (outcome.ok) return { ok: true, value: { walkthrough: outcome.value, work: { answer } } };
  const withAttempt = parseAttempt(body, answer);
  return withAttempt ? { ok: true, value: withAttempt } : outcome;
}
