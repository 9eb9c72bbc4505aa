import { setTimeout } from 'node:timers/promises';
import { ApiError } from '@mastrino/server';
import type { RequestHandler } from 'express';
import type { Switches } from './controlProtocol';

/** Reads `switches` on each request, so a change applies at once. */
export function applySwitches(switches: Switches): RequestHandler {
  return async (request, _response, next) => {
    if (switches.delayMs > 0) await setTimeout(switches.delayMs, undefined, { ref: false });
    if (switches.isOffline) request.socket.destroy();
    else if (switches.isRefusing)
      next(new ApiError('serviceUnavailable', 'The server is unavailable'));
    else next();
  };
}
