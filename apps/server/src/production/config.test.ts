import { expect, test } from 'vitest';
import { REQUIRED_SETTINGS } from '../../../../test/services/settings';
import { readConfig } from './config';

test('by default the server stays on loopback, trusts no proxy and serves no metrics', () => {
  const config = readConfig({ ...REQUIRED_SETTINGS, PORT: '', REDIS_URL: ' ' });
  expect(config).toMatchObject({ HOST: '127.0.0.1', PORT: 3000 });
  expect(config.TRUSTED_PROXIES ?? config.METRICS_PORT ?? config.REDIS_URL).toBeUndefined();
});

test('one message names every missing setting', () => {
  for (const name of Object.keys(REQUIRED_SETTINGS)) {
    expect(() => readConfig({})).toThrow(`${name}: not set`);
  }
});

test('one message names every wrong setting, and none of their values', () => {
  const wrong = {
    DATABASE_URL: 'postgres://app:hunter2@db/hereabouts',
    SECRET: 'hunter2',
    KANNEL_URL: 'http://app:hunter2@kannel/cgi-bin/sendsms',
    SMS_COUNTRIES: 'GB,UK',
    PORT: 'eighty',
    TRUSTED_PROXIES: '10.0.0.0/40',
    REDIS_URL: 'hunter2',
    AI_BASE_URL: 'hunter2',
    TURN_URLS: 'turn:turn.invalid,stun:hunter2',
    TURN_SECRET: 'hunter2',
  };
  const read = () => readConfig({ ...REQUIRED_SETTINGS, ...wrong });
  for (const name of Object.keys(wrong)) expect(read).toThrow(`  ${name}: `);
  expect(read).not.toThrow('hunter2');
});

test('lists are read as people write them', () => {
  const lists = { SMS_COUNTRIES: 'gb, IE,', TRUSTED_PROXIES: '::1 10.0.0.0/8' };
  const { SMS_COUNTRIES, TRUSTED_PROXIES } = readConfig({ ...REQUIRED_SETTINGS, ...lists });
  expect(SMS_COUNTRIES).toEqual(['GB', 'IE']);
  expect(TRUSTED_PROXIES.check('::ffff:10.1.2.3', 'ipv6')).toBe(true);
  expect(TRUSTED_PROXIES.check('192.0.2.1')).toBe(false);
});
