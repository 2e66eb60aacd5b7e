import type { Markup } from "../../../typeset/markup";
import { holds } from "../../sets/truth";
import { list, phrase } from "../../syntax/build";
import type { Relation } from "../../syntax/nodes";
import { cannotSolve, type Board } from "../board";
import * as say from "./case-wording";
import { relationsOf } from "./sides";

/** Drops the values on the board that an earlier move let in and that fail the original equation. */
export function rejectExtraneous(
  board: Board,
  original: Relation,
  unknown: string,
  cause: Markup,
): void {
  const { line } = board;
  if (line.kind === "phrase" && line.phrase !== "no solution") throw cannotSolve();
  const candidates = relationsOf(line);
  const kept = candidates.filter(({ sides }) => holds(original, new Map([[unknown, sides[1]]])));
  if (kept.length === candidates.length) return;
  const answer = kept.length > 0 ? list(kept, "or") : phrase("no solution");
  board.write(say.rejectExtraneous(original, cause), answer);
}
