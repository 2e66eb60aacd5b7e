import { checkWork } from "../../src/domain/algebra/work/check-work";

export interface WorkRequest {
  readonly lines: readonly string[];
}

interface WorkReply {
  readonly firstWrong: number | null;
  readonly misconception: string | null;
}

export function handleWorkRequest({ lines }: WorkRequest): WorkReply {
  const report = checkWork(lines);
  return {
    firstWrong: report.firstWrongIndex ?? null,
    misconception: report.lines.find(({ mistakeId }) => mistakeId)?.mistakeId ?? null,
  };
}
