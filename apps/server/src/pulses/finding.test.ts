import {
  barsAt,
  conversationEndpoints,
  DAY_MS,
  HOUR_MS,
  limits,
  messageEndpoints,
  MINUTE_MS,
  pulseEndpoints,
  serviceEndpoints,
} from '@hereabouts/contracts';
import { createHash, randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { answerTip, pin } from '../../../../test/server/board';
import { block, groupChat } from '../../../../test/server/conversations';
import {
  endPulse,
  lonelySpot,
  nearbyOf,
  north,
  peekAt,
  pulseWith,
  SPOT,
  startPulse,
} from '../../../../test/server/pulses';
import { expectRefusal, useServer } from '../../../../test/server/useServer';
import { linkSettingsSchema } from './invitations/linkSettings';

const FINGERPRINT = new Array(32).fill('AB').join(':');

const server = useServer({
  links: linkSettingsSchema.parse({
    PUBLIC_URL: 'https://Chat.Example.org/',
    ANDROID_CERT_SHA256: FINGERPRINT.toLowerCase(),
    APPLE_TEAM_ID: 'A1B2C3D4E5',
  }),
});

describe('the nearby list', () => {
  const { barMs } = limits.activity;

  it('is busy while 10 messages by 3 people lie within 15 minutes, also after a restart', async () => {
    await server.advance(barMs - (server.clock.now() % barMs));
    const [ana, ben, cam] = await server.members(3);
    const spot = lonelySpot();
    const id = await pulseWith(ana, [ben, cam], spot);
    const activity = async () => (await nearbyOf(ana, spot))[0].activity;
    const busy = () => nearbyOf(ana, { ...spot, filter: 'busy' });
    expect(await activity()).toBeNull();

    for (let n = 0; n < 10; n++) await [ana, ben][n % 2].socket.say(id, `Message ${n}`);
    expect(await activity()).toEqual({ bars: [10] });
    const busyUntil = new Date(server.clock.now() + 15 * MINUTE_MS).toISOString();
    await server.advance(14 * MINUTE_MS);
    await cam.socket.say(id, 'A third voice');
    expect(await busy()).toMatchObject([{ id, activity: { bars: [11], busyUntil } }]);
    await server.advance(MINUTE_MS);
    expect(await busy()).toEqual([]);

    await server.advance(barMs);
    for (let n = 0; n < 9; n++) await [ana, ben, cam][n % 3].socket.say(id, `Again ${n}`);
    expect(await activity()).toEqual({ bars: [11, 0, 9] });
    await ana.socket.say(id, 'The tenth');
    await server.restart();
    expect(await busy()).toMatchObject([{ activity: { bars: [11, 0, 10] } }]);
  });

  it('answers with the same bytes while nothing happens, and the phone moves the chart on', async () => {
    const ana = await server.member();
    const query = lonelySpot();
    await ana.socket.say(await pulseWith(ana, [], query), 'Anyone?');
    const answer = async () => JSON.stringify(await ana.call(pulseEndpoints.nearby, { query }));
    const [first, wroteAt] = [await answer(), server.clock.now()];
    await server.advance(HOUR_MS);
    expect(await answer()).toBe(first);

    expect(barsAt([1], wroteAt, wroteAt - HOUR_MS)).toEqual([1]);
    expect(barsAt([1], wroteAt, wroteAt + HOUR_MS)).toEqual([1, 0, 0, 0, 0]);
    expect(barsAt([1], wroteAt, wroteAt + 2 * HOUR_MS)).toEqual([0, 0, 0, 0, 0, 0, 0, 0]);
  });

  it('filters by new, joined and start, and refuses an unknown filter', async () => {
    const [ana, ben] = await server.members(2);
    const spot = lonelySpot();
    const joined = await pulseWith(ana, [ben], spot);
    const left = await pulseWith(ana, [ben], spot);
    await ben.call(conversationEndpoints.leave, { params: { id: left } });
    for (const id of [joined, left]) await ana.socket.say(id, 'Hello');
    const startedAfter = new Date(server.clock.now()).toISOString();
    await server.advance(MINUTE_MS);
    const silent = await pulseWith(ana, [], spot);

    const ids = async query => (await nearbyOf(ben, { ...spot, ...query })).map(({ id }) => id);
    expect(await ids({ filter: 'new' })).toEqual([silent]);
    expect(await ids({ filter: 'joined' })).toEqual([joined]);
    expect(await ids({ startedAfter })).toEqual([silent]);
    await expectRefusal(ids({ filter: 'loud' }), 'invalid_request');
  });
});

describe('a peek', () => {
  async function pulseWithNotice() {
    const [host, writer, passerBy] = await server.members(3);
    const id = await pulseWith(host, [writer]);
    const notice = await writer.socket.say(id, 'Water by the gate');
    await pin(host, notice);
    await answerTip(host, notice);
    await host.socket.say(id, 'Thanks', { replyToSeq: notice.seq });
    return { id, host, writer, passerBy, notice };
  }

  it('gives the pins, the confirmed tips and the last five messages', async () => {
    const { id, writer, passerBy } = await pulseWithNotice();
    for (const text of ['1', '2', '3', '4']) await writer.socket.say(id, text);
    await answerTip(writer, await writer.socket.say(id, 'Unconfirmed'));

    const { items, pins, tips, distanceM } = await peekAt(passerBy, id, north(SPOT, 140));
    expect(items.map(({ text }) => text)).toEqual(['Unconfirmed', '4', '3', '2', '1']);
    expect(pins).toMatchObject([{ message: { text: 'Water by the gate' }, pinnedBy: null }]);
    expect(tips).toMatchObject([{ message: { text: 'Water by the gate' }, confirmations: 1 }]);
    expect(distanceM).toBe(150);
  });

  it('gives nothing across a block in either direction, or of a deleted message', async () => {
    const { id, host, writer, passerBy, notice } = await pulseWithNotice();
    const [blocker, blocked] = await server.members(2);
    await joinAndLeave(blocker, id, () => block(blocker, { personaId: notice.sender.id }));
    await joinAndLeave(blocked, id, ({ me }) => block(writer, { personaId: me.id }));
    const seenBy = async member => JSON.stringify(await peekAt(member, id));
    for (const member of [blocker, blocked]) {
      expect(await seenBy(member)).toContain('Thanks');
      expect(await seenBy(member)).not.toMatch(new RegExp(`Water|${notice.sender.id}`));
    }

    expect(await seenBy(passerBy)).toContain('Water');
    await host.call(messageEndpoints.remove, { params: { id, seq: notice.seq } });
    expect(await seenBy(passerBy)).not.toMatch(new RegExp(`Water|${notice.id}`));
  });

  it('is refused out of range, without location sharing, once removed, faded or purged', async () => {
    const { id, host, writer, passerBy, notice } = await pulseWithNotice();
    await expectRefusal(peekAt(passerBy, id, north(SPOT, 501)), 'out_of_range');
    await expectRefusal(peekAt(passerBy, id, { lat: 91, lng: 0 }), 'invalid_request');
    const hermit = await server.member({ locationSharing: false });
    await expectRefusal(peekAt(hermit, id), 'location_sharing_off');
    await expectRefusal(peekAt(host, await groupChat(host, [writer, passerBy])), 'not_found');

    const params = { id, personId: notice.sender.id };
    await host.call(conversationEndpoints.removeParticipant, { params });
    await expectRefusal(peekAt(writer, id), 'removed');
    await endPulse(host, id);
    await expectRefusal(peekAt(passerBy, id), 'faded');
    server.clock.advance(DAY_MS);
    await expectRefusal(peekAt(passerBy, id), 'not_found');
  });

  async function joinAndLeave(member, id: string, meanwhile) {
    const params = { id };
    await meanwhile((await member.call(pulseEndpoints.join, { params, body: SPOT })).conversation);
    await member.call(conversationEndpoints.leave, { params });
  }
});

describe('an invitation', () => {
  const get = (path: string) => fetch(server.url + path);

  it('is a page with the title as text and nothing else of the pulse, until that is deleted', async () => {
    const ana = await server.member();
    const { id } = await startPulse(ana, {
      title: '<b>Tacos</b> & co',
      description: 'By the bins',
    });
    const response = await get(`/p/${id}`);
    const page = await response.text();
    expect(response.headers.get('content-type')).toContain('text/html');
    expect(page).toContain('&lt;b&gt;Tacos&lt;/b&gt; &amp; co</h1>');
    expect(page).toContain(`href="hereabouts://p/${id}"`);
    expect(page).not.toMatch(/<b>|By the bins/);
    const style = createHash('sha256').update(/<style>(.*)<\/style>/s.exec(page)![1]);
    expect(response.headers.get('content-security-policy')).toContain(
      `default-src 'none'; style-src 'sha256-${style.digest('base64')}'`
    );
    expect(response.headers.get('cache-control')).toBe('no-store');

    await endPulse(ana, id);
    const over = await (await get(`/p/${id.toUpperCase()}/`)).text();
    expect(over).toContain('This pulse is over');
    expect(over).not.toContain('Open in Hereabouts');

    server.clock.advance(DAY_MS);
    const group = await groupChat(ana, await server.members(2));
    for (const other of [id, group, randomUUID(), 'cut-short']) {
      const gone = await get(`/p/${other}`);
      expect(gone.status).toBe(404);
      expect(await gone.text()).toMatch(/<h1>This pulse is gone/);
    }
  });

  it('opens the app from the public address, which must be the root of a site', async () => {
    const { publicUrl } = await server.visitor.call(serviceEndpoints.about);
    expect(publicUrl).toBe('https://chat.example.org');
    expect(await (await get('/.well-known/assetlinks.json')).json()).toMatchObject([
      { target: { package_name: 'app.hereabouts', sha256_cert_fingerprints: [FINGERPRINT] } },
    ]);
    expect(await (await get('/.well-known/apple-app-site-association')).json()).toEqual({
      applinks: {
        details: [{ appIDs: ['A1B2C3D4E5.app.hereabouts'], components: [{ '/': '/p/*' }] }],
      },
    });
    for (const PUBLIC_URL of [
      'chat.example.org',
      'https://example.org/chat',
      'ftp://example.org',
    ]) {
      expect(linkSettingsSchema.safeParse({ PUBLIC_URL }).error?.message).toContain('https://HOST');
    }
  });
});
