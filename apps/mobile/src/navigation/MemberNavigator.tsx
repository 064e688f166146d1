import { useNavigationContainerRef } from '@react-navigation/native';
import { memo, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { ChatContext } from '../chat/ChatContext';
import { ChatExtensionsContext } from '../chat/extension';
import type { Routes } from '../routes';
import { SettingsRowsContext } from '../settings/FeatureRows';
import type { SessionServices } from '../wiring/AppFeature';
import { features } from '../wiring/features';
import { oneScreenPerConversation } from './oneScreenPerConversation';
import { screenOptions, Stack, ThemedNavigation } from './Stack';
import { Tabs } from './Tabs';
import { useOpenLinks } from './useOpenLinks';

interface MemberNavigatorProps {
  session: SessionServices;
}

const settingsRows = features.flatMap(feature => feature.settingsRows ?? []);
const screens = features.flatMap(feature => Object.entries(feature.screens ?? {}));

function withinProviders(session: SessionServices, content: ReactNode): ReactNode {
  return features.reduceRight<ReactNode>(
    (inner, { Provider }) => (Provider ? <Provider services={session}>{inner}</Provider> : inner),
    content
  );
}

/** The app as a member sees it, assembled from the features. */
export const MemberNavigator = memo(function MemberNavigator({
  session,
}: MemberNavigatorProps): ReactElement {
  const navigation = useNavigationContainerRef<Routes>();
  useOpenLinks(navigation, session.pendingLink);

  return (
    <ThemedNavigation ref={navigation}>
      <ChatContext value={session.chat}>
        <ChatExtensionsContext value={session.chatExtensions}>
          <SettingsRowsContext value={settingsRows}>
            {withinProviders(
              session,
              <Stack.Navigator
                screenOptions={screenOptions}
                UNSTABLE_router={oneScreenPerConversation}
              >
                <Stack.Screen name="Tabs" component={Tabs} />
                {screens.map(([name, { component, options }]) => (
                  <Stack.Screen
                    key={name}
                    name={name as keyof Routes}
                    component={component as ComponentType}
                    options={options}
                  />
                ))}
              </Stack.Navigator>
            )}
          </SettingsRowsContext>
        </ChatExtensionsContext>
      </ChatContext>
    </ThemedNavigation>
  );
});
