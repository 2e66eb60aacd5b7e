import type { SkillId } from "../models/course";
import type { TutorRefusal, TutorReply } from "../models/tutor";

export type TutorResult =
  | { readonly reply: TutorReply; readonly refusal?: undefined }
  | {
      readonly reply?: undefined;
      readonly refusal: TutorRefusal;
      /** The text was not understood, so a language model may be able to interpret it. */
      readonly isUnparsed?: boolean;
    };

export function declineWith(
  message: string,
  skillId?: SkillId,
): TutorResult & { reply?: undefined } {
  return { refusal: { reason: "declined", message, skillId } };
}
