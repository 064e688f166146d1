import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { preview, type PreviewServer } from 'vite';
import { phoneLinks } from '../../../dev/preview/link/phoneLinks';
import { builtPreviewConfig } from './previewBuild';
import type { ServerCommands } from './serverProcess';

function nextAnswer<Result>(child: ChildProcess): Promise<Result> {
  return new Promise((resolve, reject) => {
    const died = () => reject(new Error('The server ended. Its output, above, says why.'));
    if (!child.connected) return died();
    child.once('exit', died).once('message', ({ result }: { result: Result }) => {
      child.off('exit', died);
      resolve(result);
    });
  });
}

/** One worker's database, dev server and preview page, all on names and ports of its own. */
export class Backend {
  private constructor(
    private readonly child: ChildProcess,
    private readonly site: PreviewServer,
    readonly serverUrl: string
  ) {}

  static async start() {
    const child = fork(join(import.meta.dirname, 'serverProcess.ts'), {
      execArgv: ['--import', 'tsx'],
    });
    const serverUrl = await nextAnswer<string>(child);
    const site = await preview(
      builtPreviewConfig({
        logLevel: 'silent',
        plugins: [phoneLinks(serverUrl)],
        preview: { host: '127.0.0.1', port: 0 },
      })
    );
    return new Backend(child, site, serverUrl);
  }

  get previewUrl() {
    return `http://127.0.0.1:${(this.site.httpServer.address() as AddressInfo).port}`;
  }

  command<Name extends keyof ServerCommands>(name: Name, words?: string[]) {
    if (this.child.connected) this.child.send({ name, words });
    return nextAnswer<Awaited<ReturnType<ServerCommands[Name]>>>(this.child);
  }

  async stop() {
    await this.site.close();
    if (this.child.kill()) await once(this.child, 'exit');
  }
}
