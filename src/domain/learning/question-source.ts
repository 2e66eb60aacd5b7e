import type { Difficulty, Question, SkillId, TemplateInfo } from "../models/course";

/** The course's questions, handed in so that the domain never loads the content. */
export interface QuestionSource {
  templatesOf(skillId: SkillId): readonly TemplateInfo[];
  makeQuestion(templateId: string, seed: number): Question;
  /** Undefined once the question's template has left the course. */
  questionById(id: string): Question | undefined;
}

/** The items that pass the test, or all of them when none does. */
export function preferring<T>(items: readonly T[], test: (item: T) => boolean): readonly T[] {
  const passing = items.filter(test);
  return passing.length > 0 ? passing : items;
}

/** The items that share the lowest cost. */
export function cheapest<T>(items: readonly T[], cost: (item: T) => number): T[] {
  const lowest = Math.min(...items.map(cost));
  return items.filter((item) => cost(item) === lowest);
}

export function nearestTo(
  difficulty: Difficulty,
  templates: readonly TemplateInfo[],
): TemplateInfo[] {
  return cheapest(templates, (template) => Math.abs(template.difficulty - difficulty));
}
