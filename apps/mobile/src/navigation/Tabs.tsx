import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { features } from '../wiring/features';
import type { TabRoutes } from '../routes';
import { screenOptions } from './Stack';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

const tabs = (['Chats', 'Nearby', 'Settings'] as const).flatMap(name =>
  features.flatMap(feature => feature.tabs?.[name] ?? []).map(component => ({ name, component }))
);

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={screenOptions} tabBar={props => <TabBar {...props} />}>
      {tabs.map(tab => (
        <Tab.Screen key={tab.name} {...tab} />
      ))}
    </Tab.Navigator>
  );
}
