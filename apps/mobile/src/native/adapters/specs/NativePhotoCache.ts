import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** React Native caches images on disk, and gives JavaScript no way to erase them. */
interface Spec extends TurboModule {
  clear(): Promise<void>;
}

export const photoCache = TurboModuleRegistry.getEnforcing<Spec>('PhotoCache');
