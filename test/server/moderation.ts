import { reportEndpoints, type ReportReason, type ReportTarget } from '@hereabouts/contracts';
import { findCommand } from '../../apps/server/src/moderation/commands';
import type { ApiClient } from '../../dev/client/apiClient';
import type { TestServer } from './testServer';

export function report(
  member: ApiClient,
  target: ReportTarget,
  note?: string,
  reason: ReportReason = 'harassment'
) {
  return member.call(reportEndpoints.create, { body: { target, reason, note } });
}

/** What `npm run moderate -- ...words` prints. */
export async function moderate(server: TestServer, ...words: string[]) {
  return findCommand(words)(server.db, server.clock.now());
}

/** Visits the server's pages, keeping their cookie. It follows no redirect. */
export class PageVisitor {
  cookie = '';

  constructor(private readonly server: TestServer) {}

  get(path: string, headers = {}) {
    return this.request(path, { headers });
  }

  post(path: string, form = {}, headers: object = { origin: this.server.url }) {
    return this.request(path, { method: 'POST', body: new URLSearchParams(form), headers });
  }

  /** Goes through the two forms at `path`, with the code that is texted. */
  async prove(path: string, phone: string) {
    await this.post(path, { phone });
    return this.post(`${path}/code`, { phone, code: this.server.sms.codes.get(phone) });
  }

  /** The addresses of the open cases, in the queue's order. */
  async cases() {
    const { html } = await this.get('/moderation');
    return Array.from(html.matchAll(/class="row" href="([^"]+)"/g), match => match[1]!);
  }

  private async request(path: string, init: { headers: object; [option: string]: unknown }) {
    const headers = { cookie: this.cookie, ...init.headers };
    const response = await fetch(this.server.url + path, { ...init, headers, redirect: 'manual' });
    this.cookie = response.headers.get('set-cookie')?.split(';')[0] ?? this.cookie;
    const { status } = response;
    return { status, headers: Object.fromEntries(response.headers), html: await response.text() };
  }
}

/** A new moderator, signed in to the page. */
export async function newModerator(server: TestServer, displayName = 'Maya Okafor') {
  const member = await server.member({ displayName });
  await moderate(server, 'grant', member.user.phone!);
  const visitor = new PageVisitor(server);
  await visitor.prove('/moderation/sign-in', member.user.phone!);
  return Object.assign(visitor, { member });
}
