import type { z } from 'zod';
import { ApiError } from './ApiError';

const MAX_REPORTED_ISSUES = 3;

export function describeIssues(error: z.ZodError): string {
  return error.issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
}

/** Parses a request's body or query, or throws an `invalidRequest` that names the field. */
export function parseRequest<T>(schema: z.ZodType<T>, input: unknown): T {
  if (input === undefined) {
    throw new ApiError('invalidRequest', 'Expected a body with Content-Type application/json');
  }
  const result = schema.safeParse(input);
  if (!result.success) throw new ApiError('invalidRequest', describeIssues(result.error));
  return result.data;
}
