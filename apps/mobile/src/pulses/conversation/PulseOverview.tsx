import { MINUTE_MS } from '@hereabouts/contracts';
import { ListRow, Section, Skeleton, spacing, Text } from '@hereabouts/design';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AlertsRow } from '../../chat/AlertsRow';
import { conversationTitle, isClosed } from '../../chat/conversationFacts';
import type { ConversationProps } from '../../chat/extension';
import { useNow } from '../../core/services/hooks';
import { formatAgo } from '../../core/text/time';
import { ReportSheet } from '../../people/ReportSheet';
import { formatDistance } from '../distance';
import { EndPulseDialog } from '../EndPulseDialog';
import { Hosting } from '../hosts/Hosting';
import { InviteButton } from '../invitations/inviteButtons';
import { LargeCountdownRing } from '../life/LifeRing';
import { describeLife } from '../life/lifeWords';
import { lifetimeOf, useLife } from '../life/useLife';
import { usePulse } from '../queries';
import { LeaveDialog } from './LeaveDialog';
import { ShowMyName } from './ShowMyName';

interface OverviewProps extends ConversationProps {
  search: ReactNode;
}

/** The top of Pulse info, above its participants. */
export function PulseOverview({ conversation, search }: OverviewProps): ReactElement {
  const { t } = useTranslation('pulses');
  return (
    <View style={styles.overview}>
      <About conversation={conversation} />
      <InviteButton conversation={conversation} />
      <Hosting conversation={conversation} />
      <ShowMyName conversation={conversation} />
      <Actions conversation={conversation} search={search} />
      <Text role="heading" aria-level={3} variant="tag" tone="muted">
        {t('people', { count: conversation.participantCount })}
      </Text>
    </View>
  );
}

function About({ conversation }: ConversationProps): ReactElement {
  const { t } = useTranslation('pulses');
  const lifetime = lifetimeOf(conversation);
  const life = useLife(lifetime);
  const ago = formatAgo(conversation.createdAt, useNow(MINUTE_MS));
  const { data: pulse, isLoading } = usePulse(conversation.id);
  return (
    <View style={styles.about}>
      <LargeCountdownRing life={life} />
      <Text role="heading" aria-level={2} variant="heading" align="center" style={styles.title}>
        {conversationTitle(conversation)}
      </Text>
      {pulse?.description ? (
        <Text userText selectable variant="label" tone="muted" align="center" style={styles.fitted}>
          {pulse.description}
        </Text>
      ) : null}
      <Text variant="secondary" weight="bold" tone={life.tone} align="center" tabular>
        {lifetime.state === 'ended' ? t('banner.ended') : describeLife(life)}
      </Text>
      {isLoading && <Skeleton width="60%" />}
      {pulse && (
        <Text variant="meta" tone="muted" align="center">
          {t('info.facts', { ago, radius: formatDistance(pulse.radiusM) })}
        </Text>
      )}
    </View>
  );
}

function Actions({ conversation, search }: OverviewProps): ReactElement {
  const { t } = useTranslation('pulses');
  const [asking, setAsking] = useState<'report' | 'leave' | 'end' | null>(null);
  const close = (): void => setAsking(null);
  const active = !isClosed(conversation);
  const mine = conversation.role === 'admin';
  return (
    <View>
      <Section>
        {search}
        {active && <AlertsRow conversation={conversation} />}
        {!mine && (
          <ListRow
            icon="flag-outline"
            title={t('info.report')}
            onPress={() => setAsking('report')}
          />
        )}
        <ListRow
          danger
          icon="exit-to-app"
          title={t('leave.row')}
          onPress={() => setAsking('leave')}
        />
        {mine && active && (
          <ListRow
            danger
            icon="stop-circle-outline"
            title={t('end.row')}
            onPress={() => setAsking('end')}
          />
        )}
      </Section>
      <ReportSheet
        target={asking === 'report' ? { kind: 'pulse', pulseId: conversation.id } : null}
        onClose={close}
      />
      <LeaveDialog conversation={conversation} visible={asking === 'leave'} onClose={close} />
      <EndPulseDialog pulse={asking === 'end' ? conversation : null} onClose={close} />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.xl, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  about: { alignItems: 'center', gap: spacing.xs },
  title: { maxWidth: '100%', marginTop: spacing.sm },
  fitted: { maxWidth: '100%', marginBottom: spacing.xs },
});
