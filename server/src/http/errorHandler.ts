import { API_ERROR_STATUSES, type ApiErrorResponse } from '@mastrino/core';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { ApiError } from './ApiError';

/** A client error raised by Express or its body parser. */
const expressErrorSchema = z.object({
  status: z.int().min(400).max(499),
  message: z.string(),
  type: z.string().optional(),
  limit: z.number().optional(),
});

const clientDisconnectSchema = z.object({
  code: z.enum(['ECONNRESET', 'ERR_STREAM_PREMATURE_CLOSE']),
});

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const expressError = expressErrorSchema.safeParse(error).data;
  if (!expressError) return new ApiError('internalError', 'Internal error', { cause: error });
  switch (expressError.type) {
    case 'entity.too.large':
      return new ApiError('payloadTooLarge', `The body exceeds ${expressError.limit} bytes`);
    case 'entity.parse.failed':
      return new ApiError('invalidRequest', 'The body is not a valid JSON object');
    default:
      return new ApiError('invalidRequest', expressError.message);
  }
}

function isClientDisconnect(error: unknown): boolean {
  return clientDisconnectSchema.safeParse(error).success;
}

export function handleErrors(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const apiError = convertToApiError(error);
    const { code, message, retryAfterSeconds } = apiError;
    const status = API_ERROR_STATUSES[code];

    if (response.headersSent || response.destroyed) {
      if (status >= 500 && !isClientDisconnect(error))
        logger.error({ err: error }, 'request failed');
      response.destroy();
      return;
    }

    // Some clients read the response only after sending the whole body, so discard what is left.
    request.resume();
    // The request log reports `response.err`.
    if (status >= 500) response.err = apiError;
    if (status === 401) response.set('WWW-Authenticate', 'Bearer');
    if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
    response.status(status).json({ code, message } satisfies ApiErrorResponse);
  };
}
