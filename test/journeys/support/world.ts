import type { MeUpdate } from '@hereabouts/contracts';
import type { Browser, Page } from '@playwright/test';
import { ApiClient } from '../../../dev/client/apiClient';
import { SocketClient } from '../../../dev/client/socketClient';
import { devEndpoints } from '../../../dev/server/endpoints';
import { townEndpoints } from '../../../dev/town/endpoints';
import { Member } from '../../../dev/town/member';
import type { Backend } from './backend';
import { openPage, type PageOptions, type PhoneOptions } from './openPage';
import { Phone } from './phone';
import { Problems } from './problems';

/** One journey's server, empty at first and on the real time, with its members and phones. */
export class World {
  /** A caller without a token. */
  readonly visitor: ApiClient;
  readonly problems = new Problems();
  private readonly members: Member[] = [];
  private readonly pages: Page[] = [];
  private lastNumber = 447700900500;

  constructor(
    private readonly backend: Backend,
    private readonly browser: Browser
  ) {
    this.visitor = new ApiClient(backend.serverUrl);
  }

  /** A new member without a phone, who acts through the API and an open socket. */
  async member(displayName: string, profile: MeUpdate = {}) {
    const phone = `+${++this.lastNumber}`;
    const member = await Member.signUp(this.backend.serverUrl, phone, { displayName, ...profile });
    this.members.push(member);
    return member;
  }

  /** A phone signed in as that member or, given a name, as a new one. */
  async phone(who: Member | string, options: PhoneOptions = {}) {
    const member = typeof who === 'string' ? await this.member(who) : who;
    return Object.assign(await this.switchOn({ ...options, token: member.token }), { member });
  }

  /** A phone on which the app has just been installed. */
  freshPhone(options: PhoneOptions = {}) {
    return this.switchOn(options);
  }

  /** The wide page of `npm run dev`, with its panel and the demo town. */
  async studio() {
    await this.visitor.call(townEndpoints.topUp);
    const page = await this.newPage({ size: { width: 1440, height: 900 }, banners: true });
    await page.goto('/');
    return page;
  }

  /** One of the server's own pages, in a browser of a phone's size. */
  async serverPage(path: string) {
    const page = await this.browser.newPage({ viewport: { width: 360, height: 740 } });
    this.pages.push(page);
    this.problems.watch(page);
    await page.goto(this.backend.serverUrl + path);
    return page;
  }

  /** Runs one of the operator's commands. */
  moderate(...words: string[]) {
    return this.backend.command('moderate', words);
  }

  async codeFor(phone: string) {
    return (await this.visitor.call(devEndpoints.code, { params: { phone } })).code;
  }

  /** Moves the server's clock and runs what has come due. Connected apps follow. */
  async advance(advanceMs: number) {
    await this.visitor.call(devEndpoints.advanceClock, { body: { advanceMs } });
  }

  stopServer() {
    return this.backend.command('stop');
  }

  /** After `stopServer`, on the same data and clock. Each member gets a new socket. */
  async startServer() {
    const url = await this.backend.command('start');
    for (const member of this.members) member.socket = await SocketClient.open(url, member.token);
  }

  async end() {
    this.problems.add(...(await this.backend.command('takeErrors')));
    await Promise.all(this.pages.map(page => page.context().close()));
    await this.backend.command('reset');
  }

  private async newPage(options: PageOptions) {
    const page = await openPage(this.browser, this.backend.previewUrl, options);
    this.pages.push(page);
    this.problems.watch(page);
    return page;
  }

  private async switchOn(options: PageOptions) {
    const phone = new Phone(await this.newPage(options));
    await phone.openApp();
    return phone;
  }
}

export type MemberPhone = Awaited<ReturnType<World['phone']>>;
