import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { answeringWith, readAnswers, saveAnswer } from './answers';
import { loadCases, readJson } from './cases';
import { scoreTable } from './score';
import { blindSheet, keySchema, verdictsSchema } from './sheet';

const USAGE = `npm run eval:ai -- answer|sheet|score FOLDER [options]
  --held          the cases kept aside, in place of those for tuning
  --chats=FILE    chats written by people, as {chats: [{id, lines: [[name, text]], summary}]}
  --only=PATTERN  the cases whose id matches
  --baseline=DIR  another checkout, which answers each case in turn with this one`;

const { values: flags, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    held: { type: 'boolean' },
    chats: { type: 'string' },
    only: { type: 'string', default: '' },
    baseline: { type: 'string' },
  },
});
const [command = '', folder = ''] = positionals;
const file = (name: string): string => join(folder, name);
const [OURS, THEIRS] = [file('answers.json'), file('baseline.json')];
const cases = loadCases(flags.held ? 'held' : 'tune', flags.chats).filter(({ id }) =>
  new RegExp(flags.only).test(id)
);

/** Each answer is saved at once, so a run that was stopped goes on where it was. */
async function answer(): Promise<void> {
  mkdirSync(folder, { recursive: true });
  const systems = [{ path: OURS, ask: await answeringWith('.') }];
  if (flags.baseline) systems.push({ path: THEIRS, ask: await answeringWith(flags.baseline) });
  for (const given of cases) {
    for (const { path, ask } of systems.filter(system => !readAnswers(system.path)[given.id])) {
      const answered = await ask(given);
      saveAnswer(path, given.id, answered);
      console.log(
        given.id,
        flags.held ? '' : `${given.chat.at(-1)}\n  ${answered.texts.join(' | ')}`
      );
    }
  }
}

function sheet(): void {
  const ours = readAnswers(OURS);
  const answered = cases.filter(({ id }) => ours[id]);
  const made = blindSheet(answered, ours, readAnswers(THEIRS));
  // A second key would not fit the verdicts on the first sheet.
  writeFileSync(file('key.json'), JSON.stringify(made.key), { flag: 'wx' });
  writeFileSync(file('sheet.md'), made.sheet);
}

function score(): void {
  const judged = existsSync(file('verdicts.json'));
  const key = judged ? readJson(file('key.json'), keySchema) : {};
  const verdicts = judged ? readJson(file('verdicts.json'), verdictsSchema) : {};
  console.log(scoreTable(cases, [readAnswers(OURS), readAnswers(THEIRS)], key, verdicts));
}

const run = new Map(Object.entries({ answer, sheet, score })).get(command);
if (run && folder) {
  await run();
} else {
  console.error(USAGE);
  process.exitCode = 1;
}
