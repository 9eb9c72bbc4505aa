import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import { LIMITS, type PullResponse } from '@mastrino/core';
import { generateRecords } from '../testing/generateRecords';
import { buildClientOp, setUpServer, type TestClient, type TestServer } from '../testing/harness';

const BYTES_IN_15_S_AT_256_KBPS = (15 * 256_000) / 8;

let server: TestServer;

beforeAll(async () => {
  server = await setUpServer();
});

async function measureRestore(client: TestClient) {
  const pageSizes: number[] = [];
  let recordCount = 0;
  let page: PullResponse | undefined;
  do {
    const path = `/sync/pull?since=${page?.cursor ?? 0}`;
    const request = client.openRequest('GET', path, { 'Accept-Encoding': 'gzip' });
    const [response] = await once(request.end(), 'response');
    const compressedBody = await buffer(response);
    page = JSON.parse(gunzipSync(compressedBody).toString()) as PullResponse;
    pageSizes.push(compressedBody.length);
    recordCount += page.changes.length;
  } while (page.hasMore);
  return { pageSizes, recordCount };
}

/** Random three-byte characters: the note that is largest after compression. */
function generateIncompressibleNote(): string {
  const codes = Array.from({ length: LIMITS.longTextLength }, () => randomInt(0x800, 0xd800));
  return String.fromCharCode(...codes);
}

it('a page of the longest notes arrives within 15 s at 256 kbit/s', async () => {
  const client = await server.createAccount();
  await client.pushOps(
    Array.from({ length: 100 }, (_, index) =>
      buildClientOp({ id: `client-${index}`, notes: generateIncompressibleNote() }),
    ),
  );

  const { pageSizes, recordCount } = await measureRestore(client);

  expect(recordCount).toBe(100);
  expect(Math.max(...pageSizes)).toBeLessThan(BYTES_IN_15_S_AT_256_KBPS);
});

it('a restore of 60,000 records transfers at most 4 MB', async () => {
  const client = await server.createAccount();
  await client.pushInBatches(generateRecords(10_000));

  const { pageSizes, recordCount } = await measureRestore(client);

  expect(recordCount).toBe(60_000);
  expect(pageSizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(4_000_000);
});
