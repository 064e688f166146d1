import { expect, it } from 'vitest';
import { renderThemed } from '../../../../test/components/renderThemed';
import { Ring } from './Ring';

it('follows its progress, and stays within a full turn', async () => {
  const screen = await renderThemed(<Ring progress={0.25} />);
  function drawn() {
    const arc = screen.container.querySelectorAll('circle')[1];
    if (!arc) throw new Error('The ring has no arc');
    const turn = 2 * Math.PI * arc.r.baseVal.value;
    return 1 - parseFloat(getComputedStyle(arc).strokeDashoffset) / turn;
  }
  await expect.poll(drawn).toBeCloseTo(0.25);

  await screen.rerender(<Ring progress={6} />);
  await expect.poll(drawn).toBeCloseTo(1);

  await screen.rerender(<Ring progress={NaN} />);
  await expect.poll(drawn).toBeCloseTo(0);
});
