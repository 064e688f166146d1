import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { afterAll } from 'vitest';

export const LOOPBACK = '127.0.0.1';

/** A child process that can be stopped and started again. */
export class Program {
  /** Standard output and error since the last start. */
  output = '';
  private child?: ChildProcess;
  private ended: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly command: string[],
    private readonly ready: RegExp,
    private readonly options: SpawnOptions = {}
  ) {}

  async start() {
    const [file = '', ...args] = this.command;
    const env = { PATH: `${process.env.PATH}:/usr/sbin`, ...this.options.env };
    this.output = '';
    this.child = spawn(file, args, { ...this.options, env });
    this.ended = once(this.child, 'close');
    for (const stream of [this.child.stdout, this.child.stderr]) {
      stream?.on('data', (chunk: Buffer) => (this.output += chunk.toString()));
    }
    await this.prints(this.ready);
    return this;
  }

  async prints(pattern: RegExp) {
    for (;;) {
      const hasEnded = await Promise.race([this.ended, pause(20)]);
      const match = pattern.exec(this.output);
      if (match) return match;
      if (hasEnded) throw new Error(`${this.command[0]} ended:\n${this.output}`);
    }
  }

  signal(signal: NodeJS.Signals) {
    this.child?.kill(signal);
  }

  /** Resolves to the exit code. */
  async stop(signal: NodeJS.Signals = 'SIGKILL') {
    this.signal(signal);
    await this.ended;
    return this.child?.exitCode;
  }
}

/** The throwaway programs and files of the calling test file. */
export function usePrograms() {
  const directory = mkdtempSync(join(tmpdir(), 'hereabouts-'));
  const programs: Program[] = [];
  afterAll(async () => {
    await Promise.allSettled(programs.map(program => program.stop()));
    rmSync(directory, { recursive: true });
  });
  return {
    directory,
    start(...parameters: ConstructorParameters<typeof Program>) {
      const program = new Program(...parameters);
      programs.push(program);
      return program.start();
    },
  };
}
export type Programs = ReturnType<typeof usePrograms>;

export async function freePort() {
  const probe = createServer();
  await once(probe.listen(0, LOOPBACK), 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}
