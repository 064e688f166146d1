import { expect, it } from 'vitest';
import { isLocalAddress } from './localAddress';

it('tells a server on the local network from one that only looks like it', () => {
  const local = ['10.0.2.2:3000', '172.31.0.1', '192.168.1.5/chat', '[fd12::1]:8443', 'hall.local'];
  const others = ['172.32.0.1', '10.1.2.3.example.org', 'local.example.org/a.lan', '[2001:db8::1]'];
  expect([...local, ...others].filter(host => isLocalAddress(`https://${host}`))).toEqual(local);
});
