import type { RequestHandler } from 'express';
import type { Dependencies } from '../dependencies';
import { createSessionExpiredError } from '../http/ApiError';
import { createSessionService } from './sessionService';

declare module 'express-serve-static-core' {
  interface Locals {
    /** Set by `requireSession`. */
    session: { token: string; userId: string };
  }
}

/** Authenticates the bearer token, before the request's body is read. */
export function requireSession(dependencies: Dependencies): RequestHandler {
  const sessions = createSessionService(dependencies);
  return async (request, response, next) => {
    const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
    if (!token) throw createSessionExpiredError();
    response.locals.session = { token, userId: await sessions.authenticateToken(token) };
    next();
  };
}
