import { toJsonSchema } from "@valibot/to-json-schema";
import * as v from "valibot";
import { modelResponseSchema, type ModelResponse } from "../../../src/domain/models/model-response";
import type { ChatMessage } from "./model-prompt";

const MODEL_TIMEOUT_MS = 25_000;
const MAX_OUTPUT_TOKENS = 800;

/** An OpenAI-compatible server that the operator runs. */
export interface ModelConfig {
  /** The API root, which usually ends in "/v1". */
  readonly baseUrl: string;
  readonly modelName?: string;
  readonly apiKey?: string;
  readonly timeoutMs: number;
}

/** These servers can ignore `response_format` and still answer 200, so the content is validated. */
const completionSchema = v.object({
  choices: v.tuple([
    v.object({
      finish_reason: v.literal("stop"),
      message: v.object({ content: v.pipe(v.string(), v.parseJson(), modelResponseSchema) }),
    }),
  ]),
});

/** Returns undefined when `TUTOR_MODEL_URL` is not set: there is no default address. */
export function readModelConfig(env: Partial<Record<string, string>>): ModelConfig | undefined {
  if (!env.TUTOR_MODEL_URL) return undefined;
  return {
    baseUrl: env.TUTOR_MODEL_URL.replace(/\/+$/, ""),
    modelName: env.TUTOR_MODEL_NAME,
    apiKey: env.TUTOR_MODEL_KEY,
    timeoutMs: MODEL_TIMEOUT_MS,
  };
}

/** Rejects on a timeout, a redirect, an HTTP error, or a truncated or malformed completion. */
export async function requestCompletion(
  config: ModelConfig,
  messages: readonly ChatMessage[],
): Promise<ModelResponse> {
  const response = await fetch(`${config.baseUrl}/chat/completions`, {
    method: "POST",
    redirect: "error",
    signal: AbortSignal.timeout(config.timeoutMs),
    headers: {
      "content-type": "application/json",
      ...(config.apiKey && { authorization: `Bearer ${config.apiKey}` }),
    },
    body: JSON.stringify({
      model: config.modelName,
      messages,
      temperature: 0,
      max_tokens: MAX_OUTPUT_TOKENS,
      response_format: {
        type: "json_schema",
        json_schema: { name: "interpretation", schema: toJsonSchema(modelResponseSchema) },
      },
    }),
  });
  if (!response.ok) throw new Error(`The model server returned HTTP ${response.status}.`);
  const completion = v.safeParse(
    v.pipe(v.string(), v.parseJson(), completionSchema),
    await response.text(),
  );
  // The message is omitted because it can quote the student's text.
  if (!completion.success)
    throw new Error(
      `The model's completion is invalid at "${v.getDotPath(completion.issues[0]) ?? "body"}".`,
    );
  return completion.output.choices[0].message.content;
}
