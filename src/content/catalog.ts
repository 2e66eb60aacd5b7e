import type { LessonCard, Question, Skill, SkillId, TemplateInfo } from "../domain/models/course";
import { skillOutline } from "../domain/models/outline";
import { readQuestionId } from "../domain/models/question-id";
import type { SkillContent, Template } from "./authoring/types";
import { buildCard, buildQuestion, describeTemplate } from "./build";
import { SKILL_CONTENTS } from "./chapters";

/** A lesson's examples run the engine, so each skill is built once, when it is first opened. */
const builtSkills = new Map<SkillId, Skill>();

function contentOf(skillId: string | undefined): SkillContent | undefined {
  return SKILL_CONTENTS.find(({ id }) => id === skillId);
}

function findTemplate(templateId: string): [SkillContent, Template] | undefined {
  const skill = contentOf(templateId.split(".")[0]);
  const template = skill?.templates.find(({ name }) => templateId === `${skill.id}.${name}`);
  return skill && template && [skill, template];
}

function checkCard({ id, lesson: { check } }: SkillContent): LessonCard {
  return {
    id: `${id}.check`,
    kind: "check",
    title: "Your turn",
    body: "Try one yourself. It does not count toward your mastery.",
    steps: [],
    question: makeQuestion(`${id}.${check.template}`, check.seed),
  };
}

function buildSkill(id: SkillId): Skill {
  const content = contentOf(id);
  if (!content) throw new Error(`The skill ${id} has no content.`);
  const { summary, keywords, lesson } = content;
  const lessonCards = [...lesson.cards.map((card) => buildCard(id, card)), checkCard(content)];
  return { ...skillOutline(id), summary, keywords, lessonCards };
}

export function getSkill(id: SkillId): Skill {
  const skill = builtSkills.get(id) ?? buildSkill(id);
  builtSkills.set(id, skill);
  return skill;
}

export function templatesOf(skillId: SkillId): TemplateInfo[] {
  const templates = contentOf(skillId)?.templates ?? [];
  return templates.map((template) => describeTemplate(skillId, template));
}

/** The same template and seed always give the same question. */
export function makeQuestion(templateId: string, seed: number): Question {
  const found = findTemplate(templateId);
  if (!found) throw new Error(`There is no template ${templateId}.`);
  return buildQuestion(...found, seed);
}

/** A saved question made again, or nothing when its template is gone or the id is not one. */
export function questionById(id: string): Question | undefined {
  const parts = readQuestionId(id);
  const found = parts && findTemplate(parts.templateId);
  return parts && found && buildQuestion(...found, parts.seed);
}
