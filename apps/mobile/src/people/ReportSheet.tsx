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
import { useCreateOnce } from '../core/queries/useCreateOnce';
import { ErrorBanner } from '../core/ui/ErrorBanner';
import { useServices } from '../core/services/services';
import { showToast } from '../core/feedback/toast';

interface ReportSheetProps {
  /** Null keeps the sheet closed. */
  target: ReportTarget | null;
  onClose: () => void;
  onReported?: () => void;
}

interface FormValues {
  subject: string;
  reason?: ReportReason;
  note: string;
}

export function ReportSheet({ target, onClose, onReported }: ReportSheetProps): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const { api } = useServices();

  // What was entered outlives a sheet closed by mistake, but never carries over to another target.
  const [saved, setValues] = useState<FormValues>();
  const subject = JSON.stringify(target);
  const values = saved?.subject === subject ? saved : { subject, note: '' };
  const { reason, note } = values;
  const counter = { count: textLength(cleanText(note)), max: limits.report.noteLength };
  const tooLong = counter.count > counter.max;

  const report = useMutation({
    mutationFn: (choice: { target: ReportTarget; reason: ReportReason; clientId: string }) =>
      api.call(reportEndpoints.create, { body: { ...choice, note } }),
    meta: { inlineError: true },
    onSuccess() {
      setValues(undefined);
      showToast(t('report.done'));
      onClose();
      onReported?.();
    },
  });
  const submit = useCreateOnce(report);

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
            onPress={() => target && reason && submit({ target, reason })}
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
            onPress={() => setValues({ ...values, reason: option })}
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
        onChangeText={text => setValues({ ...values, note: text })}
      />
    </Sheet>
  );
}
