import { limits } from '@hereabouts/contracts';
import type { DeviceImages, ImageOutcome } from '../../../apps/mobile/src/native/device';
import type { PickedPhoto } from '../../../apps/mobile/src/native/photos';
import type { Permissions } from './permissions';
import { photoFolder } from './photoFolder';

function chooseFiles(most: number): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    multiple: most > 1,
  });
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => resolve(Array.from(input.files ?? []).slice(0, most));
    input.click();
  });
}

function readBase64(file: File): Promise<string> {
  const reader = new FileReader();
  return new Promise((resolve, reject) => {
    reader.onload = () => resolve(String(reader.result).replace(/^.*,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });
}

async function pick(): Promise<ImageOutcome> {
  const [file] = await chooseFiles(1);
  if (!file) return { kind: 'cancelled' };
  return { kind: 'picked', base64: await readBase64(file), mimeType: file.type };
}

/** As a phone's picker does, this leaves a small picture as it is. */
async function scaleDown(file: File): Promise<PickedPhoto> {
  const picture = await createImageBitmap(file);
  const scale = Math.min(1, limits.photo.longestSide / Math.max(picture.width, picture.height));
  const [width, height] = [Math.ceil(picture.width * scale), Math.ceil(picture.height * scale)];
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(picture, 0, 0, width, height);
  const scaled = scale < 1 ? await canvas.convertToBlob({ type: file.type, quality: 0.8 }) : file;
  return { bytes: new Uint8Array(await scaled.arrayBuffer()), width, height };
}

async function pickToSend(most: number): Promise<PickedPhoto[]> {
  return Promise.all((await chooseFiles(most)).map(scaleDown));
}

export function createImages(prefix: string, permissions: Permissions): DeviceImages {
  const [unsent, fetched] = [`${prefix}/unsent`, `${prefix}/fetched`];
  return {
    pick,
    pickToSend,
    takeToSend: async () =>
      (await permissions.request('camera')) === 'granted' ? pickToSend(1) : 'denied',
    unsent: photoFolder(unsent),
    fetched: photoFolder(fetched),
    // Profile photos are in the browser's own cache, which a page cannot reach.
    clearCache: async () =>
      void (await Promise.all([caches.delete(unsent), caches.delete(fetched)])),
  };
}
