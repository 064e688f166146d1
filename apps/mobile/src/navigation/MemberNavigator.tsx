import { memo, useEffect, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { ChatExtensionsContext } from '../chat/extension';
import { useServices } from '../core/services/services';
import { SettingsRowsContext } from '../settings/FeatureRows';
import { features } from '../wiring/features';
import { NotificationLinks } from './NotificationLinks';
import type { Routes } from '../routes';
import { screenOptions, Stack, ThemedNavigation } from './Stack';
import { Tabs } from './Tabs';

const chatExtensions = features.flatMap(feature => feature.chat ?? []);
const settingsRows = features.flatMap(feature => feature.settingsRows ?? []);
const screens = features.flatMap(feature => Object.entries(feature.screens ?? {}));

function withinProviders(content: ReactNode): ReactNode {
  return features.reduceRight<ReactNode>(
    (inner, { Provider }) => (Provider ? <Provider>{inner}</Provider> : inner),
    content
  );
}

/** The app as a member sees it, assembled from the features. */
export const MemberNavigator = memo(function MemberNavigator(): ReactElement {
  const { socket, session } = useServices();

  // A parent's effect runs after its children's, so every feature is listening by now.
  useEffect(() => {
    const token = session.token.getState();
    if (token) socket.start(token);
    return socket.stop;
  }, [socket, session]);

  return (
    <ThemedNavigation>
      <ChatExtensionsContext value={chatExtensions}>
        <SettingsRowsContext value={settingsRows}>
          {withinProviders(
            <>
              <Stack.Navigator screenOptions={screenOptions}>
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
              <NotificationLinks />
              {features.map(({ Overlay }, index) => Overlay && <Overlay key={index} />)}
            </>
          )}
        </SettingsRowsContext>
      </ChatExtensionsContext>
    </ThemedNavigation>
  );
});
