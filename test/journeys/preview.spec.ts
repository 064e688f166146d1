import { meEndpoints } from '@hereabouts/contracts';
import { expect, test, type Phone } from './support';
import { checkpoint } from './support/checkpoint';

function reachesServer({ page }: Phone) {
  return page.evaluate(() =>
    fetch(`${window.phone.device.serverUrl}/health`)
      .then(response => response.json())
      .then(
        () => true,
        () => false
      )
  );
}

test('what reaches a phone is recorded, and offline nothing does, even after a restart', async ({
  world,
}) => {
  const ana = await world.member('Ana');
  const phone = await world.freshPhone({ banners: true });
  const { page } = phone;
  await page.getByRole('textbox', { name: 'Your phone number' }).fill(ana.me.phone);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByText(/Your Hereabouts code is \d{6}/).click();
  const [socket] = await Promise.all([
    page.waitForEvent('websocket'),
    page.getByRole('textbox', { name: '6-digit code' }).fill((await phone.state()).clipboard),
  ]);

  await phone.connected();
  await ana.call(meEndpoints.shuffleAlias);
  await expect.poll(() => phone.received()).toContain('"me.updated"');
  expect(await phone.received()).toContain('"resendAt"');

  const updates = async () => (await phone.received()).split('"me.updated"').length;
  const held = await phone.holdFrames('received');
  await phone.loseAnswer(/^GET \/health$/);
  expect([await reachesServer(phone), await reachesServer(phone)]).toEqual([false, true]);
  const before = await updates();
  await ana.call(meEndpoints.shuffleAlias);
  await phone.setPoorSignal(true);
  expect(await reachesServer(phone)).toBe(true);
  expect(await updates()).toBe(before);
  await phone.setPoorSignal(false);
  await held.letThrough();
  await expect.poll(updates).toBe(before + 1);

  await phone.loseFrame(/me\.updated/);
  const [nextSocket] = await Promise.all([
    page.waitForEvent('websocket'),
    ana.call(meEndpoints.shuffleAlias),
  ]);
  expect([socket.isClosed(), await updates()]).toEqual([true, before + 1]);

  await phone.setReachable(false);
  await expect.poll(() => nextSocket.isClosed()).toBe(true);
  await phone.goOffline();
  await phone.openApp();
  expect(await reachesServer(phone)).toBe(false);

  await phone.goOnline();
  expect(await reachesServer(phone)).toBe(true);
});

test('the panel works two phones apart, and the one clock that they share', async ({ world }) => {
  const page = await world.studio();
  const first = page.frameLocator('[title="Phone 1"]');
  const second = page.frameLocator('[title="Phone 2"]');
  await page.getByRole('button', { name: 'Maya Okafor' }).click();
  await first.getByText('Jonas Berg').click();
  await page.getByRole('switch', { name: 'Go offline' }).click();
  await expect(page.getByRole('switch', { name: 'Go offline' })).toBeChecked();
  await first.getByRole('textbox', { name: 'Message' }).fill('Back in range');
  await first.getByRole('button', { name: 'Send', exact: true }).click();

  await page.getByRole('button', { name: 'Add a second phone' }).click();
  await page.getByRole('button', { name: 'Jonas Berg' }).click();
  await expect(second.getByText(/Swap you for ten minutes/)).toBeVisible();

  await page.getByRole('radio', { name: 'Phone 1' }).click();
  await page.getByRole('switch', { name: 'Go offline' }).click();
  await second.getByRole('status').getByRole('button', { name: 'Back in range' }).click();
  await expect(second.getByText('Have you still got my sunglasses?')).toBeVisible();
  await checkpoint(page, 'preview-two-phones');

  await first.getByRole('button', { name: 'Back', exact: true }).click();
  const pulse = first.getByRole('button', { name: 'Main stage, left side' });
  await page.getByRole('button', { name: '+24 h' }).click();
  await expect(pulse).toContainText('Faded');
  await page.getByRole('button', { name: '+24 h' }).click();
  await expect(pulse).toBeHidden();
});
