import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** What a phone in a pocket needs. It is null on iOS, which allows neither. */
interface Spec extends TurboModule {
  setStayConnected(on: boolean): void;
  setOverLockScreen(on: boolean): void;
}

export const backgroundAndroid = TurboModuleRegistry.get<Spec>('BackgroundAndroid');
