import {
  conversationEndpoints,
  groupEndpoints,
  HOUR_MS,
  messageEndpoints,
  type Message,
} from '@hereabouts/contracts';
import { describe, expect, it } from 'vitest';
import { appendMessages } from '../../../../test/server/appendMessages';
import { answerTip } from '../../../../test/server/board';
import { block, directChat, groupChat } from '../../../../test/server/conversations';
import {
  endPulse,
  joinPulse,
  lonelySpot,
  north,
  pulseWith,
  startPulse,
} from '../../../../test/server/pulses';
import { answersTo, askPlace, searchChats, textsFound } from '../../../../test/server/search';
import type { Member } from '../../../../test/server/testServer';
import { expectRefusal, useServer } from '../../../../test/server/useServer';
import { NOBODY } from '../conversations';
import { TextCache } from './text/textCache';
import { findWords } from './wordSearch';

const server = useServer();

async function festival() {
  const spot = lonelySpot();
  const [host, guest, passerBy] = await Promise.all([
    server.member({ displayName: 'Carla Secret', pulseVisibility: 'alias' }),
    server.member({ displayName: 'Gus Hidden', pulseVisibility: 'alias' }),
    server.member(),
  ]);
  const id = await pulseWith(host, [guest], { ...spot, title: 'Main stage', lifetimeH: 12 });
  return { spot, id, host, guest, passerBy, ask: (q: string) => answersTo(passerBy, spot, q) };
}

function remove(member: Member, { conversationId: id, seq }: Message) {
  return member.call(messageEndpoints.remove, { params: { id, seq } });
}

