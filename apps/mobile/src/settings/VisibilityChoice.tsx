import { meEndpoints } from '@hereabouts/contracts';
import { Button, ChoiceRow, Section, useRoom } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMe, useMeChange, useUpdateMe } from '../auth/me';
import { ErrorBanner } from '../core/ui/ErrorBanner';
import { pulsePerson } from '../people/person';
import { PersonAvatar } from '../people/PersonAvatar';

const INLINE = { meta: { inlineError: true } };

interface VisibilityChoiceProps {
  name: string;
  label?: string;
}

/** Whether pulses show my alias or my name. A choice takes effect at once. */
export function VisibilityChoice({ name, label }: VisibilityChoiceProps): ReactElement {
  const { t } = useTranslation('settings');
  const me = { ...useMe(), displayName: name };
  const { cramped } = useRoom();
  const update = useUpdateMe(INLINE);
  const shuffle = useMeChange(api => api.call(meEndpoints.shuffleAlias), INLINE);
  const latest = shuffle.submittedAt > update.submittedAt ? shuffle : update;

  return (
    <View>
      <Section role="radiogroup" label={label}>
        {(['alias', 'named'] as const).map(pulseVisibility => {
          const person = pulsePerson(me, pulseVisibility);
          return (
            <ChoiceRow
              key={pulseVisibility}
              strong
              leading={!cramped && <PersonAvatar person={person} size={40} />}
              title={person.name || t('profile.nameLabel')}
              subtitle={t(`visibility.${pulseVisibility}.hint`)}
              selected={me.pulseVisibility === pulseVisibility}
              onPress={() => update.mutate({ pulseVisibility })}
            />
          );
        })}
      </Section>
      {me.pulseVisibility === 'alias' && (
        <Button
          variant="ghost"
          size="small"
          icon="shuffle-variant"
          label={t('visibility.shuffle')}
          loading={shuffle.isPending}
          onPress={() => shuffle.mutate()}
        />
      )}
      <ErrorBanner error={latest.error} />
    </View>
  );
}
