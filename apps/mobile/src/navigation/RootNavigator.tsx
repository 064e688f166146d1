import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useMe } from '../auth/me';
import { MeProvider } from '../auth/MeProvider';
import { useServices } from '../core/services/services';
import { CodeEntryScreen } from '../screens/CodeEntryScreen';
import { ProfileSetupScreen } from '../screens/ProfileSetupScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { MemberNavigator } from './MemberNavigator';
import { screenOptions, Stack, ThemedNavigation } from './Stack';

function SignedIn(): ReactElement {
  return useMe().displayName === null ? <ProfileSetupScreen /> : <MemberNavigator />;
}

export function RootNavigator(): ReactElement {
  const token = useStore(useServices().session.token);
  if (token) {
    return (
      <MeProvider>
        <SignedIn />
      </MeProvider>
    );
  }
  return (
    <ThemedNavigation>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
      </Stack.Navigator>
    </ThemedNavigation>
  );
}
