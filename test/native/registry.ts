import type { Platform } from '../../dev/phone/cli';
import { findSpecFiles, readSpec, type SpecMethod } from './specs';

type Method = (...args: never[]) => unknown;

/** What each native module does, by its name. Null is for one that a release build lacks too. */
export type StandIns = Record<string, Record<string, Method> | null>;

/** Sends an event from a native module to JavaScript. */
export type Emit = (event: string, payload: unknown) => void;

interface RegistryOptions {
  platform: Platform;
  standIns: StandIns;
  onCall: (method: string, args: unknown[]) => void;
  /** Also told of what is thrown, since a library may swallow that. */
  onProblem: (problem: string) => void;
}

export const doNothing = (): void => undefined;

/**
 * The object through which a bundle reaches native modules. A module has the methods that its
 * spec declares or, in a library too old to have one, those of its stand-in.
 */
export function createRegistry({ platform, standIns, onCall, onProblem }: RegistryOptions): object {
  const specFiles = findSpecFiles(platform);

  function fail(problem: string): never {
    onProblem(problem);
    throw new Error(problem);
  }

  const lack = (what: string): never =>
    fail(`The native host lacks ${what}. Add it in test/native/modules.`);

  function methodsOf(module: string): SpecMethod[] {
    const written = Object.keys(standIns[module] ?? {});
    const file = specFiles.get(module);
    if (!file && !standIns[module]) lack(`the native module ${module}`);
    if (!file) return written.map(name => ({ name }));
    const declared = readSpec(file);
    const stray = written.find(name => !declared.some(method => method.name === name));
    if (stray) fail(`The spec of ${module} has no method ${stray}.`);
    return declared.filter(({ name, optional }) => !optional || written.includes(name));
  }

  function build(module: string): object | null {
    const standIn = standIns[module];
    if (standIn === null || specFiles.get(module) === null) return null;
    const methods = methodsOf(module).map(({ name, givesNothing }): [string, Method] => [
      name,
      (...args) => {
        onCall(`${module}.${name}`, args);
        const method = standIn?.[name] ?? (givesNothing ? doNothing : lack(`${module}.${name}`));
        return method(...args);
      },
    ]);
    return Object.fromEntries(methods);
  }

  return new Proxy<Record<string, object | null>>(Object.create(null), {
    get: (modules, name: string) => (modules[name] ??= build(name)),
  });
}
