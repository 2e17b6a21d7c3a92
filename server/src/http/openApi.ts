import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type ResponseConfig,
  type RouteConfig,
  type ZodRequestBody,
} from '@asteasolutions/zod-to-openapi';
import { problemSchema } from '../errors.js';
import type { Access } from '../middleware/authenticate.js';
import type { Route } from './route.js';

const DESCRIPTION_BY_ACCESS: Record<Access, string> = {
  public: 'Needs no access token.',
  user: 'For any signed-in user.',
  member: 'For members of a shop.',
  owner: 'For owners of a shop.',
};

function describeRequestBody({ body, multipartBody }: Route): ZodRequestBody | undefined {
  if (multipartBody) {
    return { required: true, content: { 'multipart/form-data': { schema: multipartBody } } };
  }
  return body && { required: true, content: { 'application/json': { schema: body } } };
}

function describeContent({ response, responseContentType }: Route): ResponseConfig['content'] {
  if (responseContentType) {
    return { [responseContentType]: { schema: { type: 'string', format: 'binary' } } };
  }
  return response && { 'application/json': { schema: response } };
}

function describeRoute(route: Route): RouteConfig {
  return {
    method: route.method,
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    operationId: route.operationId,
    summary: route.summary,
    description: DESCRIPTION_BY_ACCESS[route.access],
    security: route.access === 'public' ? [] : [{ accessToken: [] }],
    request: { params: route.params, query: route.query, body: describeRequestBody(route) },
    responses: {
      [route.status]: { description: 'Success', content: describeContent(route) },
      default: {
        description: 'Error',
        content: { 'application/problem+json': { schema: problemSchema } },
      },
    },
  };
}

export function createOpenApiDocument(routes: Route[]): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'accessToken', {
    type: 'http',
    scheme: 'bearer',
    bearerFormat: 'JWT',
  });
  for (const route of routes) registry.registerPath(describeRoute(route));
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Relot API', version: '1.0.0' },
  });
}
