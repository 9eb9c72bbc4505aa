import { syncOpSchema } from '@mastrino/core';
import * as builders from '@mastrino/core/testing';
import fc from 'fast-check';
import {
  buildClientOp,
  buildOp,
  setUpServer,
  TestClient,
  type TestServer,
} from '../testing/harness';

const PARAMETERS = {
  seed: Number(process.env.FUZZ_SEED ?? 1),
  numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 100),
};

const VALID_OPS = [
  buildClientOp({ notes: 'Note', address: 'Via Roma 1' }),
  buildOp('job', builders.buildJob({ notes: 'Note' })),
  buildOp('labourEntry', builders.buildLabourEntry({ note: 'Note', sortIndex: 0 })),
  buildOp('materialLine', builders.buildMaterialLine()),
  buildOp('priceListItem', builders.buildPriceListItem()),
  buildOp('attachment', builders.buildAttachment()),
  buildOp('summary', builders.buildSummary()),
  buildOp('settings', builders.buildSettings()),
];

const EDGE_VALUES = [
  ...['', '\0', '\ud83d', '\\u0000', '\u2028', '"}]', "'); --", '1e3', 'x'.repeat(10_001)],
  ...[-1, 0, 1.5, 2 ** 31, 8.64e15, 2 ** 53, 1e308, 5e-324],
  ...[undefined, null, true, ['\0'], { toString: 1 }, JSON.parse('{"__proto__":{"id":"x"}}')],
];

const valueArbitrary = fc.oneof(
  fc.constantFrom(...EDGE_VALUES),
  fc.string({ unit: 'binary' }),
  fc.nat(),
  fc.jsonValue({ maxDepth: 2 }),
);

function replaceOneField(original: object): fc.Arbitrary<object> {
  return fc
    .tuple(fc.constantFrom(...Object.keys(original), 'unknownField'), valueArbitrary)
    .map(([field, value]) => ({ ...original, [field]: value }));
}

const validOpArbitrary = fc.constantFrom(...VALID_OPS);
const opArbitrary = fc.oneof(
  valueArbitrary,
  validOpArbitrary,
  validOpArbitrary.chain(replaceOneField),
  {
    weight: 12,
    arbitrary: validOpArbitrary.chain((op) =>
      replaceOneField(op.record).map((record) => ({ ...op, record })),
    ),
  },
);

let server: TestServer;

beforeAll(async () => {
  server = await setUpServer();
});

it('a batch of mutated ops stores the newest valid versions and rejects the invalid ops', async () => {
  const batchArbitrary = fc.array(opArbitrary, { maxLength: 40, size: 'max' });
  let accountCount = 0;
  const property = fc.asyncProperty(batchArbitrary, async (ops) => {
    // One address may create only so many accounts.
    const headers = { 'X-Forwarded-For': `2001:db8::${(++accountCount).toString(16)}` };
    const client = await new TestClient(server.url).cloneWith({ headers }).createAccount();
    const receivedOps: unknown[] = JSON.parse(JSON.stringify(ops));
    const validOps = receivedOps.flatMap((op) => syncOpSchema.safeParse(op).data ?? []);
    const expectedRecords = validOps
      .sort((left, right) => right.record.updatedAt - left.record.updatedAt)
      .filter(
        (op) => op === validOps.find(({ entity, id }) => entity === op.entity && id === op.id),
      )
      .map(({ record }) => record);

    const { rejectedOps } = await client.pushOps(ops);

    expect(rejectedOps).toHaveLength(ops.length - validOps.length);
    expect(new Set(await client.pullRecords())).toEqual(new Set(expectedRecords));
  });
  await fc.assert(property, PARAMETERS);
});

it('a body with corrupted bytes gets 200 or 400', async () => {
  const client = await server.createAccount();
  const validBody = JSON.stringify({ since: 0, ops: VALID_OPS });
  const offsetArbitrary = fc.nat(validBody.length - 1);
  const bytesArbitrary = fc.uint8Array({ minLength: 1, maxLength: 4 });
  const property = fc.asyncProperty(offsetArbitrary, bytesArbitrary, async (offset, bytes) => {
    const body = Buffer.from(validBody);
    Buffer.from(bytes).copy(body, offset);
    const { status } = await client.sendRequest('POST', '/sync/push', body);
    expect([200, 400]).toContain(status);
  });
  await fc.assert(property, PARAMETERS);
});
