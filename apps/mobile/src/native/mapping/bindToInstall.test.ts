import { expect, it } from 'vitest';
import { memoryKeychain, memoryStorage } from '../../../../../test/device/memory';
import { bindToInstall } from './bindToInstall';

function createPhone() {
  const files = memoryStorage();
  const keychain = memoryKeychain();
  return { keychain, launch: () => bindToInstall(keychain, files), reinstall: files.clear };
}

it('keeps a session across restarts, until it is cleared', async () => {
  const phone = createPhone();
  await phone.launch().setToken('secret');
  expect(await phone.launch().getToken()).toBe('secret');

  await phone.launch().clearToken();
  expect(await phone.launch().getToken()).toBeNull();
});

it('retires the token of an earlier install', async () => {
  const phone = createPhone();
  await phone.launch().setToken('secret');
  await phone.reinstall();

  expect(await phone.launch().getToken()).toBeNull();
  expect(await phone.keychain.getToken()).toBeNull();
  expect(await phone.keychain.getRetired()).toEqual(['secret']);
});
