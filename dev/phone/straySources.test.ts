import { expect, it } from 'vitest';
import { findStraySources } from './straySources';

it('finds stand-ins, tests, the server and the browser renderer among a bundle’s files', () => {
  const shipped = [
    'apps/mobile/index.js',
    'packages/contracts/src/limits.ts',
    'node_modules/react-native-webrtc/src/index.ts',
    'node_modules/some-library/dev/warn.js',
  ];
  const strays = [
    'dev/server/loggedSms.ts',
    'test/chromium.ts',
    'apps/mobile/src/chat/outbox.test.ts',
    'apps/server/src/app.ts',
    'node_modules/react-native-web/dist/index.js',
  ];
  expect(findStraySources([...shipped, ...strays])).toEqual(strays);
});
