import type { CallSignal, ClientEvent, ServerEvent } from '@hereabouts/contracts';
import { onTestFinished, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { systemTimers } from '../../apps/mobile/src/api/clock';
import { createSignal } from '../../apps/mobile/src/api/signal';
import type { SocketStatus } from '../../apps/mobile/src/api/socket';
import { CallMachine } from '../../apps/mobile/src/calls/engine/machine';
import type { ActiveCall } from '../../apps/mobile/src/calls/engine/state';
import { pass } from '../chat/testPhone';
import { FakeHardware } from './fakeHardware';

const WHOM = {
  conversationId: 'chat',
  media: 'video',
  peer: { id: 'ben', kind: 'named', name: 'Ben' },
} as const;

/** The real call machine on fake hardware and a fake clock. The test plays the server. */
export class CallingPhone {
  readonly hardware = new FakeHardware();
  readonly sent: ClientEvent[] = [];
  readonly status = createStore<SocketStatus>(() => 'open');
  private readonly events = createSignal<ServerEvent>();
  private readonly resync = createSignal();
  readonly machine = new CallMachine({
    hardware: this.hardware,
    clock: systemTimers,
    socket: {
      status: this.status,
      onResync: this.resync.subscribe,
      probe: () => undefined,
      on: (type, handler) =>
        this.events.subscribe(event => event.type === type && handler(event as never)),
      send: event => this.status.getState() === 'open' && this.sent.push(event) > 0,
    },
  });
  readonly stop = this.machine.start();

  constructor() {
    vi.useFakeTimers();
    onTestFinished(() => void vi.useRealTimers());
  }

  get state() {
    return this.machine.store.getState();
  }

  get session() {
    return (this.state as ActiveCall).session;
  }

  get callId() {
    return 'call' in this.state ? this.state.call.callId : 'none';
  }

  get requests() {
    return this.sent.filter(({ type }) => type !== 'call.signal' && type !== 'call.timer');
  }

  signals(kind: CallSignal['kind']) {
    return this.sent.flatMap(event =>
      'signal' in event && event.signal.kind === kind ? event.signal : []
    );
  }

  hear(event: ServerEvent) {
    this.events.emit(event);
    return pass(0);
  }

  hearRing(callId = 'theirs', outgoing = false) {
    return this.hear({ type: 'call.ringing', ...WHOM, callId, outgoing });
  }

  hearAccepted(callId = this.callId) {
    return this.hear({
      type: 'call.accepted',
      callId,
      ice: { iceServers: [], iceTransportPolicy: 'all' },
    });
  }

  hearSignal(signal: CallSignal) {
    return this.hear({ type: 'call.signal', callId: this.callId, signal });
  }

  reconnect() {
    this.status.setState('open');
    this.resync.emit();
  }

  dial() {
    this.machine.dial(WHOM);
    return pass(0);
  }

  async answer() {
    await this.hearRing();
    this.machine.accept();
    await pass(0);
  }

  async connectAsCaller() {
    await this.dial();
    await this.hearRing(this.callId, true);
    await this.hearAccepted();
    await this.hearSignal({ kind: 'answer', round: 1, sdp: 'theirs' });
    this.hardware.peer.become('connected');
  }
}
