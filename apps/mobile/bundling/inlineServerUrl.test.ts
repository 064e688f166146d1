import { transformSync } from '@babel/core';
import { expect, it } from 'vitest';

function compile(address: string | undefined, allowCleartext = false) {
  return transformSync('start(process.env.HEREABOUTS_SERVER_URL);', {
    cwd: import.meta.dirname,
    configFile: false,
    plugins: [['./inlineServerUrl', { address, allowCleartext }]],
  })?.code;
}

it.each([
  ['https://chat.example.org', 'https://chat.example.org'],
  [' HTTPS://Chat.Example.org/ ', 'https://chat.example.org'],
  ['https://example.org:8443/chat/', 'https://example.org:8443/chat'],
])('writes in %j as %s', (address, written) => {
  expect(compile(address)).toBe(`start("${written}");`);
});

it.each([undefined, '', 'chat.example.org', 'localhost:3000', 'wss://chat.example.org'])(
  'refuses to build with %j',
  address => {
    expect(() => compile(address)).toThrow("Set HEREABOUTS_SERVER_URL to the server's address");
  }
);

it('allows cleartext only in a debug build', () => {
  expect(() => compile('http://localhost:3000')).toThrow('must start with https://');
  expect(compile('http://localhost:3000', true)).toBe('start("http://localhost:3000");');
});

it('keeps a password out of the bundle', () => {
  expect(() => compile('https://me:secret@chat.example.org')).toThrow('must hold no login');
});
