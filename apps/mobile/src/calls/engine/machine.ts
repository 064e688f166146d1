import type { CallMedia, ClientEvent, ServerEventOf } from '@hereabouts/contracts';
import { v4 as uuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import { ApiError } from '../../api/ApiError';
import type { Cancel, Timers } from '../../api/clock';
import { together, type Unsubscribe } from '../../api/signal';
import type { Socket } from '../../api/socket';
import type { LinkHealth } from './link';
import { PATIENCE, SHOWN_MS } from './patience';
import { MediaSession, type Hardware } from './mediaSession';
import {
  goodbyeFor,
  isActive,
  isKnownToServer,
  isLive,
  type CallFacts,
  type CallState,
  type EndedCall,
  type Ending,
  type LiveCall,
} from './state';
import { elapsedMs, timerReport } from './timer';

interface MachineOptions {
  socket: Pick<Socket, 'on' | 'onResync' | 'send' | 'probe' | 'status'>;
  clock: Timers;
  hardware: Hardware;
}

/** This device's one call, from the first ring to the end. */
export class CallMachine {
  readonly store = createStore<CallState>(() => ({ phase: 'idle' }));
  /** The call that the member has put away in the bar. */
  readonly minimisedId = createStore<string | null>(() => null);
  private cancelTimer?: Cancel;
  /** The call before, whose ring may come late, and whose goodbye may have been lost. */
  private previous?: { callId: string; goodbye?: ClientEvent };

  constructor(private readonly options: MachineOptions) {}

  start(): Unsubscribe {
    const { socket } = this.options;
    return together([
      socket.on('call.ringing', ({ type, ...call }) => this.onRinging(call)),
      socket.on('call.accepted', event => this.onAccepted(event)),
      socket.on('call.missed', ({ callId }) => this.finish(this.live(callId), 'missed')),
      socket.on('call.ended', ({ callId, reason, lost, durationMs }) =>
        this.finish(this.live(callId), lost ? 'lost' : reason, { durationMs })
      ),
      socket.on('call.check', ({ callId }) => {
        if (!this.live(callId)) socket.send({ type: 'call.end', callId, lost: true });
      }),
      socket.on('call.signal', ({ callId, signal }) => {
        const state = this.live(callId);
        if (state && isActive(state)) state.session.receive(signal);
      }),
      socket.on('error', event => this.onRefusal(event)),
      socket.onResync(() => this.onResync()),
      // WebRTC takes several seconds to notice what the phone knows at once.
      socket.status.subscribe(status => {
        if (status === 'offline' && this.live()?.phase === 'connected') this.onHealth('down');
      }),
      () => {
        this.hangUp();
        this.dismiss();
      },
    ]);
  }

  dial(whom: Pick<CallFacts, 'conversationId' | 'peer' | 'media'>): void {
    if (this.live()) return;
    const call = { ...whom, callId: uuid(), outgoing: true };
    if (this.options.socket.status.getState() !== 'offline') return this.prepare(call, call.media);
    this.enter({ phase: 'ended', call, ending: 'failed', error: new ApiError('offline') });
  }

  accept(media?: CallMedia): void {
    const state = this.live();
    if (state?.phase === 'incoming') this.prepare(state.call, media ?? state.call.media);
  }

  /** Declines, cancels or ends, as the phase has it. */
  hangUp(): void {
    this.leave('ended');
  }

  dismiss(): void {
    if (!this.live()) this.enter({ phase: 'idle' });
  }

  private live(callId?: string): LiveCall | undefined {
    const state = this.store.getState();
    return isLive(state) && (!callId || state.call.callId === callId) ? state : undefined;
  }

  /** The only way to a new state, so no ending can leave a timer running or a track open. */
  private enter(next: CallState): void {
    const { clock } = this.options;
    const state = this.store.getState();
    if (isActive(state) && !isActive(next)) state.session.close();
    this.cancelTimer?.();
    const patience = PATIENCE[next.phase];
    const shownMs = next.phase === 'ended' && SHOWN_MS[next.ending];
    if (patience) this.cancelTimer = clock.after(patience.ms, () => this.leave(patience.ending));
    if (shownMs) this.cancelTimer = clock.after(shownMs, () => this.dismiss());
    this.store.setState(next, true);
    if (next.phase !== state.phase) this.reportTimer();
  }

  private reportTimer(): void {
    const report = timerReport(this.store.getState(), this.options.clock.now());
    if (report) this.options.socket.send(report);
  }

  private prepare(call: CallFacts, media: CallMedia): void {
    const { hardware, socket } = this.options;
    const session = new MediaSession({
      hardware,
      media,
      onHealth: health => this.onHealth(health),
      send: signal => {
        // Not `call`: when two calls cross, the session goes on under the other's id.
        const callId = this.live()?.call.callId;
        if (callId) socket.send({ type: 'call.signal', callId, signal });
      },
    });
    this.enter({ phase: 'preparing', call, session });

    void session.open().then(hasMicrophone => {
      const state = this.live();
      if (state?.phase !== 'preparing' || state.session !== session) return;
      if (!hasMicrophone) return this.leave('microphone');
      this.enter({ ...state, phase: state.call.outgoing ? 'dialing' : 'accepting' });
      this.request(state.call);
    });
  }

  /** Both requests can safely be sent again. */
  private request({ callId, conversationId, media, outgoing }: CallFacts): void {
    this.options.socket.send(
      outgoing
        ? { type: 'call.invite', conversationId, media, clientId: callId }
        : { type: 'call.accept', callId }
    );
  }

  private leave(ending: Ending): void {
    const state = this.live();
    if (!state) return;
    const durationMs = elapsedMs(state, this.options.clock.now());
    const goodbye = goodbyeFor(state, ending, durationMs);
    if (goodbye) this.options.socket.send(goodbye);
    this.finish(state, ending, { durationMs });
    this.previous = { callId: state.call.callId, goodbye };
  }

  private finish(
    state: LiveCall | undefined,
    ending: Ending,
    details?: Pick<EndedCall, 'durationMs' | 'error'>
  ): void {
    if (!state) return;
    const { call } = state;
    this.previous = { callId: call.callId };
    if (state.phase === 'incoming') return this.enter({ phase: 'idle' });
    this.enter({ phase: 'ended', call, ending, ...details });
  }

  private onRinging(call: CallFacts): void {
    const state = this.live();
    const { callId } = call;
    if (state?.call.callId === callId) {
      if (state.phase === 'dialing') this.enter({ ...state, phase: 'ringing' });
      // It still rings after a reconnect, so the accept was lost.
      if (state.phase === 'accepting') this.request(call);
    } else if (call.outgoing) {
      this.options.socket.send({ type: 'call.end', callId });
    } else if (callId !== this.previous?.callId) {
      this.onIncoming(call, state);
    }
  }

  /** The server rings only those whom it counts as free, so whatever was going on gives way. */
  private onIncoming(call: CallFacts, state: LiveCall | undefined): void {
    const isCrossed =
      (state?.phase === 'preparing' || state?.phase === 'dialing') &&
      state.call.outgoing &&
      state.call.conversationId === call.conversationId;
    if (!isCrossed) {
      this.finish(state, 'ended');
      return this.enter({ phase: 'incoming', call });
    }
    if (state.phase === 'preparing') return this.enter({ ...state, call });
    this.enter({ ...state, call, phase: 'accepting' });
    this.request(call);
  }

  private onAccepted({ callId, ice }: ServerEventOf<'call.accepted'>): void {
    const state = this.live(callId);
    // An invitation that has since been given up crossed theirs, and was taken as an answer.
    if (!state || !isActive(state)) {
      return void this.options.socket.send({ type: 'call.end', callId, elapsedMs: 0 });
    }
    if (!('since' in state)) this.enter({ ...state, phase: 'connecting' });
    try {
      state.session.connect(ice, state.call.outgoing);
    } catch {
      this.onHealth('broken');
    }
  }

  private onHealth(health: LinkHealth): void {
    const state = this.store.getState();
    if (!isActive(state)) return;
    if (!('since' in state)) {
      if (health !== 'up') return this.leave('failed');
      return this.enter({ ...state, phase: 'connected', since: this.options.clock.now() });
    }
    if (health === 'up') return this.enter({ ...state, phase: 'connected' });
    if (health === 'broken') return this.leave('lost');
    if (state.phase === 'connected') {
      const stoppedAtMs = elapsedMs(state, this.options.clock.now());
      this.enter({ ...state, phase: 'reconnecting', elapsedMs: stoppedAtMs });
    }
    // What broke the link, such as leaving Wi-Fi, may have broken the socket too.
    this.options.socket.probe();
    state.session.restart();
  }

  private onRefusal({ of, error }: ServerEventOf<'error'>): void {
    const state = this.live();
    const isAwaited =
      (of === 'call.invite' && state?.phase === 'dialing') ||
      (of === 'call.accept' && state?.phase === 'accepting');
    if (isAwaited) this.finish(state, 'failed', { error: ApiError.fromRefusal(error) });
  }

  private onResync(): void {
    const { socket } = this.options;
    if (this.previous?.goodbye) socket.send(this.previous.goodbye);
    delete this.previous?.goodbye;
    const state = this.live();
    if (state?.phase === 'dialing') this.request(state.call);
    else if (state && isKnownToServer(state)) {
      socket.send({ type: 'call.resume', callId: state.call.callId });
      this.reportTimer();
    }
  }
}
