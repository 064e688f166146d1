import type { IncomingMessage, ServerResponse } from 'node:http';
import type { Socket } from 'node:net';
import type { Connect, Plugin, ProxyOptions } from 'vite';

const LINK_PATH = /^\/link\/([\w-]+)/;
const CONTROL_PATH = /^\/link-control\/([\w-]+)\/(up|down|code-request)$/;

interface Link {
  up: boolean;
  inUse: Set<Socket>;
  /** The body of the phone's latest `POST /auth/code`, which tells whose SMS it should get. */
  codeRequest: Buffer[];
}

/**
 * Gives each phone a way of its own to the server, `/link/ID`, on the page's origin. Taking a link
 * down breaks its connections and refuses new ones, as losing the signal does.
 */
export function phoneLinks(serverUrl: string): Plugin {
  const links = new Map<string, Link>();

  function linkWithId(id = ''): Link {
    const link = links.get(id) ?? { up: true, inUse: new Set(), codeRequest: [] };
    links.set(id, link);
    return link;
  }

  function linkOf(request: Connect.IncomingMessage): Link {
    return linkWithId(LINK_PATH.exec(request.originalUrl ?? request.url ?? '')?.[1]);
  }

  function admit(request: IncomingMessage, response?: ServerResponse): false | undefined {
    const link = linkOf(request);
    const { socket } = request;
    if (!link.up) {
      socket.destroy();
      return false;
    }
    link.inUse.add(socket);
    (response ?? socket).once('close', () => link.inUse.delete(socket));
  }

  const control: Connect.NextHandleFunction = (request, response, next) => {
    const [, id, action] = CONTROL_PATH.exec(request.url ?? '') ?? [];
    if (!action) return next();
    const link = linkWithId(id);
    if (action === 'code-request') return void response.end(Buffer.concat(link.codeRequest));
    link.up = action === 'up';
    if (!link.up) for (const socket of link.inUse) socket.destroy();
    response.end();
  };

  const throughLink: ProxyOptions = {
    target: serverUrl,
    ws: true,
    bypass: admit,
    rewrite: path => path.replace(LINK_PATH, ''),
    configure(proxy) {
      proxy.on('start', request => {
        if (request.url !== '/auth/code') return;
        const link = linkOf(request);
        link.codeRequest = [];
        request.on('data', (chunk: Buffer) => link.codeRequest.push(chunk));
      });
    },
  };

  return {
    name: 'hereabouts:phone-links',
    config: () => ({ server: { proxy: { '/link/': throughLink, '/dev/': serverUrl } } }),
    configureServer: server => void server.middlewares.use(control),
    configurePreviewServer: server => void server.middlewares.use(control),
  };
}
