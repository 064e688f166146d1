import { Button, SegmentedControl, Text, ThemeProvider, useTheme } from '@hereabouts/design';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useCallback, useState, type CSSProperties, type ReactElement } from 'react';
import type { BrowserPhone } from '../device/browserPhone';
import { LocationControls } from './LocationControls';
import { PermissionControls, PhoneControls } from './PhoneControls';
import { PhoneFrame, type Boot } from './PhoneFrame';
import { ServerControls } from './ServerControls';
import './studio.css';

const queryClient = new QueryClient();

interface StudioProps {
  signInAs: string | null;
}

function Workbench({ signInAs }: StudioProps): ReactElement {
  const { colors } = useTheme();
  const [boots, setBoots] = useState<Boot[]>([{ name: '1', signInAs }]);
  const [running, setRunning] = useState<Record<string, BrowserPhone | undefined>>({});
  const [selected, setSelected] = useState('1');
  const phone = running[selected];
  const hasSecond = boots.length > 1;

  const onPower = useCallback((name: string, started?: BrowserPhone) => {
    setRunning(others => ({ ...others, [name]: started }));
  }, []);

  function toggleSecondPhone(): void {
    setBoots(hasSecond ? boots.slice(0, 1) : [...boots, { name: '2', signInAs: null }]);
    setSelected(hasSecond ? '1' : '2');
  }

  function signIn(member: string): void {
    setBoots(boots.map(boot => (boot.name === selected ? { ...boot, signInAs: member } : boot)));
  }

  const { background, surface, line, accent } = colors;
  const palette = {
    '--background': background,
    '--surface': surface,
    '--line': line,
    '--accent': accent,
  } as CSSProperties;

  return (
    <main className="studio" style={palette}>
      {boots.map(boot => (
        <PhoneFrame
          key={boot.name}
          boot={boot}
          phone={running[boot.name]}
          highlighted={hasSecond && boot.name === selected}
          onPower={onPower}
        />
      ))}
      <aside className="panel" aria-label="Preview controls">
        <header>
          <Text variant="heading" role="heading">
            Preview
          </Text>
          <Button
            label={hasSecond ? 'Remove second phone' : 'Add a second phone'}
            icon={hasSecond ? 'minus' : 'plus'}
            variant="secondary"
            size="small"
            onPress={toggleSecondPhone}
          />
        </header>
        {hasSecond && (
          <SegmentedControl
            label="Phone to control"
            options={boots.map(({ name }) => ({ value: name, label: `Phone ${name}` }))}
            value={selected}
            onChange={setSelected}
          />
        )}
        {phone && <PhoneControls phone={phone} onSignIn={signIn} />}
        <ServerControls />
        {phone && <LocationControls phone={phone} />}
        {phone && <PermissionControls phone={phone} />}
      </aside>
    </main>
  );
}

/** The wide page: phones in frames, and a panel that changes the world around them. */
export function Studio(props: StudioProps): ReactElement {
  return (
    <QueryClientProvider client={queryClient}>
      <ThemeProvider scheme="system">
        <Workbench {...props} />
      </ThemeProvider>
    </QueryClientProvider>
  );
}
