import { radius, useTheme } from '@hereabouts/design';
import type { PropsWithChildren, ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useChat } from '../ChatContext';

interface UnsentThumbnailProps extends PropsWithChildren {
  id: string;
  side: number;
}

/** A photo that is only on this phone. Its children go in the top corner. */
export function UnsentThumbnail({ id, side, children }: UnsentThumbnailProps): ReactElement {
  const backgroundColor = useTheme().colors.raised;
  const uri = useStore(useChat().photos.state, state => state.unsent[id]);
  return (
    <View style={[styles.photo, { width: side, height: side, backgroundColor }]}>
      {!!uri && <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { overflow: 'hidden', alignItems: 'flex-end', borderRadius: radius.button },
});
