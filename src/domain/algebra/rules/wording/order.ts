import type { Markup } from "../../../typeset/markup";
import type { Grouping } from "../../steps/matcher";

export const START_WITHIN: Readonly<Record<Grouping, Markup>> = {
  parentheses: "Start inside the parentheses.",
  absolute: "Start inside the absolute value bars.",
  root: "Start under the root.",
  fraction: "Work above and below the main bar separately.",
  exponent: "Start with the exponent.",
};
