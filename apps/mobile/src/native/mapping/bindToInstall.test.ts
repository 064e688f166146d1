import { expect, it } from 'vitest';
import { bindToInstall } from './bindToInstall';

function createPhone() {
  const files = new Map<string, string>();
  const secrets = new Map<string, string>();
  const launch = () =>
    bindToInstall(
      {
        getToken: async () => secrets.get('token') ?? null,
        setToken: async token => void secrets.set('token', token),
        clearToken: async () => secrets.clear(),
      },
      {
        get: async key => files.get(key) ?? null,
        set: async (key, value) => void files.set(key, value),
      }
    );
  return { launch, secrets, reinstall: () => files.clear() };
}

it('keeps a session across restarts, until it is cleared', async () => {
  const phone = createPhone();
  await phone.launch().setToken('secret');
  expect(await phone.launch().getToken()).toBe('secret');

  await phone.launch().clearToken();
  expect(await phone.launch().getToken()).toBeNull();
});

it('erases the token of an earlier install', async () => {
  const phone = createPhone();
  await phone.launch().setToken('secret');
  phone.reinstall();

  expect(await phone.launch().getToken()).toBeNull();
  expect(phone.secrets.size).toBe(0);
});
