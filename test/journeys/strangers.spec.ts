import { meEndpoints, reportEndpoints, SECOND_MS } from '@hereabouts/contracts';
import { makeHost } from '../server/board';
import { textsOf } from '../server/conversations';
import { joinPulse } from '../server/pulses';
import { chooseFromMenu, messageRow } from './steps/chat';
import { answer, choose } from './steps/controls';
import { expectText, openNearby, press, pulseButton, startInTown, write } from './steps/pulses';
import { expect, test, TOWN_CENTRE } from './support';

const FLOOD = 'Cheap tickets, ask me';
const LINK = 'https://pay.example.com/festival';

test('a host and a crowd are rid of a flooder and an impersonator', async ({ world }) => {
  const named = (name: string) => world.member(name, { pulseVisibility: 'named' });
  const [amara, ben] = [await world.phone(await named('Amara Diallo')), await world.phone('Ben')];
  const [impostor, flooder] = [await named('Amara Diallo'), await world.member('Flo')];
  const crowd = [await world.member('Cy'), await world.member('Di')];
  const { id } = await startInTown(amara.member, { lifetimeH: 3 });
  for (const member of [impostor, flooder, ...crowd]) await joinPulse(member, id, TOWN_CENTRE);
  await makeHost(amara.member, await amara.member.socket.say(id, 'Doors at nine'));

  await openNearby(ben);
  await pulseButton(ben).click();
  await expectText(ben, 'the same in every pulse');
  await ben.checkpoint('join-as');
  await ben.page.getByRole('radio', { name: 'Fresh alias' }).click();
  await press(ben, 'Join');
  await expectText(ben, ' · 6 people');
  await expect(ben.page.getByText(`You are ${ben.member.me.pulseAlias}`)).toBeHidden();

  await test.step('the flood stops at two copies, which the host sweeps away', async () => {
    await Promise.all(Array.from({ length: 150 }, () => flooder.socket.attempt(id, FLOOD)));
    await expect(messageRow(ben.page, FLOOD)).toHaveCount(2);
    await pulseButton(amara).click();
    await amara.page.getByTestId('messages').getByText(FLOOD).first().click();
    await amara.page.getByRole('button', { name: /^Remove .* from pulse/ }).click();
    await amara.page.getByRole('checkbox', { name: 'Remove their messages too' }).click();
    await answer(amara.page, 'Remove');
    await expect(messageRow(ben.page, FLOOD)).toHaveCount(0);
    await press(amara, 'Back');
  });

  await test.step("the impersonator's link asks first, and three reports hide it", async () => {
    const { seq } = await impostor.socket.say(id, `Wristband top-ups: ${LINK}`);
    await crowd[0].socket.say(id, 'Is this real?', { replyToSeq: seq });
    await expect(messageRow(ben.page, LINK)).toContainText('Amara Diallo 2');
    await ben.page.getByRole('link').click();
    await expect(
      ben.page.getByRole('dialog').getByText('pay.example.com', { exact: true })
    ).toBeVisible();
    await ben.checkpoint('link-asks');
    await answer(ben.page, 'Cancel');
    await ben.expectState('openedUrls').toEqual([]);

    const body = { target: { kind: 'message', conversationId: id, seq }, reason: 'spam' };
    for (const member of crowd) await member.call(reportEndpoints.create, { body });
    await messageRow(ben.page, LINK).getByText('Amara Diallo 2').click();
    await choose(ben.page, 'Report');
    const alsoBlock = ben.page.getByRole('checkbox', { name: /^Also block/ });
    await ben.page.getByRole('radio', { name: 'Hate speech' }).click();
    await expect(alsoBlock).toBeChecked();
    await ben.checkpoint('also-block');
    await ben.page.getByRole('radio', { name: 'Spam or a scam' }).click();
    await expect(alsoBlock).not.toBeChecked();
    await answer(ben.page, 'Send report');
    await expect(ben.page.getByText('Wristband')).toHaveCount(0);
    await ben.checkpoint('folded');
    await press(ben, 'Hidden after reports · Show');
    await expect(messageRow(ben.page, LINK)).toBeVisible();
  });

  await test.step('the host is alerted, and removes what they wrote under any name', async () => {
    await impostor.call(meEndpoints.update, { body: { pulseVisibility: 'alias' } });
    await impostor.socket.say(id, 'It worked for me!');
    await amara.pressNotification('1 message hidden after reports');
    await expectText(amara, 'It worked for me!');
    await amara.checkpoint('host-alerted');
    await press(amara, '1 message hidden after reports');
    await amara.checkpoint('host-review');
    await choose(amara.page, 'Remove author');
    await amara.page.getByRole('checkbox', { name: 'Remove their messages too' }).click();
    await answer(amara.page, 'Remove');
    for (const { page } of [amara, ben])
      await expect(page.getByText(/Wristband|It worked for me|hidden after reports/i)).toHaveCount(
        0
      );
    for (const member of [impostor, flooder])
      await expect(joinPulse(member, id, { ...TOWN_CENTRE, as: 'fresh' })).rejects.toMatchObject({
        code: 'removed',
      });
  });

  await test.step('a report can block too, and a fresh alias can be given up', async () => {
    await crowd[1].socket.say(id, 'Nobody likes you');
    await chooseFromMenu(ben.page, 'Nobody likes you', 'Report');
    await ben.page.getByRole('radio', { name: 'Harassment or bullying' }).click();
    await answer(ben.page, 'Send report');
    await expect(messageRow(ben.page, 'Nobody likes you')).toBeHidden();

    await write(ben, 'Thanks, Amara');
    await expectText(amara, 'Thanks, Amara');
    await press(ben, 'Pulse info');
    await ben.page.getByRole('button', { name: 'Show my name here' }).click();
    await expectText(ben, 'on your earlier messages too');
    await ben.checkpoint('show-my-name');
    await answer(ben.page, 'Show my name');
    await expect(messageRow(amara.page, 'Thanks, Amara')).toContainText('BenThanks');
  });
});

test('a full outbox arrives in order, and only under the name that it was written under', async ({
  world,
}) => {
  const ana = await world.phone('Ana Lindqvist', { size: { width: 320, height: 568 } });
  const { id } = await startInTown(ana.member);
  await pulseButton(ana).click();
  await ana.goOffline();
  await write(ana, 'Between us');
  await ana.member.call(meEndpoints.update, { body: { pulseVisibility: 'named' } });
  await ana.goOnline();
  await expectText(ana, 'you appear under another name now');
  expect(await textsOf(ana.member, id)).toEqual([]);
  await ana.checkpoint('other-name');
  await ana.page.getByRole('button', { name: /Send as .?Ana Lindqvist/ }).click();

  await ana.goOffline();
  const notes = Array.from({ length: 30 }, (_, index) => `Note ${index + 1}`);
  for (const note of notes) await write(ana, note);
  await ana.goOnline();
  await expectText(ana, /The next goes in \d s/);
  await ana.checkpoint('flood-wait');
  await world.advance(20 * SECOND_MS);
  await expect.poll(() => textsOf(ana.member, id)).toEqual(['Between us', ...notes]);
  await expect(ana.page.getByText('The next goes in')).toBeHidden();
});
