import type { Facing } from '../../../../apps/mobile/src/native/calls';

const FRAMES_PER_SECOND = 15;

/** A moving test card, in a colour for each side of the phone. */
function pretendCamera(facing: Facing): MediaStream {
  const canvas = Object.assign(document.createElement('canvas'), { width: 360, height: 640 });
  const pen = canvas.getContext('2d') as CanvasRenderingContext2D;
  const stream = canvas.captureStream();
  const timer = setInterval(() => {
    if (!stream.active) clearInterval(timer);
    pen.fillStyle = facing === 'user' ? 'darkslateblue' : 'darkslategray';
    pen.fillRect(0, 0, canvas.width, canvas.height);
    Object.assign(pen, { fillStyle: 'white', font: '28px Inter-Bold', textAlign: 'center' });
    pen.fillText('Pretend camera', 180, 390 + 15 * Math.sin(performance.now() / 800));
  }, 1000 / FRAMES_PER_SECOND);
  return stream;
}

/** The computer's own device or, if it has none, a pretend one. Nothing if the browser refuses. */
async function capture(
  constraints: MediaStreamConstraints,
  pretend: () => MediaStream
): Promise<MediaStreamTrack | undefined> {
  const stream = await navigator.mediaDevices
    .getUserMedia(constraints)
    .catch(({ name }: Error) => (name === 'NotFoundError' ? pretend() : undefined));
  return stream?.getTracks()[0];
}

export function captureMicrophone(): Promise<MediaStreamTrack | undefined> {
  return capture({ audio: true }, () => new AudioContext().createMediaStreamDestination().stream);
}

export function captureCamera(facingMode: Facing): Promise<MediaStreamTrack | undefined> {
  return capture({ video: { facingMode } }, () => pretendCamera(facingMode));
}
