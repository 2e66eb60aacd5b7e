import type { LessonCard, Skill } from "../models/course";
import type { TutorReply } from "../models/tutor";
import type { Random } from "../random";
import type { Markup } from "../typeset/markup";
import { buildWholeProblemCheck } from "./check-question";
import type { CourseLibrary, SkillCard } from "./library";
import { buildQuestionWalkthrough, type Walkthrough } from "./walkthrough";

/** A line break, unless the next line is a display formula, which belongs to the line before it. */
const PARAGRAPH_BREAK = /\n(?! *\$[^$\n]+\$ *(?:\n|$))/;

function splitParagraphs({ body }: LessonCard): Markup[] {
  return body.split(PARAGRAPH_BREAK).map((paragraph) => paragraph.replace(/\n +/g, "\n").trim());
}

/** The worked example that follows `card` in its lesson, or else the lesson's first. */
function findExample({ skill, card }: SkillCard): LessonCard | undefined {
  const { lessonCards } = skill;
  const following = lessonCards.slice(lessonCards.indexOf(card) + 1);
  return [...following, ...lessonCards].find(({ kind }) => kind === "example");
}

/** The lesson's check question with new numbers. */
function drawCheckQuestion(skill: Skill, library: CourseLibrary, random: Random): Walkthrough {
  const templateId = skill.lessonCards.find(({ question }) => question)?.question?.template;
  if (!templateId) throw new Error(`Skill "${skill.id}" has no check card.`);
  return buildQuestionWalkthrough(library.makeQuestion(templateId, random.seed()));
}

/** Explains a concept with a lesson card, a worked example and a question from that lesson. */
export function buildConceptReply(
  { skill, card }: SkillCard,
  library: CourseLibrary,
  random: Random,
): TutorReply {
  const explanation = splitParagraphs(card);
  const example = card.kind === "example" ? undefined : findExample({ skill, card });
  const exampleSteps = example
    ? [`**Example: ${example.title}**\n${splitParagraphs(example).join("\n")}`, ...example.steps]
    : card.steps;
  const checkQuestion = drawCheckQuestion(skill, library, random);
  return {
    kind: "concept",
    understood: `**${card.title}**`,
    steps: [...explanation, ...exampleSteps],
    stepFigures: { [explanation.length - 1]: card.figure, [explanation.length]: example?.figure },
    ...buildWholeProblemCheck(checkQuestion),
    topic: checkQuestion.topic,
  };
}
