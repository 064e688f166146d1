import { Text } from '@hereabouts/design';
import { useState } from 'react';
import { flushSync } from 'react-dom';
import { View } from 'react-native';
import { expect, it, onTestFinished } from 'vitest';
import { renderThemed } from '../../../../../test/components/renderThemed';
import { List } from './List';

const ROW_HEIGHT = 50;
const ALL = Array.from({ length: 14 }, (_, index) => index);

interface RowsProps {
  data: number[];
  inView: number;
  onRowLayout?: () => void;
}

function Rows({ data, inView, onRowLayout }: RowsProps) {
  return (
    <View style={{ height: (inView - 0.5) * ROW_HEIGHT }}>
      <List
        data={data}
        drawDistance={0}
        keyExtractor={String}
        renderItem={({ item }) => (
          <Text onLayout={onRowLayout} style={{ height: ROW_HEIGHT }}>{`Row ${item}.`}</Text>
        )}
      />
    </View>
  );
}

function watchErrors(): string[] {
  const errors: string[] = [];
  const note = (event: ErrorEvent) => errors.push(event.message);
  addEventListener('error', note);
  onTestFinished(() => removeEventListener('error', note));
  return errors;
}

it('outlasts rows that vanish while their sizes are being reported', async () => {
  const errors = watchErrors();
  function Vanishing() {
    const [data, setData] = useState(ALL);
    return <Rows data={data} inView={12} onRowLayout={() => flushSync(() => setData([3, 9]))} />;
  }
  const screen = await renderThemed(<Vanishing />);

  await expect.poll(() => screen.container.textContent).toBe('Row 3.Row 9.');
  expect(errors).toEqual([]);
});

it('outlasts rows that vanish after a keyboard has taken some of its height', async () => {
  const errors = watchErrors();
  const screen = await renderThemed(<Rows data={ALL} inView={12} />);
  await expect.element(screen.getByText('Row 11.')).toBeInViewport();
  await screen.rerender(<Rows data={ALL} inView={8} />);
  await expect.element(screen.getByText('Row 7.')).toBeInViewport();

  await screen.rerender(<Rows data={ALL.filter(row => ![2, 6, 11].includes(row))} inView={8} />);

  await expect.element(screen.getByText('Row 9.')).toBeInViewport();
  expect(errors).toEqual([]);
});
