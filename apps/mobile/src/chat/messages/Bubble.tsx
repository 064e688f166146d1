import { captionOf, kindPolicies, photoOf, type Person } from '@hereabouts/contracts';
import {
  radius,
  spacing,
  Text,
  textDirection,
  Touchable,
  useIdentityColors,
  useTheme,
} from '@hereabouts/design';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatTime } from '../../core/text/time';
import { t } from '../../i18n';
import { personName, personSeed } from '../../people/person';
import { hasManyVoices } from '../conversationFacts';
import { linkCardOf, useChatExtensions } from '../extension';
import { HostBadge } from '../HostBadge';
import { WithMentions } from '../mentions/WithMentions';
import { BubblePhoto } from '../photos/BubblePhoto';
import { placeholderOf, senderName } from '../wording';
import { BubbleQuote } from './BubbleQuote';
import { isJustEmoji } from './emoji';
import { FoldedText } from './FoldedText';
import { withoutPiledMarks } from './folding';
import { LinkedText } from './LinkedText';
import { useRowSetting } from './RowContext';
import type { PlacedMessage } from './rows';
import { TimeAndStatus, TimeAndStatusSpacer } from './TimeAndStatus';

export function Bubble({ message, outgoing, status, startsGroup }: PlacedMessage): ReactElement {
  const { colors } = useTheme();
  const { kind, isRequest, openMenu } = useRowSetting();
  const { mine, forMe, deleted, quote, sender } = message;

  const placeholder = placeholderOf(message);
  const link = linkCardOf(useChatExtensions(), isRequest ? undefined : message.text);
  const written = (placeholder ?? link?.summary)?.text ?? captionOf(outgoing ?? message);
  const hasPhoto = !!(outgoing?.photo ?? photoOf(message));
  const text = withoutPiledMarks(written);
  const filled = mine && !placeholder;
  const fromStranger = !mine && kindPolicies[kind].amongStrangers;
  const plainTone = placeholder ? 'muted' : 'text';
  const linkTone = filled ? 'onAccent' : 'accent';
  // Right-to-left text ends on the far side from the time, so they cannot share a line.
  const sharesLastLine = !!text && textDirection(text) === 'ltr';
  const time = formatTime(message.createdAt);
  const timeAndStatus = {
    time: message.editedAt ? t('everyday:edit.time', { time }) : time,
    status,
  };
  const showMenu = (): void => openMenu(message);

  return (
    // Screen readers and keyboards reach the menu by the time, and so can reach links and quotes.
    <Touchable
      role="none"
      accessible={false}
      tabIndex={-1}
      onPress={showMenu}
      onLongPress={showMenu}
      style={[
        styles.bubble,
        hasPhoto && styles.withPhoto,
        mine ? styles.mine : styles.theirs,
        !startsGroup && (mine ? styles.mineContinued : styles.theirsContinued),
        { backgroundColor: filled ? colors.accent : colors.raised },
        forMe && [styles.outlined, { borderColor: colors.accent }],
      ]}
    >
      {startsGroup && !mine && hasManyVoices(kind) && <SenderName sender={sender} />}
      {quote && !deleted && <BubbleQuote {...quote} />}
      {hasPhoto && <BubblePhoto message={message} outgoing={outgoing} />}
      {!placeholder && link?.card}
      {!!text && (
        <FoldedText
          userText={text}
          variant={isJustEmoji(text) ? 'display' : 'body'}
          tone={filled ? 'onAccent' : plainTone}
          buttonTone={linkTone}
          ending={sharesLastLine && <TimeAndStatusSpacer {...timeAndStatus} />}
        >
          <WithMentions text={written} mentions={message.mentions} tone={linkTone}>
            {words =>
              !isRequest ? (
                <LinkedText
                  text={words}
                  linkTone={linkTone}
                  fromStranger={fromStranger}
                  dialsNumbers={!kindPolicies[kind].amongStrangers}
                />
              ) : (
                words
              )
            }
          </WithMentions>
        </FoldedText>
      )}
      <TimeAndStatus
        {...timeAndStatus}
        sender={senderName(message)}
        forMe={forMe}
        tone={filled ? 'onAccent' : 'muted'}
        onPress={showMenu}
        style={sharesLastLine && styles.inCorner}
      />
    </Touchable>
  );
}

interface SenderNameProps {
  sender: Person;
}

function SenderName({ sender }: SenderNameProps): ReactElement {
  const { name: color } = useIdentityColors(personSeed(sender));
  return (
    <View style={styles.sender}>
      {/* Cut in the middle, so that a long name keeps the number that sets it apart. */}
      <Text
        variant="meta"
        weight="bold"
        color={color}
        numberOfLines={1}
        ellipsizeMode="middle"
        style={styles.name}
      >
        {personName(sender)}
      </Text>
      <HostBadge person={sender} />
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '100%',
    minHeight: 0,
    gap: 2,
    overflow: 'hidden',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.bubble,
  },
  withPhoto: { width: 264 },
  outlined: { borderWidth: 1 },
  sender: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
  mine: { borderBottomEndRadius: radius.tag },
  mineContinued: { borderTopEndRadius: radius.tag },
  theirs: { borderBottomStartRadius: radius.tag },
  theirsContinued: { borderTopStartRadius: radius.tag },
  inCorner: { position: 'absolute', end: spacing.md, bottom: spacing.sm },
});
