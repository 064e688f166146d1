import { cleanLine, firstName, limits, truncate, type Person } from '@hereabouts/contracts';
import { FieldLabel, spacing } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../../auth/me';
import { useMeetStatus } from '../queries';
import { MeetCardView } from './MeetCardView';
import type { ShownDetails } from './myCard';

interface CardPreviewProps {
  details: ShownDetails;
}

export function CardPreview({ details }: CardPreviewProps): ReactElement {
  const { t } = useTranslation('meet');
  const me = useMe();
  const { card: open, newHere } = useMeetStatus().data ?? {};
  const unopened: Person =
    me.pulseVisibility === 'named'
      ? { id: me.id, kind: 'named', name: firstName(me.displayName ?? '') }
      : { id: me.id, kind: 'alias', name: t('card.freshAlias') };
  const line = truncate(cleanLine(details.line), limits.meet.lineLength);
  return (
    <View style={styles.preview}>
      <FieldLabel label={t('card.preview')} />
      <MeetCardView person={open ?? unopened} details={{ ...details, line }} newHere={newHere} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.sm },
});
