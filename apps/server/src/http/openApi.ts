import { refusalSchema, type Endpoint } from '@hereabouts/contracts';
import { OpenAPIHono, type RouteConfig } from '@hono/zod-openapi';
import { z } from 'zod';

function json(schema: z.ZodType): Record<string, { schema: z.ZodType }> {
  return { 'application/json': { schema } };
}

function success({ response, mediaType }: Endpoint): RouteConfig['responses'] {
  if (response) return { 200: { description: 'Done', content: json(response) } };
  if (!mediaType) return { 204: { description: 'Done' } };
  return { 200: { description: 'The file', content: { [mediaType]: { schema: {} } } } };
}

export function openApiDocument(endpoints: Endpoint[]): object {
  const api = new OpenAPIHono();
  const registry = api.openAPIRegistry;
  registry.registerComponent('securitySchemes', 'token', { type: 'http', scheme: 'bearer' });
  for (const endpoint of endpoints) {
    const { method, summary, params, query, body, bodyMediaType } = endpoint;
    const content = bodyMediaType ? { [bodyMediaType]: { schema: {} } } : body && json(body);
    registry.registerPath({
      method,
      summary,
      path: endpoint.path.replace(/:(\w+)/g, '{$1}'),
      security: endpoint.access === 'public' ? [] : [{ token: [] }],
      request: { params, query, body: content && { required: true, content } },
      responses: {
        ...success(endpoint),
        ...(endpoint.tagged && { 304: { description: 'The same as under `If-None-Match`' } }),
        default: { description: 'Refused', content: json(z.object({ error: refusalSchema })) },
      },
    });
  }
  return api.getOpenAPI31Document({
    openapi: '3.1.0',
    info: { title: 'Hereabouts', version: '1.1.0' },
  });
}
