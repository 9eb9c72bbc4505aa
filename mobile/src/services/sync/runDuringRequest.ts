import { noop } from 'es-toolkit/function';

/**
 * Runs `localWork` while `request` is in flight, and resolves with the response. Unlike
 * `Promise.all`, it never rejects while `localWork` can still write.
 */
export async function runDuringRequest<Response>(
  request: Promise<Response>,
  localWork: () => Promise<void>,
): Promise<Response> {
  request.catch(noop);
  await localWork();
  return request;
}
