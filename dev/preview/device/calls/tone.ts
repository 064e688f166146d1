const VOLUME = 0.04;
const BEATS_PER_SECOND = 0.4;

/** A switch for a tone that comes and goes, as a ringing phone's does. */
export function createTone(frequency: number): (playing: boolean) => void {
  let context: AudioContext | undefined;
  return playing => {
    void context?.close();
    // Browsers allow no sound on a page that nobody has touched.
    context = playing && navigator.userActivation.hasBeenActive ? new AudioContext() : undefined;
    if (!context) return;
    const tone = new OscillatorNode(context, { frequency });
    const beat = new OscillatorNode(context, { type: 'square', frequency: BEATS_PER_SECOND });
    const level = new GainNode(context, { gain: VOLUME });
    beat.connect(new GainNode(context, { gain: VOLUME })).connect(level.gain);
    tone.connect(level).connect(context.destination);
    tone.start();
    beat.start();
  };
}
