import { conversationEndpoints, groupEndpoints, limits } from '@hereabouts/contracts';
import { accept, block, groupChat } from '../server/conversations';
import { endPulse, joinPulse } from '../server/pulses';
import { expectStatus } from './steps/chat';
import { expectText, press, pulseButton, startInTown, write } from './steps/pulses';
import { expect, test, TOWN_CENTRE } from './support';

test('a crowded pulse and a full group give true counts, ticks and lines', async ({ world }) => {
  const ana = await world.phone('Ana');
  const [admin, ...guests] = await Promise.all(
    Array.from({ length: 54 }, (_, index) => world.member(`Guest ${index}`))
  );

  const { id } = await startInTown(ana.member);
  await pulseButton(ana).click();
  const join = guest => joinPulse(guest, id, TOWN_CENTRE);
  await Promise.all(guests.slice(0, 50).map(join));
  await expectText(ana, '51 people');
  await Promise.all(guests.slice(50).map(join));
  await press(ana, 'Pulse info');
  await expect(ana.page.getByRole('heading', { name: '54 people' })).toBeVisible();
  await press(ana, 'Back');

  for (const guest of guests.slice(0, 9)) {
    await guest.call(conversationEndpoints.leave, { params: { id } });
  }
  await endPulse(ana.member, id);
  await expectText(ana, '54 people took part');
  await ana.checkpoint('pulse-took-part');
  await press(ana, 'Back');

  const others = guests.slice(0, limits.group.maxOthers - 1);
  const params = { id: await groupChat(admin, [ana.member, ...others]) };
  await admin.call(groupEndpoints.rename, { params, body: { title: 'Brunch' } });
  await ana.page.getByRole('button', { name: 'Brunch' }).click();
  await write(ana, 'Eleven?');
  const { message } = await others[0].socket.next(
    'message.new',
    ({ message }) => message.text === 'Eleven?'
  );
  await Promise.all(
    [admin, ...others].map(async reader => {
      await accept(reader, params.id);
      await reader.call(conversationEndpoints.read, { params, body: { seq: message.seq } });
    })
  );
  await expectStatus(ana.page, 'Eleven?', 'Read');

  await block(ana.member, { userId: admin.id });
  await admin.call(groupEndpoints.rename, { params, body: { title: 'Late brunch' } });
  await expect(ana.page.getByText(/renamed.*Late brunch/).filter({ visible: true })).toBeVisible();
  await ana.checkpoint('full-group');
});
