import type { Position } from '@hereabouts/contracts';
import { expect, type Page, type Route } from '@playwright/test';
import type { PermissionState } from '../../../apps/mobile/src/native/device';
import type {
  LocationSignal,
  PermissionName,
  PhoneState,
} from '../../../dev/preview/device/phoneState';
import type { Direction, LinkConditions } from '../../../dev/preview/link/conditions';
import { checkpoint } from './checkpoint';

/** The app in `page`, and the handles of the pretend phone around it. */
export class Phone {
  private readonly payloads: Promise<string>[] = [];

  constructor(readonly page: Page) {
    page.on('requestfinished', request => {
      if (request.resourceType() !== 'xhr') return;
      const body = request.response().then(response => response?.text() ?? '');
      // A body is lost if the app is closed just as it arrives.
      this.payloads.push(body.catch(() => ''));
    });
    page.on('websocket', socket => {
      socket.on('framereceived', frame => this.payloads.push(Promise.resolve(`${frame.payload}`)));
    });
  }

  /** Starts the app, or kills and restarts it. Storage and circumstances stay. */
  async openApp() {
    await this.page.goto('/?phone=1');
    await this.connected();
  }

  /**
   * Waits for the socket, unless the phone is offline or signed out. What happens before it opens
   * is fetched rather than announced, and so neither notifies nor rings.
   */
  async connected() {
    await this.page.waitForFunction(() => {
      if (!window.app) return false;
      const { online, token } = window.phone.store.getState();
      return (
        !online || !token || window.app.session.getState()?.socket.status.getState() === 'open'
      );
    });
  }

  /** Until `openApp`, only `advanceClock` and `received` can be used. */
  async closeApp() {
    await this.page.goto('about:blank');
  }

  /** For a phone that was started with `appMounted: false`. */
  mountApp() {
    return this.change({ appMounted: true });
  }

  /** With `false`, the app goes to the background, as when the phone is pocketed. */
  setInFront(inFront: boolean) {
    return this.page.evaluate(
      value => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      inFront ? 'visible' : 'hidden'
    );
  }

  goOffline() {
    return this.page.evaluate(() => window.phone.setOnline(false));
  }

  async goOnline() {
    await this.page.evaluate(() => window.phone.setOnline(true));
    await this.connected();
  }

  /** With `false`, nothing gets through although the phone says that it is online. */
  setReachable(reachable: boolean) {
    return this.changeLink({ up: reachable });
  }

  /** 50 kbit/s each way, and 600 ms there and back. */
  setPoorSignal(poor: boolean) {
    return this.page.evaluate(value => window.phone.setPoorSignal(value), poor);
  }

  /** The server acts on the next matching request, such as `/^POST \/pulses$/`, but its answer is lost. */
  loseAnswer(request: RegExp) {
    return this.changeLink({ answerToLose: request.source });
  }

  /** The socket breaks just as the next matching frame, such as `/message\.status/`, would arrive. */
  loseFrame(frame: RegExp) {
    return this.changeLink({ frameToLose: frame.source });
  }

  /** Delays the socket frames that the phone sends, or those that it receives. */
  async holdFrames(direction: Direction) {
    await this.changeLink({ heldFrames: direction });
    return { letThrough: () => this.changeLink({ heldFrames: null }) };
  }

  /** Delays the next matching request, as a slow connection would. */
  async holdRequest(url: RegExp) {
    let hold: (route: Route) => void;
    const held = new Promise<Route>(resolve => (hold = resolve));
    await this.page.route(url, route => hold(route), { times: 1 });
    return { letThrough: async () => (await held).continue() };
  }

  /** As when a link is pressed in another app, or its code is scanned. */
  openInApp(url: string) {
    return this.page.evaluate(link => window.phone.openInApp(link), url);
  }

  moveTo(position: Position) {
    return this.change({ position });
  }

  setLocationSignal(locationSignal: LocationSignal) {
    return this.change({ locationSignal });
  }

  /** Also answers an open prompt for that permission. */
  async setPermission(name: PermissionName, to: PermissionState) {
    await this.change({ permissions: { ...(await this.state()).permissions, [name]: to } });
  }

  /** Jumps the phone's own clock, firing each due timer once. Needs the `clockSkewMs` option. */
  advanceClock(ms: number) {
    return this.page.clock.fastForward(ms);
  }

  /** Holds `notifications`, `scheduled`, `clipboard`, `shares`, `openedUrls` and `token`. */
  state() {
    return this.page.evaluate(() => window.phone.store.getState());
  }

  /** A retrying assertion on one part of `state()`. */
  expectState(part: keyof PhoneState) {
    return expect.poll(async () => (await this.state())[part], `the phone's ${part}`);
  }

  /** Waits for a notification whose title or body holds `text`, and presses it. */
  async pressNotification(text: string) {
    await this.page.waitForFunction(words => {
      const { device, store } = window.phone;
      const { notifications } = store.getState();
      const match = notifications.find(({ title, body }) => `${title}\n${body}`.includes(words));
      if (match) device.notifications.press(match);
      return match;
    }, text);
  }

  /** All that the app has stored, by key. */
  storage(): Promise<Record<string, string>> {
    return this.page.evaluate(async () => {
      const { storage } = window.phone.device;
      const entries = (await storage.keys()).map(async key => [key, await storage.get(key)]);
      return Object.fromEntries(await Promise.all(entries));
    });
  }

  /** The ids of the photos that the app holds as files. */
  photoFiles() {
    return this.page.evaluate(async () => {
      const { unsent, fetched } = window.phone.device.images;
      return Object.keys({ ...(await unsent.list()), ...(await fetched.list()) });
    });
  }

  /** Every HTTP answer and socket frame that has reached the app, one a line. */
  async received() {
    return (await Promise.all(this.payloads)).join('\n');
  }

  /** Fails on a serious accessibility fault. With `SHOTS_DIR`, saves dark and light pictures. */
  checkpoint(name: string) {
    return checkpoint(this.page, name);
  }

  private changeLink(conditions: Partial<LinkConditions>) {
    return this.page.evaluate(changed => window.phone.changeLink(changed), conditions);
  }

  private change(changes: Partial<PhoneState>) {
    return this.page.evaluate(state => window.phone.store.setState(state), changes);
  }
}
