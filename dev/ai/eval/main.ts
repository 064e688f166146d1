import { parseArgs } from 'node:util';
import { SECOND_MS } from '@hereabouts/contracts';
import { modelProviderFromEnv } from '../../../apps/server/src/ai/model/modelProvider';
import type { Marks } from './score';
import { trials, type Outcome, type Trial } from './trials';

type Result = Trial & Outcome & { seconds: number };

function share(marks: (Marks | undefined)[], measure: string): string {
  const judged = marks.map(mark => mark?.[measure]).filter(met => met !== undefined);
  const met = judged.filter(Boolean).length;
  if (judged.length === 0) return '';
  return `${met}/${judged.length} (${Math.round((100 * met) / judged.length)}%)`;
}

function printScores(results: Result[]): void {
  const aside = results.filter(result => result.keptAside);
  const columns = [
    aside.map(result => result.marks),
    aside.map(result => result.baseline),
    results.filter(result => !result.keptAside).map(result => result.marks),
  ];
  console.log('\n| Measure | Kept aside | Fixed replies, same cases | Tuned on |\n|-|-|-|-|');
  for (const measure of new Set(results.flatMap(result => Object.keys(result.marks)))) {
    console.log(`| ${measure} | ${columns.map(marks => share(marks, measure)).join(' | ')} |`);
  }
}

function printLatency(results: Result[]): void {
  console.log('\n| Action | Requests | Median | Slowest |\n|-|-|-|-|');
  for (const action of new Set(results.map(result => result.action))) {
    const times = results.filter(result => result.action === action).map(({ seconds }) => seconds);
    times.sort((a, b) => a - b);
    const [median, slowest] = [times[Math.floor(times.length / 2)], times.at(-1)];
    console.log(
      `| ${action} | ${times.length} | ${median?.toFixed(1)} s | ${slowest?.toFixed(1)} s |`
    );
  }
}

function printResult({ name, seconds, chat, texts, marks }: Result): void {
  console.log(`${name} (${seconds.toFixed(1)} s) ${JSON.stringify(chat.at(-1) ?? '')}`);
  console.log(`  ${texts.join(' | ')}`);
  const missed = Object.keys(marks).filter(measure => marks[measure] === false);
  if (missed.length > 0) console.log(`  MISSED: ${missed.join('; ')}`);
}

const { values: flags } = parseArgs({
  options: { tuning: { type: 'boolean' }, only: { type: 'string', default: '' } },
});
const provider = modelProviderFromEnv(process.env);
if (!provider) {
  console.error('Set AI_BASE_URL to a running model, such as http://127.0.0.1:8080/v1.');
  process.exit(1);
}

const results: Result[] = [];
for (const trial of trials) {
  if ((flags.tuning && trial.keptAside) || !new RegExp(flags.only).test(trial.name)) continue;
  const start = performance.now();
  const outcome = await trial.run(provider);
  const result = { ...trial, ...outcome, seconds: (performance.now() - start) / SECOND_MS };
  printResult(result);
  results.push(result);
}
printScores(results);
printLatency(results);
