import { meEndpoints } from '@hereabouts/contracts';
import type { ApiClient } from '../../dev/client/apiClient';

const ONE_PIXEL_GIF = Buffer.from('R0lGODlhAQABAIAAAP8AAAAAACwAAAAAAQABAAACAkQBADs=', 'base64');

export function setPhoto(member: ApiClient, file: Buffer = ONE_PIXEL_GIF) {
  return member.call(meEndpoints.setAvatar, { body: { base64: file.toString('base64') } });
}
