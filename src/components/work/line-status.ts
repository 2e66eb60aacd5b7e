import type { Tone } from "../../constants/theme";
import type { CheckedLine, LineStatus } from "../../domain/algebra/work/report";
import { speakMarkup } from "../../domain/typeset/speech";
import type { IconName } from "../ui/Icon";

interface StatusStyle {
  readonly icon: IconName;
  readonly tone: Tone;
  readonly label: string;
}

export const STATUS_STYLES: Readonly<Record<LineStatus, StatusStyle>> = {
  problem: { icon: "file-text", tone: "neutral", label: "Problem" },
  correct: { icon: "check", tone: "accent", label: "Right" },
  note: { icon: "corner-down-right", tone: "neutral", label: "Side note" },
  incomplete: { icon: "more-horizontal", tone: "warning", label: "Not complete yet" },
  wrong: { icon: "x", tone: "danger", label: "Look at this line again" },
  unreadable: { icon: "help-circle", tone: "warning", label: "I can't read this" },
  unchecked: { icon: "minus", tone: "neutral", label: "Not checked yet" },
};

/** What a screen reader says for the line with the 1-based `lineNumber`. */
export function describeLine({ status, display }: CheckedLine, lineNumber: number): string {
  return `Line ${lineNumber}: ${speakMarkup(display)}. ${STATUS_STYLES[status].label}`;
}
