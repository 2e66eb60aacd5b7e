import type { Markup } from "../../../typeset/markup";
import { holds } from "../../sets/truth";
import { list, phrase } from "../../syntax/build";
import type { Relation } from "../../syntax/nodes";
import { createUnsupportedError, type StepWriter } from "../step-writer";
import * as wording from "./case-wording";
import { getRelations } from "./sides";

/** Drops the values on the board that an earlier move let in and that fail the original equation. */
export function rejectExtraneous(
  writer: StepWriter,
  original: Relation,
  unknown: string,
  cause: Markup,
): void {
  const { line } = writer;
  if (line.kind === "phrase" && line.phrase !== "no solution") throw createUnsupportedError();
  const candidates = getRelations(line);
  const kept = candidates.filter(({ sides }) => holds(original, new Map([[unknown, sides[1]]])));
  if (kept.length === candidates.length) return;
  const answer = kept.length > 0 ? list(kept, "or") : phrase("no solution");
  writer.writeStep(wording.explainRejectExtraneous(original, cause), answer);
}
