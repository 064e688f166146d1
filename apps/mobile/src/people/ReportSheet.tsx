import {
  cleanText,
  limits,
  reportEndpoints,
  reportReasons,
  textLength,
  type ReportReason,
  type ReportTarget,
} from '@hereabouts/contracts';
import { Button, ChoiceRow, Section, Sheet, TextField } from '@hereabouts/design';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../core/ErrorBanner';
import { useServices } from '../core/services';
import { showToast } from '../core/toast';

interface ReportSheetProps {
  /** Null keeps the sheet closed. */
  target: ReportTarget | null;
  onClose: () => void;
  onReported?: () => void;
}

interface Draft {
  subject: string;
  reason?: ReportReason;
  note: string;
}

export function ReportSheet({ target, onClose, onReported }: ReportSheetProps): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const { api } = useServices();

  // A draft outlives a sheet closed by mistake, but never carries over to another target.
  const [saved, setDraft] = useState<Draft>();
  const subject = JSON.stringify(target);
  const draft = saved?.subject === subject ? saved : { subject, note: '' };
  const { reason, note } = draft;
  const counter = { count: textLength(cleanText(note)), max: limits.report.noteLength };
  const tooLong = counter.count > counter.max;

  const report = useMutation({
    mutationFn: (choice: { target: ReportTarget; reason: ReportReason }) =>
      api.call(reportEndpoints.create, { body: { ...choice, note } }),
    meta: { inlineError: true },
    onSuccess() {
      setDraft(undefined);
      showToast(t('report.done'));
      onClose();
      onReported?.();
    },
  });

  return (
    <Sheet
      visible={target !== null}
      title={t(`report.titles.${target?.kind ?? 'user'}`)}
      subtitle={t('report.subtitle')}
      closeLabel={t('common:close')}
      onClose={onClose}
      onClosed={report.reset}
      footer={
        <>
          <ErrorBanner error={report.error} />
          <Button
            label={t('report.send')}
            disabled={!reason || tooLong}
            loading={report.isPending}
            onPress={() => target && reason && report.mutate({ target, reason })}
          />
        </>
      }
    >
      <Section role="radiogroup" label={t('report.reasonLabel')}>
        {reportReasons.map(option => (
          <ChoiceRow
            key={option}
            title={t(`report.reasons.${option}`)}
            selected={option === reason}
            onPress={() => setDraft({ ...draft, reason: option })}
          />
        ))}
      </Section>
      <TextField
        multiline
        label={t('report.noteLabel')}
        hint={t('report.evidence')}
        counter={counter}
        error={tooLong ? t('common:tooLong', { max: counter.max }) : undefined}
        value={note}
        onChangeText={text => setDraft({ ...draft, note: text })}
      />
    </Sheet>
  );
}
