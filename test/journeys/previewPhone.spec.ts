import { meEndpoints } from '@hereabouts/contracts';
import { expect, test, type Phone } from './support';

function reachesServer({ page }: Phone) {
  return page.evaluate(() =>
    fetch(`${window.phone.device.serverUrl}/health`).then(
      response => response.ok,
      () => false
    )
  );
}

test('going offline cuts the socket and HTTP of that phone alone, also after a restart', async ({
  world,
}) => {
  const [phone, other] = await Promise.all([world.freshPhone(), world.freshPhone()]);
  const { token } = await world.member('Ana');
  const socket = await phone.page.evaluateHandle(
    bearer => new WebSocket(`${window.phone.device.serverUrl}/ws`, ['bearer', bearer]),
    token
  );
  await phone.page.waitForFunction(({ readyState }) => readyState === WebSocket.OPEN, socket);

  await phone.goOffline();
  await phone.page.waitForFunction(({ readyState }) => readyState === WebSocket.CLOSED, socket);
  await phone.openApp();
  expect(await reachesServer(phone)).toBe(false);
  expect(await reachesServer(other)).toBe(true);

  await phone.goOnline();
  expect(await reachesServer(phone)).toBe(true);
});

test('a journey sees both the answers and the frames that a phone receives', async ({ world }) => {
  const phone = await world.phone('Ana');
  await expect.poll(() => phone.received()).toContain(phone.member.me.phone);

  await expect(async () => {
    await phone.member.call(meEndpoints.shuffleAlias);
    expect(await phone.received()).toContain('"me.updated"');
  }).toPass();
});
