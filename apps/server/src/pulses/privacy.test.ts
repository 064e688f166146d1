import {
  blockEndpoints,
  conversationEndpoints,
  limits,
  messageEndpoints,
  pulseEndpoints,
} from '@hereabouts/contracts';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { answerTip, makeHost, pin, pinsOf, tipsOf } from '../../../../test/server/board';
import { block, chatOf, chatsOf, historyOf } from '../../../../test/server/conversations';
import {
  endPulse,
  joinPulse,
  lonelySpot,
  nearbyOf,
  peekAt,
  pulseOf,
  pulseWith,
  startPulse,
} from '../../../../test/server/pulses';
import { askPlace, searchChats } from '../../../../test/server/search';
import { useServer } from '../../../../test/server/useServer';

const server = useServer();

const SPOT = { lat: 48.8584, lng: 2.2945 };
const VIEWPOINT = { lat: 48.859731, lng: 2.295862 };

it('tells a neighbour neither where a pulse is, who started it nor who is behind an alias', async () => {
  const creator = await server.member({ displayName: 'Carla Secret', avatarId: randomUUID() });
  const guest = await server.member({ displayName: 'Gus Hidden', avatarId: randomUUID() });
  const viewer = await server.member();
  const { id } = await startPulse(creator, SPOT);
  const params = { id };
  const seen: unknown[] = [
    await nearbyOf(viewer, VIEWPOINT),
    await joinPulse(viewer, id, VIEWPOINT),
  ];

  await joinPulse(guest, id, SPOT);
  const { seq } = await creator.socket.say(id, 'Who has a charger?');
  const reply = await guest.socket.say(id, 'I do', { replyToSeq: seq });
  for (const member of [creator, guest]) {
    member.socket.send({ type: 'typing', conversationId: id });
    member.socket.send({ type: 'read', conversationId: id, seq: reply.seq });
    await member.call(messageEndpoints.react, { params: { id, seq }, body: { emoji: '👍' } });
    await member.socket.settle();
  }
  seen.push(
    await pulseOf(viewer, id),
    await chatsOf(viewer),
    await historyOf(viewer, id),
    await viewer.call(messageEndpoints.changes, { params, query: { after: 0 } }),
    await viewer.call(conversationEndpoints.participants, { params, query: {} }),
    await viewer.call(pulseEndpoints.activity, { params }),
    await endPulse(viewer, id).catch(String)
  );
  await creator.call(messageEndpoints.remove, { params: { id, seq: reply.seq } });
  await endPulse(creator, id);
  seen.push(
    await block(viewer, { personaId: reply.sender.id }),
    await viewer.call(blockEndpoints.list)
  );
  await viewer.socket.settle();

  const everything = JSON.stringify([seen, viewer.socket.received]);
  expect(everything).toContain(creator.user.pulseAlias);
  expect(everything).toContain('"type":"typing"');
  for (const { user } of [creator, guest]) {
    for (const secret of [user.id, user.displayName, user.phone, user.avatarId]) {
      expect(everything).not.toContain(secret);
    }
  }
  expect(everything).not.toMatch(/48\.858|2\.294|"(lat|lng|cell|creator\w*|createdBy|admin)"/);
});

/** The fields of each object in a recording that stands for this persona. */
function shapesOf(personId: string, recording: string) {
  const shapes = new Set<string>();
  JSON.parse(recording, (_key, value) => {
    if (value?.id === personId) shapes.add(Object.keys(value).sort().join());
    return value;
  });
  return [...shapes].sort();
}

