import { useEffect, useRef, type CSSProperties, type ReactElement } from 'react';
import type { VideoViewProps } from '../../../../apps/mobile/src/native/calls';

const FILL: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

export function VideoView({ track, mirrored }: VideoViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (videoRef.current) videoRef.current.srcObject = new MediaStream([track as MediaStreamTrack]);
  }, [track]);
  const style = { ...FILL, transform: mirrored ? 'scaleX(-1)' : undefined };
  return <video ref={videoRef} autoPlay muted playsInline style={style} />;
}
