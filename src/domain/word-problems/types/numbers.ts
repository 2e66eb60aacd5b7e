import type { Formula, QuantityDefinition, ProblemType } from "../problem-type";
import type { ValueDomain } from "../word-problem";

const ONE_NUMBER: ProblemType = {
  keywords: [],
  quantities: [
    { symbol: "n", meaning: "the number", names: ["certain|same|unknown? number", "itself"] },
    {
      symbol: "x",
      meaning: "the missing number",
      names: ["what number?", "how much"],
      isInterrogative: true,
    },
    { symbol: "p", meaning: "the percent", unitSuffix: "%", names: [], isInterrogative: true },
  ],
  domain: "any",
  allowsNarrative: false,
};

const SIGN_CONDITIONS = { positive: ">0", negative: "<0" } as const;

function defineSignedNumberType(sign: keyof typeof SIGN_CONDITIONS): ProblemType {
  return {
    keywords: [new RegExp(`^${sign}$`)],
    quantities: [{ symbol: "n", meaning: "the number", names: [`${sign}? number`, "itself"] }],
    conditions: [`n${SIGN_CONDITIONS[sign]}`],
    domain: "any",
    allowsNarrative: false,
  };
}

/**
 * Two unknowns, named by size or by order. The namings are separate types because nothing says
 * whether "the other" is "the larger".
 */
export function definePairTypes(
  noun: string,
  keywords: readonly RegExp[],
  domain: ValueDomain,
  formulas: readonly Formula[] = [],
): ProblemType[] {
  const definePair = (
    first: string,
    x: string[],
    second: string,
    y: string[],
    isOrdered: boolean,
  ): ProblemType => ({
    keywords,
    quantities: [
      { symbol: "x", meaning: `${first} ${noun}`, names: x },
      { symbol: "y", meaning: `${second} ${noun}`, names: y },
    ],
    groups: [
      {
        symbols: ["x", "y"],
        name: `two|2|both? complementary|supplementary|small|acute? ${noun}s`,
      },
      { symbols: ["x", "y"], name: `each|two ${noun}` },
    ],
    isOrdered,
    conditions: isOrdered ? ["x>=y"] : [],
    formulas,
    domain,
    allowsNarrative: false,
  });
  const one = [
    `one small|acute? ${noun}`,
    `one of the small|acute? ${noun}s`,
    `a|an ${noun}`,
    `first ${noun}?`,
  ];
  const other = [`other|another|second small|acute? ${noun}?`];
  return [
    definePair(
      "the larger",
      [`larger|greater|bigger ${noun}|one?`],
      "the smaller",
      [`smaller|lesser ${noun}|one?`],
      true,
    ),
    definePair("the first", one, "the other", other, false),
  ];
}

const COUNTS = ["two|2", "three|3", "four|4", "five|5"];
const ORDINALS = ["first", "second", "third", "fourth", "fifth"];

function defineConsecutiveType(
  count: number,
  domain: "integer" | "even" | "odd",
  isPositive: boolean,
): ProblemType {
  const kind = domain === "integer" ? "" : `${domain} `;
  const quantities = ORDINALS.slice(0, count).map((ordinal, index): QuantityDefinition => {
    const bySize =
      index === 0
        ? "|smallest|smaller|least"
        : index === count - 1
          ? "|largest|larger|greatest"
          : "";
    return {
      symbol: index === 0 ? "n" : `n+${kind ? 2 * index : index}`,
      meaning: `the ${ordinal} ${kind}integer`,
      names: [`${ordinal}${2 * index + 1 === count ? "|middle" : bySize} integer|number|one?`],
    };
  });
  const symbols = quantities.map(({ symbol }) => symbol);
  return {
    keywords: isPositive ? [/^consecutive$/, /^positive$/] : [/^consecutive$/],
    conditions: isPositive ? ["n>0"] : [],
    quantities,
    groups: [
      {
        symbols,
        name: `${COUNTS[count - 2]} consecutive ${isPositive ? "positive " : ""}${kind}integers|numbers`,
      },
      { symbols, name: `the|these|those ${COUNTS[count - 2]}? integers|numbers` },
    ],
    domain,
    allowsNarrative: false,
  };
}

export function defineNumberTypes(): ProblemType[] {
  const consecutive = [2, 3, 4, 5].flatMap((count) =>
    (["integer", "even", "odd"] as const).flatMap((domain) =>
      [false, true].map((isPositive) => defineConsecutiveType(count, domain, isPositive)),
    ),
  );
  return [
    ...consecutive,
    ONE_NUMBER,
    defineSignedNumberType("positive"),
    defineSignedNumberType("negative"),
    ...definePairTypes("number", [/^numbers?$/], "any"),
  ];
}
