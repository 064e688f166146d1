import { pollEndpoints, type NewPoll } from '@hereabouts/contracts';
import {
  Button,
  Screen,
  Section,
  SwitchRow,
  TextField,
  type ScreenScroller,
} from '@hereabouts/design';
import { useMutation } from '@tanstack/react-query';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SuggestOptions } from '../ai/SuggestOptions';
import { useChat } from '../chat/ChatContext';
import { useConversation } from '../chat/hooks';
import { useCreateOnce } from '../core/queries/useCreateOnce';
import { DiscardGuard } from '../core/ui/DiscardGuard';
import { ErrorBanner } from '../core/ui/ErrorBanner';
import { ScreenHeader } from '../core/ui/ScreenHeader';
import { useServices } from '../core/services/services';
import type { ScreenProps } from '../routes';
import { DeadlineField } from '../polls/composer/DeadlineField';
import { withSuggestions } from '../polls/composer/formValues';
import { OptionFields } from '../polls/composer/OptionFields';
import { QUESTION_KEY, usePollForm } from '../polls/composer/usePollForm';

export function PollComposerScreen({
  route,
  navigation,
}: ScreenProps<'PollComposer'>): ReactElement {
  const { t } = useTranslation('polls');
  const { api } = useServices();
  const chat = useChat();
  const { conversationId, runoff } = route.params;
  const conversation = useConversation(conversationId);
  const form = usePollForm(runoff);
  const scroller = useRef<ScreenScroller>(null);
  const post = useMutation({
    mutationFn: (body: NewPoll) =>
      api.call(pollEndpoints.create, { params: { id: conversationId }, body }),
    // The socket, which usually brings the card, may be down.
    onSuccess: () => void chat.histories.sync(conversationId),
    meta: { inlineError: true },
  });
  const postOnce = useCreateOnce(post, poll =>
    form.describes(poll) ? null : t('composer.postedEarlier')
  );

  function submit(): void {
    const poll = form.validate();
    if (!poll) return;
    postOnce(poll, () => navigation.popTo('Conversation', { conversationId }));
  }

  return (
    <Screen
      scroll
      header={
        <ScreenHeader dismiss="close" title={t(runoff ? 'runoff.heading' : 'composer.heading')} />
      }
      footer={
        <>
          <ErrorBanner error={post.error} />
          <Button label={t('composer.post')} loading={post.isPending} onPress={submit} />
        </>
      }
    >
      <TextField
        {...form.question.field}
        wraps
        ref={form.register(QUESTION_KEY)}
        label={t('composer.question')}
        placeholder={t('composer.questionPlaceholder')}
        enterKeyHint="next"
        onSubmitEditing={() => form.focus(form.options[0]?.key)}
      />
      <OptionFields form={form}>
        {!runoff && (
          <SuggestOptions
            conversationId={conversationId}
            question={form.question.cleaned}
            options={form.options.map(({ text }) => text)}
            onSuggest={found => form.change({ options: withSuggestions(form.options, found) })}
          />
        )}
      </OptionFields>
      <Section
        footnote={form.anonymous && conversation?.peer ? t('composer.anonymousPair') : undefined}
      >
        <SwitchRow
          icon="checkbox-multiple-marked-outline"
          title={t('composer.multi')}
          subtitle={t('composer.multiBody')}
          value={form.multi}
          onValueChange={multi => form.change({ multi })}
        />
        <SwitchRow
          icon="incognito"
          title={t('composer.anonymous')}
          subtitle={t('composer.anonymousBody')}
          value={form.anonymous}
          onValueChange={anonymous => form.change({ anonymous })}
        />
      </Section>
      <DeadlineField
        deadline={form.deadline}
        onChange={deadline => form.change({ deadline })}
        onPickerShown={() => scroller.current?.scrollToEnd()}
        fades={!!conversation?.lifetime}
      />
      <DiscardGuard unsaved={form.unsaved} />
    </Screen>
  );
}
