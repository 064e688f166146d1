import { useState } from 'react';
import { View } from 'react-native';
import { expect, it, vi } from 'vitest';
import {
  Button,
  Chip,
  IconButton,
  ListRow,
  SearchField,
  SegmentedControl,
  Switch,
  SwitchRow,
  TextField,
} from '..';
import { renderThemed } from '../../../../test/components/renderThemed';

it('gives the smallest controls a real 44 pt target', async () => {
  const press = vi.fn();
  const { container } = await renderThemed(
    <View style={{ alignItems: 'flex-start' }}>
      <Button size="small" label="I" onPress={press} />
      <IconButton size="small" icon="close" label="Close" onPress={press} />
      <Chip label="I" onPress={press} />
      <Switch label="Sound" value onValueChange={press} />
      <SegmentedControl
        label="Hours"
        options={[{ value: 1, label: '1' }]}
        value={1}
        onChange={press}
      />
    </View>
  );
  const targets = container.querySelectorAll('[role=button], [role=switch], [role=radio]');
  expect(targets).toHaveLength(5);
  for (const target of targets) {
    const { width, height } = target.getBoundingClientRect();
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
  }
});

it('keeps the name and width of a loading button, and ignores presses on it', async () => {
  const send = vi.fn();
  const row = (loading: boolean) => (
    <View style={{ flexDirection: 'row' }}>
      <Button label="Send code" loading={loading} onPress={send} />
    </View>
  );
  const screen = await renderThemed(row(false));
  const button = screen.getByRole('button', { name: 'Send code', exact: true });
  await button.click();
  const width = button.element().clientWidth;

  await screen.rerender(row(true));
  await button.click({ force: true });
  expect(send.mock.calls).toEqual([[]]);
  expect(button.element().clientWidth).toBe(width);
});

it('ties an error to its field, in place of the hint', async () => {
  const screen = await renderThemed(<TextField label="Title" hint="Say where" error="Too short" />);
  const field = screen.getByRole('textbox', { name: 'Title' });
  await expect.element(field).toBeInvalid();
  await expect.element(field).toHaveAccessibleDescription('Too short');
  await expect.element(screen.getByText('Say where')).not.toBeInTheDocument();
});

it('offers to clear a search only while it holds text', async () => {
  function Search() {
    const [text, setText] = useState('taco');
    return <SearchField label="Search" clearLabel="Clear" value={text} onChangeText={setText} />;
  }
  const screen = await renderThemed(<Search />);
  await screen.getByRole('button', { name: 'Clear' }).click();
  await expect.element(screen.getByLabelText('Search')).toHaveValue('');
  await expect.element(screen.getByRole('button')).not.toBeInTheDocument();
});

it('makes a whole row one switch, named by its title alone', async () => {
  function Setting() {
    const [on, setOn] = useState(false);
    return (
      <SwitchRow icon="map-marker" title="Location sharing" value={on} onValueChange={setOn} />
    );
  }
  const screen = await renderThemed(<Setting />);
  await screen.getByText('Location sharing').click();
  await expect
    .element(screen.getByRole('switch', { name: 'Location sharing', exact: true }))
    .toBeChecked();
});

it("keeps a row's trailing button apart from the row's own press", async () => {
  const [open, unblock] = [vi.fn(), vi.fn()];
  const screen = await renderThemed(
    <ListRow
      title="Quiet Owl"
      onPress={open}
      trailing={<Button label="Unblock" onPress={unblock} />}
    />
  );
  await screen.getByRole('button', { name: 'Unblock' }).click();
  expect(unblock).toHaveBeenCalledOnce();
  expect(open).not.toHaveBeenCalled();
});
