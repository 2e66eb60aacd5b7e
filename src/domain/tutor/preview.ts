import { TUTOR_LIMITS } from "../models/tutor";
import type { Markup } from "../typeset/markup";
import { parseMessage } from "./parse-message";

export type MessagePreview =
  | { readonly kind: "problem"; readonly understood: Markup }
  | { readonly kind: "too-long"; readonly message: string };

/** Shows on the device how the tutor will parse `text`, before an ask is spent on it. */
export function previewMessage(text: string): MessagePreview | undefined {
  if (text.length > TUTOR_LIMITS.characters) {
    return {
      kind: "too-long",
      message: `That is too long. Ask about one problem, in at most ${TUTOR_LIMITS.characters} characters.`,
    };
  }
  const outcome = parseMessage(text);
  return outcome.ok
    ? { kind: "problem", understood: outcome.value.walkthrough.understood }
    : undefined;
}
