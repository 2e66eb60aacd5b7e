import type { LessonCard, Question, SkillId, TemplateInfo } from "../domain/models/course";
import { Random } from "../domain/random";
import type { Markup } from "../domain/typeset/markup";
import { written } from "./authoring/math";
import { workedSteps } from "./authoring/steps";
import type { CardDraft, Draft, SkillContent, Template } from "./authoring/types";
import { questionId } from "../domain/models/question-id";

function kindOf({ form }: Template): Question["kind"] {
  if (form === "choice") return "choice";
  return ["number", "percent", "rounded"].includes(form) ? "numeric" : "expression";
}

export function describeTemplate(skillId: SkillId, template: Template): TemplateInfo {
  const { name, difficulty, suits = [], mistakes = [] } = template;
  return {
    id: `${skillId}.${name}`,
    skillId,
    difficulty,
    kind: kindOf(template),
    placement: suits.includes("placement"),
    chapterTest: suits.includes("chapterTest"),
    timed: suits.includes("timed"),
    mistakes,
  };
}

/** The steps of a choice question close by naming the right choice, unless they already do. */
function stepsOf(draft: Draft, answer: string): readonly Markup[] {
  const steps = draft.steps ?? (draft.problem ? workedSteps(draft.problem) : []);
  const needsClosing = draft.choices && !steps[steps.length - 1]?.includes(answer);
  return needsClosing ? [...steps, `So the right choice is:\n${answer}`] : steps;
}

export function buildQuestion(skill: SkillContent, template: Template, seed: number): Question {
  const { id, kind, difficulty, placement, chapterTest } = describeTemplate(skill.id, template);
  const { letters = [], ...draft } = template.make(new Random(seed));
  const answer = written(draft.answer);
  return {
    ...draft,
    id: questionId(id, seed),
    template: id,
    skillId: skill.id,
    kind,
    // A choice is graded by its text, so its form is never consulted.
    form: template.form === "choice" ? "equivalent" : template.form,
    answer,
    acceptForms: draft.acceptForms ?? [],
    steps: stepsOf(draft, answer),
    difficulty,
    placement,
    chapterTest,
    extraKeys: [...skill.extraKeys, ...letters],
  };
}

export function buildCard(skillId: SkillId, draft: CardDraft): LessonCard {
  const { name, problem, steps: opening = [], ...shown } = draft;
  const steps = problem ? [...opening, ...workedSteps(problem)] : opening;
  return {
    ...shown,
    id: `${skillId}.${name}`,
    kind: steps.length > 0 ? "example" : "explain",
    steps,
  };
}
