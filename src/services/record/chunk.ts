import * as v from "valibot";
import { attemptSchema, type Attempt } from "../../domain/models/attempt";

/*
 * A chunk stores one row of values for each attempt. Values that tend to repeat are stored once in
 * `dictionary` and referenced by index.
 */

export const CHUNK_SIZE = 100;

const encodedChunkSchema = v.object({
  dictionary: v.array(v.unknown()),
  rows: v.array(v.array(v.union([v.number(), v.string()]))),
});

type EncodedChunk = v.InferOutput<typeof encodedChunkSchema>;

export function encodeChunk(attempts: readonly Attempt[]): EncodedChunk {
  const dictionary: unknown[] = [];
  const indexes = new Map<string, number>();
  const getIndex = (value: unknown): number => {
    const json = JSON.stringify(value);
    const index = indexes.get(json) ?? dictionary.push(value) - 1;
    indexes.set(json, index);
    return index;
  };

  const rows = attempts.map(({ id, questionId, skillId, mode, day, resetCount, ...result }) => {
    const { answer, correct, hintsUsed, usedSteps, ms, at, order, ...optional } = result;
    const seedStart = questionId.lastIndexOf(":") + 1;
    const question = [getIndex(questionId.slice(0, seedStart)), questionId.slice(seedStart)];
    const context = [skillId, mode, day, optional].map(getIndex);
    const outcome = [answer, Number(correct), hintsUsed, Number(usedSteps), ms, at, order - at];
    return [id, ...question, ...context, resetCount, ...outcome];
  });
  return { dictionary, rows };
}

function decodeChunk({ dictionary, rows }: EncodedChunk): unknown {
  const getValue = (index: unknown): unknown => dictionary[Number(index)];
  return rows.map(([id, template, seed, skillId, mode, day, optional, resetCount, ...outcome]) => {
    const [answer, correct, hintsUsed, usedSteps, ms, at, orderOffset] = outcome;
    return {
      id,
      questionId: `${getValue(template)}${seed}`,
      skillId: getValue(skillId),
      mode: getValue(mode),
      day: getValue(day),
      resetCount,
      answer,
      correct: correct === 1,
      hintsUsed,
      usedSteps: usedSteps === 1,
      ms,
      at,
      order: Number(at) + Number(orderOffset),
      ...(getValue(optional) as object),
    };
  });
}

export const chunkSchema = v.pipe(
  encodedChunkSchema,
  v.transform(decodeChunk),
  v.array(attemptSchema),
);

/** The name holds the metadata needed to count the queue and to skip a chunk without reading it. */
export function formatChunkName(attempts: readonly Attempt[], uniqueId: string): string {
  return [Math.max(...attempts.map(({ order }) => order)), attempts.length, uniqueId].join("-");
}

export function parseChunkName(name: string): { maxOrder: number; attemptCount: number } {
  const [maxOrder, attemptCount] = name.split("-");
  return { maxOrder: Number(maxOrder), attemptCount: Number(attemptCount) };
}
