import { readFileSync } from 'node:fs';
import { createContext, runInContext } from 'node:vm';

const FRAME_MS = 16;
const ERROR_LEVEL = 3;
const MISSING_FROM_HERMES = [
  'Array.fromAsync',
  'Intl.DisplayNames',
  'Intl.ListFormat',
  'Intl.Locale',
  'Intl.PluralRules',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
];

type CallableModule = Record<string, (...args: unknown[]) => void>;

/** A JavaScript realm with none of Node's globals, and with those that a phone's host sets. */
export class Runtime {
  private readonly callableModules = new Map<string, () => CallableModule>();
  private readonly timers = new Set<NodeJS.Timeout>();
  private killed = false;

  constructor(private readonly onProblem: (problem: string) => void) {}

  load(bundleFile: string, nativeGlobals: object): void {
    const context = createContext({
      ...nativeGlobals,
      atob,
      btoa,
      TextDecoder,
      TextEncoder,
      HermesInternal: { hasPromise: () => true },
      RN$Bridgeless: true,
      RN$registerCallableModule: (name: string, factory: () => CallableModule) =>
        this.callableModules.set(name, factory),
      nativeLoggingHook: (line: string, level: number) =>
        level >= ERROR_LEVEL && this.onProblem(line),
      setTimeout: (...args: Parameters<typeof setTimeout>) => this.track(setTimeout(...args)),
      setInterval: (...args: Parameters<typeof setInterval>) => this.track(setInterval(...args)),
      requestAnimationFrame: (draw: (time: number) => void) =>
        this.track(setTimeout(() => draw(performance.now()), FRAME_MS)),
      clearTimeout,
      clearInterval,
      cancelAnimationFrame: clearTimeout,
    });
    for (const name of MISSING_FROM_HERMES) runInContext(`delete ${name}`, context);
    runInContext(readFileSync(bundleFile, 'utf8'), context, { filename: bundleFile });
  }

  /** Calls into JavaScript the way that native code does. */
  call(module: 'AppRegistry' | 'RCTDeviceEventEmitter', method: string, ...args: unknown[]): void {
    if (!this.killed) this.callableModules.get(module)!()[method]!(...args);
  }

  kill(): void {
    this.killed = true;
    this.timers.forEach(clearTimeout);
  }

  private track(timer: NodeJS.Timeout): number {
    if (this.killed) clearTimeout(timer);
    this.timers.add(timer);
    return Number(timer);
  }
}
