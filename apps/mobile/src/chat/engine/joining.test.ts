import { expect, it } from 'vitest';
import { connectedPhone, pass } from '../../../../../test/chat/testPhone';
import { ApiError } from '../../api/ApiError';

it.each([
  { when: 'my arrival is announced before the answer', announcedAt: [0], fetches: 0 },
  { when: 'my arrival is announced after the answer', announcedAt: [300], fetches: 0 },
  { when: 'somebody else arrives meanwhile', announcedAt: [0, 50], fetches: 1 },
  { when: 'only a later change is announced', announcedAt: [3000], fetches: 1 },
  { when: 'the answer is lost', announcedAt: [0], fetches: 2, lost: true },
])('joining fetches $fetches more times when $when', async ({ announcedAt, fetches, lost }) => {
  const { server, phone } = await connectedPhone();
  const pulse = server.add({ kind: 'pulse' });
  pulse.store('Tacos');
  server.requests.length = 0;

  for (const ms of announcedAt) {
    setTimeout(() => server.emit({ type: 'conversation.changed', conversationId: pulse.id }), ms);
  }
  const joined = phone.chat.join(pulse.id, async () => {
    await new Promise(resolve => setTimeout(resolve, 200));
    if (lost) throw new ApiError('timeout');
    return { conversation: pulse.summary(), history: pulse.history() };
  });
  await Promise.allSettled([joined.then(() => phone.chat.refreshOnOpening(pulse.id)), pass(5000)]);

  expect(phone.bubbles(pulse.id)).toEqual(['Tacos']);
  expect(server.requests.length).toBe(fetches);
});
