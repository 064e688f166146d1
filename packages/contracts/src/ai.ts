import type { ErrorTable } from './common';
import type { EndpointTable } from './endpoint';

export const aiEndpoints = {} as const satisfies EndpointTable;

export const aiErrors = {} as const satisfies ErrorTable;
