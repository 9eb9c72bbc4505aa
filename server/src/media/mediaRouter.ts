import { pipeline } from 'node:stream/promises';
import type { UploadResponse } from '@mastrino/core';
import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { createMediaService } from './mediaService';

export function createMediaRouter(dependencies: Dependencies): Router {
  const media = createMediaService(dependencies);
  const router = Router();

  router.put('/:attachmentId', async (request, response) => {
    const contentLength = request.get('Content-Length');
    const remoteKey = await media.storeUpload(response.locals.session.userId, {
      attachmentId: request.params.attachmentId,
      contentLength: contentLength ? Number(contentLength) : undefined,
      // The socket has to outlive a refused upload, to carry the error response.
      content: request.iterator({ destroyOnReturn: false }),
    });
    response.json({ remoteKey } satisfies UploadResponse);
  });

  router.get('/:remoteKey', async (request, response) => {
    const { userId } = response.locals.session;
    const file = await media.openDownload({ userId, remoteKey: request.params.remoteKey });
    // Never the uploader's media type, which could make a browser run the file.
    response.attachment().type('application/octet-stream');
    response.set('Content-Length', String(file.sizeBytes));
    await pipeline(file.content, response);
  });

  return router;
}
