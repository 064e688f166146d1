import { fromByteArray, toByteArray } from 'base64-js';
import { FileSystem } from 'react-native-file-access';
import type { PhotoFolder } from '../photos';

/** iOS takes a picture without an extension for a bundled PNG. Decoders go by the content. */
const EXTENSION = '.jpg';

export function photoFolder(folder: string): PhotoFolder & { clear(): Promise<void> } {
  const pathOf = (id: string): string => `${folder}/${id}${EXTENSION}`;
  const uriOf = (id: string): string => encodeURI(`file://${pathOf(id)}`);
  const unlinkAll = (names: string[]): Promise<unknown> =>
    Promise.all(names.map(name => FileSystem.unlink(`${folder}/${name}`)));

  /** Android refuses to make a folder that exists. */
  async function makeFolder(): Promise<void> {
    if (!(await FileSystem.exists(folder))) await FileSystem.mkdir(folder);
  }

  async function prepare(): Promise<void> {
    await makeFolder();
    await unlinkAll((await FileSystem.ls(folder)).filter(name => !name.endsWith(EXTENSION)));
  }
  let preparing: Promise<void> | undefined;
  /** Clearing the app's cache deletes the folder itself, at any time. */
  const prepared = (): Promise<void> =>
    (preparing = preparing ? preparing.then(makeFolder, prepare) : prepare());

  return {
    async list() {
      await prepared();
      const whole = (await FileSystem.ls(folder)).filter(name => name.endsWith(EXTENSION));
      const ids = whole.map(name => name.slice(0, -EXTENSION.length));
      return Object.fromEntries(ids.map(id => [id, uriOf(id)]));
    },
    async write(id, bytes) {
      await prepared();
      const partial = `${pathOf(id)}.part`;
      await FileSystem.writeFile(partial, fromByteArray(bytes), 'base64');
      await FileSystem.mv(partial, pathOf(id));
      return uriOf(id);
    },
    read: async id => toByteArray(await FileSystem.readFile(pathOf(id), 'base64')),
    remove: id => FileSystem.unlink(pathOf(id)),
    async clear() {
      await prepared();
      await unlinkAll(await FileSystem.ls(folder));
    },
  };
}
