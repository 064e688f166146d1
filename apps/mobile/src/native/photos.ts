export interface PickedPhoto {
  bytes: Uint8Array;
  /** Of the upright picture. */
  width: number;
  height: number;
}

/** Pictures that only this app can read. A `uri` is what an `Image` takes. */
export interface PhotoFolder {
  /** The uri of each, by id. */
  list(): Promise<Record<string, string>>;
  /** Resolves to its uri. A file that is cut short is never listed. */
  write(id: string, bytes: Uint8Array): Promise<string>;
  read(id: string): Promise<Uint8Array>;
  remove(id: string): Promise<void>;
}

export interface DevicePhotos {
  /** Scaled down for sending. Empty if cancelled. Rejects when one cannot be read. */
  pickToSend(most: number): Promise<PickedPhoto[]>;
  /** The same from the camera, prompting for it if needed. */
  takeToSend(): Promise<PickedPhoto[] | 'denied'>;
  /** The system never empties this folder. */
  unsent: PhotoFolder;
  /** The system may empty this one. */
  fetched: PhotoFolder;
}
