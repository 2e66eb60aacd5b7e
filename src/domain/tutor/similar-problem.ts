import { nearestTo, preferring } from "../learning/question-source";
import type { SkillId } from "../models/course";
import type { Random } from "../random";
import { escapeMarkup } from "../typeset/markup";
import type { CourseLibrary } from "./library";
import { buildQuestionWalkthrough, buildTextWalkthrough, type Walkthrough } from "./walkthrough";

const MAX_CANDIDATE_COUNT = 150;
const QUESTION_DRAW_COUNT = 4;
const MAX_OFFSET = 6;
/** An integer above 1 that is not an exponent, a subscript or part of a longer numeral. */
const REPLACEABLE_INTEGER = /(^|[^\d.,^_]|\D,)([2-9]|[1-9]\d+)(?!\d|[.,]\d{3}|\.\d)/g;

function perturbIntegers(text: string, random: Random): string {
  return text.replace(REPLACEABLE_INTEGER, (_match, prefix: string, digits: string) => {
    const value = BigInt(digits) + BigInt(random.int(-MAX_OFFSET, MAX_OFFSET));
    return `${prefix}${value > 1n ? value : random.int(2, MAX_OFFSET)}`;
  });
}

/** Equal signatures mean the same rules in the same order, and answers of the same shape. */
function getSignature({ steps, answer }: Walkthrough): string {
  const rules = steps.map(({ engineStep }) => engineStep?.rule);
  return `${rules.join()} ${answer.replace(/\d+/g, "#").replace(/[-+]/g, "")}`;
}

function findNumericVariant(original: Walkthrough, random: Random): Walkthrough | undefined {
  const text = original.solution ? original.understood : original.topic.problemText;
  // Solved again, because `original` may show only the steps after the student's own work.
  const reference = buildTextWalkthrough(text ?? "");
  if (!text || !reference.ok) return undefined;
  const signature = getSignature(reference.value);
  for (let count = 0; count < MAX_CANDIDATE_COUNT; count += 1) {
    const variantText = perturbIntegers(text, random);
    const variant = buildTextWalkthrough(variantText);
    if (
      !variant.ok ||
      variant.value.answer === original.answer ||
      getSignature(variant.value) !== signature
    )
      continue;
    // A word problem's `understood` omits its narrative, which the student has not seen yet.
    return original.solution
      ? variant.value
      : { ...variant.value, understood: escapeMarkup(variantText) };
  }
  return undefined;
}

function pickTemplateId(skillId: SkillId, library: CourseLibrary, random: Random): string {
  const typed = preferring(library.templatesOf(skillId), ({ kind }) => kind !== "choice");
  return random.pick(nearestTo(2, typed)).id;
}

/** The same problem with other numbers if there is one, or else a question of the same skill. */
export function findSimilarProblem(
  original: Walkthrough,
  library: CourseLibrary,
  random: Random,
): Walkthrough {
  const { questionId, skillId } = original.topic;
  const question = questionId === undefined ? undefined : library.questionById(questionId);
  const variant = question ? undefined : findNumericVariant(original, random);
  if (variant) return variant;
  const templateId = question?.template ?? pickTemplateId(skillId, library, random);
  const drawn = Array.from({ length: QUESTION_DRAW_COUNT }, () =>
    library.makeQuestion(templateId, random.seed()),
  );
  return buildQuestionWalkthrough(
    random.pick(preferring(drawn, ({ answer }) => answer !== original.answer)),
  );
}
