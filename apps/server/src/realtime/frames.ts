import { Sender } from 'ws';

declare module 'ws' {
  /** Exported by ws, but missing from its typings. */
  export const Sender: {
    frame(data: Buffer, options: { fin: boolean; opcode: number; mask: boolean }): Buffer[];
  };
}

const TEXT_FRAME = { fin: true, opcode: 1, mask: false };

/** Frames are built once, however many sockets get them, and each socket gets one write. */
export function encodeFrames(events: string[]): Buffer {
  return Buffer.concat(events.flatMap(event => Sender.frame(Buffer.from(event), TEXT_FRAME)));
}
