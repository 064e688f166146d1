import {
  captionOf,
  contentTraits,
  editRefusal,
  kindPolicies,
  knownAs,
  messageEndpoints,
  type Message,
} from '@hereabouts/contracts';
import { onDemand, spacing } from '@hereabouts/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ConfirmRequest } from '../../core/ui/ConfirmRequest';
import { isolate } from '../../core/text/isolate';
import { useServices } from '../../core/services/services';
import { formatDayAndTime } from '../../core/text/time';
import { useBlockOn } from '../../people/blocks';
import { useChat } from '../ChatContext';
import { useDraft, type ComposerProps } from '../composer/composerModel';
import { useFocusAfterSheet } from '../composer/useFocusAfterSheet';
import { hasSayOver, isClosed } from '../conversationFacts';
import { useChatExtensions, useKindExtension } from '../extension';
import { useRestore } from '../folds/useRestore';
import { MenuItem, MenuSheet } from '../MenuItem';
import { usePersonSheets } from '../PersonSheets';
import { ReadersSheet } from '../readers/ReadersSheet';
import { Slot } from '../Slot';
import { useCopy } from '../useCopy';
import { senderName, summarize } from '../wording';
import { Quote } from './Quote';
import { ReactionPicker } from './Reactions';
import type { MessageItem } from './rows';

interface MessageMenuProps extends ComposerProps {
  /** Null keeps the menu closed. */
  item: MessageItem | null;
  onClose: () => void;
}

export const MessageMenu = onDemand(MountedMessageMenu, props => props.item);

function MountedMessageMenu({ item, onClose, ...slot }: MessageMenuProps): ReactElement {
  const { conversation, composer } = slot;
  const { t } = useTranslation(['chat', 'people', 'folds', 'everyday']);
  const { api, clock } = useServices();
  const chat = useChat();
  const extensions = useChatExtensions();
  const { removal } = useKindExtension(conversation.kind);
  const sheets = usePersonSheets();
  const copy = useCopy();
  const restore = useRestore();
  const [deleting, setDeleting] = useState<Message | null>(null);
  const [askedAbout, setAskedAbout] = useState<Message | null>(null);
  const focus = useFocusAfterSheet(composer);
  const { peer } = conversation;
  const canWrite = !useBlockOn(peer ? knownAs(peer) : undefined) && peer?.kind !== 'deleted';
  // Whatever else would use the composer waits until the edit is saved or cancelled.
  const isEditing = !!useDraft(composer, composer.getEditedSeq);

  function edit(message: Message): void {
    composer.edit(message);
    focus.request();
  }

  function reply({ seq }: Message): void {
    composer.replyTo(seq);
    focus.request();
  }

  async function remove({ conversationId: id, seq }: Message): Promise<void> {
    chat.receive(await api.call(messageEndpoints.remove, { params: { id, seq } }));
  }

  function renderMenu({ message, outgoing }: MessageItem): ReactElement {
    const { conversationId, seq, mine, sender } = message;
    const text = captionOf(outgoing ?? message);
    const name = senderName(message);
    const { canBeChanged, canBeQuoted, isEvidence } = contentTraits[message.type];
    const stands = !outgoing && !message.deleted;
    const answerable = stands && !message.folded && !isClosed(conversation);
    const moderates =
      kindPolicies[conversation.kind].adminRemovesMessages && hasSayOver(conversation, sender);
    return (
      <>
        <View style={styles.excerpt}>
          <Quote
            raised
            author={sender}
            heading={`${isolate(name)} · ${formatDayAndTime(message.createdAt, clock.now())}`}
            text={summarize(message, extensions).text}
          />
        </View>
        {answerable && canBeChanged && <ReactionPicker message={message} onChosen={onClose} />}
        {answerable && canBeQuoted && !isEditing && (
          <>
            <MenuItem icon="reply-outline" label={t('menu.reply')} onPress={() => reply(message)} />
            <Slot name="MessageMenuItems" {...slot} message={message} />
          </>
        )}
        {stands &&
          !isEditing &&
          canWrite &&
          !editRefusal(message, conversation.kind, clock.now()) && (
            <MenuItem
              icon="pencil-outline"
              label={t('everyday:edit.action')}
              onPress={() => edit(message)}
            />
          )}
        {stands && mine && kindPolicies[conversation.kind].namesReaders && (
          <MenuItem
            icon="check-all"
            label={t('everyday:readers.title')}
            onPress={() => setAskedAbout(message)}
          />
        )}
        {text && <MenuItem icon="content-copy" label={t('copy')} onPress={() => copy(text)} />}
        {message.folded && moderates && !mine && !sender.host && (
          <MenuItem
            icon="eye-outline"
            label={t('folds:restore')}
            onPress={() => restore.mutate(message)}
          />
        )}
        {stands && isEvidence && !mine && (
          <MenuItem
            icon="flag-outline"
            label={t('people:report.action')}
            onPress={() => sheets.report({ kind: 'message', conversationId, seq }, sender)}
          />
        )}
        {!mine && sender.kind !== 'deleted' && (
          <MenuItem
            destructive
            icon="cancel"
            label={t('menu.block', { name })}
            onPress={() => sheets.block(sender)}
          />
        )}
        {(outgoing || (stands && canBeChanged && (mine || moderates))) && (
          <MenuItem
            destructive
            icon="trash-can-outline"
            label={t(mine ? 'menu.delete' : 'menu.remove')}
            onPress={() => (outgoing ? chat.outbox.discard(outgoing) : setDeleting(message))}
          />
        )}
        {moderates && removal && !mine && sender.kind !== 'deleted' && !isClosed(conversation) && (
          <MenuItem
            destructive
            icon="account-remove-outline"
            label={removal.label(name)}
            onPress={() => sheets.remove(sender)}
          />
        )}
      </>
    );
  }

  const words = deleting?.mine ? 'delete' : 'remove';
  return (
    <>
      <MenuSheet
        visible={item !== null}
        title={t('menu.title')}
        onClose={onClose}
        onClosed={focus.onClosed}
      >
        {item && renderMenu(item)}
      </MenuSheet>
      <ReadersSheet message={askedAbout} onClose={() => setAskedAbout(null)} />
      <ConfirmRequest
        subject={deleting}
        title={t(`${words}.title`)}
        body={t(`${words}.body`)}
        confirmLabel={t(`${words}.confirm`)}
        request={remove}
        onClose={() => setDeleting(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  excerpt: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
