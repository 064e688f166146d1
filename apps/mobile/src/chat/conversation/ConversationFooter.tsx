import { knownAs } from '@hereabouts/contracts';
import { Banner, Button, spacing } from '@hereabouts/design';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useBlockOn, useUnblock } from '../../people/blocks';
import { Composer } from '../composer/Composer';
import { useDraft, type ComposerProps } from '../composer/composerModel';
import { conversationTitle, isClosed } from '../conversationFacts';
import { useKindExtension } from '../extension';
import { Slot } from '../Slot';
import { RequestBar } from './RequestBar';
import { UnsentDraft } from './UnsentText';

/** The composer with its panels, or the reason why nothing more can be written. */
export function ConversationFooter(slot: ComposerProps): ReactElement {
  const { conversation } = slot;
  const { t } = useTranslation(['chat', 'people']);
  const { ClosingCard } = useKindExtension(conversation.kind);
  const block = useBlockOn(conversation.peer ? knownAs(conversation.peer) : undefined);
  const unblock = useUnblock();
  const editedSeq = useDraft(slot.composer, slot.composer.getEditedSeq);

  if (isClosed(conversation)) {
    return (
      <Panels>
        <UnsentDraft conversationId={conversation.id} />
        {ClosingCard ? (
          <ClosingCard {...slot}>
            <Slot name="ClosingActions" {...slot} />
          </ClosingCard>
        ) : (
          <Banner tone="muted" icon="lock-outline" title={t('errors.faded')} />
        )}
      </Panels>
    );
  }
  if (conversation.peer?.kind === 'deleted') {
    return (
      <Panels>
        <UnsentDraft conversationId={conversation.id} />
        <Banner tone="muted" icon="account-off-outline" title={t('composer.peerDeleted')} />
      </Panels>
    );
  }
  if (block) {
    return (
      <Panels>
        <UnsentDraft conversationId={conversation.id} />
        <Banner
          tone="muted"
          icon="cancel"
          title={t('composer.blocked', { name: conversationTitle(conversation) })}
          trailing={
            <Button
              size="small"
              label={t('people:unblock.action')}
              loading={unblock.isPending}
              onPress={() => unblock.mutate(block)}
            />
          }
        />
      </Panels>
    );
  }
  return (
    <>
      <Panels aboveComposer>
        {conversation.request && (
          <RequestBar conversation={conversation} from={conversation.request.from} />
        )}
        {!editedSeq && <Slot name="ComposerPanel" {...slot} />}
      </Panels>
      {!editedSeq && <Slot name="ComposerDock" {...slot} />}
      <Composer {...slot} />
    </>
  );
}

interface PanelsProps extends PropsWithChildren {
  aboveComposer?: boolean;
}

/** Gives way and scrolls when the keyboard or a small screen leaves too little room. */
function Panels({ aboveComposer, children }: PanelsProps): ReactElement {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={styles.yielding}
      contentContainerStyle={[styles.panels, !aboveComposer && styles.last]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // It gives up all of its room before the dock gives up any.
  yielding: { flexGrow: 0, flexShrink: 1000 },
  panels: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: 2,
  },
  last: { paddingBottom: spacing.md },
});
