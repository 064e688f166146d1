import { expect, test } from 'vitest';
import { findInvitation, invitationLink } from './invitations';

const pulseId = '0b0e7c1e-52a4-4f0a-9d55-3c1f6a7e8b90';
const publicUrl = 'https://chat.example.org';
const link = `${publicUrl}/p/${pulseId}`;

test("a link is on the server's public address, or else in the app's own scheme", () => {
  expect(invitationLink({ pulseId, publicUrl })).toBe(link);
  expect(invitationLink({ pulseId })).toBe(`hereabouts://p/${pulseId}`);
  expect(findInvitation(invitationLink({ pulseId }))).toEqual({ pulseId });
});

test.each([link, link.toUpperCase(), `${link}/`, `${link}?fbclid=1`, `Come along (${link}).`])(
  'finds the invitation in %s',
  text => expect(findInvitation(text)).toEqual({ pulseId, publicUrl })
);

test.each([link.slice(0, -1), `${link}0`, `${publicUrl}/blog/p/${pulseId}`, pulseId])(
  'finds none in %s',
  text => expect(findInvitation(text)).toBeUndefined()
);
