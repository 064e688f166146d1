import type { CardDetails, MeetInterest, Person } from '@hereabouts/contracts';
import { Card, Name, spacing, Text, useRoom } from '@hereabouts/design';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PersonAvatar } from '../../people/PersonAvatar';
import { CardChips } from './CardChips';
import { UpFor } from './UpFor';

interface MeetCardViewProps {
  person: Person;
  details: CardDetails | null;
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
  const { person, details, subtitle, liked, action, menu, children } = props;
  const actionOnTop = !useRoom().narrow && action !== undefined;
  const line = details?.line ? (
    <Text userText variant="label">
      {details.line}
    </Text>
  ) : null;
  const hasChips = details !== null && details.interests.length + details.languages.length > 0;
  const last = hasChips ? <CardChips {...details} liked={liked} /> : line;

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
            details && <UpFor intent={details.intent} />
          )}
        </View>
        {actionOnTop ? action : menu}
      </View>
      {hasChips && line}
      {actionOnTop ? (
        <View style={styles.foot}>
          <View style={styles.fill}>{last}</View>
          {menu}
        </View>
      ) : (
        <>
          {last}
          {action}
        </>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: 14 },
  head: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: 2 },
  identity: { flex: 1, marginStart: spacing.xs },
  fill: { flex: 1, alignSelf: 'center' },
  foot: { flexDirection: 'row', alignItems: 'flex-end' },
});
