import type { Difficulty, Question, TemplateInfo } from "../models/course";
import type { SkillTable } from "../models/progress";
import { Random } from "../random";
import { MASTERED_FROM } from "./mastery";
import { cheapest, nearestTo, preferring, type QuestionSource } from "./question-source";
import type { SetPlan, Slot } from "./set-plan";

const ORDINARY_FROM = 55;
const DRAWS_PER_TEMPLATE = 12;

export interface SetQuestion {
  readonly question: Question;
  /** The review item that answering it reviews. */
  readonly reviewOf?: string;
}

/** Eight right answers on a new skill climb through three easy, two ordinary and three hard ones. */
function difficultyFor(mastery: number): Difficulty {
  if (mastery >= MASTERED_FROM) return 3;
  return mastery >= ORDINARY_FROM ? 2 : 1;
}

/** Two seeds can give the same question, so questions are told apart by what they show. */
function faceOf({ stem, figure, choices = [] }: Question): string {
  return JSON.stringify([stem, figure, [...choices].sort()]);
}

function templatesFor(plan: SetPlan, slot: Slot, source: QuestionSource): readonly TemplateInfo[] {
  const all = source.templatesOf(slot.skillId);
  if (plan.mode === "timed") return preferring(all, (template) => template.timed);
  if (plan.mode === "test") return preferring(all, (template) => template.chapterTest);
  return preferring(all, (template) => template.mistakes.some((id) => id === slot.mistakeId));
}

function fillSlot(
  plan: SetPlan,
  slot: Slot,
  asked: readonly Question[],
  skills: SkillTable,
  source: QuestionSource,
): Question | undefined {
  const seen = new Set(asked.map(faceOf));
  const earlier = slot.after && source.questionById(slot.after.questionId);
  if (earlier) {
    if (slot.after?.sameNumbers && !seen.has(faceOf(earlier))) return earlier;
    seen.add(faceOf(earlier));
  }

  const random = new Random(plan.seed + asked.length);
  const difficulty = slot.difficulty ?? difficultyFor(skills[slot.skillId].mastery);
  const askedTypes = asked.map((question) => question.template);
  const longestUnused = (templates: readonly TemplateInfo[]): TemplateInfo =>
    random.pick(cheapest(templates, ({ id }) => askedTypes.lastIndexOf(id)));

  // A template that has run out of new questions gives way to the next best.
  let untried = templatesFor(plan, slot, source);
  while (untried.length > 0) {
    const template =
      untried.find(({ id }) => id === earlier?.template) ??
      longestUnused(nearestTo(difficulty, untried));
    for (let draw = 0; draw < DRAWS_PER_TEMPLATE; draw++) {
      const question = source.makeQuestion(template.id, random.seed());
      if (!seen.has(faceOf(question))) return question;
    }
    untried = untried.filter((other) => other !== template);
  }
  return undefined;
}

/** The question that follows those already asked, or undefined when the set is over. */
export function nextQuestion(
  plan: SetPlan,
  asked: readonly Question[],
  skills: SkillTable,
  source: QuestionSource,
): SetQuestion | undefined {
  const slot = plan.slots[asked.length % plan.slots.length];
  if (!slot || asked.length >= (plan.size ?? Infinity)) return undefined;
  const question = fillSlot(plan, slot, asked, skills, source);
  if (!question) return undefined;
  return plan.mode === "review" ? { question, reviewOf: slot.after?.questionId } : { question };
}
