import type { PhotoFolder } from '../../../apps/mobile/src/native/photos';

/** In the browser's Cache Storage, which outlasts a reload. */
export function photoFolder(name: string): PhotoFolder {
  const uris = new Map<string, string>();

  async function blobOf(id: string): Promise<Blob> {
    const stored = await caches.match(`/${id}`, { cacheName: name });
    if (!stored) throw new Error('No such photo');
    return stored.blob();
  }

  async function uriOf(id: string): Promise<string> {
    const uri = uris.get(id) ?? URL.createObjectURL(await blobOf(id));
    uris.set(id, uri);
    return uri;
  }

  return {
    async list() {
      const ids = (await (await caches.open(name)).keys()).map(({ url }) =>
        new URL(url).pathname.slice(1)
      );
      // One may be removed while they are being read.
      const read = await Promise.allSettled(ids.map(async id => [id, await uriOf(id)] as const));
      return Object.fromEntries(
        read.flatMap(one => (one.status === 'fulfilled' ? [one.value] : []))
      );
    },
    async write(id, bytes) {
      await (await caches.open(name)).put(`/${id}`, new Response(new Uint8Array(bytes)));
      return uriOf(id);
    },
    read: async id => new Uint8Array(await (await blobOf(id)).arrayBuffer()),
    async remove(id) {
      URL.revokeObjectURL(uris.get(id) ?? '');
      uris.delete(id);
      await (await caches.open(name)).delete(`/${id}`);
    },
  };
}
