import {
  captionOf,
  DAY_MS,
  messageEndpoints,
  photoOf,
  pulseEndpoints,
} from '@hereabouts/contracts';
import type { Page } from '@playwright/test';
import { drawScene } from '../../dev/town/scenes';
import { block, directChat, historyOf } from '../server/conversations';
import { sendPhoto } from '../server/photos';
import { endPulse, pulseWith } from '../server/pulses';
import { composer, expectMessages, openChat, send, sendButton } from './steps/chat';
import { press } from './steps/controls';
import { expect, test } from './support';

async function attach(page: Page, source: 'Photos' | 'Camera', ...buffers: Buffer[]) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Add to conversation');
  await page.getByRole('dialog').getByRole('button', { name: source }).click();
  await (
    await chooser
  ).setFiles(buffers.map(buffer => ({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer })));
  await expect(page.getByRole('button', { name: /^Remove photo/ })).toHaveCount(buffers.length);
}

test('photos queued offline outlast a restart and a link that drops, and arrive once and in order', async ({
  world,
}) => {
  const [lake, sunset] = [await drawScene('lake'), await drawScene('sunset')];
  const ben = await world.member('Ben Okafor');
  const ana = await world.phone('Ana Silva');
  const { page } = ana;
  const chat = await directChat(ana.member, ben);
  await ben.socket.say(chat, 'How is the view?');
  await openChat(page, 'Ben Okafor');
  await expectMessages(page, ['How is the view?']);

  await ana.goOffline();
  await send(page, 'Look');
  await attach(page, 'Photos', lake, lake, sunset);
  await press(page, 'Remove photo 2');
  await ana.checkpoint('photo-draft');
  await send(page, 'From the tent');
  await send(page, 'Worth the climb');
  await expect.poll(async () => (await ana.storage())['chat.outbox']).toContain('Worth the climb');
  await ana.openApp();
  await openChat(page, 'Ben Okafor');
  await expect(page.getByTestId('photo')).toHaveCount(2);

  await test.step('the link drops in the middle of an upload', async () => {
    await ana.setPoorSignal(true);
    await ana.goOnline();
    await expect(page.getByRole('button', { name: /^Sending.*Your photo/ })).toBeVisible();
    const broken = page.waitForEvent('requestfailed', request => request.url().endsWith('/photos'));
    await ana.goOffline();
    await broken;
    expect((await historyOf(ben, chat)).map(captionOf)).toEqual(['How is the view?', 'Look']);
  });

  await test.step('and then the answer to one is lost', async () => {
    await ana.setPoorSignal(false);
    await ana.loseAnswer(/^POST .*\/photos$/);
    await ana.goOnline();
    await ben.socket.next('message.new', ({ message }) => message.text === 'Worth the climb');
    const history = await historyOf(ben, chat);
    expect(history.map(captionOf)).toEqual([
      'How is the view?',
      'Look',
      'From the tent',
      '',
      'Worth the climb',
    ]);
    const ids = history.flatMap(message => photoOf(message)?.id ?? []).sort();
    expect(ids).toHaveLength(2);
    await expect.poll(async () => (await ana.photoFiles()).sort()).toEqual(ids);
  });

  await test.step('the viewer zooms', async () => {
    await page
      .getByTestId('message')
      .filter({ hasText: 'From the tent' })
      .getByRole('button', { name: 'Your photo' })
      .click();
    const picture = page.getByRole('img', { name: 'Photo', exact: true });
    const { x, y, width, height } = await picture.boundingBox();
    await ana.checkpoint('photo-viewer');
    await page.mouse.dblclick(x + width / 2, y + height / 2);
    await expect.poll(async () => (await picture.boundingBox()).width).toBeGreaterThan(2 * width);
    const zoomed = await picture.boundingBox();
    await page.mouse.down();
    await page.mouse.move(x + width / 2 + 100, y + height / 2);
    await page.mouse.up();
    await expect.poll(async () => (await picture.boundingBox()).x).toBeCloseTo(zoomed.x + 100);
    await press(page, 'Zoom out');
    await expect.poll(async () => (await picture.boundingBox()).width).toBe(width);
  });
});

test("a stranger's photo loads on a tap, moves no row, and leaves the phone with its message", async ({
  world,
}) => {
  const sunset = await drawScene('sunset');
  const [ben, noor] = [await world.member('Ben Okafor'), await world.member('Noor Haddad')];
  const ana = await world.phone('Ana Silva');
  const { page } = ana;
  const id = await pulseWith(ana.member, [ben, noor], { title: 'Main stage' });
  await openChat(page, 'Main stage');
  const rowBoxes = () =>
    page
      .getByTestId('message')
      .evaluateAll(rows => rows.map(row => row.getBoundingClientRect().toJSON()));
  async function show(photo: { id: string }) {
    await press(page, /^Show photo/);
    await expect.poll(() => ana.photoFiles()).toEqual([photo.id]);
  }
  const expectNoFiles = () => expect.poll(() => ana.photoFiles()).toEqual([]);

  const first = await sendPhoto(ben, id, 'View from the hill', sunset);
  await noor.socket.say(id, 'Lovely');
  await expectMessages(page, ['View from the hill', 'Lovely']);
  await ana.checkpoint('photo-stranger');
  expect(await ana.photoFiles()).toEqual([]);
  const before = await rowBoxes();
  await show(first);
  await expect(page.getByTestId('photo').locator('img')).toHaveJSProperty('naturalWidth', 800);
  expect(await rowBoxes()).toEqual(before);

  await ben.call(messageEndpoints.remove, { params: { id, seq: first.message.seq } });
  await expectNoFiles();

  const second = await sendPhoto(ben, id);
  await show(second);
  await block(ana.member, { personaId: second.message.sender.id });
  await expectNoFiles();

  await test.step('one that is refused stays in the outbox', async () => {
    await ana.setPermission('camera', 'granted');
    await attach(page, 'Camera', sunset);
    await press(page, 'Pulse info');
    await page.getByRole('switch', { name: 'Allow photos' }).click();
    await noor.socket.next('pulse.edited');
    await press(page, 'Back');
    await sendButton(page).click();
    await expect(page.getByText('photos are switched off here')).toBeVisible();
    await expect(composer(page)).toBeEmpty();
    await press(page, 'Delete');
    await expectNoFiles();
    await ana.member.call(pulseEndpoints.edit, { params: { id }, body: { photosOff: false } });
  });

  await test.step('a purge takes it from a phone whose app was closed', async () => {
    await show(await sendPhoto(noor, id));
    await ana.closeApp();
    await endPulse(ana.member, id);
    await world.advance(DAY_MS);
    await ana.openApp();
    await expectNoFiles();
  });
});
