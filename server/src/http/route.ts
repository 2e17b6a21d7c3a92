import express, { type Request, type RequestHandler, type Response } from 'express';
import type { z } from 'zod';
import type { AppContext } from '../context.js';
import { authenticate, type Access, type CallerByAccess } from '../middleware/authenticate.js';
import { assertSafeInput, parseInput } from './validation.js';

const DEFAULT_BODY_LIMIT_BYTES = 64 * 1024;

/** The part of a route that appears in the OpenAPI document. */
interface RouteDescription {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In Express syntax: `/photos/:id`. */
  path: string;
  operationId: string;
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Documents a multipart body, which `middleware` parses. */
  multipartBody?: z.ZodType;
  /** Defaults to 200 with a response, and to 204 without. */
  status?: number;
  response?: z.ZodType;
  /** For a response that is not JSON; the handler sends it. */
  responseContentType?: string;
}

export interface Route extends RouteDescription {
  status: number;
  createHandlers(context: AppContext): RequestHandler[];
}

interface RouteDefinition<
  RouteAccess extends Access,
  Params extends z.ZodObject,
  Query extends z.ZodObject,
  Body extends z.ZodType,
  Result extends z.ZodType,
> extends RouteDescription {
  access: RouteAccess;
  params?: Params;
  query?: Query;
  body?: Body;
  response?: Result;
  allowRemovedMember?: boolean;
  bodyLimitBytes?: number;
  /** For a batch whose handler scans each element, so that one element fails alone. */
  skipInputScan?: boolean;
  /** Runs after authentication and JSON parsing, and before validation. */
  middleware?: (context: AppContext) => RequestHandler[];
  handler: (input: {
    params: z.output<Params>;
    query: z.output<Query>;
    body: z.output<Body>;
    caller: CallerByAccess[RouteAccess];
    context: AppContext;
    request: Request;
    response: Response;
  }) => Promise<z.output<NoInfer<Result>>> | z.output<NoInfer<Result>>;
}

/** Declares a route once, for its access control, its validation and its OpenAPI entry. */
export function defineRoute<
  RouteAccess extends Access,
  Params extends z.ZodObject,
  Query extends z.ZodObject,
  Body extends z.ZodType,
  Result extends z.ZodType = z.ZodVoid,
>(definition: RouteDefinition<RouteAccess, Params, Query, Body, Result>): Route {
  const hasResponseBody = Boolean(definition.response ?? definition.responseContentType);
  const status = definition.status ?? (hasResponseBody ? 200 : 204);

  function createHandlers(context: AppContext): RequestHandler[] {
    const authenticateRequest: RequestHandler = async (request, response, next) => {
      response.locals.caller = await authenticate(context, request, definition);
      next();
    };

    const handleRequest: RequestHandler = async (request, response) => {
      assertSafeInput(request.params);
      assertSafeInput(request.query);
      if (!definition.skipInputScan) assertSafeInput(request.body);
      const { params, query, body } = definition;
      const result = await definition.handler({
        params: (params && parseInput(params, request.params)) as z.output<Params>,
        query: (query && parseInput(query, request.query)) as z.output<Query>,
        body: (body && parseInput(body, request.body)) as z.output<Body>,
        caller: response.locals.caller as CallerByAccess[RouteAccess],
        context,
        request,
        response,
      });
      if (definition.response) response.status(status).json(result);
      else if (!hasResponseBody) response.status(status).end();
    };

    const limit = definition.bodyLimitBytes ?? DEFAULT_BODY_LIMIT_BYTES;
    return [
      authenticateRequest,
      ...(definition.body ? [express.json({ limit })] : []),
      ...(definition.middleware?.(context) ?? []),
      handleRequest,
    ];
  }

  return { ...definition, status, createHandlers };
}
