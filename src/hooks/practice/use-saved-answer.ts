import { useRef } from "react";
import * as v from "valibot";
import type { AnswerStore } from "../../domain/practice/submission";
import { useServices } from "../services-context";
import { useDraft } from "../use-draft";

const savedAnswerSchema = v.object({ questionId: v.string(), text: v.string() });

export interface SavedAnswer extends AnswerStore {
  readonly loaded: boolean;
}

/** Keeps a half-typed answer. Writing goes straight to storage, so a key press renders nothing. */
export function useSavedAnswer(owner: string): SavedAnswer {
  const { record } = useServices();
  const name = `answer.${owner}`;
  const { loaded, value: stored } = useDraft(name, savedAnswerSchema);
  const written = useRef<typeof stored>(undefined);
  return {
    loaded,
    read: (questionId) => {
      const latest = written.current ?? stored;
      return latest?.questionId === questionId ? latest.text : "";
    },
    write: (questionId, text) => {
      written.current = { questionId, text };
      void record.drafts.write(name, written.current);
    },
  };
}
