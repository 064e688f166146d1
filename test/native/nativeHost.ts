import type { Position } from '@hereabouts/contracts';
import type { Notification } from '@notifee/react-native/dist/types/Notification';
import type { Platform } from '../../dev/phone/cli';
import { bundleFile } from '../../dev/phone/releaseBundle';
import { Fabric } from './fabric';
import { animationGlobals, animationModules } from './modules/animation';
import { callModules } from './modules/calls';
import type { Disk } from './modules/disk';
import { locationModules } from './modules/location';
import { Network } from './modules/network';
import { systemModules } from './modules/system';
import type { Tray } from './modules/tray';
import { createRegistry, type Emit } from './registry';
import { Runtime } from './runtime';
import { Screen } from './screen';

const NOTIFEE_EVENT = 'app.notifee.notification-event';
const [PRESS, ACTION_PRESS] = [1, 2];

/** All that stays the same from one run of the app to the next. */
interface Phone {
  platform: Platform;
  serverUrl: string;
  position: Position;
  disk: Disk;
  tray: Tray;
}

/** One process of the app: its release bundle, unchanged, over stand-ins for the native side. */
export class NativeHost {
  /** Errors that the app logged or threw, and whatever it asked for that the host lacks. */
  private readonly problems: string[] = [];
  private readonly calls: { method: string; args: unknown[] }[] = [];
  private readonly onProblem = (problem: string): void => void this.problems.push(problem);
  private readonly runtime = new Runtime(this.onProblem);
  private readonly emit: Emit = (...args) =>
    this.runtime.call('RCTDeviceEventEmitter', 'emit', ...args);
  private readonly fabric = new Fabric();
  readonly screen = new Screen(this.fabric, () => this.throwIfBroken());
  private readonly network: Network;
  private appState: 'active' | 'background' = 'background';
  private lastTaskId = 0;

  constructor(private readonly phone: Phone) {
    this.network = new Network(phone.serverUrl, this.emit);
  }

  /** Loads the bundle and mounts nothing, as Android does for a service or a notification's button. */
  startInBackground(): void {
    const { platform, position, disk, tray } = this.phone;
    const { onProblem } = this;
    const standIns = {
      ...systemModules({ platform, onProblem, appState: () => this.appState }),
      ...animationModules,
      ...callModules,
      ...locationModules(position),
      ...this.network.modulesFor(platform),
      ...this.fabric.modules,
      ...disk.modules,
      ...tray.modules,
    };
    const onCall = (method: string, args: unknown[]): void =>
      void this.calls.push({ method, args });
    this.runtime.load(bundleFile(platform), {
      ...animationGlobals,
      nativeModuleProxy: createRegistry({ platform, standIns, onCall, onProblem }),
      nativeFabricUIManager: this.fabric.uiManager,
      __nativeComponentRegistry__hasComponent: () => true,
    });
    this.throwIfBroken();
  }

  /** As a press on the app's icon does. */
  launch(): void {
    this.appState = 'active';
    this.startInBackground();
    const surface = { rootTag: 1, initialProps: {}, fabric: true };
    this.runtime.call('AppRegistry', 'runApplication', 'Hereabouts', surface);
  }

  setAppState(state: 'active' | 'background'): void {
    this.appState = state;
    this.emit('appStateDidChange', { app_state: state });
  }

  /** Presses a notification or one of its buttons, while the app is in the background. */
  pressNotification(notification: Notification, button?: string, input?: string): void {
    const detail = { notification, input, pressAction: { id: button ?? 'default' } };
    const event = { type: button ? ACTION_PRESS : PRESS, detail };
    if (this.phone.platform === 'ios') this.emit(`${NOTIFEE_EVENT}-background`, event);
    else
      this.runtime.call(
        'AppRegistry',
        'startHeadlessTask',
        ++this.lastTaskId,
        NOTIFEE_EVENT,
        event
      );
  }

  /** The arguments of each call so far to a native method, such as `InCallManager.start`. */
  callsTo(method: string): unknown[][] {
    return this.calls.filter(call => call.method === method).map(({ args }) => args);
  }

  kill(): void {
    this.runtime.kill();
    this.network.cut();
  }

  /** With the first problem, which tends to cause the rest. */
  throwIfBroken(): void {
    if (this.problems.length > 0) throw new Error(this.problems[0]);
  }
}
