import {z} from 'zod';

export interface LanguageModelSettings {
  /** The root of a llama.cpp server, with or without `/v1`. */
  url: string;
  apiKey?: string;
  timeoutMs?: number;
}

export interface LanguageModel {
  /** Rejects unless the model answers in time with JSON that fits the schema. */
  complete<Answer>(instructions: string, text: string, schema: z.ZodType<Answer>): Promise<Answer>;
}

// Shorter than the app's own timeout, so that a fall-back answer still reaches the user.
const DEFAULT_TIMEOUT_MS = 12_000;
const MAX_TOKENS = 800;
const MAX_IN_FLIGHT = 8;

const completionSchema = z.object({
  choices: z.tuple([z.object({message: z.object({content: z.string().max(20_000)})})]),
});

export function connectLanguageModel(settings: LanguageModelSettings): LanguageModel {
  const endpoint = `${settings.url.replace(/(\/v1)?\/*$/, '')}/v1/chat/completions`;
  let inFlight = 0;

  return {
    async complete(instructions, text, schema) {
      if (inFlight >= MAX_IN_FLIGHT) throw new Error('The model server has enough to do');
      inFlight += 1;
      try {
        const response = await fetch(endpoint, {
          method: 'POST',
          redirect: 'error',
          signal: AbortSignal.timeout(settings.timeoutMs ?? DEFAULT_TIMEOUT_MS),
          headers: {
            'content-type': 'application/json',
            ...(settings.apiKey && {authorization: `Bearer ${settings.apiKey}`}),
          },
          body: JSON.stringify({
            messages: [
              {role: 'system', content: instructions},
              {role: 'user', content: text},
            ],
            temperature: 0,
            max_tokens: MAX_TOKENS,
            response_format: {
              type: 'json_schema',
              json_schema: {name: 'answer', schema: z.toJSONSchema(schema)},
            },
          }),
        });
        const body = await response.text();
        if (!response.ok) throw new Error(`The model server answered ${response.status}`);
        const [{message}] = completionSchema.parse(JSON.parse(body)).choices;
        return schema.parse(JSON.parse(message.content));
      } finally {
        inFlight -= 1;
      }
    },
  };
}
