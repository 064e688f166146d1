import { idParams, idSchema, pageOf, type ErrorTable } from './common';
import type { EndpointTable } from './endpoint';
import { limits } from './limits';
import { personSchema } from './person';

const hostParams = idParams.extend({ personId: idSchema });

export const hostEndpoints = {
  list: {
    method: 'get',
    path: '/pulses/:id/hosts',
    summary: 'The personas that wear the Host badge, the creator first',
    params: idParams,
    response: pageOf(personSchema),
  },
  add: {
    method: 'put',
    path: '/pulses/:id/hosts/:personId',
    summary: 'As creator, show myself as host or, once shown, appoint a co-host',
    params: hostParams,
  },
  remove: {
    method: 'delete',
    path: '/pulses/:id/hosts/:personId',
    summary: 'Step down or, as creator, dismiss a co-host; a creator who hides dismisses them all',
    params: hostParams,
  },
} as const satisfies EndpointTable;

export const hostErrors = {
  host_hidden: { status: 409, message: 'Show yourself as host before appointing a co-host.' },
  host_limit: { status: 409, message: `This pulse has ${limits.pulse.coHosts} co-hosts already.` },
} as const satisfies ErrorTable;
