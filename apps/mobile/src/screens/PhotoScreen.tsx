import { captionOf, photoOf, type Photo } from '@hereabouts/contracts';
import { EmptyState, Screen, spacing, Spinner, Text, ThemeProvider } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { messageAt } from '../chat/engine/merge';
import { useChatState } from '../chat/hooks';
import { usePhoto } from '../chat/photos/usePhoto';
import { ZoomablePhoto } from '../chat/photos/ZoomablePhoto';
import { senderName } from '../chat/wording';
import { useServices } from '../core/services/services';
import { formatDayAndTime } from '../core/text/time';
import { ScreenHeader } from '../core/ui/ScreenHeader';
import type { ScreenProps } from '../routes';

/** It reads the message as it is now, so a photo that is deleted goes from here too. */
export function PhotoScreen({ route }: ScreenProps<'Photo'>): ReactElement {
  const { conversationId, seq } = route.params;
  const { t } = useTranslation('photos');
  const { clock } = useServices();
  const message = useChatState(state => messageAt(state.histories[conversationId], seq));
  const photo = message && photoOf(message);
  const caption = photo && captionOf(message);
  return (
    <ThemeProvider scheme="dark">
      <StatusBar barStyle="light-content" />
      <Screen
        padded={false}
        header={
          <ScreenHeader
            dismiss="close"
            title={message ? senderName(message) : t('photo')}
            subtitle={message && formatDayAndTime(message.createdAt, clock.now())}
          />
        }
      >
        {photo ? (
          <WholePhoto conversationId={conversationId} photo={photo} />
        ) : (
          <EmptyState icon="image-off-outline" title={t('status.gone')} />
        )}
        {!!caption && (
          <Text userText numberOfLines={4} style={styles.caption}>
            {caption}
          </Text>
        )}
      </Screen>
    </ThemeProvider>
  );
}

interface WholePhotoProps {
  conversationId: string;
  photo: Photo;
}

function WholePhoto({ conversationId, photo }: WholePhotoProps): ReactElement {
  const { t } = useTranslation('photos');
  const { uri, status, retry } = usePhoto(conversationId, photo.id, true);
  if (uri) return <ZoomablePhoto uri={uri} size={photo} label={t('photo')} />;
  if (status === 'loading') return <Spinner label={t('status.loading')} style={styles.waiting} />;
  return (
    <EmptyState
      icon="image-off-outline"
      title={t(status === 'offline' ? 'status.offline' : 'status.gone')}
      action={status === 'failed' ? { label: t('status.failed'), onPress: retry } : undefined}
    />
  );
}

const styles = StyleSheet.create({
  caption: { padding: spacing.lg },
  waiting: { flex: 1 },
});
