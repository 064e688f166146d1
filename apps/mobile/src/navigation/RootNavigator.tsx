import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useMe } from '../auth/me';
import { MeProvider } from '../auth/MeProvider';
import { CallProvider } from '../calls/CallProvider';
import { useServices } from '../core/services/services';
import { AcceptTermsScreen } from '../screens/AcceptTermsScreen';
import { CodeEntryScreen } from '../screens/CodeEntryScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen';
import { DormantAccountScreen } from '../screens/DormantAccountScreen';
import { ProfileSetupScreen } from '../screens/ProfileSetupScreen';
import { SuspendedScreen } from '../screens/SuspendedScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import type { SessionServices } from '../wiring/AppFeature';
import { MemberNavigator } from './MemberNavigator';
import { screenOptions, Stack, ThemedNavigation } from './Stack';

interface RootNavigatorProps {
  session: SessionServices | null;
}

function SignedIn({ session }: RootNavigatorProps): ReactElement | null {
  const { displayName, needsTerms } = useMe();
  if (displayName === null) return <ProfileSetupScreen />;
  if (!session) return null;
  if (!needsTerms) return <MemberNavigator session={session} />;
  // The session runs behind the terms, so a call can ring or be under way.
  return (
    <CallProvider services={session}>
      <ThemedNavigation>
        <Stack.Navigator screenOptions={screenOptions}>
          <Stack.Screen name="AcceptTerms" component={AcceptTermsScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        </Stack.Navigator>
      </ThemedNavigation>
    </CallProvider>
  );
}

export function RootNavigator({ session }: RootNavigatorProps): ReactElement {
  const token = useStore(useServices().session.token);
  const suspension = useStore(useServices().session.suspension);
  if (token) {
    return (
      <MeProvider>
        <SignedIn session={session} />
      </MeProvider>
    );
  }
  if (suspension) return <SuspendedScreen {...suspension} />;
  return (
    <ThemedNavigation>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
        <Stack.Screen name="DormantAccount" component={DormantAccountScreen} />
      </Stack.Navigator>
    </ThemedNavigation>
  );
}
