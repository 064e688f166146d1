import type { Sign } from '@hereabouts/contracts';
import {
  Button,
  EmptyState,
  IconButton,
  Screen,
  signGrounds,
  spacing,
  ThemeProvider,
} from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ApiError } from '../api/ApiError';
import { ScreenHeader } from '../core/ui/ScreenHeader';
import { usePlan } from '../meet/conversation/meetChat';
import { useSetArrival } from '../meet/plan/planRequests';
import { SignView } from '../meet/plan/SignView';
import type { ScreenProps } from '../routes';

export function MeetSignScreen({ route, navigation }: ScreenProps<'MeetSign'>): ReactElement {
  const { conversationId } = route.params;
  const { t } = useTranslation('meet');
  const plan = usePlan(conversationId);
  const close = (): void => navigation.goBack();
  if (plan?.sign) {
    return (
      <HeldUp conversationId={conversationId} planId={plan.id} sign={plan.sign} onClose={close} />
    );
  }
  return (
    <Screen header={<ScreenHeader dismiss="close" title={t('sign.label')} />}>
      <EmptyState
        tone="warning"
        icon="calendar-remove-outline"
        title={t('sign.gone')}
        action={{ label: t('sign.back'), onPress: close }}
      />
    </Screen>
  );
}

interface HeldUpProps {
  conversationId: string;
  planId: string;
  sign: Sign;
  onClose: () => void;
}

function HeldUp({ conversationId, planId, sign, onClose }: HeldUpProps): ReactElement {
  const { t } = useTranslation(['meet', 'common']);
  const insets = useSafeAreaInsets();
  // It stays true however late it is sent, so it waits for a signal.
  const setArrival = useSetArrival(conversationId, planId, {
    networkMode: 'online',
    retry: (_, error) => error instanceof ApiError && error.transient,
  });
  const frame = {
    backgroundColor: signGrounds[sign.color],
    paddingTop: insets.top + spacing.xs,
    paddingBottom: insets.bottom + spacing.lg,
  };

  function found(): void {
    setArrival.mutate('met');
    onClose();
  }

  return (
    <ThemeProvider scheme="light">
      <StatusBar barStyle="dark-content" />
      <View style={[styles.screen, frame]}>
        <IconButton icon="close" label={t('common:close')} onPress={onClose} style={styles.close} />
        <SignView {...sign} />
        <Button pinned variant="ink" label={t('arrivals.met.choice')} onPress={found} />
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, paddingHorizontal: spacing.lg },
  close: { alignSelf: 'flex-start', marginStart: -spacing.sm },
});
