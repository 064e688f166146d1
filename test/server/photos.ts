import { existsSync, readdirSync } from 'node:fs';
import { meEndpoints, photoEndpoints } from '@hereabouts/contracts';
import type { ApiClient } from '../../dev/client/apiClient';
import type { SocketClient } from '../../dev/client/socketClient';

const ONE_PIXEL_GIF = Buffer.from('R0lGODlhAQABAIAAAP8AAAAAACwAAAAAAQABAAACAkQBADs=', 'base64');

export function uploadPhoto(member: ApiClient, id: string, body: Uint8Array = ONE_PIXEL_GIF) {
  return member.call(photoEndpoints.upload, { params: { id }, body });
}

export async function sendPhoto(
  member: ApiClient & { socket: SocketClient },
  conversationId: string,
  caption = '',
  file?: Uint8Array
) {
  const { id } = await uploadPhoto(member, conversationId, file);
  return { id, message: await member.socket.say(conversationId, caption, { photoId: id }) };
}

export function fetchPhoto(member: ApiClient, id: string) {
  return member.request(photoEndpoints.get, { params: { id } });
}

export function filesIn(folder: string) {
  const entries = existsSync(folder)
    ? readdirSync(folder, { recursive: true, withFileTypes: true })
    : [];
  return entries.filter(entry => entry.isFile()).map(({ name }) => name);
}

export function setPhoto(member: ApiClient, file: Buffer = ONE_PIXEL_GIF) {
  return member.call(meEndpoints.setAvatar, { body: { base64: file.toString('base64') } });
}
