import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AiRoutes } from './ai';
import type { AuthRoutes } from './auth';
import type { ChatRoutes } from './chat';
import type { MeetRoutes } from './meet';
import type { PeopleRoutes } from './people';
import type { PollRoutes } from './polls';
import type { PulseRoutes } from './pulses';
import type { SearchRoutes } from './search';
import type { SettingsRoutes } from './settings';

export type TabRoutes = {
  Chats: undefined;
  /** Pulse Around Me. */
  Nearby: { segment?: 'pulses' | 'people' } | undefined;
  Settings: undefined;
};

export type Routes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & AuthRoutes &
  PeopleRoutes &
  SettingsRoutes &
  ChatRoutes &
  PulseRoutes &
  SearchRoutes &
  MeetRoutes &
  PollRoutes &
  AiRoutes;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation learns the routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
