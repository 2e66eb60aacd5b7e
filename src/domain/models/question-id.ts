/** Such as "slope.two-points:42". It has no slash, so it can name a Firestore document. */
export function questionId(templateId: string, seed: number): string {
  return `${templateId}:${seed}`;
}

export function readQuestionId(id: string): { templateId: string; seed: number } | undefined {
  const [, templateId, seed] = /^([^:]+):(-?\d{1,16})$/.exec(id) ?? [];
  return templateId ? { templateId, seed: Number(seed) } : undefined;
}
