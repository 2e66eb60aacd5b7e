import { uniqBy } from "es-toolkit/array";
import { useState } from "react";
import { listExchanges, type Exchange, type TutorThread } from "../../domain/models/tutor";
import { useThreads } from "./use-threads";

interface Conversation {
  readonly isLoaded: boolean;
  readonly threadId?: string;
  readonly exchanges: readonly Exchange[];
  /** The `askId` of the reply that arrived most recently on this screen. */
  readonly newestAskId?: string;
  readonly receiveThread: (thread: TutorThread) => void;
}

function mergeExchanges(exchanges: readonly Exchange[], thread?: TutorThread): Exchange[] {
  return uniqBy([...exchanges, ...listExchanges(thread)], ({ askId }) => askId);
}

/** The stored thread with `threadId`, or else the latest about `questionId`, plus new replies. */
export function useConversation(threadId?: string, questionId?: string): Conversation {
  const storedThreads = useThreads();
  const [received, setReceived] =
    useState<Pick<Conversation, "threadId" | "exchanges" | "newestAskId">>();
  const stored = storedThreads?.find((thread) =>
    threadId ? thread.id === threadId : questionId && thread.questionId === questionId,
  );
  const current = {
    ...received,
    threadId: received?.threadId ?? stored?.id,
    // A Tutor screen that was opened from Past help may have added to the stored thread.
    exchanges: mergeExchanges(received?.exchanges ?? [], stored),
  };

  // Appending keeps the earlier exchanges on screen when the server rolls over to a new thread.
  const receiveThread = (thread: TutorThread): void => {
    const exchanges = mergeExchanges(current.exchanges, thread);
    setReceived({
      threadId: thread.id,
      exchanges,
      newestAskId: exchanges[exchanges.length - 1]?.askId,
    });
  };

  return { ...current, isLoaded: storedThreads !== undefined, receiveThread };
}
