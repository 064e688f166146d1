import { createStore, type StoreApi } from 'zustand/vanilla';
import { parseJson } from '../api/parseJson';
import { together, type Unsubscribe } from '../api/signal';
import { followMe } from '../auth/me';
import { CallMachine } from '../calls/engine/machine';
import { createChat } from '../chat/engine/chat';
import { errorText } from '../core/feedback/errorText';
import { showToast } from '../core/feedback/toast';
import type { Services } from '../core/services/services';
import { t } from '../i18n';
import { linkSchema, type Link } from '../routes/notificationLink';
import type { SessionServices } from './AppFeature';
import { features } from './features';

function createSession(services: Services): SessionServices {
  return {
    ...services,
    chat: createChat({
      ...services,
      photoFolders: services.device.images,
      onOutboxNotStored: () => showToast(t('chat:failure.notStored'), 'error'),
      onChangeRefused: ({ kind }, error) =>
        showToast(`${t(`chat:changeRefused.${kind}`)} ${errorText(error)}`, 'error'),
    }),
    chatExtensions: features.flatMap(feature => feature.chat ?? []),
    callMachine: new CallMachine({ ...services, hardware: services.device.calls.media }),
    pendingLink: createStore<Link | null>(() => null),
  };
}

function startSession(session: SessionServices, token: string): Unsubscribe {
  const { device, socket, pendingLink } = session;
  const stop = together([
    ...features.flatMap(feature => feature.start?.(session) ?? []),
    device.notifications.onPress(data => {
      const link = parseJson(data.link ?? '', linkSchema);
      if (link && !data.action) pendingLink.setState(link, true);
    }),
    socket.stop,
  ]);
  // Last, so that every feature hears the first events.
  socket.start(token);
  return stop;
}

/** Starts the session once a member is signed in and has a name, and keeps it in `current`. */
export function runSession(
  services: Services,
  current: StoreApi<SessionServices | null>
): Unsubscribe {
  const stops = [services.session.token.subscribe(onToken), () => current.setState(null)];

  function onToken(token: string | null): void {
    if (!token) return;
    const stopFollowing = followMe(services, ({ displayName }) => {
      if (displayName === null || current.getState()) return;
      const session = createSession(services);
      stops.push(startSession(session, token));
      current.setState(session, true);
    });
    stops.push(stopFollowing);
  }

  onToken(services.session.token.getState());
  return together(stops);
}
