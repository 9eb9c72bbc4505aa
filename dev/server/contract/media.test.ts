import { once } from 'node:events';
import { Readable } from 'node:stream';
import { LIMITS } from '@mastrino/core';
import { expectError, runConcurrently, waitUntil } from '@mastrino/server/testing/harness';
import { describeEachBackend } from '../testing/describeEachBackend';

const ENCODINGS = [
  ['with Content-Length', (byteCount: number) => Buffer.alloc(byteCount)],
  ['in chunks', (byteCount: number) => new Blob([Buffer.alloc(byteCount)]).stream()],
] as const;

describeEachBackend(({ server, client }) => {
  /** Resolves once the server is storing the first half of a file. */
  async function startPartialUpload() {
    const { attachment, content } = await client.pushAttachment();
    const writeFile = jest.spyOn(server.dependencies.mediaStorage, 'writeFile');
    const upload = client.startUpload(attachment.id, content);
    await waitUntil(() => writeFile.mock.calls.length > 0);
    const { calls, results } = writeFile.mock;
    return { attachment, content, upload, key: calls[0]?.[0], write: results[0]?.value };
  }

  it('a file of 20 MB downloads byte for byte', async () => {
    const { content, remoteKey } = await client.attachFile({ sizeBytes: LIMITS.attachmentBytes });
    expect((await client.downloadFile(remoteKey)).body.equals(content)).toBe(true);
  });

  it('a download states its length, for a progress bar', async () => {
    const { remoteKey } = await client.attachFile({ sizeBytes: 5000 });
    expect((await client.downloadFile(remoteKey)).headers.get('Content-Length')).toBe('5000');
  });

  it('a download cannot run as a web page', async () => {
    const { remoteKey } = await client.attachFile({ mime: 'image/svg+xml', fileName: 'a.html' });
    expect(Object.fromEntries((await client.downloadFile(remoteKey)).headers)).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-disposition': 'attachment',
      'content-security-policy': "default-src 'none';sandbox",
      'x-content-type-options': 'nosniff',
    });
  });

  it('an upload sets remoteKey and advances the cursor, but not updatedAt', async () => {
    const { attachment, content } = await client.pushAttachment();
    const { cursor } = await client.pullPage();
    const { remoteKey } = (await client.uploadFile(attachment.id, content)).body;
    expect(await client.pullRecords(cursor)).toEqual([{ ...attachment, remoteKey }]);
  });

  it('an edit of the attachment keeps its remoteKey', async () => {
    const { remoteKey } = await client.attachFile();
    const { attachment } = await client.pushAttachment({ updatedAt: 2000, fileName: 'new.jpg' });
    expect(await client.pullRecords()).toEqual([{ ...attachment, remoteKey }]);
  });

  it('repeated and concurrent uploads are idempotent', async () => {
    const { attachment, content, remoteKey } = await client.attachFile({ sizeBytes: 300_000 });
    const responses = await runConcurrently(3, () => client.uploadFile(attachment.id, content));
    expect(responses.map(({ body }) => body)).toEqual(Array(3).fill({ remoteKey }));
    expect((await client.downloadFile(remoteKey)).body.equals(content)).toBe(true);
  });

  it('an upload interrupted halfway is not exposed, and succeeds on retry', async () => {
    const { attachment, content, upload, write } = await startPartialUpload();
    upload.request.destroy();
    await expect(write).rejects.toMatchObject({ code: 'ECONNRESET' });
    expect(await client.pullRecords()).toEqual([attachment]);

    const { remoteKey } = (await client.uploadFile(attachment.id, content)).body;
    expect((await client.downloadFile(remoteKey)).body).toEqual(content);
  });

  it('an upload interrupted by the client is not logged as an error', async () => {
    server.logLines.length = 0;
    const { upload, write } = await startPartialUpload();
    upload.request.destroy();
    await write.catch(() => client.pullPage());
    expect(server.logLines.filter((line) => line.includes('"err"'))).toEqual([]);
  });

  it('a read error during a download closes the connection and is logged', async () => {
    const { remoteKey } = await client.attachFile();
    const content: Readable = new Readable({ read: () => content.destroy(new Error('EIO')) });
    jest
      .spyOn(server.dependencies.mediaStorage, 'openFile')
      .mockResolvedValueOnce({ sizeBytes: 1, content });
    await expect(client.downloadFile(remoteKey)).rejects.toThrow('fetch failed');
    expect(server.logLines).toContainEqual(expect.stringContaining('EIO'));
  });

  it('an upload that outlives its account leaves no file', async () => {
    const { upload, key } = await startPartialUpload();
    await client.sendRequest('DELETE', '/auth/account', { password: client.password });
    const [response] = await once(upload.request.end(upload.secondHalf), 'response');
    expect(response.statusCode).toBe(401);
    expect(key && (await server.hasFile(client, key.remoteKey))).toBe(false);
  });

  it.each(ENCODINGS)('a file above 20 MB sent %s gets 413', async (_title, createBody) => {
    const { attachment } = await client.pushAttachment();
    const response = await client.uploadFile(attachment.id, createBody(LIMITS.attachmentBytes + 1));
    expectError(response, 'payloadTooLarge', String(LIMITS.attachmentBytes));
  });

  it.each([0, 99, 101])('%d bytes do not replace a file of 100', async (byteCount) => {
    const { attachment, content, remoteKey } = await client.attachFile({ sizeBytes: 100 });
    expectError(
      await client.uploadFile(attachment.id, Buffer.alloc(byteCount)),
      'fileSizeMismatch',
    );
    expect((await client.downloadFile(remoteKey)).body).toEqual(content);
  });

  it("remoteKey holds none of the client's text", async () => {
    const { remoteKey } = await client.attachFile({ id: 'partial', fileName: '../../photo.jpg' });
    expect(remoteKey).toMatch(/^[0-9a-f]+$/);
  });

  it.each(['unknown', '..%2Fpartial', '%00'])('/media/%s is not found', async (segment) => {
    expectError(await client.uploadFile(segment, 'content'), 'notFound');
    expectError(await client.downloadFile(segment), 'notFound');
  });

  it('a file that the storage lost is not found until it is uploaded again', async () => {
    const { attachment, content, remoteKey } = await client.attachFile();
    await server.dependencies.mediaStorage.deleteUserFiles(client.session.userId);
    expectError(await client.downloadFile(remoteKey), 'notFound');

    await client.uploadFile(attachment.id, content);
    expect((await client.downloadFile(remoteKey)).body).toEqual(content);
  });
});
