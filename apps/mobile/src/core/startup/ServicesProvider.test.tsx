import { Button } from '@hereabouts/design';
import { useEffect } from 'react';
import { View } from 'react-native';
import { expect, it, vi, type Mock } from 'vitest';
import { myAccount } from '../../../../../test/chat/builders';
import { renderThemed } from '../../../../../test/components/renderThemed';
import { memoryKeychain, memoryStorage } from '../../../../../test/device/memory';
import { useServices } from '../services/services';
import { startRuntime } from './runtime';
import { ServicesProvider } from './ServicesProvider';
import { startServices } from './startServices';

const onUnmount = vi.fn();

function Session() {
  useEffect(() => onUnmount, []);
  const { session } = useServices();
  return <Button label={session.token.getState() ? 'Sign out' : 'Welcome'} onPress={session.end} />;
}

async function phoneWithUnsentMessage() {
  const disk = new Map<string, string>();
  const device = {
    serverUrl: location.origin,
    uses24HourClock: () => true,
    storage: memoryStorage(disk),
    keychain: memoryKeychain(),
    network: { subscribe: () => () => undefined },
    notifications: { cancelAll: vi.fn().mockResolvedValue(undefined) },
    images: { clearCache: vi.fn().mockResolvedValue(undefined) },
  };
  const { session, storage, queryClient } = await startServices(device, vi.fn());
  await session.begin('secret');
  await queryClient.prefetchQuery({
    queryKey: ['me'],
    queryFn: () => myAccount,
    meta: { persist: 'me' },
  });
  await storage.write({ key: 'chat.outbox' }, 'Unsent');

  async function launch() {
    const screen = await renderThemed(
      <View style={{ height: 800 }}>
        <ServicesProvider runtime={startRuntime(device, () => vi.fn())}>
          <Session />
        </ServicesProvider>
      </View>
    );
    return (name: string) => screen.getByRole('button', { name, exact: true });
  }
  return { disk, device, launch };
}

it('waits out a locked keychain, and starts when the app comes to the front', async () => {
  const { disk, device, launch } = await phoneWithUnsentMessage();
  vi.spyOn(device.keychain, 'getToken').mockRejectedValueOnce(new Error('Locked'));
  const button = await launch();
  await expect.element(button('Try again')).toBeVisible();

  document.dispatchEvent(new Event('visibilitychange'));
  await expect.element(button('Sign out')).toBeVisible();
  expect(disk.has('chat.outbox')).toBe(true);
});

it('keeps the data of a lost session, out of sight, until its owner gives it up', async () => {
  const { disk, device, launch } = await phoneWithUnsentMessage();
  await device.keychain.clearToken();
  const button = await launch();
  await button('Try again').click();
  await button('Sign in again').click();
  expect(disk.has('chat.outbox')).toBe(true);

  await button('Erase and sign in').click();
  await expect.element(button('Welcome')).toBeVisible();
  expect(disk.size).toBe(0);
});

it('erases photos and notifications once the screens of a session have gone', async () => {
  const { device, launch } = await phoneWithUnsentMessage();
  const button = await launch();
  await button('Sign out').click();
  await expect.element(button('Welcome')).toBeVisible();

  const lastCallOf = (spy: Mock) => spy.mock.invocationCallOrder.at(-1);
  for (const erase of [device.images.clearCache, device.notifications.cancelAll]) {
    expect(lastCallOf(erase)).toBeGreaterThan(lastCallOf(onUnmount));
  }
});

it('finishes signing out, and offers to sign in, when notifications cannot be cancelled', async () => {
  const { disk, device, launch } = await phoneWithUnsentMessage();
  const button = await launch();
  const erasing = Promise.withResolvers();
  vi.spyOn(device.storage, 'clear').mockReturnValueOnce(erasing.promise.then(() => disk.clear()));
  device.notifications.cancelAll.mockRejectedValue(new Error('Refused'));
  await button('Sign out').click();
  await new Promise(requestAnimationFrame);
  erasing.resolve();

  await expect.element(button('Welcome')).toBeVisible();
  expect(disk.size).toBe(0);
});
