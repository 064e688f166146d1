import type { StandIns } from '../registry';

/** Every call gives an opaque handle, which is all that the JavaScript thread expects of most. */
function inert(answers: Record<string, () => unknown>): object {
  return new Proxy(answers, { get: (_, name: string) => answers[name] ?? (() => ({})) });
}

/** Reanimated runs its animations in a second runtime. Here there is none, so nothing moves. */
export const animationGlobals = {
  __workletsModuleProxy: inert({ synchronizableGetDirty: () => false }),
  __reanimatedModuleProxy: inert({ getStaticFeatureFlag: () => false }),
};

const endsAtOnce = {
  startAnimatingNode: (
    _id: number,
    _node: number,
    _config: object,
    end: (result: object) => void
  ) => setImmediate(end, { finished: true }),
  getValue: (_node: number, answer: (value: number) => void) => answer(0),
};

export const animationModules: StandIns = {
  NativeAnimatedModule: endsAtOnce,
  ReanimatedModule: { installTurboModule: () => true },
};
