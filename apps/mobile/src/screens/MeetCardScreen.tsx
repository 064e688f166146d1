import { cardChoicesSchema } from '@hereabouts/contracts';
import { Button, Screen, SkeletonRows, type TextFieldRef } from '@hereabouts/design';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardGuard } from '../core/ui/DiscardGuard';
import { ScreenHeader } from '../core/ui/ScreenHeader';
import { LocationErrorBanner } from '../location/LocationBanners';
import { CardFields } from '../meet/card/CardFields';
import { CardPreview } from '../meet/card/CardPreview';
import { useLastChoices, useOpenCard, type CardValues } from '../meet/card/myCard';
import { useMeetStatus } from '../meet/queries';
import type { ScreenProps } from '../routes';

export function MeetCardScreen({ navigation }: ScreenProps<'MeetCard'>): ReactElement {
  const { t } = useTranslation(['meet', 'common']);
  const card = useMeetStatus().data?.card;
  // Kept from the start, so that the form stays as it is if the card expires meanwhile.
  const [edited] = useState(card);
  const lastChoices = useLastChoices();
  const [changes, setChanges] = useState<Partial<CardValues>>({});
  const lineRef = useRef<TextFieldRef>(null);
  const open = useOpenCard();
  const initial = edited ?? lastChoices;
  const choices = initial && { ...initial, ...changes };

  const action = card ? 'card.update' : 'card.open';

  function submit(): void {
    const { data: valid } = cardChoicesSchema.safeParse(choices);
    if (valid) open.mutate(valid, { onSuccess: () => navigation.popTo('Tabs') });
    else lineRef.current?.focus();
  }

  return (
    <Screen
      scroll
      header={<ScreenHeader dismiss="close" title={t('card.title')} />}
      footer={
        choices && (
          <>
            <LocationErrorBanner error={open.error} />
            <Button
              label={t(choices.intent ? action : 'card.chooseIntent', { minutes: choices.minutes })}
              disabled={!choices.intent}
              loading={open.isPending}
              onPress={submit}
            />
          </>
        )
      }
    >
      {choices ? (
        <>
          <CardPreview details={choices} />
          <CardFields
            choices={choices}
            onChange={more => setChanges(earlier => ({ ...earlier, ...more }))}
            lineRef={lineRef}
          />
        </>
      ) : (
        <SkeletonRows variant="card" count={3} label={t('common:loading')} />
      )}
      <DiscardGuard unsaved={choices?.line !== initial?.line} />
    </Screen>
  );
}