it('leads neither a participant nor a passer-by from an alias to its account, or to a hidden creator', async () => {
  const creator = await server.member({ displayName: 'Cora Covert', avatarId: randomUUID() });
  const guest = await server.member({ displayName: 'Gil Unseen', avatarId: randomUUID() });
  const [participant, passerBy] = await server.members(2);
  const spot = lonelySpot();
  const id = await pulseWith(creator, [guest, participant], spot);
  const params = { id };
  const [creatorAlias, guestAlias, ownAlias] = await Promise.all(
    [creator, guest, participant].map(async member => (await chatOf(member, id)).me)
  );

  // The two do all the same things in the open, so that any difference would mark the creator.
  for (const [member, other] of [
    [creator, guestAlias],
    [guest, creatorAlias],
  ] as const) {
    const question = await participant.socket.say(id, `Where is the water, @${other.name}?`, {
      mentions: [other],
    });
    const answer = await member.socket.say(
      id,
      `@${ownAlias.name} water is at tap ${question.seq}`,
      {
        replyToSeq: question.seq,
        mentions: [ownAlias],
      }
    );
    for (const voter of [member, participant]) await answerTip(voter, answer);
    await pin(creator, answer);
  }
  await participant.socket.say(id, 'Thank you both');
  await creator.call(pulseEndpoints.edit, { params, body: { title: 'Water point' } });

  async function record() {
    await server.advance(limits.tip.updateGapMs);
    const seen: unknown[] = [await (await fetch(`${server.url}/p/${id}`)).text()];
    for (const viewer of [participant, passerBy]) {
      await viewer.socket.settle();
      seen.push(
        viewer.socket.received,
        await nearbyOf(viewer, spot),
        await pulseOf(viewer, id),
        await peekAt(viewer, id, spot),
        await askPlace(viewer, spot, 'where is water')
      );
    }
    seen.push(
      await chatsOf(participant),
      await historyOf(participant, id),
      await searchChats(participant, 'water'),
      await tipsOf(participant, id),
      await pinsOf(participant, id),
      await participant.call(conversationEndpoints.participants, { params, query: {} }),
      await participant.call(conversationEndpoints.mentionable, { params, query: {} }),
      await participant.call(conversationEndpoints.mentions, { params })
    );
    return JSON.stringify(seen);
  }

  const whileHidden = await record();
  for (const part of ['pin.added', 'tip.updated', 'pulse.edited', '"forMe"', '"pulseId"', '<h1']) {
    expect(whileHidden).toContain(part);
  }
  expect(whileHidden).not.toMatch(/"(host|admin|creator\w*|createdBy|lat|lng)"|"pinnedBy":\{/);
  expect(shapesOf(creatorAlias.id, whileHidden)).toEqual(['id,kind,name', 'id,name,start']);
  expect(whileHidden.split(creatorAlias.id)).toHaveLength(whileHidden.split(guestAlias.id).length);

  const history = await historyOf(creator, id);
  for (const alias of [creatorAlias, guestAlias]) {
    await makeHost(
      creator,
      history.find(({ sender }) => sender.id === alias.id)!
    );
  }
  const asHosts = await record();
  expect(asHosts).toContain('"host":true');
  for (const { user } of [creator, guest]) {
    for (const secret of [user.id, user.displayName, user.phone, user.avatarId]) {
      expect(whileHidden + asHosts).not.toContain(secret);
    }
  }
});

it('lists participants in persona order, with nothing that marks the creator', async () => {
  const creator = await server.member();
  const viewer = await server.member();
  const id = await pulseWith(creator, [viewer, ...(await server.members(3))]);

  const { items } = await viewer.call(conversationEndpoints.participants, {
    params: { id },
    query: {},
  });
  const ids = items.map(person => person.id);
  expect(ids).toEqual([...ids].sort());
  expect(ids).toContain((await chatOf(creator, id)).me.id);
  for (const person of items) expect(Object.keys(person).sort()).toEqual(['id', 'kind', 'name']);
});

it('neither keeps nor logs the position of someone who looks or joins', async () => {
  const viewer = await server.member();
  const { id } = await startPulse(await server.member(), SPOT);
  await nearbyOf(viewer, VIEWPOINT);
  await joinPulse(viewer, id, VIEWPOINT);

  expect(await server.tablesHolding('48.8597')).toEqual([]);
  expect(server.logLines.join()).toContain('/pulses/nearby');
  expect(server.logLines.join()).not.toMatch(/48\.85\d\d|2\.29\d\d/);
});
