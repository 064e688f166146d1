import { readFileSync } from 'node:fs';
import { SECOND_MS } from '@hereabouts/contracts';
import { expect, it } from 'vitest';
import { appendMessages } from '../../../../test/server/appendMessages';
import { pulseWith, SPOT } from '../../../../test/server/pulses';
import { answersTo } from '../../../../test/server/search';
import { useServer } from '../../../../test/server/useServer';

// Model-written, without sight of the search's code. Don't tune the ranking on it.
const { messages, questions } = JSON.parse(
  readFileSync(new URL('../../../../test/search/modelWrittenPulse.json', import.meta.url), 'utf8')
) as {
  /** `replyTo` is an index. */
  messages: { text: string; replyTo?: number }[];
  questions: { question: string; answer: string }[];
};

const server = useServer();

it('has the answer among its first three results for at least 34 of 40 questions', async ({
  annotate,
}) => {
  const [writer, visitor] = await Promise.all([server.member(), server.member()]);
  const id = await pulseWith(writer, []);
  const firstSeq = (await writer.socket.say(id, 'Hello')).seq + 1;
  await appendMessages(
    server.db,
    id,
    messages.map(({ text, replyTo }, index) => ({
      text,
      replyToSeq: replyTo === undefined ? null : firstSeq + replyTo,
      createdAt: new Date(server.clock.now() - (messages.length - index) * 20 * SECOND_MS),
    }))
  );

  let score = 0;
  for (const { question, answer } of questions) {
    const results = await answersTo(visitor, SPOT, question);
    if (results.slice(0, 3).includes(answer)) score++;
  }
  await annotate(`${score} of ${questions.length}`);
  expect(score).toBeGreaterThanOrEqual(34);
});
