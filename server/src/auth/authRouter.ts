import {
  createAccountRequestSchema,
  deleteAccountRequestSchema,
  resetCodeRequestSchema,
  resetPasswordRequestSchema,
  signInRequestSchema,
} from '@mastrino/core';
import { json, Router, type Request } from 'express';
import type { Dependencies } from '../dependencies';
import { parseRequest } from '../http/validation';
import { createAccountService } from './accountService';
import { createPasswordResetService } from './passwordResetService';
import { requireSession } from './requireSession';
import { createSessionService } from './sessionService';

/** `request.ip` is undefined once the client has disconnected. */
function getIpAddress(request: Request): string {
  return request.ip ?? 'disconnected';
}

export function createAuthRouter(dependencies: Dependencies): Router {
  const accounts = createAccountService(dependencies);
  const sessions = createSessionService(dependencies);
  const passwordResets = createPasswordResetService(dependencies);
  const checkSession = requireSession(dependencies);
  const readJson = json({ limit: '8kb' });
  const router = Router();

  router.post('/account', readJson, async (request, response) => {
    const credentials = parseRequest(createAccountRequestSchema, request.body);
    response.status(201).json(await accounts.createAccount(credentials, getIpAddress(request)));
  });

  router.delete('/account', checkSession, readJson, async (request, response) => {
    const { password } = parseRequest(deleteAccountRequestSchema, request.body);
    await accounts.deleteAccount(response.locals.session.userId, password, getIpAddress(request));
    response.sendStatus(204);
  });

  router.post('/session', readJson, async (request, response) => {
    const credentials = parseRequest(signInRequestSchema, request.body);
    response.json(await accounts.signIn(credentials, getIpAddress(request)));
  });

  router.delete('/session', checkSession, async (_request, response) => {
    await sessions.revokeToken(response.locals.session.token);
    response.sendStatus(204);
  });

  router.post('/reset-code', readJson, async (request, response) => {
    const codeRequest = parseRequest(resetCodeRequestSchema, request.body);
    await passwordResets.sendResetCode(codeRequest, getIpAddress(request));
    response.sendStatus(204);
  });

  router.put('/password', readJson, async (request, response) => {
    const resetRequest = parseRequest(resetPasswordRequestSchema, request.body);
    response.json(await passwordResets.resetPassword(resetRequest));
  });

  return router;
}