describe('Ask this place', () => {
  it('takes questions as people type them, in any language', async () => {
    const { id, host, guest, ask } = await festival();
    const answers = {
      'where can I get water?': 'Free water behind the big wheel',
      'any way to CHARGE my phone': 'Charging lockers at the north end',
      'nearest toliets??': 'The loos on the hill are clean',
      'ear plugs': 'The info hut hands out earplugs',
      'firworks when': 'Fireworks at midnight',
      flipflops: 'The surf shack has flip flops',
      'first aid': 'Medics are in the white tent',
      sunscr: 'Sunscreen is free at the welfare hut',
      '¿dónde están las duchas?': 'Hay una ducha junto al lago',
      'Wo gibt es Brezeln': 'Riesenbrezel am Turm',
      "où est l'infirmerie": 'Infirmerie derrière le chapiteau',
      'где купить воду': 'Вода у второй сцены',
      '请问厕所在哪里？': '厕所在大门左边',
      寿司はどこですか: '入口の近くに寿司の屋台があります',
      '화장실이 어디예요': '화장실은 무대 뒤에 있어요',
      'أين الخيمة': 'خيمة كبيرة قرب البوابة',
      '🍕': 'Best 🍕 is by the pond',
    };
    for (const decoy of ['where can I get a poncho?', 'My first time here'])
      await guest.socket.say(id, decoy);
    for (const text of Object.values(answers)) await host.socket.say(id, text);

    for (const [q, text] of Object.entries(answers)) expect(await ask(q), q).toEqual([text]);
    for (const q of ['', '?', '(.*', 'where can I get a giraffe?'])
      expect(await ask(q)).toEqual([]);
    await expectRefusal(ask('a'.repeat(201)), 'invalid_request');
  });

  it('ranks confirmed tips first, then by match, reactions and age, and gives a question its reply', async () => {
    const { spot, id, host, guest, passerBy, ask } = await festival();
    const tip = await guest.socket.say(id, 'Water: north field');
    const liked = await guest.socket.say(id, 'There is some water in the south field too');
    const old = await guest.socket.say(id, 'There is some water in the upper field too');
    await server.advance(HOUR_MS / 2);
    const fresh = await guest.socket.say(id, 'There is some water in the lower field too');
    const question = await guest.socket.say(id, 'Any water on this side?');
    const reply = await host.socket.say(id, 'By the tent', {
      replyToSeq: question.seq,
    });
    await host.call(messageEndpoints.react, {
      params: { id, seq: liked.seq },
      body: { emoji: '👍' },
    });
    await answerTip(guest, tip);
    expect((await ask('where is water'))[0]).toBe(liked.text);

    const { fadesAt } = await answerTip(host, tip);
    const { items, words } = await askPlace(passerBy, spot, 'where is water');
    const order = [tip, liked, fresh, old, reply, question];
    expect(items.map(({ message }) => message.text)).toEqual(order.map(({ text }) => text));
    expect(items[0]).toMatchObject({ pulseId: id, tip: { confirmations: 1, fadesAt } });
    expect(items[4]?.message.quote?.text).toBe(question.text);
    expect(words).toEqual(['water']);
    expect((await ask('water, upper?'))[0]).toBe(old.text);
  });

  it('keeps the best answers, early or late, among thousands of lesser ones', async () => {
    const { id, host, guest, ask } = await festival();
    const tip = await guest.socket.say(id, 'Water: hill');
    await answerTip(host, tip);
    const early = await guest.socket.say(id, 'There is free water behind the big wheel');
    const late = 'And more water by the north gate';
    const texts = [...Array.from({ length: 2500 }, () => 'need water'), late];
    await appendMessages(
      server.db,
      id,
      texts.map(text => ({ text }))
    );
    expect((await ask('water')).slice(0, 3)).toEqual([tip.text, early.text, late]);
  });

  it('finds pulses by title and description, and names the busiest', async () => {
    const { spot, id, host, guest, passerBy } = await festival();
    const lake = await startPulse(guest, { ...spot, title: 'Swim', description: 'Warm water' });
    await startPulse(guest, { ...spot, title: 'Shuttle bus' });
    await host.socket.say(id, 'Hello');

    const answer = await askPlace(passerBy, spot, 'where is water');
    expect(answer).toMatchObject({ items: [], matchingPulseIds: [lake.id], busiestPulseId: id });
    expect(answer.pulses.map(({ title }) => title).sort()).toEqual(['Main stage', 'Swim']);
  });

  it('gives nothing out of range, across a block, to someone removed, or of what is gone', async () => {
    const { spot, id, host, guest, passerBy, ask } = await festival();
    const question = await guest.socket.say(id, 'Who has tacos?');
    const reply = await host.socket.say(id, 'The green van', { replyToSeq: question.seq });
    const regretted = await host.socket.say(id, 'Nachos are stale');
    await host.socket.say(id, 'Churros are good');
    expect(await ask('tacos')).toEqual([reply.text, question.text]);
    expect(await askPlace(passerBy, north(spot, 510), 'tacos stage')).toMatchObject({
      items: [],
      pulses: [],
    });
    await expectRefusal(
      askPlace(await server.member({ locationSharing: false }), spot, 'tacos'),
      'location_sharing_off'
    );

    expect(await ask('nachos')).toEqual([regretted.text]);
    await remove(host, regretted);
    expect(await ask('nachos')).toEqual([]);

    // Not even the reply, which would tell what the hidden question asked.
    const blocked = await server.member();
    await joinPulse(passerBy, id, spot);
    await block(passerBy, { personaId: question.sender.id });
    await block(guest, { userId: blocked.id });
    for (const member of [passerBy, blocked])
      expect(await answersTo(member, spot, 'tacos')).toEqual([]);

    const params = { id, personId: question.sender.id };
    await host.call(conversationEndpoints.removeParticipant, { params });
    expect(await askPlace(guest, spot, 'churros stage')).toMatchObject({ items: [], pulses: [] });
    expect(await textsFound(guest, 'churros')).toEqual([]);

    await endPulse(host, id);
    expect(await ask('churros')).toEqual([]);
    expect(await textsFound(host, 'churros')).toHaveLength(1);
    await server.advance(25 * HOUR_MS);
    expect(await textsFound(host, 'churros')).toEqual([]);
  });

  it('leads to no account or creator, and keeps nothing of who asked what or where', async () => {
    const { spot, id, host, guest, passerBy } = await festival();
    const { seq } = await host.socket.say(id, 'Who has a charger?');
    await answerTip(host, await guest.socket.say(id, 'I have a charger', { replyToSeq: seq }));

    const seen = JSON.stringify(await askPlace(passerBy, spot, 'stage charger xylophone'));
    for (const { user } of [host, guest]) {
      expect(seen).toContain(user.pulseAlias);
      for (const secret of [user.id, user.displayName, user.phone])
        expect(seen).not.toContain(secret);
    }
    expect(seen).not.toMatch(/"(lat|lng|creator\w*|createdBy|admin|host|senderId)"/);
    const seenInside = JSON.stringify(await searchChats(guest, 'charger'));
    expect(seenInside).toContain(host.user.pulseAlias);
    expect(seenInside).not.toMatch(new RegExp(`${host.id}|Carla|"host"`));
    expect(server.logLines.join()).not.toContain('xylophone');
  });
});

