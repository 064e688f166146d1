import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { crc32 } from 'node:zlib';
import { limits, meEndpoints } from '@hereabouts/contracts';
import sharp from 'sharp';
import { expect, onTestFinished, test, vi } from 'vitest';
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

test('stalled uploads use up the share of their sender, and of nobody else', async () => {
  const member = await server.member();
  const headers = { authorization: `Bearer ${member.token}`, expect: '100-continue' };
  const stalled = [1, 2, 3, 4].map(() =>
    request(`${server.url}/me/avatar`, { method: 'PUT', headers })
  );
  await Promise.all(stalled.map(upload => once(upload, 'continue')));

  const large = Buffer.alloc(5 * 1024 * 1024);
  await expectRefusal(setPhoto(member, large), 'unavailable');
  await setPhoto(member);
  await expectRefusal(setPhoto(await server.member(), large), 'avatar_unreadable');
  await Promise.all(stalled.map(upload => once(upload.end(), 'response')));
  await expectRefusal(setPhoto(member, large), 'avatar_unreadable');
});

function upload({ token }, body) {
  const headers = { authorization: `Bearer ${token}` };
  return fetch(`${server.url}/me/avatar`, { method: 'PUT', headers, body, duplex: 'half' });
}

test.each([
  ['nested lists', '['.repeat(1e6) + ']'.repeat(1e6)],
  ['nested objects', `${'{"a":'.repeat(1e5)}0${'}'.repeat(1e5)}`],
  ['a long list', `[${'0,'.repeat(1e5)}0]`],
])('a large body of %s is refused without being parsed', async (_, value) => {
  const member = await server.member();
  const parse = vi.spyOn(JSON, 'parse');
  onTestFinished(() => parse.mockRestore());
  expect((await upload(member, `{"base64":${value}}`)).status).toBe(400);
  expect(parse.mock.calls.some(([text]) => text.length > value.length)).toBe(false);
});

test('a photo may come in chunks, in spaced JSON with its base64 in lines', async () => {
  const base64 = (await noisyJpeg(800, 600)).toString('base64').replace(/.{76}/g, '$&\n');
  const json = JSON.stringify({ base64 }, null, 2).replaceAll('/', '\\/');
  expect((await upload(await server.member(), new Blob([json]).stream())).status).toBe(200);
});

test('a body that states no length is cut off at the limit', async () => {
  const endless = new Blob([Buffer.alloc(meEndpoints.setAvatar.maxBodyBytes + 1)]).stream();
  expect((await upload(await server.member(), endless)).status).toBe(413);
});

test('a drawing or a TIFF reaches no parser', async () => {
  const drawing = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  for (const file of [drawing, await plain(9, 9).tiff().toBuffer()]) {
    await expect(sharp(file).metadata()).rejects.toThrow('unsupported image format');
  }
});

/** A small interlaced 16-bit PNG whose header claims that it is `side` pixels each way. */
async function pngClaiming(side: number) {
  const deep = plain(8, 8).ensureAlpha().toColourspace('rgb16');
  const png = await deep.png({ progressive: true }).toBuffer();
  png.writeUInt32BE(side, 16);
  png.writeUInt32BE(side, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

test('a picture that would take too much memory is refused by its header', async () => {
  const member = await server.member();
  await expectRefusal(setPhoto(member, await pngClaiming(7200)), 'too_large');
  await expectRefusal(setPhoto(member, await plain(1, 60_000).png().toBuffer()), 'too_large');
});

test("neither one member's many pictures nor others' costly ones hold up a photo", async () => {
  const { images } = server.app.platform;
  const [ordinary, costly] = [await plain(9, 9).jpeg().toBuffer(), await pngClaiming(4000)];
  let finish;
  const slowly = new Promise(resolve => (finish = resolve));
  const waiting = [1, 2, 3].flatMap(number => [
    images.convert('eager', ordinary, 'avatar_unreadable', () => slowly),
    images.convert(`costly ${number}`, costly, 'avatar_unreadable', () => slowly),
  ]);

  expect((await setPhoto(await server.member(), ordinary)).avatarUrl).toMatch(/^\/avatars\//);
  finish();
  await Promise.all(waiting);
});
