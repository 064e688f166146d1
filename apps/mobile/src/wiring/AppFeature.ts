import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import type { StoreApi } from 'zustand';
import type { Unsubscribe } from '../api/signal';
import type { CallServices } from '../calls/start';
import type { ChatExtension } from '../chat/extension';
import type { ChatServices } from '../chat/start';
import type { Routes, ScreenProps, TabRoutes } from '../routes';
import type { Link } from '../routes/notificationLink';
import type { SettingsRows } from '../settings/FeatureRows';

/** The services, with those that exist only while a member is signed in. */
export interface SessionServices extends ChatServices, CallServices {
  /** Set it to open a screen. It waits there while no screen is up. */
  pendingLink: StoreApi<Link | null>;
}

/** Everything that one feature adds to the signed-in app. */
export interface AppFeature {
  /** Runs until the session ends, with or without a screen: listeners, timers and notifications. */
  start?: (services: SessionServices) => Unsubscribe;
  screens?: {
    [Name in keyof Routes]?: {
      component: ComponentType<ScreenProps<Name>>;
      options?: NativeStackNavigationOptions;
    };
  };
  tabs?: { [Name in keyof TabRoutes]?: ComponentType };
  /** Hooks that give the number on a tab's badge; 0 shows none. */
  tabBadges?: { [Name in keyof TabRoutes]?: () => number };
  /** Hooks that put a dot on a tab without a number, by giving what it means in words. */
  tabDots?: { [Name in keyof TabRoutes]?: () => string | undefined };
  /** Wraps the screens. Those of earlier features are further out. */
  Provider?: ComponentType<{ services: SessionServices; children: ReactNode }>;
  settingsRows?: SettingsRows;
  chat?: ChatExtension;
}
