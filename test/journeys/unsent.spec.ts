import { conversationEndpoints } from '@hereabouts/contracts';
import { directChat, groupChat, historyOf } from '../server/conversations';
import { endPulse, pulseWith } from '../server/pulses';
import {
  chatRow,
  chooseFromMenu,
  composer,
  expectRows,
  expectStatus,
  openChat,
  send,
} from './steps/chat';
import { press } from './steps/controls';
import { expect, test } from './support';

test('unsent text stays mine until I discard it, and is then never delivered', async ({
  world,
}) => {
  const [ben, noor] = [await world.member('Ben Okafor'), await world.member('Noor Haddad')];
  const ana = await world.phone('Ana Silva');
  const { page } = ana;
  const group = await groupChat(ben, [ana.member, noor], 'Festival crew');
  const pulse = await pulseWith(ben, [ana.member], { title: 'Taco truck' });
  const direct = await directChat(noor, ana.member);
  await noor.socket.say(direct, 'See you there');
  const rows = page.getByRole('button', { name: /Festival crew|Noor|Taco truck/ });
  await expectRows(rows, ['Noor Haddad', 'Taco truck', 'Festival crew']);

  await test.step('a chat written in offline moves to the top', async () => {
    await ana.goOffline();
    await openChat(page, 'Taco truck');
    await send(page, 'Is it still open?');
    await press(page, 'Back');
    await openChat(page, 'Festival crew');
    await send(page, 'The tickets are in my blue bag, under the tent');
    await composer(page).fill('And the keys');
    await press(page, 'Back');
    await expectRows(rows, ['Festival crew', 'Taco truck', 'Noor Haddad']);
  });

  await test.step('Chats warns of an ended pulse and of a removal', async () => {
    await endPulse(ben, pulse);
    const params = { id: group, personId: ana.member.id };
    await ben.call(conversationEndpoints.removeParticipant, { params });
    await ana.goOnline();
    await expect(chatRow(page, 'Taco truck').getByLabel('Not sent')).toBeVisible();
    await expect(chatRow(page, 'Festival crew')).toBeHidden();
    await ana.checkpoint('chats-not-sent');

    await press(page, 'The tickets');
    await expect(page.getByText('You were removed from this conversation')).toBeVisible();
    await ana.checkpoint('removed-with-unsent-text');
    for (const [name, text] of [
      ['Not sent', 'The tickets are in my blue bag, under the tent'],
      ['You were writing', 'And the keys'],
    ]) {
      const card = page.getByRole('group', { name });
      await card.getByRole('button', { name: 'Copy' }).click();
      await ana.expectState('clipboard').toBe(text);
      await card.getByRole('button', { name: 'Delete' }).click();
    }
    await press(page, 'Go to Chats');
    await expect(chatRow(page, 'The tickets')).toBeHidden();
    await expect
      .poll(async () => JSON.stringify(await ana.storage()))
      .not.toMatch(/Festival crew|tickets|the keys/);
  });

  await test.step('a message deleted under its clock is withdrawn', async () => {
    await openChat(page, 'Noor Haddad');
    const slowLink = await ana.holdFrames('sent');
    await send(page, 'Wrong chat');
    await expectStatus(page, 'Wrong chat', 'Queued');
    await chooseFromMenu(page, 'Wrong chat', 'Delete');
    await slowLink.letThrough();
    await expect
      .poll(async () => (await historyOf(noor, direct)).at(-1)?.deleted)
      .toBe('withdrawn');
  });
});
