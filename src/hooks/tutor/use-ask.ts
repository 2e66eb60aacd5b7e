import { useState } from "react";
import * as v from "valibot";
import type { TutorQuery } from "../../domain/models/tutor";
import { askTutor, type AskFailure, type AskResult } from "../../services/tutor.service";
import { useServices } from "../services-context";
import { useDraft } from "../use-draft";

const draftSchema = v.object({
  text: v.string(),
  attachmentKey: v.optional(v.string()),
  /** An ask that got no response. Retrying with its ids fetches a lost reply without a second charge. */
  unansweredAsk: v.optional(
    v.object({ queryKey: v.string(), askId: v.string(), threadId: v.string() }),
  ),
});

interface AskForm {
  readonly text: string;
  readonly setText: (text: string) => void;
  readonly isPending: boolean;
  readonly failure?: AskFailure;
  /** Starts a new thread when `threadId` is undefined. */
  readonly sendQuery: (query: TutorQuery, threadId: string | undefined) => Promise<AskResult>;
}

/**
 * The unsent message and the state of the ask. The text is stored until it is answered, and is only
 * restored for the same `attachmentKey`, which identifies the attached question or problem.
 */
export function useAsk(attachmentKey: string | undefined): AskForm {
  const services = useServices();
  const draft = useDraft(attachmentKey ? "tutor-attachment" : "tutor-homework", draftSchema);
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState<AskFailure>();
  const stored = draft.value?.attachmentKey === attachmentKey ? draft.value : undefined;
  const { text = "", unansweredAsk } = stored ?? {};

  const sendQuery: AskForm["sendQuery"] = async (query, currentThreadId) => {
    const queryKey = JSON.stringify({ ...query, step: undefined });
    const ask =
      unansweredAsk?.queryKey === queryKey &&
      unansweredAsk.threadId === (currentThreadId ?? unansweredAsk.threadId)
        ? unansweredAsk
        : { queryKey, askId: services.newId(), threadId: currentThreadId ?? services.newId() };
    draft.save({ attachmentKey, text, unansweredAsk: ask });
    setFailure(undefined);
    setIsPending(true);
    const result = await askTutor(services, {
      ...query,
      askId: ask.askId,
      threadId: ask.threadId,
      timezone: services.timezone(),
    });
    setIsPending(false);
    // A suggested follow-up is sent without the typed text, which therefore stays.
    if (result.ok) draft.save({ attachmentKey, text: query.text === text ? "" : text });
    else setFailure(result.failure);
    return result;
  };

  const setText = (newText: string): void =>
    draft.save({ attachmentKey, text: newText, unansweredAsk });
  return { text, setText, isPending, failure, sendQuery };
}
