import { MINUTE_MS, type MyCard } from '@hereabouts/contracts';
import { Banner, Button, Ring, useRoom } from '@hereabouts/design';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimeLeft } from '../../core/services/hooks';
import { useHideCard } from '../card/myCard';

/** The least room in which the full title fits on one line beside the button. */
const ROOMY_WIDTH = 390;

interface OpenBannerProps {
  card: MyCard;
}

export function OpenBanner({ card }: OpenBannerProps): ReactElement {
  const { t } = useTranslation('meet');
  const navigation = useNavigation();
  const { width } = useRoom();
  const hide = useHideCard();
  const msLeft = useTimeLeft(Date.parse(card.expiresAt));
  // In minutes, as it was chosen: "1 h 59 min" would not fit beside the button.
  const minutes = Math.ceil(msLeft / MINUTE_MS);
  const words = {
    title: t(width >= ROOMY_WIDTH ? 'open.title' : 'open.narrowTitle', { minutes }),
    subtitle: t(card.listed ? 'open.listed' : 'open.unlisted', { name: card.name }),
  };
  return (
    <Banner
      {...words}
      pinned
      tone="success"
      aria-label={t('open.edit', words)}
      leading={<Ring size={30} tone="success" progress={Math.min(minutes / card.minutes, 1)} />}
      onPress={() => navigation.navigate('MeetCard')}
      trailing={
        <Button
          size="small"
          variant="secondary"
          label={t('open.hide')}
          loading={hide.isPending}
          onPress={hide.mutate}
        />
      }
    />
  );
}
