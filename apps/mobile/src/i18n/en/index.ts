import type { ErrorCode } from '@hereabouts/contracts';
import { account } from './account';
import { ai } from './ai';
import { auth } from './auth';
import { background } from './background';
import { board } from './board';
import { calls } from './calls';
import { chat } from './chat';
import { common } from './common';
import { everyday } from './everyday';
import { folds } from './folds';
import { invitations } from './invitations';
import { meet } from './meet';
import { people } from './people';
import { photos } from './photos';
import { polls } from './polls';
import { pulses } from './pulses';
import { search } from './search';
import { requests } from './requests';
import { settings } from './settings';
import { watch } from './watch';

const errors = {
  ...common.errors,
  ...auth.errors,
  ...people.errors,
  ...chat.errors,
  ...everyday.errors,
  ...pulses.errors,
  ...board.errors,
  ...folds.errors,
  ...meet.errors,
  ...photos.errors,
  ...polls.errors,
  ...calls.errors,
  ...ai.errors,
} satisfies Record<ErrorCode, string>;

export const en = {
  common,
  auth,
  account,
  people,
  requests,
  settings,
  background,
  chat,
  everyday,
  pulses,
  board,
  folds,
  search,
  invitations,
  watch,
  meet,
  photos,
  polls,
  calls,
  ai,
  errors,
};
