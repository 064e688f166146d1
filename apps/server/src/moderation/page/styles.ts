import { hues } from '@hereabouts/design/tokens/identity';
import { headerHeight, radius, spacing, touchTarget } from '@hereabouts/design/tokens/layout';

const { xs, sm, md, lg, xl, xxl } = spacing;

const badges = ['danger', 'warning', 'accent', 'muted'].map(
  tone => `.badge.${tone} { color: var(--${tone}); background: var(--tint-${tone}); }`
);
const avatars = hues.map(
  ({ gradient: [from, to] }, index) =>
    `.hue-${index} { background: linear-gradient(135deg, ${from} 10%, ${to} 90%); }`
);

export const styles = `
body { line-height: 1.375; }
.bar {
  display: flex; flex-wrap: wrap; align-items: center; gap: 0 ${lg}px; min-height: ${headerHeight}px;
  padding: 0 max(${xl}px, 50% - 40rem + ${xl}px);
  background: var(--surface); border-bottom: 1px solid var(--line);
}
.bar nav { display: flex; }
.bar nav a { padding: ${md}px; color: var(--muted); text-decoration: none; }
.bar nav a:hover { color: var(--text); }
.bar nav a[aria-current] { color: var(--accent); font-weight: 700; }
.bar form { margin-left: auto; font-size: 0.875rem; }
.link { min-height: ${touchTarget}px; padding: 0; background: none; color: var(--accent); }
.desk, .queue, .decision, .remarks { display: grid; grid-template-columns: minmax(0, 1fr); gap: ${md}px; }
.desk { max-width: 80rem; margin: 0 auto; padding: ${xl}px; }
.desk .button, .desk :is(input, textarea, select) { min-height: ${touchTarget}px; }
.desk .button { padding: ${xs}px ${md}px; font-size: 0.875rem; }
.desk ul { margin: 0; padding: 0; list-style: none; }
.hint, .facts { color: var(--muted); font-size: 0.8125rem; }
.words { white-space: pre-wrap; overflow: hidden; }
.caption { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: ${sm}px; }
.badge {
  flex: none; padding: 2px 6px; border-radius: ${radius.tag}px;
  font-size: 0.6875rem; font-weight: 700; text-transform: uppercase;
}
${badges.join('\n')}
.notice { padding: ${sm}px ${md}px; border-radius: ${radius.input}px; background: var(--tint-success); font-size: 0.875rem; }
.notice:is(.gone, .changed) { background: var(--tint-warning); }
.notice.urgent { background: var(--tint-danger); }
.empty { display: grid; justify-items: center; gap: ${sm}px; max-width: 24rem; margin: 15vh auto; text-align: center; }
.empty .icon { width: 72px; height: 72px; padding: ${lg}px; border-radius: 50%; color: var(--accent); background: var(--tint-accent); }

.split { display: grid; grid-template-columns: minmax(0, 23rem) minmax(32rem, 1fr); gap: ${xl}px; align-items: start; }
.queue { gap: 10px; }
.row, .list { background: var(--surface); border: 1px solid var(--line); border-radius: ${radius.card}px; }
.row { padding: ${md}px; color: inherit; text-decoration: none; }
.row:hover { border-color: var(--muted); }
.facts { display: flex; align-items: center; gap: ${sm}px; white-space: nowrap; }
.place { display: flex; flex: 1; min-width: 0; }
.place bdi, .headline { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
.headline { display: block; margin-top: 6px; font-size: 0.875rem; }
.back { display: none; align-items: center; min-height: ${touchTarget}px; margin-top: -${md}px; text-decoration: none; }

.case { gap: ${md}px; padding: 20px; overflow: visible; }
.case > header { display: flex; flex-wrap: wrap; align-items: center; gap: ${sm}px 10px; }
.case > header div { flex: 1 1 12rem; overflow: hidden; font-size: 0.875rem; }
.case > details > summary { padding: ${md}px 0; color: var(--accent); font-size: 0.875rem; cursor: pointer; }
.avatar { display: grid; place-items: center; width: 44px; height: 44px; border-radius: 50%; color: var(--onAvatar); }
${avatars.join('\n')}
.evidence {
  display: flex; flex-direction: column; align-items: start; gap: 6px; padding: 14px;
  background: var(--background); border-radius: ${radius.input}px;
}
.evidence + .evidence { margin-top: ${sm}px; }
.evidence dl { display: grid; grid-template-columns: max-content minmax(0, 1fr); gap: ${xs}px ${lg}px; margin: ${xs}px 0; }
.evidence dd { margin: 0; }
.evidence dt { color: var(--muted); }
.photo { width: 128px; height: 128px; border-radius: ${radius.card}px; }
.sent { grid-column: 1 / -1; }
.desk .blurred { display: grid; place-items: center; margin: ${xs}px 0; overflow: hidden; border-radius: ${radius.button}px; cursor: pointer; }
.blurred > * { grid-area: 1 / 1; }
.blurred img { width: 24rem; max-width: 100%; height: 18rem; object-fit: contain; filter: blur(28px); }
.blurred span { z-index: 1; display: flex; align-items: center; gap: ${sm}px; padding: ${sm}px ${md}px; color: var(--text); background: var(--surface); border-radius: ${radius.pill}px; }
.blurred input { width: auto; min-height: 0; margin: 0; }
.blurred:has(:checked) img { filter: none; }
.blurred:has(:checked) span { grid-row: 2; margin-top: ${xs}px; }
.bubble {
  display: grid; grid-template-columns: minmax(0, 1fr) auto; align-items: end; gap: 0 10px;
  max-width: min(100%, 34rem);
  padding: ${sm}px ${md}px; overflow: hidden; background: var(--raised);
  border-radius: ${radius.bubble}px; border-end-start-radius: ${radius.tag}px;
}
.bubble.reported { box-shadow: inset 0 0 0 2px var(--danger); }
.from { grid-column: 1 / -1; color: var(--muted); font-size: 0.8125rem; font-weight: 700; }
.from span { color: var(--danger); }
.bubble time { color: var(--muted); font-size: 0.6875rem; }
.bubble li { margin-top: ${xs}px; padding: ${xs}px ${sm}px; background: var(--surface); border-radius: ${radius.tag}px; }
.remarks { gap: ${sm}px; }
.remarks li { display: flex; align-items: baseline; gap: ${sm}px; }

.verdicts { display: flex; flex-wrap: wrap; justify-content: end; gap: 10px; }
/* The second half of a double click must not settle the next case. */
.verdicts { animation: unpressable 600ms; }
@keyframes unpressable { from, to { pointer-events: none; } }
.verdicts > :first-child { margin-right: auto; }
.joined { position: relative; display: flex; gap: 1px; }
.joined > button { flex: 1; border-radius: ${radius.button}px 0 0 ${radius.button}px; }
.desk .joined summary { width: ${touchTarget}px; height: 100%; padding: 0; border-radius: 0 ${radius.button}px ${radius.button}px 0; }
.joined summary::-webkit-details-marker { display: none; }
.joined [open] .icon { rotate: 180deg; }
.menu {
  position: absolute; right: 0; bottom: calc(100% + ${sm}px); display: grid; width: 100%; padding: ${xs}px;
  background: var(--surface); border: 1px solid var(--line); border-radius: ${radius.card}px;
  box-shadow: 0 ${sm}px ${xxl}px var(--shadow);
}
.menu .field { padding: ${sm}px; }
.item { min-height: ${touchTarget}px; padding: 0 ${sm}px; background: none; border-radius: ${radius.input}px; font-size: 0.875rem; font-weight: 600; text-align: start; }
.item:hover { background: var(--raised); }
.item[value^='suspend'] { color: var(--danger); }

.list > li { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: ${sm}px ${md}px; padding: ${md}px ${lg}px; }
.list > li + li { border-top: 1px solid var(--line); }
.list > li > div { display: grid; flex: 1 1 14rem; gap: 2px; overflow: hidden; }
.find { display: flex; flex: 0 1 23rem; gap: ${sm}px; }
.find .button { flex: none; }

@media (width >= 54rem) {
  .row[aria-current] { border-color: var(--accent); box-shadow: 0 0 0 1px var(--accent); }
  .case .caption .badge { display: none; }
}
@media (width < 54rem) {
  .bar { padding: ${xs}px ${lg}px 0; gap: 0 ${sm}px; }
  .bar .brand { font-size: 1rem; }
  .bar nav { order: 1; width: 100%; margin-left: -${md}px; }
  .desk, .case { padding: ${lg}px; }
  .split { display: block; }
  .whoami, .chosen .queue, .split:not(.chosen) .case { display: none; }
  .chosen .back { display: flex; }
  .verdicts > * { flex: 1 1 100%; }
}
`;
