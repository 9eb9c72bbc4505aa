import type { Router } from 'express';

/** Routes that the browser's stand-ins call. */
export function createPreviewRouters(): Router[] {
  return [];
}
