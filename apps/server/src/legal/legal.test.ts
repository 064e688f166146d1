import { limits, meEndpoints } from '@hereabouts/contracts';
import { expect, test } from 'vitest';
import { directChat } from '../../../../test/server/conversations';
import { PageVisitor } from '../../../../test/server/moderation';
import { signIn } from '../../../../test/server/signIn';
import { expectRefusal, useServer } from '../../../../test/server/useServer';
import { TermsAcceptance } from './entities';

const server = useServer({
  legal: { OPERATOR_NAME: 'Field & Friends', TERMS_URL: 'https://example.org/our-terms' },
});
const visitor = new PageVisitor(server);

test('the documents name the operator, who can put their own in place of one', async () => {
  for (const path of ['/privacy', '/child-safety', '/delete-account']) {
    expect((await visitor.get(path)).html).toMatch(/Field &amp; Friends.*mailto:help@hereabouts/s);
  }
  expect((await visitor.get('/terms')).headers.location).toBe('https://example.org/our-terms');
});

test('finishing the profile accepts the terms, once', async () => {
  const { client } = await signIn(server, '+447400999001');
  expect(await server.db.manager.count(TermsAcceptance)).toBe(0);
  const acceptedAt = new Date(server.clock.now());
  const { id } = await client.call(meEndpoints.update, { body: { displayName: 'Ada' } });
  server.clock.advance(1);
  await client.call(meEndpoints.update, { body: { displayName: 'Ada L' } });
  expect(await server.db.manager.find(TermsAcceptance)).toEqual([{ userId: id, acceptedAt }]);
});

test('an account is deleted with a texted code, however the two are typed', async () => {
  const ada = await server.member();
  const { phone } = ada.user;
  expect((await visitor.post('/delete-account', { phone: '07400 123' })).html).toMatch(
    /value="07400 123".*country code/s
  );
  await visitor.post('/delete-account', { phone: ` 0044 (0)${phone.slice(3)}` });
  const wrong = await visitor.post('/delete-account/code', { phone, code: '1' });
  expect(wrong.html).toContain('That code is not right');
  await ada.call(meEndpoints.get);

  const code = `${server.sms.codes.get(phone)} is your Hereabouts code. It works for 10 minutes.`;
  expect((await visitor.post('/delete-account/code', { phone, code })).html).toContain(
    'Your account is deleted'
  );
  await expectRefusal(ada.call(meEndpoints.get), 'unauthorized');
  expect(await server.tablesHolding(phone)).toEqual([]);
  expect((await visitor.prove('/delete-account', phone)).html).toContain('nothing to delete');
});

test("a number's new owner cannot delete a dormant account", async () => {
  const [ada, ben] = await server.members(2);
  await ada.socket.say(await directChat(ada, ben), 'Hello');
  await server.advance(limits.account.dormantMs);
  expect((await visitor.prove('/delete-account', ada.user.phone)).html).toContain(
    'Nothing was deleted'
  );
  expect(await ada.call(meEndpoints.get)).toMatchObject({ id: ada.id });
});
