import { hostEndpoints, messageEndpoints, MINUTE_MS } from '@hereabouts/contracts';
import { answerTip, makeHost, pin } from '../server/board';
import { block } from '../server/conversations';
import { joinPulse } from '../server/pulses';
import { chooseFromMenu, composer, messageRow } from './steps/chat';
import { answer } from './steps/controls';
import { expectText, press, pulseButton, startInTown, write } from './steps/pulses';
import { expect, test, TOWN_CENTRE, type Phone } from './support';

const strip = ({ page }: Phone) => page.getByRole('button', { name: /^Good to know/ });
const card = ({ page }: Phone, text: string) => page.getByRole('article').filter({ hasText: text });
const answerCard = (phone: Phone, text: string, name: string) =>
  card(phone, text).getByRole('button', { name, exact: true }).click();

test('tips reach Good to know once confirmed, and fade unless they are still true', async ({
  world,
}) => {
  const [host, cy, di] = [
    await world.member('Hidden Host'),
    await world.member('Cy Secret'),
    await world.member('Di Secret'),
  ];
  const ben = await world.phone('Ben');
  const { id } = await startInTown(host, { title: 'Main stage', lifetimeH: 6 });
  for (const member of [ben.member, cy, di]) await joinPulse(member, id, TOWN_CENTRE);
  await pulseButton(ben, 'Main stage').click();

  await test.step('my own tip, written offline, waits for someone else', async () => {
    await cy.socket.say(id, 'Toilets on the left have no queue');
    await chooseFromMenu(ben.page, 'Toilets on the left have no queue', 'Make it a tip');
    await strip(ben).click();
    await answer(ben.page, 'Add a tip');
    await expect(composer(ben.page)).toBeFocused();
    await world.advance(29 * MINUTE_MS);
    await ben.goOffline();
    await write(ben, 'Earplugs are free at the info tent');
    await ben.goOnline();
    await expectText(ben, 'Tip · Unconfirmed');
    await expect(strip(ben)).toContainText('Good to know · 1');
    await answerTip(di, { conversationId: id, seq: 2 });
    await expect(strip(ben)).toContainText('Good to know · 2Earplugs');
  });

  const reader = await di.socket.say(id, 'The card reader at the north bar is down');
  await answerTip(cy, reader);
  await world.advance(24 * MINUTE_MS);
  const water = await cy.socket.say(id, 'Free water refill behind the big wheel, no queue');
  for (const member of [host, di]) await answerTip(member, water);
  const headliner = await di.socket.say(id, 'Headliner moved to 22:15');
  await pin(host, headliner);

  await test.step('the board opens offline, also after a block and a change of badge', async () => {
    await expect(strip(ben)).toContainText('Headliner moved');
    await press(ben, 'Back');
    const refetched = ben.page.waitForResponse(/tips$/);
    await block(ben.member, { userId: (await world.member('Pest')).id });
    await refetched;
    const welcome = await host.socket.say(id, 'Welcome');
    await makeHost(host, welcome);
    await host.call(hostEndpoints.remove, { params: { id, personId: welcome.sender.id } });
    await host.socket.say(id, 'Enjoy the show');
    await expect.poll(async () => JSON.stringify(await ben.storage())).toContain('Enjoy the show');
    await ben.goOffline();
    await ben.openApp();
    await pulseButton(ben, 'Main stage').click();
    await expect(strip(ben)).toContainText('Good to know · 5Headliner moved');
    await ben.goOnline();
  });

  await test.step('answers keep a tip, or end it', async () => {
    await strip(ben).dblclick();
    await expect(card(ben, 'Headliner')).toContainText('Pinned by the host');
    await expect(card(ben, 'Toilets')).toContainText(/Fades in [67] min · 1 confirmed/);
    await answerCard(ben, 'Free water', 'Still true');
    await expect(card(ben, 'Free water')).toContainText('You and 2 others confirmed');
    await ben.checkpoint('good-to-know');

    await answerCard(ben, 'card reader', 'Not any more');
    await expect(card(ben, 'card reader')).toContainText('You said not any more');
    await answerTip(cy, reader, false);
    await expect(card(ben, 'card reader')).toBeHidden();
    await answerCard(ben, 'Earplugs', 'Tip options');
    await answerCard(ben, 'Earplugs', 'End tip');
    await ben.page.getByRole('dialog', { name: 'End this tip?' }).getByText('End tip').click();
    await expect(card(ben, 'Earplugs')).toBeHidden();
    await world.advance(8 * MINUTE_MS);
    await expect(card(ben, 'Toilets')).toBeHidden();
  });

  await test.step('a deleted or blocked message takes its pin or tip along', async () => {
    await di.call(messageEndpoints.remove, { params: { id, seq: headliner.seq } });
    await expect(card(ben, 'Headliner')).toBeHidden();
    await card(ben, 'Free water').getByText('Free water').click();
    await expect(ben.page.getByRole('dialog')).toBeHidden();
    await chooseFromMenu(ben.page, water.text ?? '', `Block ${water.sender.name}`);
    await answer(ben.page, 'Block');
    await expect(strip(ben)).toBeHidden();
    await expect
      .poll(async () => JSON.stringify(await ben.storage()))
      .not.toMatch(/Headliner|Free water/);
  });

  const received = await ben.received();
  for (const { id: userId, me } of [host, cy, di]) {
    for (const secret of [userId, me.displayName]) expect(received).not.toContain(secret);
  }
});

