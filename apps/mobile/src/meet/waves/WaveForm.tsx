import {
  meetIntents,
  waveEndpoints,
  type MeetIntent,
  type WaveOpener,
} from '@hereabouts/contracts';
import { Button, ChoiceRow, Section } from '@hereabouts/design';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateOnce } from '../../core/queries/useCreateOnce';
import { askToNotify } from '../../core/services/askToNotify';
import { ErrorBanner } from '../../core/ui/ErrorBanner';
import { useServices } from '../../core/services/services';
import { showToast } from '../../core/feedback/toast';
import { meetKeys, usePatchStatus } from '../queries';
import type { Addressee } from './waving';

/** The likeliest first. */
function openersFor(intents: MeetIntent[] | undefined): WaveOpener[] {
  const specific = (some: readonly MeetIntent[]): WaveOpener[] =>
    some.filter(intent => intent !== 'anything');
  const general = intents ? 'hello' : 'again';
  return [...new Set<WaveOpener>([...specific(intents ?? []), general, ...specific(meetIntents)])];
}

interface WaveFormProps extends Addressee {
  onSent: () => void;
}

export function WaveForm({ person, intents, onSent }: WaveFormProps): ReactElement {
  const { t } = useTranslation('meet');
  const navigation = useNavigation();
  const services = useServices();
  const patch = usePatchStatus();
  const openers = openersFor(intents);
  const [opener, setOpener] = useState(openers[0] ?? 'hello');
  const to = intents ? { cardId: person.id } : { personaId: person.id };

  const send = useMutation({
    // The server knows a repeat by its addressee, so the id is not sent.
    mutationFn: (form: { opener: WaveOpener; clientId: string }) =>
      services.api.call(waveEndpoints.send, { body: { to, opener: form.opener } }),
    onSuccess(outcome) {
      onSent();
      if ('conversationId' in outcome) return navigation.navigate('Conversation', outcome);
      const { wave } = outcome;
      patch(({ sent }) => ({ sent: [wave, ...sent.filter(({ id }) => id !== wave.id)] }));
      // In People the card's own button says so.
      if (!intents) showToast(t('steps.waved.full', { name: person.name }));
      askToNotify(services);
    },
    onError: () => void services.queryClient.invalidateQueries({ queryKey: meetKeys.all }),
    meta: { inlineError: true },
  });
  const submit = useCreateOnce(send, (outcome, form) =>
    'wave' in outcome && outcome.wave.opener !== form.opener
      ? t('wave.sentEarlier', { opener: t(`openers.${outcome.wave.opener}`) })
      : null
  );

  return (
    <>
      <Section role="radiogroup" label={t('wave.opener')}>
        {openers.map(option => (
          <ChoiceRow
            key={option}
            title={t(`openers.${option}`)}
            selected={option === opener}
            onPress={() => setOpener(option)}
          />
        ))}
      </Section>
      <ErrorBanner error={send.error} />
      <Button
        icon="hand-wave-outline"
        label={t('wave.send')}
        loading={send.isPending}
        onPress={() => submit({ opener })}
      />
    </>
  );
}
