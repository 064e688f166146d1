import { expect, test } from 'vitest';
import { connectionOptions } from './address';

const URL = 'mysql://app:p%40ss@db.example:3307/hereabouts';

test('an address gives its login, its database and whether to use TLS', () => {
  expect(connectionOptions(`${URL}?tls=true`)).toMatchObject({
    host: 'db.example',
    port: 3307,
    password: 'p@ss',
    database: 'hereabouts',
    ssl: { verifyIdentity: true },
  });
  expect(connectionOptions(`${URL}?tls=false`).ssl).toBeUndefined();
});

test.each(['tls=1', 'ssl=true', 'ssl-mode=REQUIRED'])(
  '?%s is refused, rather than connecting without TLS',
  option => expect(() => connectionOptions(`${URL}?${option}`)).toThrow('tls=true')
);
