export type FollowUp =
  /** `stepNumber` is 1-based. Missing means the last step shown. */
  | { readonly kind: "explain-step"; readonly stepNumber?: number }
  /** `operation` is the stem of the verb in "why did you subtract 3?". */
  | { readonly kind: "explain-operation"; readonly operation: string; readonly stepNumber?: number }
  | { readonly kind: "smaller-steps" | "another-method" | "similar-problem" };

const CARDINALS = "one two three four five six seven eight nine ten".split(" ");
const ORDINALS = "first second third fourth fifth sixth seventh eighth ninth tenth".split(" ");

const NUMBERED_STEP = new RegExp(
  `\\b(?:step|line) ?#?(\\d+|${CARDINALS.join("|")})\\b|\\b(\\d+|${ORDINALS.join("|")})(?:st|nd|rd|th)? (?:step|line)\\b`,
);
const CURRENT_STEP =
  /\b(that|this|last) (step|line|part|move)\b|^(but |wait |ok )?(why|how)( tho(ugh)?| come| so)?\W*$|\b(why|how) (did|do|would|d) (you|u|we) (do|get) (that|this|it)\b|\b(why|how) ?(did|d) (you|u|we)\b|\bwhere (did|does|d) .* (come from|go)\b/;

const NAMED_OPERATION =
  /\bwhy ?(?:did|do|would|should|d) (?:you|u|we|i) (?:have to |need to )?(add|subtract|multipl|divid|distribut|flip|swap|factor|squar|combin|substitut|cancel)/;

const REQUEST_PATTERNS: readonly (readonly [
  Exclude<FollowUp["kind"], "explain-operation">,
  RegExp,
])[] = [
  [
    "another-method",
    /\b(an ?other|other|different|easier|faster|second) (way|method|approach|route)s?\b|\bdifferently\b/,
  ],
  [
    "similar-problem",
    /\b(similar|an ?other|more|new|practice) (problem|question|example|one|exercise)s?\b|\b(one|problem) like (this|that|it)\b|\bone more\b|^similar\W*$/,
  ],
  [
    "smaller-steps",
    /\b(small|smaller|more|simpler|baby|easier|little) steps?\b|\bbreak (it|this|that) down\b|\bslow(er| down)\b|\bmore detail|\btoo fast\b/,
  ],
  ["explain-step", CURRENT_STEP],
  [
    "smaller-steps",
    /\b(dont|do not) (get|understand|follow)( it| this| that)?\W*$|\b(confused|lost|stuck)\W*$|^(help|huh|what|idk|explain)( me| more| again| it| please)*\W*$/,
  ],
];

function parseStepNumber(word: string): number {
  return Math.max(CARDINALS.indexOf(word), ORDINALS.indexOf(word)) + 1 || Number(word);
}

/** Classifies a message about the current problem. "That step" is `currentStepNumber`. */
export function parseFollowUp(text: string, currentStepNumber?: number): FollowUp | undefined {
  const normalized = text.toLowerCase().replace(/['’]/g, "").replace(/\s+/g, " ").trim();
  const [, cardinal, ordinal] = NUMBERED_STEP.exec(normalized) ?? [];
  const stepWord = cardinal ?? ordinal;
  if (stepWord) return { kind: "explain-step", stepNumber: parseStepNumber(stepWord) };
  const operation = NAMED_OPERATION.exec(normalized)?.[1];
  if (operation) return { kind: "explain-operation", operation, stepNumber: currentStepNumber };
  const kind = REQUEST_PATTERNS.find(([, pattern]) => pattern.test(normalized))?.[0];
  return kind === "explain-step" ? { kind, stepNumber: currentStepNumber } : kind && { kind };
}

const MAX_CONCEPT_NUMBER_COUNT = 2;
/** Small talk can share a word with a lesson: "are you real", "you are mean". */
const SMALL_TALK = /^\W*(are (you|u)|you['’]?re|you are|tell me an? |what time)\b/i;

/** False for small talk and for an unparsed problem, neither of which a lesson card would answer. */
export function isConceptQuestion(text: string): boolean {
  if (SMALL_TALK.test(text)) return false;
  if (!/[\d=<>^]/.test(text) || /\b(why|how come)\b/i.test(text)) return true;
  const numberCount = text.match(/\d+(?:[.,]\d+)*/g)?.length ?? 0;
  const asksForMeaning =
    /\b(mean|means|difference between|explain)\b/i.test(text) ||
    (numberCount === 0 && /\bwhat/i.test(text));
  return asksForMeaning && numberCount <= MAX_CONCEPT_NUMBER_COUNT;
}

export function isThanks(text: string): boolean {
  return /^\W*(ok(ay)?\W+)?(thanks?( you| u)?( so much| a lot)?|thx|ty|tysm)\W*$/i.test(text);
}

export function isAnswerRequest(text: string): boolean {
  return /^\D*\b((give|tell|show)( me)?|what['’]?s|what is) the answer( please| pls)?\W*$/i.test(
    text,
  );
}
