import type { StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '../../api/signal';
import { t } from '../../i18n';
import type { CallAction, CallNotice } from '../../native/calls';
import type { DeviceNotifications, NotificationData } from '../../native/device';
import { personName } from '../../people/person';
import { during, openSession } from './during';
import type { CallMachine } from './machine';
import { isLive, type CallFacts } from './state';

interface NoticeOptions {
  setNotice: (notice: CallNotice | undefined) => void;
  onPress: DeviceNotifications['onPress'];
  foreground: StoreApi<boolean>;
  isSwitchedOn: () => boolean;
}

function noticeOf(kind: CallNotice['kind'], call: CallFacts, usesCamera = false): CallNotice {
  const ids: CallAction[] = kind === 'incoming' ? ['decline', 'accept'] : ['hangUp'];
  const ring = [
    t(`calls:incoming.${call.media}`),
    call.fromStranger && t('requests:notInContacts'),
  ];
  return {
    kind,
    usesCamera,
    callId: call.callId,
    title: personName(call.peer),
    body: kind === 'incoming' ? ring.filter(Boolean).join(' · ') : t('calls:ongoing'),
    actions: ids.map(id => ({ id, title: t(`calls:controls.${id}`) })),
  };
}

/** Shows a call in the system's notifications, and acts on their buttons. */
export function startNotices(machine: CallMachine, options: NoticeOptions): Unsubscribe[] {
  const { setNotice, foreground } = options;
  /** A press that starts the app comes before the ring that it answers. */
  let press: NotificationData | undefined;

  function obeyPress(): void {
    const state = machine.store.getState();
    if (!press || state.phase !== 'incoming' || state.call.callId !== press.callId) return;
    const { action } = press;
    press = undefined;
    if (action === 'accept') machine.accept();
    if (action === 'decline') machine.hangUp();
  }

  function keepShowing(update: () => void, unsubscribe: Unsubscribe): Unsubscribe {
    update();
    return () => {
      unsubscribe();
      setNotice(undefined);
    };
  }

  return [
    during(
      machine,
      state => state.phase === 'incoming' && state.call,
      call => {
        const update = (): void => {
          const isWanted = !foreground.getState() && options.isSwitchedOn();
          setNotice(isWanted ? noticeOf('incoming', call) : undefined);
        };
        // Not at once: other listeners have yet to hear of the ring.
        void Promise.resolve().then(obeyPress);
        return keepShowing(update, foreground.subscribe(update));
      }
    ),
    during(machine, openSession, session => {
      const update = (): void => {
        const state = machine.store.getState();
        const usesCamera = session.state.getState().myVideo !== undefined;
        if (isLive(state)) setNotice(noticeOf('ongoing', state.call, usesCamera));
      };
      const unsubscribe = session.state.subscribe(({ myVideo }, previous) => {
        if (myVideo && !previous.myVideo) update();
      });
      return keepShowing(update, unsubscribe);
    }),
    options.onPress(data => {
      if (data.action === 'hangUp' && openSession(machine.store.getState())) machine.hangUp();
      press = data;
      obeyPress();
    }),
  ];
}
