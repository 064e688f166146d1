import { conversationEndpoints, limits } from '@hereabouts/contracts';
import { makeHost, pin } from '../server/board';
import { pulseWith } from '../server/pulses';
import { chatRow, chooseAlerts, composer, messageRow, openChat, sendButton } from './steps/chat';
import { answer, press } from './steps/controls';
import { expect, test } from './support';

test('in a crowd, only replies, mentions and pins alert me, and I can find and answer them', async ({
  world,
}) => {
  const amara = await world.member('Amara Diallo', { pulseVisibility: 'named' });
  const zoe = await world.member('Zoë Quintana', { pulseVisibility: 'named' });
  const crowd = await Promise.all(
    Array.from({ length: limits.conversation.alertsForAllUpTo - 2 }, () => world.member('Visitor'))
  );
  const me = await world.member('Maya');
  const id = await pulseWith(amara, [zoe, ...crowd, me], { title: 'Main stage' });
  const params = { id };
  const question = await me.socket.say(id, 'Is the side gate still open?');
  const maya = await world.phone(me);
  const { page } = maya;
  const row = chatRow(page, 'Main stage');
  await expect(row).toBeVisible();

  const chatter = (round: string) =>
    Promise.all(crowd.map(({ socket }, n) => socket.say(id, `${round} ${n}`)));
  await chatter('Cheer');
  await crowd[0].socket.say(id, 'Yes, until ten', { replyToSeq: question.seq });
  await chatter('Whoop');
  const mention = `@${question.sender.name} your hat is at the info tent`;
  await makeHost(amara, await amara.socket.say(id, mention, { mentions: [question.sender] }));
  // News of a changed badge clears the notifications of pins, so it must arrive first.
  await expect.poll(async () => Object.values(await maya.storage()).join()).toMatch(/"host":true/);
  await pin(amara, await amara.socket.say(id, 'Headliner moved to 22:15'));

  await maya
    .expectState('notifications')
    .toMatchObject([
      { body: expect.stringContaining('replied to you: Yes, until ten') },
      { body: expect.stringContaining(`mentioned you: ${mention}`) },
      { body: 'Pinned: Headliner moved to 22:15' },
    ]);
  await expect(row.getByRole('img', { name: '2 replies and mentions' })).toBeVisible();

  await openChat(page, 'Main stage');
  const jump = page.getByRole('button', { name: 'Jump to the next reply or mention' });
  await jump.click();
  await expect(
    messageRow(page, 'Yes, until ten').getByRole('button', { name: 'to you' })
  ).toBeInViewport();
  await maya.checkpoint('heard-reply');
  await jump.click();
  await expect(messageRow(page, `@${question.sender.name}`)).toBeInViewport();
  await expect(jump).toBeHidden();

  await composer(page).fill('Thanks! @');
  await expect(page.getByRole('button', { name: /^Mention / })).toHaveCount(crowd.length + 2);
  await maya.checkpoint('heard-picker');
  await composer(page).pressSequentially('zoe');
  await press(page, 'Mention Zoë Quintana');
  await expect(composer(page)).toBeFocused();
  await page.keyboard.type('can you fetch it?');

  await maya.goOffline();
  await sendButton(page).click();
  await messageRow(page, 'Headliner moved to 22:15').getByText('Headliner').click();
  await answer(page, 'React with 👍');
  await press(page, 'Info');
  await expect(page.getByRole('button', { name: /^Alerts/ })).toContainText('Replies and mentions');
  await chooseAlerts(page, 'None');
  await maya.openApp();
  await expect(row.getByRole('img', { name: 'Muted' })).toBeVisible();
  await maya.goOnline();

  const { message } = await zoe.socket.next('message.new', event => !!event.message.forMe);
  expect(message.text).toBe('Thanks! @Zoë Quintana can you fetch it?');
  expect((await zoe.socket.next('message.updated')).message.reactions).toMatchObject([
    { emoji: '👍' },
  ]);
  await expect
    .poll(() => me.call(conversationEndpoints.get, { params }))
    .toMatchObject({ muted: true });
});
