import type { Random } from "../../domain/random";

const NAMES = (
  "Aisha Amir Ana Andre Ben Camila Carlos Chloe Darius Dev Elena Eli Emma Fatima Grace Hana " +
  "Imani Isaac Jada Jamal Kai Kenji Layla Leo Lucia Malik Mateo Maya Mei Nadia Noah Omar Priya " +
  "Rosa Sam Sofia Tariq Theo Yara Zoe"
).split(" ");

type Range = readonly [min: number, max: number];

interface Service {
  /** Who charges, as the subject of a sentence. */
  readonly seller: string;
  /** What the one-time charge is for. */
  readonly feeFor: string;
  /** What is paid for one at a time. Its plural takes an s. */
  readonly unit: string;
}

/** A one-time fee plus a price for each unit, in whole dollars, and how many units were bought. */
export interface Bill extends Service {
  readonly fee: number;
  readonly rate: number;
  readonly count: number;
}

const SERVICES: readonly (readonly [Service, fee: Range, rate: Range, count: Range])[] = [
  [{ seller: "A bowling alley", feeFor: "shoes", unit: "game" }, [3, 6], [4, 8], [2, 6]],
  [{ seller: "A county fair", feeFor: "admission", unit: "ride" }, [8, 15], [2, 5], [4, 12]],
  [{ seller: "A climbing gym", feeFor: "signing up", unit: "visit" }, [15, 40], [8, 12], [3, 10]],
  [{ seller: "A bike rental shop", feeFor: "a helmet", unit: "hour" }, [3, 8], [6, 12], [2, 7]],
  [{ seller: "A print shop", feeFor: "setup", unit: "shirt" }, [15, 35], [6, 11], [6, 15]],
  [{ seller: "A taxi", feeFor: "pickup", unit: "mile" }, [3, 7], [2, 4], [4, 16]],
  [{ seller: "An online store", feeFor: "shipping", unit: "poster" }, [4, 9], [5, 12], [2, 8]],
  [{ seller: "A pizza shop", feeFor: "delivery", unit: "pizza" }, [3, 7], [9, 15], [2, 8]],
  [{ seller: "A campground", feeFor: "parking", unit: "night" }, [5, 12], [15, 25], [2, 6]],
];

/** Stories repeat the name or reword the sentence, so that they need no pronoun. */
export function person(random: Random): string {
  return random.pick(NAMES);
}

export function twoPeople(random: Random): [string, string] {
  const first = person(random);
  return [first, random.pick(NAMES.filter((name) => name !== first))];
}

/** A setting with believable prices. The fee and the rate differ, so a mix-up shows. */
export function bill(random: Random): Bill {
  const [service, fees, rates, counts] = random.pick(SERVICES);
  const rate = random.int(...rates);
  return { ...service, rate, fee: random.intExcept(...fees, rate), count: random.int(...counts) };
}
