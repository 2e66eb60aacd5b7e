import type { ProblemType } from "../problem-type";

const PRINCIPAL_VERBS =
  "deposit|deposits|deposited|invest|invests|invested|borrow|borrows|borrowed|lend|lends|lent|loaned";

const SIMPLE_INTEREST: ProblemType = {
  keywords: [/^interest$/],
  quantities: [
    {
      symbol: "I",
      meaning: "the interest",
      unitSuffix: " dollars",
      names: ["simple? interest earned|paid|owed?"],
      valuePatterns: ["plus? #$ in|of? simple? interest"],
      questionPatterns: ["how much simple? interest"],
    },
    {
      symbol: "P",
      meaning: "the principal",
      unitSuffix: " dollars",
      names: ["principal"],
      valuePatterns: [
        `${PRINCIPAL_VERBS} … #$`,
        "on|loan_of|deposit_of #$",
        `#$ is|was? ${PRINCIPAL_VERBS}|loan|investment`,
        "the #$ ,? plus",
      ],
      questionPatterns: [`how much money? did|was|should|must … ${PRINCIPAL_VERBS}`],
    },
    {
      symbol: "r",
      meaning: "the yearly rate in percent",
      names: ["annual|yearly? simple? interest? rate"],
      valuePatterns: ["rate_of|rate_is|rate? #% per_year|a_year|annual? simple? interest? rate?"],
      questionPatterns: ["what annual|yearly? simple? interest? rate"],
    },
    {
      symbol: "t",
      meaning: "the time in years",
      names: ["time"],
      valuePatterns: ["#year|#month"],
      questionPatterns: ["how long|many_years"],
    },
  ],
  formulas: [
    {
      description:
        "Simple interest is the principal times the rate times the time. Dividing by 100 turns the percent into a fraction.",
      equation: "I=P*r/100*t",
    },
  ],
  domain: "positive",
  allowsNarrative: true,
};

function definePercentChange(direction: "increase" | "decrease", change: string): ProblemType {
  return {
    keywords: [new RegExp(`^${direction}[ds]?$`)],
    quantities: [
      { symbol: "a", meaning: "the old amount", names: [], valuePatterns: ["from about? #"] },
      { symbol: "b", meaning: "the new amount", names: [], valuePatterns: ["to about? #"] },
      {
        symbol: "p",
        meaning: `the percent ${direction}`,
        unitSuffix: "%",
        names: [`percent|percentage of? ${direction}`],
      },
    ],
    formulas: [
      {
        description: `A percent ${direction} compares the change with the old amount.`,
        equation: `p=(${change})/a*100`,
      },
    ],
    domain: "positive",
    allowsNarrative: true,
  };
}

export function defineMoneyTypes(): ProblemType[] {
  return [
    SIMPLE_INTEREST,
    definePercentChange("increase", "b-a"),
    definePercentChange("decrease", "a-b"),
  ];
}
