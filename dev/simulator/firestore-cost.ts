import { sumBy } from "es-toolkit/math";
import type { Exchange } from "./emulator-proxy";

export interface FirestoreCost {
  /** Includes the rules' look-ups, which Firestore bills as reads. */
  readonly readCount: number;
  readonly writeCount: number;
}

/** A query costs at least one read. Each commit makes the rules look up one document. */
function getRequestCost({ path, body, responseBody }: Exchange): FirestoreCost {
  if (path.includes(":runQuery")) {
    const results = JSON.parse(responseBody) as { document?: unknown }[];
    const documentCount = results.filter(({ document }) => document).length;
    return { readCount: Math.max(1, documentCount), writeCount: 0 };
  }
  const { documents, writes } = JSON.parse(body) as { documents?: unknown[]; writes?: unknown[] };
  if (documents) return { readCount: documents.length, writeCount: 0 };
  if (writes) return { readCount: 1, writeCount: writes.length };
  throw new Error(`No cost is defined for the Firestore request ${path}.`);
}

export function getFirestoreCost(exchanges: readonly Exchange[]): FirestoreCost {
  const costs = exchanges.filter(({ service }) => service === "firestore").map(getRequestCost);
  return {
    readCount: sumBy(costs, ({ readCount }) => readCount),
    writeCount: sumBy(costs, ({ writeCount }) => writeCount),
  };
}