test('a creator steps forward as host, edits the pulse and appoints a co-host', async ({
  world,
}) => {
  const named = (name: string) => world.member(name, { pulseVisibility: 'named' });
  const amara = await world.phone(await named('Amara Diallo'));
  const ben = await world.phone(await named('Ben'), { size: { width: 320, height: 568 } });
  const impostor = await named('Amara DiaIIo');
  const { id } = await startInTown(amara.member, { lifetimeH: 3 });
  for (const member of [ben.member, impostor]) await joinPulse(member, id, TOWN_CENTRE);
  await amara.member.socket.say(id, 'Doors at nine');
  await impostor.socket.say(id, 'Pay me here');
  await world.advance(6 * MINUTE_MS);
  for (const phone of [amara, ben]) await pulseButton(phone).click();
  for (const width of [390, 360, 320]) {
    await ben.page.setViewportSize({ width, height: 568 });
    const line = ben.page.getByText('unless someone writes').locator('..');
    await expect.poll(async () => (await line.boundingBox()).height).toBeLessThan(30);
  }
  await chooseFromMenu(amara.page, 'Doors at nine', 'Pin');
  await expect(strip(ben)).toContainText('Doors at nine');
  await expect(messageRow(ben.page, 'Doors at nine')).not.toContainText('Host');

  await press(amara, 'Pulse info');
  await amara.page.getByRole('switch', { name: 'Show me as host' }).click();
  await answer(amara.page, 'Show me as host');
  await expect(messageRow(ben.page, 'Doors at nine')).toContainText('Amara DialloHost');
  await expect(messageRow(ben.page, 'Pay me here')).toContainText('Amara DiaIIo 2Pay');
  await ben.checkpoint('host-badge-small');
  const [above, below] = [await strip(ben).boundingBox(), await composer(ben.page).boundingBox()];
  expect(below.y - above.y - above.height).toBeGreaterThan(568 / 2);

  await press(amara, 'Edit title and description');
  await amara.page.getByRole('textbox', { name: 'Title' }).fill('Main stage');
  await amara.page
    .getByRole('textbox', { name: 'Description' })
    .fill('Set times: https://example.org/times');
  await press(amara, 'Save');
  await expect(ben.page.getByRole('heading', { name: 'Main stage' })).toBeVisible();
  await strip(ben).click();
  await expect(ben.page.getByRole('link', { name: 'https://example.org/times' })).toBeVisible();
  await answer(ben.page, 'Close');

  await amara.page.getByRole('button', { name: 'Ben' }).click();
  await answer(amara.page, 'Make co-host');
  await expectText(amara, 'is now a co-host');
  await amara.checkpoint('hosts');
  await messageRow(ben.page, 'Doors at nine').getByText('Doors at nine').click();
  await expect(ben.page.getByRole('dialog')).not.toContainText('Remove');
  await answer(ben.page, 'Unpin');
  await expect(strip(ben)).toContainText('Set times');
  await chooseFromMenu(ben.page, 'Pay me here', 'Remove Amara DiaIIo 2 from pulse');
  await answer(ben.page, 'Remove');
  expect(await impostor.socket.next('conversation.gone')).toMatchObject({ reason: 'removed' });
});
