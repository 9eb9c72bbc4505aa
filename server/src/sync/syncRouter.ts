import { pullQuerySchema, pushRequestSchema } from '@mastrino/core';
import compression from 'compression';
import { json, Router } from 'express';
import type { Dependencies } from '../dependencies';
import { parseRequest } from '../http/validation';
import { createSyncService } from './syncService';

export function createSyncRouter(dependencies: Dependencies): Router {
  const sync = createSyncService(dependencies);
  const router = Router();
  router.use(compression());

  router.post('/push', json({ limit: '8mb' }), async (request, response) => {
    const pushRequest = parseRequest(pushRequestSchema, request.body);
    response.json(await sync.pushOps(response.locals.session.userId, pushRequest));
  });

  router.get('/pull', async (request, response) => {
    const { since } = parseRequest(pullQuerySchema, request.query);
    response.type('json').send(await sync.pullChanges(response.locals.session.userId, since));
  });

  return router;
}
