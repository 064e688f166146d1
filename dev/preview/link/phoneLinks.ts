import { once } from 'node:events';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { connect, createServer, type AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import type { Connect, Plugin, PreviewServer, ProxyOptions, ViteDevServer } from 'vite';
import type { LinkConditions } from './conditions';
import { Link } from './link';

/** The underscores keep it apart from this folder, whose sources Vite serves at `/link/`. */
const LINK_PATH = /^\/__link\/([\w-]+)/;
const CONTROL_PATH = /^\/link-control\/([\w-]+)\/(conditions|code-request)$/;
/** What the server's own pages lead to, once a phone has opened one through its link. */
const SERVER_PAGES = '^/(terms|privacy|child-safety|delete-account|assets/(inter.woff2|icon.svg))';
/** A browser repeats a request that got no byte back, so a lost answer must start to arrive. */
const CUT_OFF_ANSWER = 'HTTP/1.1 200 OK\r\ncontent-length: 1\r\n\r\n';

/**
 * Gives each phone a `Link` of its own to the server, at `/__link/ID` on the page's origin. Vite's
 * proxy opens a connection to a relay for each request, and the relay hands it to that link.
 */
export function phoneLinks(serverUrl: string): Plugin {
  const { hostname: host, port } = new URL(serverUrl);
  const links = new Map<string, Link>();

  function linkWithId(id = ''): Link {
    const link = links.get(id) ?? new Link();
    links.set(id, link);
    return link;
  }

  const linkOf = (request: IncomingMessage): Link => linkWithId(String(request.headers['x-link']));

  const relay = createServer({ noDelay: true }, phone => {
    phone.once('data', first => {
      phone.pause().unshift(first);
      const head = first.toString();
      const server = connect({ host, port: Number(port), noDelay: true });
      const link = linkWithId(/^x-link: ([\w-]+)/m.exec(head)?.[1]);
      link.join(phone, server, /^upgrade: websocket/im.test(head));
    });
  });

  function admit(request: IncomingMessage, response?: ServerResponse): false | undefined {
    request.headers['x-link'] = LINK_PATH.exec(request.url ?? '')?.[1];
    const link = linkOf(request);
    const { socket } = request;
    if (!link.conditions.up) {
      socket.destroy();
      return false;
    }
    link.inUse.add(socket);
    (response ?? socket).once('close', () => link.inUse.delete(socket));
  }

  const control: Connect.NextHandleFunction = (request, response, next) => {
    const [, id, subject] = CONTROL_PATH.exec(request.url ?? '') ?? [];
    if (!subject) return next();
    const link = linkWithId(id);
    if (subject === 'code-request') return void response.end(Buffer.concat(link.codeRequest));
    json(request).then(conditions => {
      link.change(conditions as Partial<LinkConditions>);
      response.end();
    }, next);
  };

  const throughLink: ProxyOptions = {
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
      proxy.on('proxyRes', (_answer, request) => {
        const isLost = linkOf(request).loses('answerToLose', `${request.method} ${request.url}`);
        if (isLost) request.socket.end(CUT_OFF_ANSWER);
      });
    },
  };

  function attach(site: ViteDevServer | PreviewServer): void {
    site.middlewares.use(control);
    site.httpServer?.once('close', () => relay.close());
  }

  return {
    name: 'hereabouts:phone-links',
    async config() {
      await once(relay.unref().listen(0, '127.0.0.1'), 'listening');
      const target = `http://127.0.0.1:${(relay.address() as AddressInfo).port}`;
      return {
        server: {
          proxy: {
            '/__link/': { ...throughLink, target },
            '/dev/': serverUrl,
            [SERVER_PAGES]: serverUrl,
          },
        },
      };
    },
    configureServer: attach,
    configurePreviewServer: attach,
  };
}
