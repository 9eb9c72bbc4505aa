import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';
import { serializeError } from '../logger';

/** Logs a line per request, without its headers, query or body. */
export function logRequests(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    serializers: {
      req: ({ method, path, ip }: Request) => ({ method, path, ip }),
      res: ({ statusCode, locals }: Response) => ({ statusCode, userId: locals.session?.userId }),
      err: serializeError,
    },
    customLogLevel: (_request, response) => (response.err ? 'error' : 'info'),
  });
}
