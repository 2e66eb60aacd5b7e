import * as v from "valibot";

const variableName = v.pipe(v.string(), v.regex(/^[a-zA-Z]$/));
const shortText = v.pipe(v.string(), v.minLength(1), v.maxLength(300));

const translationSchema = v.object({
  kind: v.literal("word-problem"),
  unknowns: v.pipe(
    v.array(
      v.object({
        letter: variableName,
        // No digits or operators: the engine cannot verify math inside prose.
        meaning: v.pipe(v.string(), v.regex(/^[a-zA-Z][a-zA-Z' ,-]{0,79}$/)),
        isAsked: v.boolean(),
      }),
    ),
    v.minLength(1),
    v.maxLength(4),
  ),
  equations: v.pipe(
    v.array(v.object({ quote: shortText, equation: shortText })),
    v.minLength(1),
    v.maxLength(4),
  ),
  domain: v.picklist(["any", "positive", "integer"]),
});

/** Everything that a language model may answer. It interprets the request and never solves it. */
export const modelResponseSchema = v.variant("kind", [
  translationSchema,
  v.object({ kind: v.literal("problem"), problem: shortText }),
  v.object({ kind: v.literal("concept"), cardId: shortText }),
  v.object({ kind: v.literal("self-harm") }),
  v.object({ kind: v.literal("other") }),
]);

export type ModelTranslation = v.InferOutput<typeof translationSchema>;
export type ModelResponse = v.InferOutput<typeof modelResponseSchema>;
