import { Button, Text } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCalls } from '../CallContext';
import type { LiveCall } from '../engine/state';
import { Choices } from './Choices';
import { Portrait } from './Portrait';

interface IncomingProps {
  state: LiveCall;
}

export function Incoming({ state }: IncomingProps): ReactElement {
  const { t } = useTranslation(['calls', 'requests']);
  const { machine } = useCalls();
  const isVideo = state.call.media === 'video';
  return (
    <>
      <Portrait state={state}>
        {state.call.fromStranger && (
          <Text variant="secondary" weight="bold" tone="warning" align="center">
            {t('requests:notInContacts')}
          </Text>
        )}
      </Portrait>
      {isVideo && (
        <Button
          variant="ghost"
          size="small"
          icon="video-off"
          label={t('controls.acceptWithoutVideo')}
          onPress={() => machine.accept('audio')}
          style={styles.withoutVideo}
        />
      )}
      <Choices
        choices={[
          {
            icon: 'phone-hangup',
            tone: 'danger',
            label: t('controls.decline'),
            onPress: () => machine.hangUp(),
          },
          {
            icon: isVideo ? 'video' : 'phone',
            tone: 'success',
            label: t('controls.accept'),
            onPress: () => machine.accept(),
          },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  withoutVideo: { alignSelf: 'center' },
});
