import { WebSocket } from 'ws';
import type { Platform } from '../../../dev/phone/cli';
import { SERVER_URL } from '../../../dev/phone/releaseBundle';
import type { Emit, StandIns } from '../registry';

interface NativeRequest {
  method: string;
  url: string;
  headers: [string, string][] | Record<string, string>;
  data: { string?: string };
}

/** Carries the bundle's requests and sockets to the test's server, and nowhere else. */
export class Network {
  private readonly sockets = new Map<number, WebSocket>();
  private lastRequestId = 0;

  constructor(
    private readonly serverUrl: string,
    private readonly emit: Emit
  ) {}

  modulesFor(platform: Platform): StandIns {
    const sendRequest = {
      android: (
        method: string,
        url: string,
        id: number,
        headers: [string, string][],
        data: object
      ) => void this.request(id, { method, url, headers, data }),
      ios: (request: NativeRequest, tellId: (id: number) => void) => {
        tellId(++this.lastRequestId);
        void this.request(this.lastRequestId, request);
      },
    }[platform];
    return {
      Networking: { sendRequest },
      BlobModule: { getConstants: () => ({}) },
      WebSocketModule: {
        connect: (url: string, protocols: string[], _options: object, id: number) =>
          this.connect(id, url, protocols),
        send: (message: string, id: number) => this.sockets.get(id)?.send(message),
        close: (code: number, reason: string, id: number) =>
          this.sockets.get(id)?.close(code, reason),
      },
    };
  }

  cut(): void {
    this.sockets.forEach(socket => socket.terminate());
  }

  private resolve(url: string): string {
    const { host, pathname, search } = new URL(url);
    if (host !== new URL(SERVER_URL).host) throw new Error(`The app reached out to ${url}`);
    return this.serverUrl + pathname + search;
  }

  private async request(id: number, { method, url, headers, data }: NativeRequest): Promise<void> {
    const address = this.resolve(url);
    try {
      const response = await fetch(address, { method, headers, body: data.string });
      const text = await response.text();
      const headersBack = Object.fromEntries(response.headers);
      this.emit('didReceiveNetworkResponse', [id, response.status, headersBack, url]);
      this.emit('didReceiveNetworkData', [id, text]);
      this.emit('didCompleteNetworkResponse', [id, null, false]);
    } catch (error) {
      this.emit('didCompleteNetworkResponse', [id, String(error), false]);
    }
  }

  private connect(id: number, url: string, protocols: string[]): void {
    const socket = new WebSocket(this.resolve(url), protocols);
    this.sockets.set(id, socket);
    socket.on('open', () => this.emit('websocketOpen', { id, protocol: socket.protocol }));
    socket.on('message', data =>
      this.emit('websocketMessage', { id, type: 'text', data: String(data) })
    );
    socket.on('close', (code, reason) =>
      this.emit('websocketClosed', { id, code, reason: String(reason) })
    );
    socket.on('error', ({ message }) => this.emit('websocketFailed', { id, message }));
  }
}
