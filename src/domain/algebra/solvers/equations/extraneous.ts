import type { Markup } from "../../../typeset/markup";
import { list, phrase } from "../../syntax/build";
import type { Relation } from "../../syntax/nodes";
import { createUnsupportedError, type StepWriter } from "../step-writer";
import * as wording from "./case-wording";
import { getRelations, substituteValues } from "./sides";
import { decideTruth } from "./truth";

/** Drops the candidates in `writer.line` that fail `condition`, which an earlier step assumed. */
export function rejectExtraneous(
  writer: StepWriter,
  condition: Relation,
  unknown: string,
  cause: Markup,
): void {
  const { line } = writer;
  if (line.kind === "phrase" && line.phrase !== "no solution") throw createUnsupportedError();
  const candidates = getRelations(line);
  const kept = candidates.filter(({ sides }) =>
    decideTruth(substituteValues(condition, new Map([[unknown, sides[1]]]))),
  );
  if (kept.length === candidates.length) return;
  const answer = kept.length > 0 ? list(kept, "or") : phrase("no solution");
  writer.writeStep(wording.explainRejectExtraneous(condition, cause), answer);
}
