import { createElement } from 'react';
import { createRoot } from 'react-dom/client';

const root = createRoot(document.getElementById('root') as HTMLElement);
const wide = matchMedia('(min-width: 900px)');
const address = new URL(location.href);
const phoneName = address.searchParams.get('phone');
const signInAs = address.searchParams.get('as');

// So that a reload does not sign in all over again.
address.searchParams.delete('as');
history.replaceState(null, '', address);

if (phoneName === null) wide.addEventListener('change', () => location.reload());

if (phoneName === null && wide.matches) {
  const { Studio } = await import('./studio/Studio');
  root.render(createElement(Studio, { signInAs }));
} else {
  const { startPhone } = await import('./phone/startPhone');
  root.render(await startPhone(phoneName ?? '1', signInAs));
}
