import * as v from "valibot";
import { attemptSchema, type Attempt } from "../../domain/models/attempt";

/*
 * The stored form of many attempts: a row of values for each, with whatever tends to repeat kept
 * once in `shared` and named by its index. It takes about a third of the room of plain JSON.
 */

export const CHUNK_SIZE = 100;

const packedSchema = v.object({
  shared: v.array(v.unknown()),
  rows: v.array(v.array(v.union([v.number(), v.string()]))),
});

type Packed = v.InferOutput<typeof packedSchema>;

export function pack(attempts: readonly Attempt[]): Packed {
  const shared: unknown[] = [];
  const indexes = new Map<string, number>();
  const share = (value: unknown): number => {
    const text = JSON.stringify(value);
    const index = indexes.get(text) ?? shared.push(value) - 1;
    indexes.set(text, index);
    return index;
  };

  const rows = attempts.map(({ id, questionId, skillId, mode, day, resetCount, ...result }) => {
    const { answer, correct, hintsUsed, usedSteps, ms, at, order, ...optional } = result;
    const seedStart = questionId.lastIndexOf(":") + 1;
    const question = [share(questionId.slice(0, seedStart)), questionId.slice(seedStart)];
    const setting = [share(skillId), share(mode), share(day), resetCount, share(optional)];
    const outcome = [answer, Number(correct), hintsUsed, Number(usedSteps), ms, at, order - at];
    return [id, ...question, ...setting, ...outcome];
  });
  return { shared, rows };
}

function unpack({ shared, rows }: Packed): unknown {
  const lookUp = (index: unknown): unknown => shared[Number(index)];
  return rows.map(([id, template, seed, skillId, mode, day, resetCount, optional, ...outcome]) => {
    const [answer, correct, hintsUsed, usedSteps, ms, at, orderAfterAt] = outcome;
    return {
      id,
      questionId: `${lookUp(template)}${seed}`,
      skillId: lookUp(skillId),
      mode: lookUp(mode),
      day: lookUp(day),
      resetCount,
      answer,
      correct: correct === 1,
      hintsUsed,
      usedSteps: usedSteps === 1,
      ms,
      at,
      order: Number(at) + Number(orderAfterAt),
      ...(lookUp(optional) as object),
    };
  });
}

export const chunkSchema = v.pipe(packedSchema, v.transform(unpack), v.array(attemptSchema));
