import type { ErrorTable } from './common';
import type { EndpointTable } from './endpoint';

export const reportEndpoints = {} as const satisfies EndpointTable;

export const reportErrors = {} as const satisfies ErrorTable;
