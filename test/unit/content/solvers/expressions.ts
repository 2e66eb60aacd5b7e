import { firstWrongLine } from "../support/reading";

const TRANSLATIONS = [
  [/the sum of x and (\d+)/, "(x+$1)"],
  [/the product of (\d+) and x/, "($1*x)"],
  [/the quotient of x and (\d+)/, "(x/$1)"],
  [/(\d+) times (.+)/, "($1*$2)"],
  [/(\d+) more than (.+)/, "$2+$1"],
  [/(\d+) (?:less than|subtracted from) (.+)/, "$2-$1"],
  [/(\d+) decreased by (.+)/, "$1-$2"],
];

export const solvers = {
  words({ stem }) {
    const phrase = /“(.+)”/.exec(stem)[1].replaceAll("$", "");
    return TRANSLATIONS.reduce((text, [words, math]) => text.replace(words, math), phrase);
  },
  "cost-expression": ({ numbers: [fee, rate] }) => `${fee}+x*${rate}`,
  "spot-distributing-error": firstWrongLine,
};
