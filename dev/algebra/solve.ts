import { parseMessage } from "../../src/domain/tutor/parse-message";

export interface SolveRequest {
  readonly input: string;
}

export function handleSolveRequest({ input }: SolveRequest): {
  answer: string | null;
  steps: string[];
} {
  const message = parseMessage(input);
  if (!message.ok) return { answer: null, steps: [] };
  const { answer, steps } = message.value.walkthrough;
  return { answer, steps: steps.map(({ markup }) => markup) };
}
