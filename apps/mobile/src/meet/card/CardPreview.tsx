import { cleanLine, limits, truncate, type CardDetails, type Person } from '@hereabouts/contracts';
import { FieldLabel, spacing } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../../auth/me';
import { namedPerson } from '../../people/person';
import { useMeetStatus } from '../queries';
import { MeetCardView } from './MeetCardView';

interface CardPreviewProps {
  details: CardDetails;
}

export function CardPreview({ details }: CardPreviewProps): ReactElement {
  const { t } = useTranslation('meet');
  const me = useMe();
  const open = useMeetStatus().data?.card;
  const unopened: Person =
    me.pulseVisibility === 'named'
      ? namedPerson(me)
      : { id: me.id, kind: 'alias', name: t('card.freshAlias') };
  const line = truncate(cleanLine(details.line), limits.meet.lineLength);
  return (
    <View style={styles.preview}>
      <FieldLabel label={t('card.preview')} />
      <MeetCardView person={open ?? unopened} details={{ ...details, line }} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.sm },
});
