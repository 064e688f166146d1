import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { limits, meEndpoints } from '@hereabouts/contracts';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { setPhoto } from '../../../../test/server/photos';
import { expectRefusal, useServer } from '../../../../test/server/useServer';

const server = useServer();

const plain = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'red' } });

const noisyJpeg = (width: number, height: number) =>
  sharp(randomBytes(width * height), { raw: { width, height, channels: 1 } })
    .jpeg({ optimiseCoding: false })
    .toBuffer();

test('a photo is stored upright, small and without its metadata', async () => {
  // Red on the left and blue on the right, marked as needing a quarter turn clockwise.
  const sideways = await plain(600, 900)
    .extend({ right: 600, background: 'blue' })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();
  const { avatarUrl } = await setPhoto(await server.member(), sideways);

  const response = await fetch(server.url + avatarUrl);
  expect(response.headers.get('content-type')).toBe('image/jpeg');
  const avatar = sharp(await response.arrayBuffer());
  const { width, height, exif, icc } = await avatar.metadata();
  expect({ width, height, exif, icc }).toEqual({ width: 512, height: 512 });
  const topRight = { left: 500, top: 10, width: 1, height: 1 };
  const [red, , blue] = await avatar.extract(topRight).raw().toBuffer();
  expect(red - blue).toBeGreaterThan(200);
});

test('a 12-megapixel photo of several megabytes is accepted', async () => {
  const photo = await noisyJpeg(4032, 3024);
  expect(photo.length).toBeGreaterThan(6e6);
  expect((await setPhoto(await server.member(), photo)).avatarUrl).toMatch(/^\/avatars\//);
});

test('a photo that is replaced or removed is gone', async () => {
  const member = await server.member();
  const photos = [await setPhoto(member), await setPhoto(member)];
  expect(await member.call(meEndpoints.removeAvatar)).toMatchObject({ avatarUrl: null });
  for (const { avatarUrl } of photos)
    expect((await fetch(server.url + avatarUrl)).status).toBe(404);
});

test('what is no picture, or is huge, is refused and the old photo stays', async () => {
  const member = await server.member();
  const { avatarUrl } = await setPhoto(member);

  const jpeg = await noisyJpeg(200, 200);
  const drawing = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const file of ['', '%PDF-1.7', drawing, jpeg.subarray(0, jpeg.length / 2)]) {
    await expectRefusal(setPhoto(member, Buffer.from(file)), 'avatar_unreadable');
  }

  // A small file that claims to be 60,000 pixels each way.
  const frameHeader = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(60_000, frameHeader + 5);
  jpeg.writeUInt16BE(60_000, frameHeader + 7);
  await expectRefusal(setPhoto(member, jpeg), 'too_large');
  const oversized = Buffer.alloc(limits.profile.avatarBytes + 4096);
  await expectRefusal(setPhoto(member, oversized), 'too_large');

  expect(await member.call(meEndpoints.get)).toMatchObject({ avatarUrl });
});

test('while huge uploads fill the server, a large one must wait and a small one passes', async () => {
  const member = await server.member();
  const headers = { authorization: `Bearer ${member.token}`, expect: '100-continue' };
  const stalled = [1, 2, 3, 4].map(() =>
    request(`${server.url}/me/avatar`, { method: 'PUT', headers })
  );
  await Promise.all(stalled.map(upload => once(upload, 'continue')));

  const large = Buffer.alloc(5 * 1024 * 1024);
  await expectRefusal(setPhoto(member, large), 'unavailable');
  await setPhoto(member);
  await Promise.all(stalled.map(upload => once(upload.end(), 'response')));
  await expectRefusal(setPhoto(member, large), 'avatar_unreadable');
});
