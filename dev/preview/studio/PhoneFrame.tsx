import { Icon } from '@hereabouts/design';
import { useEffect, useRef, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { formatTime } from '../../../apps/mobile/src/core/text/time';
import type { BrowserPhone } from '../device/browserPhone';
import { useTownStatus } from './useTownStatus';

/** Each new one restarts the phone. */
export interface Boot {
  name: string;
  signInAs: string | null;
}

interface PhoneFrameProps {
  boot: Boot;
  phone: BrowserPhone | undefined;
  highlighted: boolean;
  /** Gets the phone once it has started, and nothing when it stops. */
  onPower: (name: string, phone?: BrowserPhone) => void;
}

function StatusBar({ phone }: { phone: BrowserPhone }): ReactElement {
  const online = useStore(phone.store, state => state.online);
  const { data: town } = useTownStatus();
  return (
    <div className="status-bar" aria-hidden>
      <time>{town && formatTime(town.now)}</time>
      {online && <Icon name="signal-cellular-3" size={16} color="white" />}
      <Icon name={online ? 'wifi' : 'airplane'} size={16} color="white" />
      <Icon name="battery-80" size={16} color="white" />
    </div>
  );
}

export function PhoneFrame({ boot, phone, highlighted, onPower }: PhoneFrameProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    const frame = frameRef.current as HTMLIFrameElement;
    const onStart = (): void => onPower(boot.name, frame.contentWindow?.phone);
    frame.addEventListener('phonestart', onStart);
    frame.src = `/?${new URLSearchParams({ phone: boot.name, as: boot.signInAs ?? '' })}`;
    return () => {
      frame.removeEventListener('phonestart', onStart);
      onPower(boot.name);
    };
  }, [boot, onPower]);

  return (
    <div className={highlighted ? 'phone-frame highlighted' : 'phone-frame'}>
      <iframe ref={frameRef} title={`Phone ${boot.name}`} />
      {phone && <StatusBar phone={phone} />}
    </div>
  );
}
