import {
  type TutorMessage,
  type TutorReply,
  type TutorRequest,
  type TutorThread,
} from "../../../src/domain/models/tutor";

/** Far below Firestore's 1 MiB document limit, and small enough to cache on a device. */
const MAX_THREAD_CHARACTERS = 60_000;

export function isThreadFull(thread: TutorThread): boolean {
  return JSON.stringify(thread).length >= MAX_THREAD_CHARACTERS;
}

interface AnsweredAsk {
  readonly uid: string;
  readonly request: TutorRequest;
  readonly reply: TutorReply;
  readonly now: number;
}

/** A full thread rolls over to a new one whose id is the `askId`, so that a retry can find it. */
export function appendExchange(
  thread: TutorThread | undefined,
  { uid, request, reply, now }: AnsweredAsk,
): TutorThread {
  const { askId, threadId, text } = request;
  const replyText = [
    ...reply.steps.map((step, index) => `${index + 1}. ${step}`),
    reply.check,
  ].join("\n");
  const messages: TutorMessage[] = [
    { role: "user", text, at: now, askId },
    { role: "tutor", text: replyText, at: now, askId, reply: JSON.stringify(reply) },
  ];
  if (thread && !isThreadFull(thread))
    return { ...thread, messages: [...thread.messages, ...messages] };
  const questionId = thread?.questionId ?? request.questionId;
  return {
    id: thread ? askId : threadId,
    learnerId: uid,
    messages,
    ...(questionId && { questionId }),
  };
}
