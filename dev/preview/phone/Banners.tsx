import { SECOND_MS } from '@hereabouts/contracts';
import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/static';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { BrowserPhone } from '../device/browserPhone';
import { NotificationButtons } from './NotificationButtons';

const NOTIFICATION_SHOWN_MS = 5 * SECOND_MS;
const ICONS = { sms: 'message', notification: 'access-point' } as const;

interface BannerProps {
  kind: keyof typeof ICONS;
  title: string;
  body: string;
  onPress: () => void;
  onDismiss: () => void;
  children?: ReactNode;
}

function Banner({ kind, title, body, onPress, onDismiss, children }: BannerProps): ReactElement {
  return (
    <div className={`banner ${kind}`} role="status">
      <button className="banner-content" onClick={onPress}>
        <span className="banner-icon" aria-hidden>
          <MaterialDesignIcons name={ICONS[kind]} size={20} color="white" />
        </span>
        <span className="banner-text">
          <b dir="auto">{title}</b>
          <span dir="auto">{body}</span>
        </span>
      </button>
      <button className="banner-dismiss" aria-label="Dismiss banner" onClick={onDismiss}>
        ×
      </button>
      {children}
    </div>
  );
}

export function Banners({ phone }: { phone: BrowserPhone }): ReactElement | null {
  const { device, store, ui } = phone;
  const { notification, textedCode } = useStore(ui);
  const enabled = useStore(store, state => state.banners);
  const hiding = useRef<number>(undefined);

  useEffect(() => {
    hiding.current = window.setTimeout(
      () => ui.setState({ notification: null }),
      NOTIFICATION_SHOWN_MS
    );
    return () => clearTimeout(hiding.current);
  }, [notification, ui]);

  if (!enabled) return null;
  return (
    <>
      {textedCode && (
        <Banner
          kind="sms"
          title="Messages"
          body={`Your Hereabouts code is ${textedCode}`}
          onPress={() => device.clipboard.copy(textedCode)}
          onDismiss={() => ui.setState({ textedCode: null })}
        />
      )}
      {notification && (
        <Banner
          kind="notification"
          title={notification.title}
          body={notification.body}
          onPress={() => device.notifications.press(notification)}
          onDismiss={() => ui.setState({ notification: null })}
        >
          <NotificationButtons
            key={notification.id}
            notification={notification}
            onPress={device.notifications.press}
            onTyping={() => clearTimeout(hiding.current)}
          />
        </Banner>
      )}
    </>
  );
}
