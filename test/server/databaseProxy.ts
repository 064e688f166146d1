import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { connectionOptions } from '../../apps/server/src/db/address';

/** Stands between a server and its database, as a network does. */
export class DatabaseProxy {
  private readonly listener = createServer({ noDelay: true }, client => this.relay(client));
  private doomed?: RegExp;

  constructor(private readonly target: string) {}

  /** Resolves to the address to give the server. */
  async listen() {
    await once(this.listener.listen(0, '127.0.0.1').unref(), 'listening');
    const url = new URL(this.target);
    url.host = `127.0.0.1:${(this.listener.address() as AddressInfo).port}`;
    url.search = '';
    return url.href;
  }

  /** The next transaction that holds `statement` commits, but its connection is cut before the answer. */
  loseCommitAnswer(statement: RegExp) {
    this.doomed = statement;
  }

  private relay(client: Socket) {
    const { socketPath, host, port = 0 } = connectionOptions(this.target);
    const database = connect(socketPath ? { path: socketPath } : { host, port, noDelay: true });
    let isDoomed = false;
    let isCommitting = false;
    client.on('data', (request: Buffer) => {
      if (this.doomed?.test(request.toString())) {
        isDoomed = true;
        this.doomed = undefined;
      }
      isCommitting = request.toString().endsWith('COMMIT');
      database.write(request);
    });
    database.on('data', answer =>
      isDoomed && isCommitting ? client.destroy() : client.write(answer)
    );
    client.on('error', () => undefined).on('close', () => database.end());
    database.on('error', () => undefined).on('close', () => client.end());
  }
}
