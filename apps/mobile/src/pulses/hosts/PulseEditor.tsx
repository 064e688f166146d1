import { pulseEndpoints, type Pulse, type PulseEdit } from '@hereabouts/contracts';
import { Button, Screen } from '@hereabouts/design';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChat } from '../../chat/ChatContext';
import { useServices } from '../../core/services/services';
import { DiscardGuard } from '../../core/ui/DiscardGuard';
import { ErrorBanner } from '../../core/ui/ErrorBanner';
import { TitleAndDescription } from '../composer/PulseFields';
import { usePulseForm } from '../composer/usePulseForm';
import { pulseKeys } from '../queries';

interface PulseEditorProps {
  pulse: Pulse;
  header: ReactNode;
  onSaved: () => void;
}

export function PulseEditor({ pulse, header, onSaved }: PulseEditorProps): ReactElement {
  const { t } = useTranslation('board');
  const { api, queryClient } = useServices();
  const chat = useChat();
  const form = usePulseForm(pulse);
  const { id } = pulse;
  const { mutate, isPending, error } = useMutation({
    async mutationFn(body: PulseEdit) {
      queryClient.setQueryData(
        pulseKeys.one(id),
        await api.call(pulseEndpoints.edit, { params: { id }, body })
      );
      void chat.refresh(id);
    },
    meta: { inlineError: true },
  });

  function save(): void {
    const values = form.validate();
    if (values)
      mutate({ title: values.title, description: values.description }, { onSuccess: onSaved });
  }

  return (
    <Screen
      scroll
      header={header}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button label={t('edit.save')} loading={isPending} onPress={save} />
        </>
      }
    >
      <TitleAndDescription form={form} />
      <DiscardGuard unsaved={form.unsaved} />
    </Screen>
  );
}
