import type { Formula, QuantityDefinition, ProblemType } from "../problem-type";
import { definePairTypes } from "./numbers";

const TRIANGLE = /^triang/;

const PERIMETER: QuantityDefinition = {
  symbol: "P",
  meaning: "the perimeter",
  names: ["perimeter"],
};
const AREA: QuantityDefinition = { symbol: "A", meaning: "the area", names: ["area"] };
const BASE: QuantityDefinition = {
  symbol: "b",
  meaning: "the base",
  names: ["length_of_the? base"],
};
const HEIGHT: QuantityDefinition = {
  symbol: "h",
  meaning: "the height",
  names: ["height|altitude"],
  valuePatterns: ["# tall|high"],
  questionPatterns: ["how tall|high"],
};
const SIDE: QuantityDefinition = {
  symbol: "s",
  meaning: "the length of a side",
  names: ["length_of? each|one|a? side|sides length|of_length?"],
};

function defineShape(
  keywords: RegExp[],
  quantities: QuantityDefinition[],
  formulas: Formula[],
  groups?: ProblemType["groups"],
): ProblemType {
  return { keywords, quantities, formulas, groups, domain: "positive", allowsNarrative: true };
}

function definePerimeter(equation: string): Formula {
  return {
    description: "The perimeter is all the sides added together.",
    equation,
    requiredVariable: "P",
  };
}

function defineArea(rule: string, equation: string): Formula {
  return { description: `The area of ${rule}.`, equation, requiredVariable: "A" };
}

/** A triangle's three sides or angles, named by order or by size. */
function defineTriangleTypes(
  noun: string,
  others: QuantityDefinition[],
  formula: Formula,
): ProblemType[] {
  const namings = [
    ["first|one", "second|another", "third"],
    ["smallest|shortest", "middle|second|one", "third|largest|longest"],
  ];
  return namings.map((naming) => {
    const quantities = naming.map((adjectives, index) => ({
      symbol: "abc".charAt(index),
      meaning: `the ${adjectives.split("|")[0]} ${noun}`,
      names: [`length_of_the? ${adjectives} ${noun}`, `the ${adjectives}`],
    }));
    return defineShape(
      [TRIANGLE],
      [...quantities, ...others],
      [formula],
      [
        {
          symbols: ["a", "b", "c"],
          name: `length_of|lengths_of? the|all? three? ${noun}s|each_${noun}`,
        },
        { symbols: ["a", "b"], name: `lengths_of? two ${noun}s` },
      ],
    );
  });
}

function defineShapeTypes(): ProblemType[] {
  return [
    defineShape(
      [/^rectang/],
      [
        {
          symbol: "L",
          meaning: "the length",
          names: ["length"],
          valuePatterns: ["# long"],
          questionPatterns: ["how long"],
        },
        {
          symbol: "W",
          meaning: "the width",
          names: ["width"],
          valuePatterns: ["# wide"],
          questionPatterns: ["how wide"],
        },
        PERIMETER,
        AREA,
      ],
      [definePerimeter("P=2L+2W"), defineArea("a rectangle is its length times its width", "A=LW")],
      [{ symbols: ["L", "W"], name: "dimensions" }],
    ),
    defineShape(
      [/^square/],
      [SIDE, PERIMETER, AREA],
      [definePerimeter("P=4s"), defineArea("a square is its side squared", "A=s^2")],
    ),
    defineShape(
      [TRIANGLE],
      [BASE, HEIGHT, AREA],
      [defineArea("a triangle is half its base times its height", "A=(1/2)bh")],
    ),
    defineShape([TRIANGLE, /^equilateral$/], [SIDE, PERIMETER], [definePerimeter("P=3s")]),
    defineShape(
      [TRIANGLE, /^isosceles$/],
      [
        {
          symbol: "s",
          meaning: "each of the two equal sides",
          names: [
            "length_of? each of the two? equal|congruent|other sides",
            "length_of? each leg|equal_side",
          ],
        },
        BASE,
        PERIMETER,
      ],
      [definePerimeter("P=2s+b")],
    ),
    defineShape(
      [/^trapez/],
      [
        { symbol: "a", meaning: "one base", names: ["one base"] },
        { symbol: "b", meaning: "the other base", names: ["other base"] },
        HEIGHT,
        AREA,
      ],
      [defineArea("a trapezoid is half its height times the sum of its bases", "A=(1/2)h(a+b)")],
      [{ symbols: ["a", "b"], name: "bases" }],
    ),
    ...defineTriangleTypes("side", [PERIMETER], definePerimeter("P=a+b+c")).map((type) => ({
      ...type,
      conditions: ["a+b>c", "a+c>b", "b+c>a"],
    })),
  ];
}

function defineAnglePairTypes(kind: "complement" | "supplement", total: number): ProblemType[] {
  const formulas = [
    {
      description: `An angle and its ${kind} add up to ${total} degrees.`,
      equation: `x+y=${total}`,
    },
  ];
  const quantities = [
    { symbol: "x", meaning: "the angle", names: ["angle"], valuePatterns: ["# angle"] },
    { symbol: "y", meaning: `the ${kind}`, names: [kind] },
  ];
  return [
    {
      keywords: [new RegExp(`^${kind}$`)],
      quantities,
      formulas,
      domain: "positive",
      allowsNarrative: false,
    },
    ...definePairTypes("angle", [new RegExp(`^${kind}ary$`)], "positive", formulas),
  ];
}

export function defineGeometryTypes(): ProblemType[] {
  return [
    ...defineShapeTypes(),
    ...defineAnglePairTypes("complement", 90),
    ...defineAnglePairTypes("supplement", 180),
    ...definePairTypes("angle", [TRIANGLE, /^right$/], "positive", [
      {
        description: "A triangle's angles add up to 180 degrees, and the right angle is 90.",
        equation: "x+y+90=180",
      },
    ]),
    ...defineTriangleTypes("angle", [], {
      description: "A triangle's angles add up to 180 degrees.",
      equation: "a+b+c=180",
    }),
  ];
}
