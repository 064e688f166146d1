import { Chip, ChipGroup, SegmentedControl, Switch, Text, TextField } from '@hereabouts/design';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { PermissionState } from '../../../apps/mobile/src/native/device';
import { CAST, TEST_LOGINS } from '../../town/cast';
import type { BrowserPhone } from '../device/browserPhone';
import { setPermission } from '../device/phoneState';
import { PERMISSION_NAMES, PERMISSION_WORDS } from '../phone/permissionWords';
import { Group } from './Group';

const PERMISSION_STATES: { value: PermissionState; label: string }[] = [
  { value: 'undetermined', label: 'Ask' },
  { value: 'granted', label: 'Allow' },
  { value: 'denied', label: 'Deny' },
];

function LabelledSwitch(props: ComponentProps<typeof Switch>): ReactElement {
  return (
    <header>
      <Text variant="label">{props.label}</Text>
      <Switch {...props} />
    </header>
  );
}

interface PhoneControlsProps {
  phone: BrowserPhone;
  onSignIn: (member: string) => void;
}

export function PhoneControls({ phone, onSignIn }: PhoneControlsProps): ReactElement {
  const online = useStore(phone.store, state => state.online);
  const poorSignal = useStore(phone.store, state => state.poorSignal);
  const [link, setLink] = useState('');
  return (
    <>
      <Group title="Sign in as">
        <ChipGroup>
          {TEST_LOGINS.map(name => (
            <Chip key={name} label={CAST[name].displayName} onPress={() => onSignIn(name)} />
          ))}
        </ChipGroup>
      </Group>
      <section>
        <LabelledSwitch
          label="Go offline"
          value={!online}
          onValueChange={offline => void phone.setOnline(!offline)}
        />
        <LabelledSwitch
          label="Poor signal"
          value={poorSignal}
          onValueChange={poor => void phone.setPoorSignal(poor)}
        />
      </section>
      <section>
        <TextField
          label="Open an invitation"
          placeholder="Paste its link, then Enter"
          value={link}
          onChangeText={setLink}
          onSubmitEditing={() => phone.openInApp(link)}
        />
      </section>
    </>
  );
}

export function PermissionControls({ phone }: { phone: BrowserPhone }): ReactElement {
  const permissions = useStore(phone.store, state => state.permissions);
  return (
    <Group title="Permissions">
      {PERMISSION_NAMES.map(name => (
        <div key={name} className="labelled">
          <Text variant="secondary">{PERMISSION_WORDS[name].label}</Text>
          <SegmentedControl
            label={`${PERMISSION_WORDS[name].label} permission`}
            options={PERMISSION_STATES}
            value={permissions[name]}
            onChange={to => setPermission(phone.store, name, to)}
          />
        </div>
      ))}
    </Group>
  );
}
