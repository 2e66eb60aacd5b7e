import { useLayoutEffect, useRef } from "react";
import * as v from "valibot";
import { useDraft } from "../use-draft";

const workDraftSchema = v.object({
  problem: v.string(),
  /** False while the problem is being entered or edited. */
  isProblemSubmitted: v.boolean(),
  lines: v.pipe(v.array(v.string()), v.readonly()),
  /** The new line that has been typed and not yet submitted. */
  entryText: v.string(),
});

type WorkDraft = v.InferOutput<typeof workDraftSchema>;

const EMPTY_DRAFT: WorkDraft = { problem: "", isProblemSubmitted: false, lines: [], entryText: "" };

interface WorkDraftState {
  /** Undefined until the stored draft has been read. */
  readonly draft: WorkDraft | undefined;
  readonly updateDraft: (changes: Partial<WorkDraft>) => void;
  readonly clearDraft: () => void;
}

export function useWorkDraft(): WorkDraftState {
  const { loaded, value = EMPTY_DRAFT, save, clear } = useDraft("check-work", workDraftSchema);
  // One event can update the draft twice before the next render.
  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  }, [value]);

  return {
    draft: loaded ? value : undefined,
    updateDraft: (changes) => {
      latest.current = { ...latest.current, ...changes };
      save(latest.current);
    },
    clearDraft: clear,
  };
}
