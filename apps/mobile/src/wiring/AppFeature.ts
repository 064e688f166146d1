import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import type { ChatExtension } from '../chat/extension';
import type { Routes, ScreenProps, TabRoutes } from '../routes';
import type { SettingsRows } from '../settings/FeatureRows';

/** Everything that one feature adds to the signed-in app. */
export interface AppFeature {
  screens?: {
    [Name in keyof Routes]?: {
      component: ComponentType<ScreenProps<Name>>;
      options?: NativeStackNavigationOptions;
    };
  };
  tabs?: { [Name in keyof TabRoutes]?: ComponentType };
  /** Hooks that give the number on a tab's badge; 0 shows none. */
  tabBadges?: { [Name in keyof TabRoutes]?: () => number };
  /** Wraps the screens and the overlays. Those of earlier features are further out. */
  Provider?: ComponentType<{ children: ReactNode }>;
  /** Stays mounted over the screens: live listeners, or something like an incoming call. */
  Overlay?: ComponentType;
  settingsRows?: SettingsRows;
  chat?: ChatExtension;
}
