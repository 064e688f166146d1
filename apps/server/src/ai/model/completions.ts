import { z } from 'zod';
import type { ModelSettings } from './settings';

export interface Turn {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface Prompt<Answer> {
  turns: Turn[];
  /** Constrains the model's output, and validates it. */
  answer: z.ZodType<Answer>;
  maxTokens: number;
  temperature: number;
  seed?: number;
}

type Complete = <Answer>(prompt: Prompt<Answer>, signal: AbortSignal) => Promise<Answer>;

const choiceSchema = z.object({ message: z.object({ content: z.string() }) });
const completionSchema = z.object({ choices: z.tuple([choiceSchema], choiceSchema) });

/** A client for `/v1/chat/completions`, as llama.cpp and Ollama serve it. */
export function createCompletions(settings: ModelSettings): Complete {
  return async (prompt, signal) => {
    const response = await fetch(`${settings.AI_BASE_URL}/chat/completions`, {
      method: 'POST',
      signal,
      // Messages go to the address that the operator gave, and nowhere else.
      redirect: 'error',
      headers: {
        'content-type': 'application/json',
        ...(settings.AI_API_KEY && { authorization: `Bearer ${settings.AI_API_KEY}` }),
      },
      body: JSON.stringify({
        model: settings.AI_MODEL,
        messages: prompt.turns,
        max_tokens: prompt.maxTokens,
        temperature: prompt.temperature,
        seed: prompt.seed,
        response_format: {
          type: 'json_schema',
          json_schema: { name: 'answer', strict: true, schema: z.toJSONSchema(prompt.answer) },
        },
      }),
    });
    const body = await response.text();
    if (!response.ok) throw new Error(`The model's server answered ${response.status}`);
    try {
      const { choices } = completionSchema.parse(JSON.parse(body));
      return prompt.answer.parse(JSON.parse(choices[0].message.content));
    } catch {
      // A parser's error quotes what it read, and errors are logged.
      throw new Error("The model's answer does not fit the schema");
    }
  };
}
