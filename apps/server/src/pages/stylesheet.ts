import { palettes, type Colors } from '@hereabouts/design/tokens/colors';
import { controlHeight, radius, spacing } from '@hereabouts/design/tokens/layout';

/** `--surface`, `--onAccent`, `--tint-danger` and so on. */
function colorVariables({ tint, ...colors }: Colors): string {
  const tints = Object.entries(tint).map(([tone, value]) => [`tint-${tone}`, value]);
  return [...Object.entries(colors), ...tints]
    .map(([name, value]) => `--${name}: ${value};`)
    .join(' ');
}

/** The styles of every page. The content policy allows no others, not even a `style` attribute. */
export const stylesheet = `
:root { color-scheme: light dark; ${colorVariables(palettes.light)} }
@media (prefers-color-scheme: dark) { :root { ${colorVariables(palettes.dark)} } }
* { box-sizing: border-box; }
body {
  margin: 0; background: var(--background); color: var(--text);
  font: 1rem/1.5 Inter, system-ui, sans-serif; overflow-wrap: anywhere;
}
header, main { max-width: 34rem; margin: 0 auto; padding: ${spacing.lg}px; }
header { color: var(--accent); font-size: 1.25rem; font-weight: 800; }
h1 { margin: 0; font-size: 1.75rem; font-weight: 800; line-height: 1.25; letter-spacing: -0.02em; }
p { margin: 0; }
a { color: var(--accent); }
.muted { color: var(--muted); }
.tag { color: var(--muted); font-size: 0.75rem; font-weight: 700; text-transform: uppercase; }
.card {
  display: grid; gap: ${spacing.lg}px; padding: ${spacing.xl}px; overflow: hidden;
  background: var(--surface); border: 1px solid var(--line); border-radius: ${radius.card}px;
}
.button {
  display: grid; place-items: center; min-height: ${controlHeight}px; padding: 0 ${spacing.lg}px;
  background: var(--accent); color: var(--onAccent); border-radius: ${radius.button}px;
  font-weight: 700; text-decoration: none; outline-offset: 2px;
}
`;
