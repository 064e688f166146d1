import {
  conversationEndpoints,
  hostEndpoints,
  meEndpoints,
  messageEndpoints,
  pinEndpoints,
  pulseEndpoints,
} from '@hereabouts/contracts';
import { expect, it } from 'vitest';
import { answerTip, makeHost, pin, pinsOf, tipsOf } from '../../../../test/server/board';
import { block, chatOf, historyOf } from '../../../../test/server/conversations';
import { lonelySpot, nearbyOf, pulseWith } from '../../../../test/server/pulses';
import { expectRefusal, useServer } from '../../../../test/server/useServer';

const server = useServer();

/** The creator comes first. Each has written a `hello`. */
async function gathering(size: number, spot = lonelySpot()) {
  const members = await server.members(size);
  const id = await pulseWith(members[0], members.slice(1), spot);
  for (const member of members) member.hello = await member.socket.say(id, 'Hello');
  return [id, ...members];
}

const hostsOf = async (member, id) =>
  (await member.call(hostEndpoints.list, { params: { id } })).items.map(host => host.id);
const remove = (member, { conversationId: id, sender }) =>
  member.call(conversationEndpoints.removeParticipant, { params: { id, personId: sender.id } });
const removeMessage = (member, { conversationId: id, seq }) =>
  member.call(messageEndpoints.remove, { params: { id, seq } });
const edit = (member, id, body) => member.call(pulseEndpoints.edit, { params: { id }, body });

it('leaves no trace of a hidden creator who pins, edits and ends a tip', async () => {
  const [id, creator, guest, viewer] = await gathering(3);
  await viewer.socket.settle();
  viewer.socket.received.length = 0;

  await pin(creator, guest.hello);
  await edit(creator, id, { description: 'Cash only' });
  await answerTip(creator, guest.hello);
  const pins = await pinsOf(viewer, id);
  const seen = [pins, await tipsOf(viewer, id), await hostsOf(viewer, id)];
  await answerTip(creator, guest.hello, false);
  await viewer.socket.settle();

  expect(viewer.socket.all('pin.added')).toMatchObject([{ pin: pins[0], mine: false }]);
  expect(await creator.socket.next('pin.added')).toMatchObject({ mine: true });
  const everything = JSON.stringify([seen, viewer.socket.received]);
  for (const secret of [creator.id, creator.hello.sender.id, guest.id, '"host"', 'Member no.'])
    expect(everything).not.toContain(secret);
  // Pins that vanished with a block would point at the creator.
  await block(viewer, { personaId: creator.hello.sender.id });
  expect(await pinsOf(viewer, id)).toEqual(pins);
});

it('keeps three pins, of which one that a block hides gives way', async () => {
  const [id, creator, ...guests] = await gathering(4);
  await expectRefusal(pin(guests[0], creator.hello), 'forbidden');
  for (const { hello } of [...guests, guests[0]]) await pin(creator, hello);
  await expectRefusal(pin(creator, creator.hello), 'pin_limit');

  await block(creator, { personaId: guests[0].hello.sender.id });
  await pin(creator, creator.hello);
  await creator.call(pinEndpoints.remove, { params: { id, seq: guests[1].hello.seq } });
  expect((await pinsOf(guests[1], id)).map(({ message }) => message.seq).sort()).toEqual([1, 4]);
  await guests[1].socket.settle();
  expect(guests[1].socket.all('pin.removed')).toMatchObject([{ seq: 2 }, { seq: 3 }]);
});

it('lets a shown creator appoint three co-hosts, who pin and remove, but not a host', async () => {
  const [id, creator, first, second, third, guest] = await gathering(5);
  await expectRefusal(makeHost(creator, first.hello), 'host_hidden');
  for (const { hello } of [creator, first, second, third, third]) await makeHost(creator, hello);
  await expectRefusal(makeHost(creator, guest.hello), 'host_limit');
  await expectRefusal(makeHost(first, guest.hello), 'forbidden');
  expect((await historyOf(guest, id)).map(({ sender }) => !!sender.host)).toEqual([
    true,
    true,
    true,
    true,
    false,
  ]);
  expect((await hostsOf(guest, id))[0]).toBe(creator.hello.sender.id);

  await pin(first, guest.hello);
  expect(await pinsOf(guest, id)).toMatchObject([
    { pinnedBy: { ...first.hello.sender, host: true } },
  ]);
  for (const action of [removeMessage, remove]) {
    for (const { hello } of [creator, second])
      await expectRefusal(action(first, hello), 'forbidden');
    await action(first, guest.hello);
  }
  await expectRefusal(chatOf(guest, id), 'not_found');

  await remove(creator, third.hello);
  await creator.call(hostEndpoints.remove, { params: { id, personId: first.hello.sender.id } });
  await expectRefusal(pin(first, first.hello), 'forbidden');
  expect(await hostsOf(first, id)).toEqual([creator, second].map(({ hello }) => hello.sender.id));
});

it('links no two personas of a host, by the badge or by a refusal', async () => {
  const [creator, helper] = await server.members(2, { pulseVisibility: 'named' });
  const id = await pulseWith(creator, [helper]);
  const earlier = await creator.socket.say(id, 'Welcome');
  await makeHost(creator, earlier);
  await creator.call(meEndpoints.update, { body: { pulseVisibility: 'alias' } });
  const later = await creator.socket.say(id, 'Just a guest');
  expect(JSON.stringify(await historyOf(helper, id))).not.toContain('"host"');

  await makeHost(creator, later);
  await makeHost(creator, await helper.socket.say(id, 'Hello'));
  await remove(helper, earlier);
  await helper.call(pulseEndpoints.sweep, { params: { id, personId: earlier.sender.id } });
  expect((await chatOf(creator, id)).me.host).toBe(true);
  const [first, second] = await historyOf(helper, id);
  expect([first.sender.host, second.text]).toEqual([undefined, 'Just a guest']);
});

it('keeps the badge of a creator who leaves, until they drop their name', async () => {
  const [creator, guest] = await server.members(2, { pulseVisibility: 'named' });
  const id = await pulseWith(creator, [guest]);
  await makeHost(creator, await creator.socket.say(id, 'Welcome'));
  await creator.call(conversationEndpoints.leave, { params: { id } });
  expect(await hostsOf(guest, id)).toHaveLength(1);
  await creator.call(meEndpoints.update, { body: { pulseVisibility: 'alias' } });
  expect(await hostsOf(guest, id)).toEqual([]);
});

it('shows an edit to participants and in the nearby list', async () => {
  const spot = lonelySpot();
  const [id, creator, guest] = await gathering(2, spot);
  await nearbyOf(guest, { ...spot, q: 'taco' });
  await expectRefusal(edit(guest, id, { title: 'Mine now' }), 'forbidden');
  await expectRefusal(edit(creator, id, { title: ' a ' }), 'invalid_request');

  await edit(creator, id, { description: 'Cash only' });
  await edit(creator, id, { title: 'Burrito queue' });
  const words = { title: 'Burrito queue', description: 'Cash only' };
  expect(await nearbyOf(guest, { ...spot, q: 'burrito' })).toMatchObject([words]);
  await guest.socket.settle();
  expect(guest.socket.all('pulse.edited').at(-1)).toMatchObject(words);
  expect(await edit(creator, id, { description: ' ' })).toMatchObject({ description: null });
});
