import { escapeMarkup } from "../../typeset/markup";
import { tryMath } from "../errors";
import { sameValue } from "../exact/value";
import { equivalent } from "../sets/equivalence";
import { isExpr } from "../syntax/nodes";
import { parse } from "../syntax/parse";
import type { CheckedLine, WorkReport } from "./report";

export function checkWork(texts: readonly string[]): WorkReport {
  const lines = texts.map((text, index): CheckedLine => {
    const display = escapeMarkup(text);
    if (index === 0) return { status: "problem", display };
    const outcome = tryMath(() => {
      const [problem, line] = [parse(texts[0] ?? ""), parse(text)];
      return isExpr(problem) && isExpr(line) ? sameValue(problem, line) : equivalent(problem, line);
    });
    if (!outcome.ok) return { status: "unreadable", display, message: outcome.message };
    return { status: outcome.value ? "correct" : "wrong", display };
  });
  const index = lines.findIndex(({ status }) => status === "wrong");
  return { lines, firstWrongIndex: index < 0 ? undefined : index, isFinished: false };
}
