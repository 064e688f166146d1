import type { MeetInterest, Person } from '@hereabouts/contracts';
import { Card, Icon, Name, spacing, Text, useRoom } from '@hereabouts/design';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PersonAvatar } from '../../people/PersonAvatar';
import { CardChips } from './CardChips';
import type { ShownDetails } from './myCard';
import { UpFor } from './UpFor';

interface MeetCardViewProps {
  person: Person;
  details: ShownDetails | null;
  newHere: boolean | undefined;
  /** In place of what they are up for. */
  subtitle?: string;
  /** My own interests, which stand out. */
  liked?: MeetInterest[];
  action?: ReactNode;
  menu?: ReactNode;
  children?: ReactNode;
}

/** A card as others see it: in People, on a wave and in its owner's preview. */
export function MeetCardView(props: MeetCardViewProps): ReactElement {
  const { person, details, newHere, subtitle, liked, action, menu, children } = props;
  const actionOnTop = !useRoom().narrow && action !== undefined;
  const line = details?.line ? (
    <Text userText variant="label">
      {details.line}
    </Text>
  ) : null;
  const hasChips = details !== null && details.interests.length + details.languages.length > 0;
  const facts = newHere !== undefined && <Facts newHere={newHere} ageBand={details?.ageBand} />;

  return (
    <Card aria-label={person.name} style={styles.card}>
      <View style={styles.head}>
        <PersonAvatar person={person} size={48} />
        <View style={styles.identity}>
          <Name variant="rowTitle" numberOfLines={2}>
            {person.name}
          </Name>
          {subtitle ? (
            <Text variant="meta" tone="muted">
              {subtitle}
            </Text>
          ) : (
            details?.intent && <UpFor intent={details.intent} />
          )}
        </View>
        {actionOnTop ? action : menu}
      </View>
      {line}
      {hasChips && <CardChips {...details} liked={liked} />}
      {actionOnTop ? (
        <View style={styles.foot}>
          <View style={styles.fill}>{facts}</View>
          {menu}
        </View>
      ) : (
        <>
          {facts}
          {action}
        </>
      )}
      {children}
    </Card>
  );
}

function Facts({
  newHere,
  ageBand,
}: Pick<ShownDetails, 'ageBand'> & { newHere: boolean }): ReactElement {
  const { t } = useTranslation('meet');
  const tenure = t(newHere ? 'card.newHere' : 'card.established');
  return (
    <View style={styles.facts}>
      <Icon name={newHere ? 'sprout-outline' : 'calendar-check-outline'} size={16} tone="muted" />
      <Text variant="meta" tone="muted" style={styles.fill}>
        {ageBand ? t('card.withAge', { tenure, age: t(`ageBands.${ageBand}`) }) : tenure}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: 14 },
  head: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: 2 },
  identity: { flex: 1, marginStart: spacing.xs },
  fill: { flex: 1, alignSelf: 'center' },
  facts: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  foot: { flexDirection: 'row', alignItems: 'center', marginVertical: -spacing.sm },
});
