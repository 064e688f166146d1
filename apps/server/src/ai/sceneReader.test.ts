import { meEndpoints, messageEndpoints } from '@hereabouts/contracts';
import { describe, expect, it } from 'vitest';
import { catchUpFor, draftsFor, optionsFor, useWatchedAi } from '../../../../test/server/ai';
import { block, directChat, groupChat, textsOf } from '../../../../test/server/conversations';
import { sendPhoto } from '../../../../test/server/photos';
import { pulseWith } from '../../../../test/server/pulses';
import type { Member } from '../../../../test/server/testServer';
import { useServer } from '../../../../test/server/useServer';

const ai = useWatchedAi();
const server = useServer({ ai });

async function people() {
  return {
    me: await server.member({ displayName: 'Samira Rivera' }),
    priya: await server.member({ displayName: 'Priya Nair', pulseAlias: 'Amber Fox' }),
    jonas: await server.member({ displayName: 'Jonas Keller' }),
  };
}

/** What the provider is sent, and what comes back, when `member` uses all three actions. */
async function everythingFor(member: Member, id: string, targetSeq?: number) {
  const answers = [
    await draftsFor(member, id, { targetSeq }),
    await catchUpFor(member, id),
    await optionsFor(member, id),
  ];
  return ai.sent() + JSON.stringify(answers);
}

describe('the provider is never sent', () => {
  it('more of a photo than its caption, and that there was one', async () => {
    const { me, priya, jonas } = await people();
    const id = await groupChat(me, [priya, jonas]);
    const { message } = await sendPhoto(priya, id, 'Is this your tent?');

    const all = await everythingFor(me, id);
    expect(all).toContain('(photo) Is this your tent?');
    for (const secret of [message.photo.id, message.photo.thumbHash])
      expect(all).not.toContain(secret);
  });

  it.each(['I blocked them', 'they blocked me'])(
    'a blocked person’s text when %s, even quoted',
    async who => {
      const { me, priya, jonas } = await people();
      const id = await groupChat(me, [priya, jonas]);
      const { seq } = await jonas.socket.say(id, 'Forbidden fruit or forbidden cake?');
      await priya.socket.say(id, 'Thai or pizza?', { replyToSeq: seq });
      await (who === 'I blocked them'
        ? block(me, { userId: jonas.id })
        : block(jonas, { userId: me.id }));

      const all = await everythingFor(me, id, seq);
      expect(all).toContain('Thai or pizza?');
      expect(all).not.toMatch(/forbidden|Jonas/i);
    }
  );

  it('a blocked account’s text where I can still read it', async () => {
    const { me, priya, jonas } = await people();
    const id = await groupChat(me, [priya, jonas]);
    await priya.socket.say(id, 'Thai or pizza?');
    await jonas.socket.say(id, 'Forbidden words');
    const { sender } = await jonas.socket.say(await pulseWith(me, [jonas]), 'hello');
    await block(me, { personaId: sender.id });

    expect(await textsOf(me, id)).toContain('Forbidden words');
    expect(await everythingFor(me, id)).not.toContain('Forbidden');
  });

  it('the name, number or id behind an alias, mine included', async () => {
    const { me, priya, jonas } = await people();
    await jonas.call(meEndpoints.update, { body: { pulseVisibility: 'named' } });
    const id = await pulseWith(priya, [me, jonas]);
    await me.socket.say(id, 'Joining the line now');
    await jonas.socket.say(id, 'Written under my name');
    await jonas.call(meEndpoints.update, { body: { pulseVisibility: 'alias' } });
    await priya.socket.say(id, 'Fish or mushroom?');

    const all = await everythingFor(me, id);
    expect(all).toContain('Amber Fox');
    expect(all).toContain('Written under my name');
    for (const { user } of [me, priya, jonas]) {
      for (const secret of [user.displayName, user.phone, user.id].join(' ').split(' ')) {
        expect(all).not.toContain(secret);
      }
    }
  });

  it('another conversation, or a deleted message', async () => {
    const { me, priya, jonas } = await people();
    const [id, otherId] = [await directChat(priya, me), await directChat(jonas, me)];
    await me.socket.say(otherId, 'Elsewhere I wrote this');
    await jonas.socket.say(otherId, 'Elsewhere he wrote that');
    await priya.socket.say(id, 'Thai or pizza?');
    const { seq } = await priya.socket.say(id, 'Regretted words');
    await priya.call(messageEndpoints.remove, { params: { id, seq } });

    expect(await everythingFor(me, id)).not.toMatch(/Elsewhere|Regretted/);
    ai.summarise.mockClear();
    await catchUpFor(me);
    const speakers = ai.summarise.mock.calls.map(([{ input }]) =>
      input.lines.flatMap(line => line.speaker ?? [])
    );
    expect(speakers.sort()).toEqual([['Jonas Keller'], ['Priya Nair']]);
  });
});
