import { palettes, type Colors } from '@hereabouts/design/tokens/colors';
import { controlHeight, radius, spacing, touchTarget } from '@hereabouts/design/tokens/layout';
import { FONT_PATH } from './assets';

/** `--surface`, `--onAccent`, `--tint-danger` and so on. */
function colorVariables({ tint, ...colors }: Colors): string {
  const tints = Object.entries(tint).map(([tone, value]) => [`tint-${tone}`, value]);
  return [...Object.entries(colors), ...tints]
    .map(([name, value]) => `--${name}: ${value};`)
    .join(' ');
}

/** The styles of every page. The content policy allows no `style` attribute. */
export const stylesheet = `
:root { color-scheme: light dark; ${colorVariables(palettes.light)} }
@media (prefers-color-scheme: dark) { :root { ${colorVariables(palettes.dark)} } }
@font-face { font-family: Inter; font-weight: 100 900; font-display: swap; src: url(${FONT_PATH}); }
* { box-sizing: border-box; }
body {
  margin: 0; background: var(--background); color: var(--text);
  font: 1rem/1.5 Inter, system-ui, sans-serif; overflow-wrap: anywhere;
}
.column { max-width: 38rem; margin: 0 auto; padding: ${spacing.lg}px; }
.brand { display: flex; align-items: center; gap: ${spacing.xs}px; font-size: 1.25rem; font-weight: 800; }
.brand .icon { color: var(--accent); }
.icon { flex: none; width: 24px; height: 24px; fill: currentColor; }
h1, h2, h3, p { margin: 0; }
h1, h2 { font-weight: 800; line-height: 1.25; letter-spacing: -0.02em; }
h1 { font-size: 1.75rem; }
h2 { font-size: 1.25rem; }
h3 { font-size: 1rem; }
a { color: var(--accent); }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }
.muted { color: var(--muted); }
.tag {
  color: var(--muted); font-size: 0.6875rem; font-weight: 700; letter-spacing: 0.04em;
  text-transform: uppercase;
}
.card, .prose, .field { display: grid; grid-template-columns: minmax(0, 1fr); gap: ${spacing.lg}px; }
.card {
  padding: ${spacing.xl}px; overflow: hidden;
  background: var(--surface); border: 1px solid var(--line); border-radius: ${radius.card}px;
}
.prose { gap: ${spacing.md}px; }
.prose h2 { margin-top: ${spacing.lg}px; }
.prose ul { display: grid; gap: ${spacing.sm}px; margin: 0; padding-left: ${spacing.xl}px; }
.prose .card { gap: ${spacing.sm}px; padding: ${spacing.lg}px; }
.links { display: flex; flex-wrap: wrap; gap: 0 ${spacing.lg}px; font-size: 0.875rem; }
.links a { line-height: ${touchTarget}px; }
button, input, textarea, select { border: 0; color: inherit; font: inherit; }
button, .button { cursor: pointer; }
.button {
  display: grid; place-items: center; min-height: ${controlHeight}px; padding: 0 ${spacing.lg}px;
  background: var(--accent); color: var(--onAccent); border-radius: ${radius.button}px;
  font-weight: 700; text-decoration: none;
}
.button.secondary { background: var(--raised); color: var(--text); }
.button.danger { background: var(--danger); }
.button:hover { filter: brightness(0.95); }
.button:active { filter: brightness(0.85); }
.field { gap: ${spacing.sm}px; }
input, textarea, select {
  width: 100%; min-height: ${controlHeight}px; padding: 10px 14px;
  background: var(--raised); border: 1px solid var(--line); border-radius: ${radius.input}px;
}
textarea { field-sizing: content; resize: none; }
::placeholder { color: var(--muted); }
[aria-invalid='true'] { border-color: var(--danger); }
.problem { color: var(--danger); font-size: 0.875rem; }
`;
