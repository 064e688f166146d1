import { expectTypeOf, test } from 'vitest';
import { contentTraits } from './contentTraits';
import type { Conversation } from './conversations';
import { kindPolicies } from './kindPolicies';
import type { Message } from './messages';

// These assertions are checked by the compiler, in `npm run typecheck`.

test('the table of traits does not compile without a whole row for each type of message', () => {
  const { poll, ...otherRows } = contentTraits;
  const { addsTime, ...otherTraits } = poll;

  expectTypeOf<keyof typeof contentTraits>().toEqualTypeOf<Message['type']>();
  expectTypeOf({ ...otherRows, poll }).toExtend<typeof contentTraits>();
  expectTypeOf(otherRows).not.toExtend<typeof contentTraits>();
  expectTypeOf({ ...otherRows, poll: otherTraits }).not.toExtend<typeof contentTraits>();
});

test('the table of policies does not compile without a whole row for each kind', () => {
  const { meet, ...otherRows } = kindPolicies;
  const { canLeave, ...otherRules } = meet;

  expectTypeOf<keyof typeof kindPolicies>().toEqualTypeOf<Conversation['kind']>();
  expectTypeOf({ ...otherRows, meet }).toExtend<typeof kindPolicies>();
  expectTypeOf(otherRows).not.toExtend<typeof kindPolicies>();
  expectTypeOf({ ...otherRows, meet: otherRules }).not.toExtend<typeof kindPolicies>();
});
