import { ApiError, parseRequest } from '@mastrino/server';
import { json, Router } from 'express';
import { z } from 'zod';
import type { Backend } from './backend';
import { switchesSchema, trialRequestSchema, type Switches } from './controlProtocol';
import type { FakeMailer } from './FakeMailer';

/** The routes behind the preview's panel. `:account` is a user id or an e-mail address. */
export function createControlRouter(
  backend: Backend,
  switches: Switches,
  mailer: FakeMailer,
): Router {
  const router = Router();

  async function getUserId(account: string): Promise<string> {
    const { auth } = backend.repositories;
    const user = z.uuid().safeParse(account).success
      ? await auth.findUserById(account)
      : await auth.findUserByEmail(account.toLowerCase());
    if (!user) throw new ApiError('notFound', `No account has the id or email ${account}`);
    return user.id;
  }

  router.get('/switches', (_request, response) => {
    response.json(switches);
  });

  router.patch('/switches', json(), (request, response) => {
    response.json(Object.assign(switches, parseRequest(switchesSchema.partial(), request.body)));
  });

  router.get('/mailbox', (_request, response) => {
    response.json({ messages: mailer.messages });
  });

  router.put('/accounts/:account/trial', json(), async (request, response) => {
    const { trialStartedAt } = parseRequest(trialRequestSchema, request.body);
    await backend.setTrialStartedAt(await getUserId(request.params.account), trialStartedAt);
    response.sendStatus(204);
  });

  router.delete('/accounts/:account/sessions', async (request, response) => {
    await backend.expireSessions(await getUserId(request.params.account));
    response.sendStatus(204);
  });

  return router;
}
