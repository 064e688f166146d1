import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { aiEndpoints, type DraftRequest, type PollOptionsRequest } from '@hereabouts/contracts';
import { afterAll, beforeAll, beforeEach, vi } from 'vitest';
import { cannedAi } from '../../dev/ai/cannedAi';
import { fitting, type AnswerSchema } from '../../dev/ai/fitting';
import type { ApiClient } from '../../dev/client/apiClient';

/** The canned AI, watched. Tests may give any of its calls another answer. */
export function useWatchedAi() {
  const calls = {
    screen: vi.fn(cannedAi.screen),
    draft: vi.fn(cannedAi.draft),
    summarise: vi.fn(cannedAi.summarise),
    listOptions: vi.fn(cannedAi.listOptions),
  };
  beforeEach(() => Object.values(calls).forEach(call => call.mockReset()));
  return {
    ...calls,
    /** All that the provider was handed in this test, as JSON. */
    sent: () => JSON.stringify(Object.values(calls).map(call => call.mock.calls)),
  };
}

export function written(...texts: string[]) {
  return texts.map(text => ({ text, intent: 'answer' as const }));
}

export function draftsFor(
  member: ApiClient,
  conversationId: string,
  wish: Partial<DraftRequest> = {}
) {
  return member.call(aiEndpoints.drafts, { body: { conversationId, ...wish } });
}

export function catchUpFor(member: ApiClient, conversationId?: string) {
  return member.call(aiEndpoints.catchUp, { body: { conversationId } });
}

export async function optionsFor(
  member: ApiClient,
  conversationId: string,
  poll: Partial<PollOptionsRequest> = {}
) {
  return (await member.call(aiEndpoints.pollOptions, { body: { conversationId, ...poll } }))
    .options;
}

export async function requestsLeft(member: ApiClient) {
  return (await member.call(aiEndpoints.quota)).remaining;
}

interface CompletionRequest {
  model: string;
  messages: { role: string; content: string }[];
  max_tokens: number;
  reasoning_effort?: string;
  response_format: { json_schema: { schema: AnswerSchema } };
}

export interface ModelCall {
  path?: string;
  authorization?: string;
  body: CompletionRequest;
  hungUp: Promise<unknown>;
  answer(content: string, status?: number): void;
  /** Streams a piece of the answer, which is the last if it gives a reason to finish. */
  write(content: string, finishReason?: string): void;
}

/** Answers each string that the schema requires with its own key. */
export function echoKeys(call: ModelCall) {
  call.answer(JSON.stringify(fitting(call.body.response_format.json_schema.schema, key => key)));
}

/** An HTTP server in the place of a model's runtime. */
export function useModelServer() {
  const model = { url: '', calls: [] as ModelCall[], onCall: echoKeys };
  const server = createServer((request, response) => {
    void json(request).then(body => {
      const call: ModelCall = {
        path: request.url,
        authorization: request.headers.authorization,
        body: body as CompletionRequest,
        hungUp: once(response, 'close'),
        answer: (content, status = 200) =>
          void response
            .writeHead(status)
            .end(JSON.stringify({ choices: [{ message: { content } }] })),
        write(content, finishReason) {
          if (!response.headersSent) response.setHeader('content-type', 'text/event-stream');
          const choices = [{ delta: { content }, finish_reason: finishReason }];
          response.write(`data: ${JSON.stringify({ choices })}\n\n`);
          if (finishReason) response.end('data: [DONE]\n\n');
        },
      };
      model.calls.push(call);
      model.onCall(call);
    });
  });
  beforeAll(async () => {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    model.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`;
  });
  beforeEach(() => void Object.assign(model, { calls: [], onCall: echoKeys }));
  afterAll(() => server.close().closeAllConnections());
  return model;
}
