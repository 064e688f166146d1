import type { ErrorTable } from './common';
import type { EndpointTable } from './endpoint';

export const pulseEndpoints = {} as const satisfies EndpointTable;

export const pulseErrors = {} as const satisfies ErrorTable;
