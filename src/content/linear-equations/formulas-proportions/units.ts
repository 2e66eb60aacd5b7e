import { step } from "../../authoring/steps";
import type { Template } from "../../authoring/types";
import { grouped } from "../../authoring/words";

interface Unit {
  readonly one: string;
  readonly plural: string;
  readonly symbol: string;
}

/** A rate in small units per short time, to be given in large units per sixty times as long. */
interface Conversion {
  readonly subject: string;
  readonly small: Unit;
  readonly large: Unit;
  readonly perLarge: number;
  readonly times: readonly [short: Unit, long: Unit];
  /** Believable rates that come out whole are `unit` times a number from `min` to `max`. */
  readonly rates: readonly [unit: number, min: number, max: number];
}

const SECOND: Unit = { one: "second", plural: "seconds", symbol: "sec" };
const MINUTE: Unit = { one: "minute", plural: "minutes", symbol: "min" };
const HOUR: Unit = { one: "hour", plural: "hours", symbol: "hr" };
const FOOT: Unit = { one: "foot", plural: "feet", symbol: "ft" };
const METER: Unit = { one: "meter", plural: "meters", symbol: "m" };

const CONVERSIONS: readonly Conversion[] = [
  {
    subject: "A skateboard rolls",
    small: FOOT,
    large: { one: "yard", plural: "yards", symbol: "yd" },
    perLarge: 3,
    times: [SECOND, MINUTE],
    rates: [1, 5, 18],
  },
  {
    subject: "A conveyor belt moves",
    small: { one: "inch", plural: "inches", symbol: "in" },
    large: FOOT,
    perLarge: 12,
    times: [SECOND, MINUTE],
    rates: [1, 3, 20],
  },
  {
    subject: "A garden hose sprays",
    small: { one: "quart", plural: "quarts", symbol: "qt" },
    large: { one: "gallon", plural: "gallons", symbol: "gal" },
    perLarge: 4,
    times: [MINUTE, HOUR],
    rates: [2, 4, 16],
  },
  {
    subject: "A cyclist rides",
    small: METER,
    large: { one: "kilometer", plural: "kilometers", symbol: "km" },
    perLarge: 1000,
    times: [MINUTE, HOUR],
    rates: [50, 3, 11],
  },
  {
    subject: "A robot vacuum travels",
    small: { one: "centimeter", plural: "centimeters", symbol: "cm" },
    large: METER,
    perLarge: 100,
    times: [SECOND, MINUTE],
    rates: [5, 2, 10],
  },
  {
    subject: "A coffee grinder grinds",
    small: { one: "ounce", plural: "ounces", symbol: "oz" },
    large: { one: "pound", plural: "pounds", symbol: "lb" },
    perLarge: 16,
    times: [MINUTE, HOUR],
    rates: [8, 1, 6],
  },
];

function ratio(top: number, above: Unit, bottom: number, below: Unit): string {
  return `(${top} "${above.symbol}")/(${bottom} "${below.symbol}")`;
}

export const convertRate: Template = {
  name: "convert-rate",
  difficulty: 2,
  form: "number",
  suits: ["chapterTest"],
  make(random) {
    const { subject, small, large, perLarge, times, rates } = random.pick(CONVERSIONS);
    const [short, long] = times;
    const [unit, min, max] = rates;
    const rate = unit * random.int(min, max);
    const answer = (rate * 60) / perLarge;
    const factors = [
      ratio(rate, small, 1, short),
      ratio(60, short, 1, long),
      ratio(1, large, perLarge, small),
    ];
    return {
      stem: `${subject} ${rate} ${small.plural} per ${short.one}. How many ${large.plural} per ${long.one} is that? Enter a number.\n(1 ${large.one} = ${grouped(perLarge)} ${small.plural})`,
      answer,
      hints: [
        `Change one unit at a time. At ${rate} ${small.plural} each ${short.one}, how many ${small.plural} is that in a whole ${long.one}?`,
        `Work out $${rate}*60$. Then divide by $${perLarge}$ to turn ${small.plural} into ${large.plural}.`,
      ],
      steps: [
        step(
          `Multiply by factors that cancel ${short.plural} and ${small.plural}.`,
          factors.join("*"),
        ),
        step(`That leaves ${large.plural} per ${long.one}.`, `(${rate}*60)/${perLarge}=${answer}`),
      ],
    };
  },
};
