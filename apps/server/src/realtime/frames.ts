import { Sender } from 'ws';

declare module 'ws' {
  /** Exported by ws, but missing from its typings. */
  export const Sender: {
    frame(data: Buffer, options: { fin: boolean; opcode: number; mask: boolean }): Buffer[];
  };
}

const TEXT_FRAME = { fin: true, opcode: 1, mask: false };

/**
 * A frame is built once, however many sockets get it. `ws.send` builds it again for each, which more
 * than halves what a busy pulse can deliver.
 */
export function encodeFrame(json: string): Buffer {
  return Buffer.concat(Sender.frame(Buffer.from(json), TEXT_FRAME));
}
