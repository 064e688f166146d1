import { findInvitation, invitationLink, type Invitation, type Pulse } from '@hereabouts/contracts';
import { Card, Icon, Ring, spacing, Text } from '@hereabouts/design';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasErrorCode } from '../../api/ApiError';
import type { LinkCard } from '../../chat/extension';
import { useAbout } from '../../core/services/useAbout';
import { t } from '../../i18n';
import { CountdownRing } from '../life/LifeRing';
import { stageName } from '../life/lifeWords';
import { isCountingDown, useLife } from '../life/useLife';
import { useOpenPulse } from '../preview/PreviewProvider';
import { usePulseOutline } from '../preview/queries';

/** The card for a message that holds an invitation. */
export function invitationCardFor(text: string): LinkCard | undefined {
  const invitation = findInvitation(text);
  if (!invitation) return undefined;
  const { pulseId } = invitation;
  const isBare = text === invitationLink({ pulseId });
  return {
    card: <InvitationCard key={pulseId} {...invitation} />,
    summary: isBare ? { text: t('invitations:summary'), icon: 'access-point' } : undefined,
  };
}

function InvitationCard({ pulseId, publicUrl }: Invitation): ReactElement | null {
  const ourUrl = useAbout().data?.publicUrl;
  const isOurs = !publicUrl || publicUrl === ourUrl;
  const { data: pulse, error } = usePulseOutline(isOurs ? pulseId : undefined);
  const gone = hasErrorCode(error, 'not_found');
  if (!isOurs) return null;
  if (pulse && !gone) return <KnownPulse pulse={pulse} />;
  return (
    <Frame
      pulseId={pulseId}
      title={t(gone ? 'invitations:gone' : 'invitations:untitled')}
      detail={gone ? undefined : t('invitations:look')}
    >
      <Ring progress={0} tone="muted">
        <Icon name={gone ? 'access-point-off' : 'access-point'} size={20} tone="muted" />
      </Ring>
    </Frame>
  );
}

function KnownPulse({ pulse }: { pulse: Pulse }): ReactElement {
  const life = useLife(pulse);
  const detail = isCountingDown(life)
    ? t('pulses:people', { count: pulse.participantCount })
    : stageName(life);
  return (
    <Frame pulseId={pulse.id} title={pulse.title} detail={detail}>
      <CountdownRing life={life} />
    </Frame>
  );
}

interface FrameProps {
  pulseId: string;
  title: string;
  detail?: string;
  /** The ring. */
  children: ReactNode;
}

function Frame({ pulseId, title, detail, children }: FrameProps): ReactElement {
  const open = useOpenPulse();
  return (
    <Card padding="md" onPress={() => open({ id: pulseId })} style={styles.card}>
      {children}
      <View style={styles.words}>
        <Text variant="rowTitle" numberOfLines={3}>
          {title}
        </Text>
        {detail && (
          <Text variant="meta" tone="muted">
            {detail}
          </Text>
        )}
      </View>
      <Icon name="chevron-right" size={20} tone="muted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: -spacing.xs,
    marginBottom: spacing.xs,
  },
  words: { flexGrow: 1, flexShrink: 1 },
});
