import type { Tip } from '@hereabouts/contracts';
import { Chip, ChipGroup, IconButton, spacing } from '@hereabouts/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useHasPassed } from '../../core/services/hooks';
import { useServices } from '../../core/services/services';
import { ConfirmRequest } from '../../core/ui/ConfirmRequest';
import { ErrorBanner } from '../../core/ui/ErrorBanner';
import { answerTip, useAnswerTip } from './queries';
import { TipCard } from './TipCard';

interface AnswerableTipProps {
  tip: Tip;
  isHost: boolean;
  onOpen: () => void;
}

/** Asks whether the tip is still true, and asks again once my answer can be renewed. */
export function AnswerableTip({ tip, isHost, onOpen }: AnswerableTipProps): ReactElement {
  const { t } = useTranslation('board');
  const services = useServices();
  const { message, myAnswer } = tip;
  const { mutate, isPending, error } = useAnswerTip({ inlineError: true });
  const [changing, setChanging] = useState(false);
  const [ending, setEnding] = useState(false);
  const isDue = useHasPassed(myAnswer ? Date.parse(myAnswer.renewableAt) : 0) && !message.mine;
  const offers = (stillTrue: boolean): boolean => isDue || myAnswer?.stillTrue !== stillTrue;
  const mayEnd = isHost || message.mine;
  const answer = (stillTrue: boolean): void =>
    mutate({ message, stillTrue }, { onSuccess: () => setChanging(false) });

  return (
    <TipCard
      tip={tip}
      onOpen={onOpen}
      trailing={
        !isDue && (
          <IconButton
            icon="dots-horizontal"
            tone="muted"
            label={t('tip.options')}
            onPress={() => setChanging(!changing)}
          />
        )
      }
    >
      {(isDue || changing) && (
        <ChipGroup style={!error && styles.last}>
          {!message.mine && offers(true) && (
            <Chip
              icon="check"
              label={t('tip.stillTrue')}
              disabled={isPending}
              onPress={() => answer(true)}
            />
          )}
          {!mayEnd && offers(false) && (
            <Chip label={t('tip.notAnyMore')} disabled={isPending} onPress={() => answer(false)} />
          )}
          {mayEnd && <Chip label={t('tip.end.action')} onPress={() => setEnding(true)} />}
        </ChipGroup>
      )}
      <ErrorBanner error={error} />
      <ConfirmRequest
        subject={ending ? { message, stillTrue: false } : null}
        title={t('tip.end.title')}
        body={t('tip.end.body')}
        confirmLabel={t('tip.end.action')}
        request={last => answerTip(services, last)}
        onClose={() => setEnding(false)}
      />
    </TipCard>
  );
}

const styles = StyleSheet.create({
  last: { marginBottom: -spacing.xs },
});
