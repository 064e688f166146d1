import {
  cleanText,
  knownAs,
  limits,
  reportEndpoints,
  reportReasons,
  textLength,
  type Person,
  type ReportReason,
  type ReportTarget,
} from '@hereabouts/contracts';
import {
  Button,
  ChoiceRow,
  onDemand,
  Section,
  Sheet,
  spacing,
  Text,
  TextField,
} from '@hereabouts/design';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCreateOnce } from '../core/queries/useCreateOnce';
import { EmergencyCall } from '../core/ui/EmergencyCall';
import { ErrorBanner } from '../core/ui/ErrorBanner';
import { useServices } from '../core/services/services';
import { showToast } from '../core/feedback/toast';
import { blockTargetOf, useBlock, useBlockOn } from './blocks';
import { personName } from './person';

const EMERGENCIES: ReportReason[] = ['danger', 'childSafety'];

interface ReportSheetProps {
  /** Null keeps the sheet closed. */
  target: ReportTarget | null;
  /** Who can be blocked along with it. A pulse has nobody: a block would unmask its creator. */
  accused?: Person | null;
  /** It is made in a chat that a block ends. */
  blockEndsChat?: boolean;
  onClose: () => void;
  onReported?: () => void;
  onBlocked?: () => void;
}

interface FormValues {
  subject: string;
  reason?: ReportReason;
  note: string;
  /** Until it is touched, the reason decides. */
  alsoBlock?: boolean;
}

const BLOCKS_BY_DEFAULT: (ReportReason | undefined)[] = [
  'harassment',
  'hate',
  'sexual',
  'danger',
  'childSafety',
];

export const ReportSheet = onDemand(MountedReportSheet, props => props.target);

function MountedReportSheet({
  target,
  accused,
  blockEndsChat,
  onClose,
  onReported,
  onBlocked,
}: ReportSheetProps): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const { api } = useServices();

  // What was entered outlives a sheet closed by mistake, but never carries over to another target.
  const [saved, setValues] = useState<FormValues>();
  const subject = JSON.stringify(target);
  const values: FormValues = saved?.subject === subject ? saved : { subject, note: '' };
  const { reason, note, alsoBlock = BLOCKS_BY_DEFAULT.includes(reason) } = values;
  const block = useBlock();
  const isBlocked = !!useBlockOn(accused ? knownAs(accused) : undefined);
  const blockable = isBlocked || accused?.kind === 'deleted' ? null : accused;
  const counter = { count: textLength(cleanText(note)), max: limits.report.noteLength };
  const tooLong = counter.count > counter.max;

  const report = useMutation({
    // Either can be repeated without harm, if the other fails.
    async mutationFn(choice: { target: ReportTarget; reason: ReportReason; clientId: string }) {
      await api.call(reportEndpoints.create, { body: { ...choice, note } });
      if (!blockable || !alsoBlock) return t('report.done');
      await block(blockTargetOf(blockable)).then(onBlocked);
      return t('report.doneAndBlocked', { name: personName(blockable) });
    },
    meta: { inlineError: true },
    onSuccess(outcome) {
      setValues(undefined);
      showToast(outcome);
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
          {blockable && (
            <Section>
              <ChoiceRow
                role="checkbox"
                title={t('report.alsoBlock', { name: personName(blockable) })}
                subtitle={blockEndsChat ? t('report.endsChat') : undefined}
                selected={alsoBlock}
                onPress={() => setValues({ ...values, alsoBlock: !alsoBlock })}
              />
            </Section>
          )}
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
          <View key={option}>
            <ChoiceRow
              title={t(`report.reasons.${option}`)}
              selected={option === reason}
              onPress={() => setValues({ ...values, reason: option })}
            />
            {option === reason && EMERGENCIES.includes(reason) && (
              <View style={styles.emergency}>
                <Text variant="secondary" tone="muted">
                  {t('report.notEmergency')}
                </Text>
                <EmergencyCall />
              </View>
            )}
          </View>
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

const styles = StyleSheet.create({
  emergency: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
