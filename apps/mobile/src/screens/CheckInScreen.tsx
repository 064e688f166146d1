import { MINUTE_MS, type Person, type ReportTarget } from '@hereabouts/contracts';
import { Banner, Button, Icon, Reach, Screen, spacing, Text, useRoom } from '@hereabouts/design';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useConversation } from '../chat/hooks';
import { showError } from '../core/feedback/toast';
import { useNow } from '../core/services/hooks';
import { useServices } from '../core/services/services';
import { EmergencyCall } from '../core/ui/EmergencyCall';
import { ScreenHeader } from '../core/ui/ScreenHeader';
import { checkInsQuery, setCheckIn, type CheckIn } from '../meet/checkIn/checkIns';
import { useTellFriend } from '../meet/plan/planRequests';
import { formatPlanTime } from '../meet/plan/planTime';
import { ReportSheet } from '../people/ReportSheet';
import type { ScreenProps } from '../routes';

/** The emergency call is there even if the check-in itself has been forgotten. */
export function CheckInScreen({ route, navigation }: ScreenProps<'CheckIn'>): ReactElement {
  const { t } = useTranslation('meet');
  const now = useNow(MINUTE_MS);
  const { short } = useRoom();
  const { data: checkIns = [] } = useQuery(checkInsQuery(useServices()));
  const checkIn = checkIns.find(({ plan }) => plan.id === route.params.planId);
  return (
    <Screen scroll header={<ScreenHeader dismiss="close" title={t('checkIn.label')} />}>
      <View style={styles.question}>
        {!short && (
          <Reach size={160}>
            <Icon name="shield-check-outline" size={32} tone="accent" />
          </Reach>
        )}
        <Text role="heading" aria-level={2} variant="title" align="center">
          {t('checkIn.title')}
        </Text>
        {checkIn && (
          <Text variant="label" tone="muted" align="center">
            {`${checkIn.plan.place}\n${formatPlanTime(checkIn.plan.at, now)}`}
          </Text>
        )}
      </View>
      {checkIn && <Answers checkIn={checkIn} onFine={() => navigation.goBack()} />}
      <EmergencyCall />
      <Banner
        tone="muted"
        icon="information-outline"
        title={t('checkIn.nobody')}
        subtitle={t('checkIn.nobodyBody')}
      />
    </Screen>
  );
}

function reportTargetOf({ id, userId }: Person): ReportTarget {
  return id === userId ? { kind: 'user', userId } : { kind: 'persona', personaId: id };
}

function Answers({ checkIn, onFine }: { checkIn: CheckIn; onFine: () => void }): ReactElement {
  const { t } = useTranslation(['meet', 'people']);
  const services = useServices();
  const peer = useConversation(checkIn.conversationId)?.peer;
  const tellFriend = useTellFriend('after', checkIn.plan, peer);
  const [reporting, report] = useState<ReportTarget | null>(null);

  function answerFine(): void {
    onFine();
    setCheckIn(services, checkIn, false).catch(showError);
  }

  return (
    <View style={styles.answers}>
      <Button icon="check" label={t('checkIn.fine')} onPress={answerFine} />
      <Button
        variant="secondary"
        icon="share-variant-outline"
        label={t('plan.tell')}
        onPress={tellFriend}
      />
      {peer && peer.kind !== 'deleted' && (
        <Button
          variant="secondary"
          icon="flag-outline"
          label={t('people:report.action')}
          onPress={() => report(reportTargetOf(peer))}
        />
      )}
      <ReportSheet target={reporting} accused={peer} onClose={() => report(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  question: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  answers: { gap: spacing.md },
});
