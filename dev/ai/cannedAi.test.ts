import { DRAFT_STEERS } from '@hereabouts/contracts';
import { expect, it } from 'vitest';
import { summarise } from '../../apps/server/src/ai/catchUp';
import { suggestDrafts } from '../../apps/server/src/ai/drafts';
import { suggestPollOptions } from '../../apps/server/src/ai/pollOptions';
import { cannedAi } from './cannedAi';
import { loadCases } from './eval/cases';
import { sceneOf } from './sceneOf';

const { signal } = new AbortController();

it.each([undefined, ...DRAFT_STEERS])('has drafts that pass the check, steered %s', async steer => {
  for (const script of [{ chat: [] }, ...loadCases('tune')]) {
    for (const text of ['', 'running late']) {
      const { drafts } = await suggestDrafts(cannedAi, sceneOf(script), { text, steer }, signal);
      expect(drafts).toHaveLength(3);
    }
  }
});

it('summarises in the conversation’s own words, links and all', async () => {
  const chat = ['Ada: The map is at https://example.org/map', 'Omar: Any news?', 'Omar: Found it'];
  expect(await summarise(cannedAi, sceneOf({ chat }), [], signal)).toBe(
    'Ada wrote “The map is at https://example.org/map”, then Omar wrote “Found it”'
  );
});

it('takes poll options from what was proposed', async () => {
  const chat = ['Jonas: Thai again, or that new pizza place?', 'Noor: How about ramen?'];
  expect(await suggestPollOptions(cannedAi, sceneOf({ chat }), {}, signal)).toEqual([
    'Thai again',
    'That new pizza place',
    'Ramen',
  ]);
});
