import { limits, MINUTE_MS, photoEndpoints, photoOf, SECOND_MS } from '@hereabouts/contracts';
import { v4 as uuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { ApiError } from '../../api/ApiError';
import type { Api } from '../../api/client';
import type { Cancel, Timers } from '../../api/clock';
import { together, type Unsubscribe } from '../../api/signal';
import type { DevicePhotos, PickedPhoto } from '../../native/photos';
import type { ChatState, ChatStore, History, UnsentPhoto } from './state';
import type { ChatSignals } from './sync';

/** A third of what one bar of signal carries. A slower upload is given up, and begun again. */
const SLOWEST_BYTES_PER_MS = 2;
const ANSWER_MS = 30 * SECOND_MS;
const FETCH_MS = 5 * MINUTE_MS;

type Folder = 'unsent' | 'fetched';
export type PhotoFolders = Pick<DevicePhotos, Folder>;

/** The uris of the files on this phone, and how far each upload has come. All are by id. */
interface PhotosState extends Record<Folder, Record<string, string>> {
  progress: Record<string, number>;
}

export interface Photos {
  state: StoreApi<PhotosState>;
  /** Copies a photo to where it outlasts a restart. Put it into a draft at once, or it is swept. */
  keep: (picked: PickedPhoto) => Promise<UnsentPhoto>;
  /** Resolves to the server's id for it. */
  upload: (conversationId: string, photo: UnsentPhoto, signal: AbortSignal) => Promise<string>;
  fetch: (id: string, signal: AbortSignal) => Promise<void>;
  /** The system may empty its cache while the app runs behind others. Those photos load again. */
  forgetEvicted: () => Promise<void>;
  /** Deletes each file once no draft, queued message or held message shows it. */
  follow: () => Unsubscribe;
}

interface PhotosOptions {
  api: Pick<Api, 'call'>;
  clock: Timers;
  store: ChatStore;
  events: ChatSignals;
  photoFolders: PhotoFolders;
  /** Until the stored outbox and drafts have been read, any unsent file may be theirs. */
  isUnsentRead: () => boolean;
}

function idsIn(history: History | undefined): string[] {
  const windows = history ? [history, ...(history.older ?? [])] : [];
  return windows.flatMap(({ messages }) => messages.flatMap(message => photoOf(message)?.id ?? []));
}

function idsInUse({ histories, outbox, drafts }: ChatState): Set<string | undefined> {
  return new Set([
    ...Object.values(histories).flatMap(idsIn),
    ...outbox.flatMap(({ photo, photoId }) => [photo?.id, photoId]),
    ...Object.values(drafts).flatMap(({ photos = [] }) => photos.map(({ id }) => id)),
  ]);
}

export function createPhotos(options: PhotosOptions): Photos {
  const { api, clock, store, events, photoFolders } = options;
  const state = createStore<PhotosState>(() => ({ unsent: {}, fetched: {}, progress: {} }));
  let listed: Promise<unknown> = Promise.resolve();

  function note<Table extends keyof PhotosState>(
    table: Table,
    id: string,
    value?: PhotosState[Table][string]
  ): void {
    const entries = { ...state.getState()[table], [id]: value };
    if (value === undefined) Reflect.deleteProperty(entries, id);
    state.setState({ [table]: entries });
  }

  async function write(folder: Folder, id: string, bytes: Uint8Array): Promise<void> {
    note(folder, id, await photoFolders[folder].write(id, bytes));
  }

  async function list(folder: Folder): Promise<void> {
    const found = await photoFolders[folder].list();
    state.setState(held => ({ [folder]: { ...found, ...held[folder] } }));
  }

  function erase(folder: Folder, goes: (id: string) => boolean): void {
    for (const id of Object.keys(state.getState()[folder]).filter(goes)) {
      note(folder, id);
      // What cannot be deleted now is listed again at the next start.
      photoFolders[folder].remove(id).catch(() => undefined);
    }
  }

  function sweep(): void {
    let inUse: ReturnType<typeof idsInUse> | undefined;
    const isUnused = (id: string): boolean => !(inUse ??= idsInUse(store.getState())).has(id);
    erase('fetched', isUnused);
    if (options.isUnsentRead()) erase('unsent', isUnused);
  }

  return {
    state,
    async keep({ bytes, width, height }) {
      const id = uuid();
      await write('unsent', id, bytes);
      return { id, width, height };
    },
    async upload(conversationId, photo, signal) {
      const body = await photoFolders.unsent.read(photo.id);
      // The server would hang up halfway, which looks like a lost signal.
      if (body.length > limits.photo.bytes) throw new ApiError('too_large');
      const timeoutMs = Math.round(ANSWER_MS + body.length / SLOWEST_BYTES_PER_MS);
      const onProgress = (share: number): void => note('progress', photo.id, share);
      const { id } = await api
        .call(
          photoEndpoints.upload,
          { params: { id: conversationId }, body },
          { signal, timeoutMs, onProgress }
        )
        .finally(() => note('progress', photo.id));
      // This only saves fetching my own photo back.
      await write('fetched', id, body).catch(() => undefined);
      return id;
    },
    async fetch(id, signal) {
      await listed;
      if (state.getState().fetched[id]) return;
      const bytes = await api.call(
        photoEndpoints.get,
        { params: { id } },
        { signal, timeoutMs: FETCH_MS }
      );
      await write('fetched', id, bytes);
    },
    async forgetEvicted() {
      const known = state.getState().fetched;
      const left = await photoFolders.fetched.list().catch(() => known);
      erase('fetched', id => id in known && !(id in left));
    },
    follow() {
      let cancel: Cancel | undefined;
      function sweepSoon(): void {
        cancel ??= clock.after(SECOND_MS, () => {
          cancel = undefined;
          sweep();
        });
      }
      listed = Promise.allSettled([list('unsent'), list('fetched')]);
      return together([
        store.subscribe(sweepSoon),
        state.subscribe(sweepSoon),
        events.erased.subscribe(sweep),
        events.retracted.subscribe(({ conversationId, seq }) => {
          if (seq !== undefined) return;
          // The server alone knows which of them I may still see.
          const doubtful = new Set(idsIn(store.getState().histories[conversationId]));
          erase('fetched', id => doubtful.has(id));
        }),
        () => cancel?.(),
      ]);
    },
  };
}
