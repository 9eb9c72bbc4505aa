import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { MINUTE_MS } from '../time';

/** The app allows a 20 MB upload 22 minutes, at 128 kbit/s. */
const REQUEST_TIMEOUT_MS = 25 * MINUTE_MS;
/** Above the idle timeout of common proxies, which would otherwise reuse a closing connection. */
const KEEP_ALIVE_TIMEOUT_MS = 125_000;
const IDLE_CHECK_INTERVAL_MS = 50;

interface HttpServer {
  port: number;
  /** Stops listening, and gives requests in progress `timeoutMs` to finish. */
  close(timeoutMs: number): Promise<void>;
}

export async function startHttpServer(
  listener: RequestListener,
  port: number,
  host?: string,
): Promise<HttpServer> {
  const server = createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    listener,
  );
  await once(server.listen({ port, host }), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async close(timeoutMs) {
      // A keep-alive connection that is busy now stays open after its response.
      const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
      const timeout = setTimeout(() => server.closeAllConnections(), timeoutMs);
      await once(server.close(), 'close');
      clearInterval(idleCheck);
      clearTimeout(timeout);
    },
  };
}
