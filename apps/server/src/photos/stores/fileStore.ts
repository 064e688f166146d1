/** Where the photos' bytes are kept. Every process of a server must reach the same one. */
export interface FileStore {
  put(name: string, bytes: Uint8Array): Promise<void>;
  get(name: string): Promise<Uint8Array | undefined>;
  /** A file that is not there is no error. */
  remove(name: string): Promise<void>;
}
