import { randomBytes } from 'node:crypto';
import { dependencies } from '../../../apps/mobile/package.json';
import type { Platform } from '../../../dev/phone/cli';
import { WINDOW } from '../fabric';
import type { StandIns } from '../registry';

const [major, minor, patch] = dependencies['react-native'].split('.').map(Number);
const reactNativeVersion = { major, minor, patch };
const display = { ...WINDOW, scale: 2, fontScale: 1 };
const answerNo = (answer: (enabled: boolean) => void): void => answer(false);

const OF_ONE_PLATFORM: Record<Platform, StandIns> = {
  android: {
    PlatformConstants: {
      getConstants: () => ({
        reactNativeVersion,
        Version: 37,
        Manufacturer: 'Google',
        Model: 'Pixel 9',
      }),
    },
    IntentAndroid: { getInitialURL: async () => null },
    AccessibilityInfo: { isReduceMotionEnabled: answerNo, isTouchExplorationEnabled: answerNo },
  },
  ios: {
    PlatformConstants: {
      getConstants: () => ({ reactNativeVersion, osVersion: '26.0', interfaceIdiom: 'phone' }),
    },
    LinkingManager: { getInitialURL: async () => null },
    AccessibilityManager: {
      getCurrentReduceMotionState: answerNo,
      getCurrentVoiceOverState: answerNo,
    },
    AccessibilityInfo: null,
  },
};

interface SystemOptions {
  platform: Platform;
  appState: () => 'active' | 'background';
  onProblem: (problem: string) => void;
}

/** An English-speaking phone on Wi-Fi, with every setting at its default. */
export function systemModules({ platform, appState, onProblem }: SystemOptions): StandIns {
  return {
    ...OF_ONE_PLATFORM[platform],
    AppState: {
      getConstants: () => ({ initialAppState: appState() }),
      getCurrentAppState: (answer: (state: object) => void) => answer({ app_state: appState() }),
    },
    Appearance: { getColorScheme: () => 'light' },
    DeviceInfo: { getConstants: () => ({ Dimensions: { window: display, screen: display } }) },
    ExceptionsManager: { reportException: ({ message }: Error) => onProblem(message) },
    I18nManager: { getConstants: () => ({ isRTL: false }) },
    KeyboardController: {
      getConstants: () => ({ keyboardBorderRadius: 0 }),
      viewPositionInWindow: async () => ({ x: 0, y: 0, ...WINDOW }),
    },
    NativeIdleCallbacksCxx: {
      requestIdleCallback: setImmediate,
      cancelIdleCallback: clearImmediate,
    },
    NativeMicrotasksCxx: { queueMicrotask },
    NativePerformanceCxx: {
      now: () => performance.now(),
      timeOrigin: () => performance.timeOrigin,
    },
    RNCNetInfo: { getCurrentState: async () => ({ type: 'wifi', isConnected: true }) },
    RNCSafeAreaContext: { getConstants: () => ({}) },
    RNGetRandomValues: {
      getRandomBase64: (count: number) => randomBytes(count).toString('base64'),
    },
    RNLocalize: { getCountry: () => 'GB', uses24HourClock: () => true },
    SourceCode: { getConstants: () => ({ scriptURL: 'file:///main.jsbundle' }) },
    StatusBarManager: { getConstants: () => ({ HEIGHT: 24 }) },
    // The library tries this name before the one in its spec.
    Contacts: null,
    // Other libraries look whether the app has this one.
    RNEdgeToEdge: null,
  };
}
