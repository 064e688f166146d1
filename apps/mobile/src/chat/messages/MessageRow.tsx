import { contentTraits, kindPolicies, type Person } from '@hereabouts/contracts';
import { spacing, Touchable, touchTarget, useTheme } from '@hereabouts/design';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isolate } from '../../core/text/isolate';
import { formatTime } from '../../core/text/time';
import { t } from '../../i18n';
import { personName } from '../../people/person';
import { PersonAvatar } from '../../people/PersonAvatar';
import { messageTypeExtension, useChatExtensions } from '../extension';
import { FoldedLine } from '../folds/FoldedLine';
import { usePersonSheets } from '../PersonSheets';
import { Slot } from '../Slot';
import { describeSystemLine, senderName } from '../wording';
import { Bubble } from './Bubble';
import { FailureNote } from './FailureNote';
import { SystemLine } from './Markers';
import { Reactions } from './Reactions';
import { useRowSetting } from './RowContext';
import type { PlacedMessage } from './rows';
import { TimeAndStatus } from './TimeAndStatus';

const AVATAR_SIZE = 28;
const INDENT = AVATAR_SIZE + spacing.sm;

interface MessageRowProps extends PlacedMessage {
  highlighted: boolean;
}

export const MessageRow = memo(function MessageRow(props: MessageRowProps): ReactElement {
  const { id, folded } = props.message;
  // By id, since rows are recycled.
  const [openedId, open] = useState<string>();
  if (!folded) return <ShownMessage {...props} />;
  const isOpen = openedId === id;
  return (
    <View>
      <FoldedLine
        reason={folded}
        action={isOpen ? 'hide' : 'show'}
        onPress={() => open(isOpen ? undefined : id)}
      />
      {isOpen && <ShownMessage {...props} />}
    </View>
  );
});

function ShownMessage({ highlighted, ...placed }: MessageRowProps): ReactElement {
  const { colors } = useTheme();
  const extensions = useChatExtensions();
  const { kind, closed, myId, openMenu } = useRowSetting();
  const { message, outgoing, status, startsGroup, endsGroup } = placed;
  const { mine, type } = message;

  if (type === 'system') {
    return (
      <SystemLine text={describeSystemLine(message, myId, extensions) || t('chat:unknown.title')} />
    );
  }

  const Card = message.deleted ? undefined : messageTypeExtension(extensions, type)?.Card;
  // Rows are recycled, and the key keeps one card's state from passing to another.
  const card = Card && <Card key={message.id} message={message} closed={closed} />;
  if (card && !contentTraits[type].canBeChanged) return <View style={styles.centred}>{card}</View>;

  const { hasPeer, usesPersonas } = kindPolicies[kind];
  const hasAvatar = !mine && (usesPersonas || !hasPeer);
  const hasReactions = !!message.reactions?.length;
  const indent = (hasAvatar || !!card) && styles.indented;
  const side = mine ? styles.mine : styles.theirs;
  return (
    <View
      testID="message"
      style={[
        styles.row,
        startsGroup && styles.apart,
        highlighted && { backgroundColor: colors.tint.accent },
      ]}
    >
      <View style={[!card && side, indent]}>
        {hasAvatar && endsGroup && <SenderAvatar sender={message.sender} />}
        {card ?? <Bubble {...placed} />}
      </View>
      <View style={[side, indent]}>
        {hasReactions && <Reactions message={message} />}
        {outgoing ? (
          <FailureNote outgoing={outgoing} />
        ) : (
          <Slot name="MessageNote" message={message} />
        )}
      </View>
      {card && (
        <TimeAndStatus
          time={`${isolate(senderName(message))} · ${formatTime(message.createdAt)}`}
          status={status}
          sender={senderName(message)}
          tone="muted"
          onPress={() => openMenu(message)}
          style={styles.cardTime}
        />
      )}
    </View>
  );
}

interface SenderAvatarProps {
  sender: Person;
}

function SenderAvatar({ sender }: SenderAvatarProps): ReactElement {
  const sheets = usePersonSheets();
  return (
    <Touchable
      aria-label={personName(sender)}
      onPress={() => sheets.show(sender)}
      style={styles.avatar}
    >
      <PersonAvatar person={sender} size={AVATAR_SIZE} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md, paddingVertical: 1 },
  apart: { paddingTop: 9 },
  mine: { alignItems: 'flex-end', paddingStart: touchTarget },
  theirs: { alignItems: 'flex-start', paddingEnd: spacing.xxl },
  indented: { paddingStart: INDENT },
  centred: { alignItems: 'center', paddingHorizontal: spacing.md, paddingTop: 10 },
  avatar: {
    position: 'absolute',
    start: INDENT - touchTarget,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  cardTime: { padding: spacing.xs },
});
