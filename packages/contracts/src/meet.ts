import type { ErrorTable } from './common';
import type { EndpointTable } from './endpoint';

export const meetEndpoints = {} as const satisfies EndpointTable;

export const meetServerEvents = [] as const;

export const meetErrors = {} as const satisfies ErrorTable;
