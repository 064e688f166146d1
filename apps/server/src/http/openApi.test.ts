import { limits, meetEndpoints, pulseEndpoints } from '@hereabouts/contracts';
import { expect, test } from 'vitest';
import { openApiDocument } from './openApi';

test.each([
  ['radiusM', pulseEndpoints.create, limits.pulse.radiiM],
  ['lifetimeH', pulseEndpoints.create, limits.pulse.lifetimesH],
  ['minutes', meetEndpoints.open, limits.meet.openMinutes],
])('the document lists every value of %s', (field, endpoint, values) => {
  const { requestBody } = openApiDocument([endpoint]).paths[endpoint.path][endpoint.method];
  expect(requestBody.content['application/json'].schema.properties[field].enum).toEqual(values);
});
