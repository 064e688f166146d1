import type { CallSignal } from '@hereabouts/contracts';
import { createTurns } from '../../native/mapping/turns';
import type { PeerConnection, Track, Transceiver } from '../../native/webRtc';

type DescriptionSignal = Extract<CallSignal, { sdp: string }>;
type CandidateSignal = Extract<CallSignal, { kind: 'candidate' }>;

/** `down` may be mended by a restart. `broken` cannot be. */
export type LinkHealth = 'up' | 'down' | 'broken';

interface LinkOptions {
  peer: PeerConnection;
  isCaller: boolean;
  microphone: Track;
  camera: () => Track | undefined;
  send: (signal: CallSignal) => void;
  /** The other side's offer or answer has been taken in. */
  onNegotiated: (theirVideo: Track | undefined) => void;
  onHealth: (health: LinkHealth) => void;
}

export interface Link {
  receive: (signal: Exclude<CallSignal, { kind: 'status' }>) => void;
  /** Looks for a route afresh, which also makes up for any signals that were lost. */
  restart: () => void;
  cameraChanged: () => void;
  close: () => void;
}

/**
 * Negotiates one WebRTC connection. Only the caller offers, so offers never cross. Every call has a
 * video slot both ways, so a camera can be switched on or off without negotiating again.
 */
export function openLink(options: LinkOptions): Link {
  const { peer, isCaller } = options;
  const inTurn = createTurns();
  let closed = false;
  let round = 0;
  let theirRound = 0;
  let waiting: CandidateSignal[] = [];

  function send(signal: CallSignal): void {
    if (!closed) options.send(signal);
  }

  function report(health: LinkHealth): void {
    if (!closed) options.onHealth(health);
  }

  function step(job: () => Promise<void>): void {
    inTurn(async () => (closed ? undefined : job())).catch(() => report('broken'));
  }

  function videoSlot(): Transceiver | undefined {
    return closed ? undefined : peer.getTransceivers().find(isVideo);
  }

  async function sendCamera(): Promise<void> {
    const slot = videoSlot();
    if (!slot) return;
    slot.direction = 'sendrecv';
    await slot.sender.replaceTrack(options.camera() ?? null);
  }

  async function describe(type: DescriptionSignal['kind']): Promise<void> {
    await sendCamera();
    const { sdp = '' } = await (type === 'offer'
      ? peer.createOffer({ iceRestart: round > 1 })
      : peer.createAnswer());
    await peer.setLocalDescription({ type, sdp });
    send({ kind: type, round, sdp });
  }

  function offer(): Promise<void> {
    round++;
    return describe('offer');
  }

  async function takeDescription(signal: DescriptionSignal): Promise<void> {
    // An answer to an earlier offer does not fit the one that has replaced it.
    const fits = isCaller
      ? signal.kind === 'answer' && signal.round === round
      : signal.kind === 'offer';
    if (!fits || signal.round <= theirRound) return;
    round = theirRound = signal.round;
    await peer.setRemoteDescription({ type: signal.kind, sdp: signal.sdp });
    if (!isCaller) await describe('answer');
    await addCandidates();
    if (!closed) options.onNegotiated(videoSlot()?.receiver.track ?? undefined);
    // A link that outlasted a short loss of the network has no change of state to report.
    if (peer.connectionState === 'connected') report('up');
  }

  /** Those that overtook their offer or answer wait for it. */
  async function addCandidates(...arrived: CandidateSignal[]): Promise<void> {
    const all = [...waiting, ...arrived];
    waiting = all.filter(signal => signal.round > theirRound);
    const adding = all
      .filter(signal => signal.round === theirRound)
      .map(({ kind, round, ...candidate }) => peer.addIceCandidate(candidate));
    // One that this phone cannot use leaves the other routes open.
    await Promise.allSettled(adding);
  }

  peer.addEventListener('icecandidate', event => {
    const { candidate, sdpMid, sdpMLineIndex } = event.candidate ?? {};
    if (candidate) send({ kind: 'candidate', round, candidate, sdpMid, sdpMLineIndex });
  });
  peer.addEventListener('connectionstatechange', () => {
    if (peer.connectionState === 'connected') report('up');
    else if (['disconnected', 'failed'].includes(peer.connectionState)) report('down');
  });
  peer.addTrack(options.microphone);
  if (isCaller) {
    peer.addTransceiver('video', { direction: 'sendrecv' });
    step(offer);
  }

  return {
    receive(signal) {
      if (signal.kind === 'candidate') step(() => addCandidates(signal));
      else if (signal.kind !== 'restart') step(() => takeDescription(signal));
      else if (isCaller) step(offer);
    },
    restart: () => (isCaller ? step(offer) : send({ kind: 'restart' })),
    cameraChanged: () => step(sendCamera),
    close() {
      closed = true;
      peer.close();
    },
  };
}

function isVideo({ receiver }: Transceiver): boolean {
  return receiver.track?.kind === 'video';
}
