import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';
import type { BrowserPhone } from '../device/browserPhone';
import { setPermission } from '../device/phoneState';
import { PERMISSION_NAMES, PERMISSION_WORDS } from './permissionWords';

interface SystemDialogProps {
  title: string;
  /** By label. Escape takes the first. */
  actions: Record<string, () => void>;
  children: ReactNode;
}

function showModal(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
  dialog?.focus();
}

function SystemDialog({ title, actions, children }: SystemDialogProps): ReactElement {
  return (
    <dialog
      className="system-dialog"
      aria-label={title}
      ref={showModal}
      onCancel={Object.values(actions)[0]}
    >
      <h2>{title}</h2>
      {children}
      <footer>
        {Object.entries(actions).map(([label, action]) => (
          <button key={label} onClick={action}>
            {label}
          </button>
        ))}
      </footer>
    </dialog>
  );
}

/** The pretend operating system's permission prompts, settings page, dialler and share sheet. */
export function SystemDialogs({ phone }: { phone: BrowserPhone }): ReactElement | null {
  const { store, ui } = phone;
  const { prompts, settingsOpen, sharing, dialling } = useStore(ui);
  const { permissions, locationSignal, batteryLimited } = useStore(store);
  const [prompt] = prompts;

  function returnToApp(): void {
    ui.setState({ settingsOpen: false });
    // AppState listens for this: on a phone, the app now comes back to the front.
    document.dispatchEvent(new Event('visibilitychange'));
  }

  if (prompt) {
    return (
      <SystemDialog
        key={prompt}
        title={`Allow Hereabouts to ${PERMISSION_WORDS[prompt].request}?`}
        actions={{
          'Don’t allow': () => setPermission(store, prompt, 'denied'),
          Allow: () => setPermission(store, prompt, 'granted'),
        }}
      >
        <p>A stand-in for the phone’s prompt.</p>
      </SystemDialog>
    );
  }
  if (settingsOpen) {
    return (
      <SystemDialog key="settings" title="Phone settings" actions={{ Done: returnToApp }}>
        <label>
          Location services
          <input
            type="checkbox"
            checked={locationSignal !== 'servicesOff'}
            onChange={({ target }) =>
              store.setState({ locationSignal: target.checked ? 'precise' : 'servicesOff' })
            }
          />
        </label>
        <label>
          Unrestricted battery use
          <input
            type="checkbox"
            checked={!batteryLimited}
            onChange={({ target }) => store.setState({ batteryLimited: !target.checked })}
          />
        </label>
        <h3>Allow Hereabouts to use</h3>
        {PERMISSION_NAMES.map(name => (
          <label key={name}>
            {PERMISSION_WORDS[name].label}
            <input
              type="checkbox"
              checked={permissions[name] === 'granted'}
              onChange={({ target }) =>
                setPermission(store, name, target.checked ? 'granted' : 'denied')
              }
            />
          </label>
        ))}
      </SystemDialog>
    );
  }
  if (dialling !== null) {
    return (
      <SystemDialog
        key="dial"
        title="Phone"
        actions={{ Done: () => ui.setState({ dialling: null }) }}
      >
        <p>{dialling} is in the dialler. This pretend phone calls nobody.</p>
      </SystemDialog>
    );
  }
  if (sharing === null) return null;
  return (
    <SystemDialog
      key="share"
      title="Share"
      actions={{ Done: () => ui.setState({ sharing: null }) }}
    >
      <p dir="auto">{sharing}</p>
    </SystemDialog>
  );
}
