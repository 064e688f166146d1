import { EventSourceParserStream } from 'eventsource-parser/stream';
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

/** Hears all that the model has written so far, each time it writes more. */
type Listener = (written: string) => void;

export type Complete = <Answer>(
  prompt: Prompt<Answer>,
  signal: AbortSignal,
  listener?: Listener
) => Promise<Answer>;

interface Completion {
  written: string;
  cutOff: boolean;
}

const contentSchema = z.object({ content: z.string().nullish() }).optional();
/** A whole answer, which has a `message`, or a piece of a streamed one, which has a `delta`. */
const completionSchema = z.object({
  choices: z.array(
    z.object({ message: contentSchema, delta: contentSchema, finish_reason: z.string().nullish() })
  ),
});

const MISFIT = "The model's answer does not fit the schema";

function parse<Value>(schema: z.ZodType<Value>, json: string, failure = MISFIT): Value {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    // A parser's error quotes what it read, and errors are logged.
    throw new Error(failure);
  }
}

function readCompletion(json: string): Completion {
  const [choice] = parse(completionSchema, json).choices;
  const written = (choice?.message ?? choice?.delta)?.content ?? '';
  return { written, cutOff: choice?.finish_reason === 'length' };
}

async function readStream({ body }: Response, listener: Listener): Promise<Completion> {
  const whole = { written: '', cutOff: false };
  const events = body
    ?.pipeThrough(new TextDecoderStream())
    .pipeThrough(new EventSourceParserStream());
  for await (const { data } of events ?? []) {
    if (data === '[DONE]') break;
    const { written, cutOff } = readCompletion(data);
    whole.written += written;
    whole.cutOff ||= cutOff;
    listener(whole.written);
  }
  return whole;
}

/** A client for `/v1/chat/completions`, as llama.cpp and Ollama serve it. */
export function createCompletions(settings: ModelSettings): Complete {
  let canSwitchReasoningOff = true;

  function post(request: object, signal: AbortSignal): Promise<Response> {
    return fetch(`${settings.AI_BASE_URL}/chat/completions`, {
      method: 'POST',
      signal,
      // Messages go to the address that the operator gave, and nowhere else.
      redirect: 'error',
      headers: {
        'content-type': 'application/json',
        ...(settings.AI_API_KEY && { authorization: `Bearer ${settings.AI_API_KEY}` }),
      },
      body: JSON.stringify({ model: settings.AI_MODEL, ...request }),
    });
  }

  /** Reasoning would use up the answer's tokens. Older runtimes refuse to be told so. */
  async function postWithoutReasoning(request: object, signal: AbortSignal): Promise<Response> {
    if (canSwitchReasoningOff) {
      const response = await post({ ...request, reasoning_effort: 'none' }, signal);
      if (response.status !== 400) return response;
      await response.body?.cancel();
    }
    const response = await post(request, signal);
    if (response.ok) canSwitchReasoningOff = false;
    return response;
  }

  return async (prompt, signal, listener) => {
    const request = {
      messages: prompt.turns,
      max_tokens: prompt.maxTokens,
      temperature: prompt.temperature,
      seed: prompt.seed,
      stream: listener !== undefined,
      response_format: {
        type: 'json_schema',
        json_schema: { name: 'answer', strict: true, schema: z.toJSONSchema(prompt.answer) },
      },
    };
    const response = await postWithoutReasoning(request, signal);
    if (!response.ok) {
      await response.body?.cancel();
      throw new Error(`The model's server answered ${response.status}`);
    }
    const isStream = response.headers.get('content-type')?.startsWith('text/event-stream');
    const { written, cutOff } =
      listener && isStream
        ? await readStream(response, listener)
        : readCompletion(await response.text());
    // A model that would like to say more pads a whole answer with blanks until it is cut off.
    const failure = cutOff
      ? `The model's answer was cut off at ${prompt.maxTokens} tokens`
      : MISFIT;
    return parse(prompt.answer, written, failure);
  };
}
