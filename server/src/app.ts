import compression from 'compression';
import express, { type Express, type Request, type Response } from 'express';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';
import type { AppContext } from './context.js';
import { ApiError } from './errors.js';
import type { Route } from './http/route.js';
import { serializeError } from './logger.js';
import { handleError } from './middleware/handleError.js';
import { routes as apiRoutes } from './routes.js';

export function createApp(context: AppContext, routes: Route[] = apiRoutes): Express {
  const app = express();
  app.set('trust proxy', context.trustedProxies);
  app.set('etag', false);

  app.use(
    pinoHttp({
      logger: context.logger,
      wrapSerializers: false,
      // Headers, query strings and bodies hold credentials and personal data; none is logged.
      serializers: {
        req: ({ method, path }: Request) => ({ method, path }),
        res: ({ statusCode }: Response) => ({ statusCode }),
        err: serializeError,
      },
    }),
  );
  app.use(helmet());
  // Pull pages are large and repetitive, so the fastest level already compresses them well.
  app.use(compression({ level: 1 }));
  app.use((request, response, next) => {
    response.set('Cache-Control', 'no-store');
    // A load balancer probes /health directly, without TLS.
    if (context.requireHttps && !request.secure && request.path !== '/health') {
      throw new ApiError('https_required', 'The API is served over HTTPS only');
    }
    next();
  });

  for (const route of routes) app[route.method](route.path, ...route.createHandlers(context));

  app.use((request) => {
    throw new ApiError('not_found', `No route matches ${request.method} ${request.path}`);
  });
  app.use(handleError);
  return app;
}
