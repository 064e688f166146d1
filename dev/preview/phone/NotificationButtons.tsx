import { useState, type ReactNode } from 'react';
import type { LocalNotification } from '../../../apps/mobile/src/native/device';

interface NotificationButtonsProps {
  notification: LocalNotification;
  onPress: (pressed: LocalNotification) => void;
  onTyping: () => void;
}

export function NotificationButtons({
  notification,
  onPress,
  onTyping,
}: NotificationButtonsProps): ReactNode {
  const { buttons, data } = notification;
  const [typingFor, setTypingFor] = useState<string>();
  const press = (action: string, input = ''): void =>
    onPress({ ...notification, data: { ...data, action, input } });

  if (!buttons) return null;
  return (
    <div className="banner-buttons">
      {buttons.map(({ id, title, placeholder }) =>
        id === typingFor ? (
          <input
            key={id}
            autoFocus
            aria-label={title}
            placeholder={placeholder}
            onFocus={onTyping}
            onKeyDown={({ key, currentTarget }) =>
              key === 'Enter' && press(id, currentTarget.value)
            }
          />
        ) : (
          <button key={id} onClick={() => (placeholder ? setTypingFor(id) : press(id))}>
            {title}
          </button>
        )
      )}
    </div>
  );
}
