import { contactEndpoints, meEndpoints, peopleEndpoints } from '@hereabouts/contracts';
import { expect, test } from 'vitest';
import { SocketClient } from '../../../../dev/client/socketClient';
import { report } from '../../../../test/server/moderation';
import { nearbyOf, pulseWith, SPOT, startPulse } from '../../../../test/server/pulses';
import { signIn } from '../../../../test/server/signIn';
import { expectRefusal, useServer } from '../../../../test/server/useServer';

const server = useServer();

test('after a whole journey, failures included, the log holds nothing private', async () => {
  const phone = '+447500123456';
  const text = 'Meet me by the fountain';
  const ben = await server.member();
  const { client: ada, token } = await signIn(server, phone);
  await ada.call(meEndpoints.update, { body: { displayName: 'Ada' } });
  await ben.call(peopleEndpoints.search, { query: { q: phone } });
  await ada.call(contactEndpoints.match, { body: { hashes: [ben.user.phoneHash] } });
  const id = await pulseWith(ada, [ben]);
  await nearbyOf(ben, SPOT);
  const socket = await SocketClient.open(server.url, token);
  const { seq } = await socket.say(id, text);
  socket.raw.send(`{"text":"${text}`);
  await report(ben, { kind: 'message', conversationId: id, seq }, text);
  await fetch(`${server.url}/nowhere/${phone}`);

  // The database's errors quote the statement with its values.
  await server.db.manager.query('ALTER TABLE messages ADD UNIQUE (text(20))');
  await server.db.manager.query('ALTER TABLE pulses ADD UNIQUE (lat, lng)');
  await expectRefusal(socket.say(id, text), 'internal');
  await expectRefusal(startPulse(ada), 'internal');
  await ada.call(meEndpoints.remove);

  const log = server.logLines.splice(0).join('');
  expect(log).toContain('"route":"get /pulses/nearby","status":200');
  expect(log).toContain('ER_DUP_ENTRY');
  const secrets = ['7500123456', ben.user.phoneHash, token, SPOT.lat, -SPOT.lng, 'Meet me'];
  for (const secret of secrets) expect(log).not.toContain(String(secret));
  expect(log).not.toMatch(new RegExp(`(?<!"pid":)\\b${server.sms.codes.get(phone)}\\b`));
});