describe('searching my chats', () => {
  it('finds words literally, in any script and whatever the accents', async () => {
    const [ana, ben] = await Promise.all([server.member(), server.member()]);
    const id = await directChat(ana, ben);
    const texts = {
      lukasz: 'Łukasz is driving',
      χρη: 'Ο Χρήστος έρχεται',
      寿司: '今夜は寿司を食べよう',
      '50%': 'It was 50% off',
      a_b: 'The file is a_b.txt',
      '🍕': 'Tonight:🍕🍕',
      '  CAFÉ  o’neil ': "O'Neil's\ncafe",
      eat: 'We are eating',
      '(c++': 'In code (C++)',
    };
    const decoys = ['50 each', 'axb', '🍔', 'Great weather', 'Another cafe'];
    for (const text of [...Object.values(texts), ...decoys]) await ben.socket.say(id, text);

    for (const [q, text] of Object.entries(texts))
      expect(await textsFound(ana, q), q).toEqual([text]);
    expect(await textsFound(ana, ' ')).toEqual([]);
  });

  it('leaves out what is deleted, blocked, from before I was added, or not mine to read', async () => {
    const [ana, ben, cleo, dev] = await Promise.all([
      server.member(),
      server.member(),
      server.member(),
      server.member(),
    ]);
    const id = await groupChat(ben, [cleo, dev]);
    await ben.socket.say(id, 'party early');
    await expectRefusal(searchChats(ana, 'party', { conversationId: id }), 'not_found');
    await ben.call(groupEndpoints.add, { params: { id }, body: { userIds: [ana.id] } });
    const deleted = await ben.socket.say(id, 'party deleted');
    await cleo.socket.say(id, 'party blocked');
    await dev.socket.say(id, 'party shown');
    await dev.socket.say(await directChat(dev, ana), 'party elsewhere');
    expect(await textsFound(ben, 'party')).toHaveLength(4);

    await remove(ben, deleted);
    await block(ana, { userId: cleo.id });
    expect((await textsFound(ana, 'party')).sort()).toEqual(['party elsewhere', 'party shown']);
    expect(await textsFound(ana, 'party', { conversationId: id })).toEqual(['party shown']);
  });

  it('pages through each match once, also in a process that hears of no change or has no room', async () => {
    const [ana, ben] = await Promise.all([server.member(), server.member()]);
    const id = await directChat(ana, ben);
    const viewers = [{ conversationId: id, userId: ana.id, afterSeq: 0, hidden: NOBODY }];
    const caches = [new TextCache(server.db.manager), new TextCache(server.db.manager, 1)];
    let needles: Message[] = [];

    for (let round = 0; round < 2; round++) {
      const texts = Array.from({ length: 300 }, (_, index) => (index % 7 ? 'hay' : 'needle'));
      const sent = await Promise.all(texts.map(text => ben.socket.say(id, text)));
      needles = [...sent.filter(({ text }) => text === 'needle').reverse(), ...needles];
      await remove(ben, needles.pop() as Message);

      for (const cache of caches) {
        const seqs = [];
        let cursor: string | undefined;
        do {
          const page = await findWords(cache, viewers, { q: 'needle', cursor });
          seqs.push(...page.items.map(({ seq }) => seq));
          cursor = page.nextCursor ?? undefined;
        } while (cursor);
        expect(seqs).toEqual(needles.map(({ seq }) => seq));
      }
    }
  });
});
