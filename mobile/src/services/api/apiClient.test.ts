import { startDevServer, type DevServer } from '@mastrino/dev/server';
import { Router } from 'express';
import { createApiClient } from './apiClient';

const CONTEXT = { token: 'unknown' };

let server: DevServer;
beforeEach(async () => {
  const wifiLoginPage = Router().use('/portal', (_request, response) =>
    response.send('<h1>Log in to the Wi-Fi</h1>'),
  );
  server = await startDevServer({ routers: [wifiLoginPage] });
});
afterEach(() => server.close());

describe('the API client', () => {
  it('reports a closed connection as unreachable', async () => {
    server.switches.isOffline = true;
    await expect(createApiClient(server.url).pullChanges(CONTEXT, 0)).rejects.toMatchObject({
      code: 'unreachable',
    });
  });

  it('reports a timeout as unreachable', async () => {
    server.switches.delayMs = 500;
    await expect(createApiClient(server.url, 10).pullChanges(CONTEXT, 0)).rejects.toMatchObject({
      code: 'unreachable',
    });
  });

  it("reports a refusal with the server's code", async () => {
    await expect(createApiClient(server.url).pullChanges(CONTEXT, 0)).rejects.toMatchObject({
      code: 'sessionExpired',
    });
  });

  it('reports a web page with status 200 as an unexpected response', async () => {
    await expect(
      createApiClient(`${server.url}/portal`).pushOps(CONTEXT, { ops: [] }),
    ).rejects.toMatchObject({ code: 'unexpectedResponse' });
  });
});
