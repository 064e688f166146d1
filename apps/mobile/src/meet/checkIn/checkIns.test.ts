import { DAY_MS, HOUR_MS, MINUTE_MS } from '@hereabouts/contracts';
import { expect, test } from 'vitest';
import { updatedCheckIn } from './checkIns';

const AT = Date.parse('2030-06-01T19:30:00Z');

function aPlan(id: string, laterMs = 0, more = {}) {
  const at = new Date(AT + laterMs).toISOString();
  return { id, place: 'Night market', at, mine: true, confirmed: true, ...more };
}

const dinner = aPlan('dinner');
const setOut = aPlan('dinner', 0, { myArrival: 'onMyWay' });
const later = aPlan('later', 15 * MINUTE_MS);
const tomorrow = aPlan('tomorrow', DAY_MS);
const proposal = aPlan('proposal', 15 * MINUTE_MS, { confirmed: false });

test.each([
  ['goes with a plan that is cancelled beforehand', dinner, null, -MINUTE_MS, null],
  ['goes with a proposal that lapses', proposal, null, HOUR_MS, null],
  ['stays if the plan is cancelled once I have set out', setOut, null, -MINUTE_MS, setOut],
  ['stays if the chat is ended after the time', dinner, null, HOUR_MS, dinner],
  ['follows a new proposal', dinner, proposal, -HOUR_MS, proposal],
  ['is not put off by a proposal once I have set out', setOut, proposal, -MINUTE_MS, setOut],
  ['follows a delay that both confirm', setOut, later, -MINUTE_MS, later],
  ['is not put off by a plan to meet again', dinner, tomorrow, HOUR_MS, dinner],
  ['is forgotten after a day', dinner, null, DAY_MS, null],
])('a check-in %s', (_, held, plan, sinceMs, expected) => {
  const chats = [{ conversationId: 'meet', plan, kept: null }];
  const checkIn = updatedCheckIn({ conversationId: 'meet', plan: held }, chats, AT + sinceMs);
  expect(checkIn?.plan ?? null).toEqual(expected);
});

test('a check-in moves into the direct chat, whichever of the two the phone hears of', () => {
  for (const chat of [
    { conversationId: 'meet', plan: dinner, kept: { conversationId: 'direct' } },
    { conversationId: 'direct', plan: dinner, kept: null },
  ]) {
    const checkIn = updatedCheckIn({ conversationId: 'meet', plan: dinner }, [chat], AT - HOUR_MS);
    expect(checkIn).toEqual({ conversationId: 'direct', plan: dinner });
  }
});
