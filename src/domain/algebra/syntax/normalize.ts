const SUPERSCRIPTS = "⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁽⁾ⁿˣ";
const SUPERSCRIPT_RUN = new RegExp(`[${SUPERSCRIPTS}]+`, "g");
const SUBSCRIPTS = "₀₁₂₃₄₅₆₇₈₉₊₋₍₎ₙₓ";
const SUBSCRIPT_RUN = new RegExp(`[${SUBSCRIPTS}]+`, "g");
const ON_THE_LINE = "0123456789+-()nx";

const FRACTION_SIGNS = "½⅓⅔¼¾⅕⅖⅗⅘⅙⅚⅐⅛⅜⅝⅞⅑⅒";
const FRACTIONS = "1/2 1/3 2/3 1/4 3/4 1/5 2/5 3/5 4/5 1/6 5/6 1/7 1/8 3/8 5/8 7/8 1/9 1/10";
const FRACTION_SIGN = new RegExp(`(\\d ?)?([${FRACTION_SIGNS}])`, "g");

const FULL_WIDTH_OFFSET = 0xfee0;

const LOOKALIKES: readonly (readonly [RegExp, string])[] = [
  [/[\u200b-\u200f\u202a-\u202e\u2060-\u2064\ufeff\u00ad]/g, ""],
  [/[\u00a0\u2000-\u200a\u202f\u205f\u3000]/g, " "],
  [/[−–—‐‑‒﹣➖]/g, "-"],
  [/[·⋅∙•∗]/g, "*"],
  [/[✕✖⨯]/g, "×"],
  [/[∕⁄]/g, "/"],
  [/[≤⩽≦]/g, "<="],
  [/[≥⩾≧]/g, ">="],
  [/≠/g, "!="],
  [/[∣│]/g, "|"],
  [/ˆ/g, "^"],
  [/[º˚℉℃]/g, "°"],
];

function lowered(run: string, alphabet: string): string {
  return [...run].map((sign) => ON_THE_LINE[alphabet.indexOf(sign)]).join("");
}

/** Respells typographic math, as phones, PDFs and word processors write it, in the plain syntax. */
export function normalizeMath(text: string): string {
  if (/^[ -~]*$/.test(text)) return text;
  return LOOKALIKES.reduce((plain, [pattern, sign]) => plain.replace(pattern, sign), text)
    .replace(/[！-～]/g, (sign) => String.fromCharCode(sign.charCodeAt(0) - FULL_WIDTH_OFFSET))
    .replace(/\ud835[\udc00-\udfff]|ℎ/g, (styledLetter) => styledLetter.normalize("NFKC"))
    .replace(SUPERSCRIPT_RUN, (run) => `^(${lowered(run, SUPERSCRIPTS)})`)
    .replace(SUBSCRIPT_RUN, (run) => `_(${lowered(run, SUBSCRIPTS)})`)
    .replace(FRACTION_SIGN, (_match, whole: string | undefined, sign: string) => {
      const fraction = FRACTIONS.split(" ")[FRACTION_SIGNS.indexOf(sign)];
      return whole ? `${whole.trim()} ${fraction}` : `(${fraction})`;
    });
}
