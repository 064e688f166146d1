import {
  limits,
  truncate,
  type NearbyPulse,
  type PlaceAnswer,
  type PlaceAnswers,
} from '@hereabouts/contracts';
import { Button, EmptyState, spacing, Text } from '@hereabouts/design';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { isolate } from '../../core/text/isolate';
import { PulseCard } from '../../pulses/nearby/PulseCard';
import { useOpenPulse } from '../../pulses/preview/PreviewProvider';
import { AnswerCard } from './AnswerCard';

/** Few enough to leave the pulses and "Ask in" within reach. */
const FIRST_ANSWERS = 3;

/** A question needs no card of its own when a better result quotes it. */
function withoutQuoted(answers: PlaceAnswer[]): PlaceAnswer[] {
  return answers.filter(
    ({ pulseId, message }, place) =>
      !answers
        .slice(0, place)
        .some(better => better.pulseId === pulseId && better.message.quote?.seq === message.seq)
  );
}

interface AnswersProps {
  question: string;
  found: PlaceAnswers;
}

export function Answers({ question, found }: AnswersProps): ReactElement {
  const { t } = useTranslation('search');
  const [showsAll, setShowsAll] = useState(false);
  const pulseOf = (id: string | null): NearbyPulse | undefined =>
    found.pulses.find(pulse => pulse.id === id);
  const answers = withoutQuoted(found.items);
  const shown = showsAll ? answers : answers.slice(0, FIRST_ANSWERS);
  const pulses = found.matchingPulseIds.flatMap(id => pulseOf(id) ?? []);

  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
    >
      {answers.length > 0 && <Heading>{t('place.said')}</Heading>}
      {shown.map(answer => {
        const pulse = pulseOf(answer.pulseId);
        return (
          pulse && (
            <AnswerCard key={answer.message.id} answer={answer} pulse={pulse} words={found.words} />
          )
        );
      })}
      {shown.length < answers.length && (
        <Button
          variant="ghost"
          size="small"
          label={t('place.more', { count: answers.length - shown.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
      {pulses.length > 0 && <Heading>{t('place.pulses')}</Heading>}
      {pulses.map(pulse => (
        <PulseCard key={pulse.id} pulse={pulse} words={found.words} />
      ))}
      {answers.length + pulses.length > 0 ? (
        <Heading>{t('place.notAnswered')}</Heading>
      ) : (
        <EmptyState
          compact
          icon="magnify"
          title={t('place.nothingTitle')}
          body={t('place.nothingBody')}
        />
      )}
      <AskPeople question={question} busiest={pulseOf(found.busiestPulseId)} />
    </ScrollView>
  );
}

function AskPeople({
  question,
  busiest,
}: {
  question: string;
  busiest?: NearbyPulse;
}): ReactElement {
  const { t } = useTranslation(['search', 'pulses']);
  const navigation = useNavigation();
  const open = useOpenPulse();
  const title = truncate(question, limits.pulse.titleLength);
  const preset = { title, description: title === question ? undefined : question };
  return (
    <View style={styles.actions}>
      {busiest && (
        <Button
          label={t('place.askIn', {
            title: isolate(busiest.title),
            people: t('pulses:people', { count: busiest.participantCount }),
          })}
          onPress={() => open({ id: busiest.id, listed: busiest, text: question })}
        />
      )}
      <Button
        variant={busiest ? 'secondary' : 'primary'}
        label={t('place.start')}
        onPress={() => navigation.navigate('PulseComposer', { preset })}
      />
    </View>
  );
}

function Heading({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" aria-level={2} variant="tag" tone="muted" style={styles.heading}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  heading: { marginTop: spacing.sm, marginBottom: spacing.md },
  actions: { gap: spacing.sm },
});
