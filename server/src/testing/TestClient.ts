import { randomBytes, randomUUID } from 'node:crypto';
import { request, type ClientRequest } from 'node:http';
import {
  MAX_OPS_PER_PUSH,
  type Attachment,
  type PullResponse,
  type PushResponse,
  type RecordChange,
  type SessionResponse,
  type UploadResponse,
} from '@mastrino/core';
import { buildAttachment } from '@mastrino/core/testing';
import { buildOp } from './opBuilders';

export interface TestResponse<Body = unknown> {
  status: number;
  headers: Headers;
  /** Parsed JSON, or a Buffer for any other media type. */
  body: Body;
}

/** One device's view of the API. Each instance starts with credentials of its own. */
export class TestClient {
  email = `${randomUUID()}@example.com`;
  password: string = randomUUID();
  session: SessionResponse = { token: '', userId: '', trialStartedAt: 0 };
  headers: Record<string, string> = {};

  constructor(public url: string) {}

  /** The same account and session, with other settings. */
  cloneWith(overrides: Partial<TestClient>): TestClient {
    return Object.assign(new TestClient(this.url), this, overrides);
  }

  /** Sends a plain object as JSON, and a string, Buffer or stream as it is. */
  async sendRequest<Body>(
    method: string,
    path: string,
    body?: unknown,
  ): Promise<TestResponse<Body>> {
    const isRaw =
      typeof body === 'string' || Buffer.isBuffer(body) || body instanceof ReadableStream;
    const response = await fetch(this.url + path, {
      method,
      headers: this.buildHeaders(),
      body: isRaw ? body : JSON.stringify(body),
      duplex: 'half',
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const { status, headers } = response;
    const isJson = headers.get('Content-Type')?.startsWith('application/json');
    return { status, headers, body: isJson ? JSON.parse(bytes.toString()) : bytes };
  }

  /** Opens a request whose body the caller writes, ends or destroys. */
  openRequest(method: string, path: string, headers: Record<string, string> = {}): ClientRequest {
    const options = { method, headers: { ...this.buildHeaders(), ...headers } };
    return request(this.url + path, options).on('error', () => {});
  }

  async createAccount(): Promise<this> {
    const { email, password } = this;
    this.session = await this.fetchBody('POST', '/auth/account', { email, password });
    return this;
  }

  signIn(password = this.password): Promise<TestResponse<SessionResponse>> {
    return this.sendRequest('POST', '/auth/session', { email: this.email, password });
  }

  pushOps(ops: unknown[], since?: number): Promise<PushResponse> {
    return this.fetchBody('POST', '/sync/push', { ops, since });
  }

  async pushInBatches(changes: RecordChange[]): Promise<void> {
    const ops = changes.map(({ entity, record }) => buildOp(entity, record));
    while (ops.length > 0) await this.pushOps(ops.splice(0, MAX_OPS_PER_PUSH));
  }

  pullPage(since = 0): Promise<PullResponse> {
    return this.fetchBody('GET', `/sync/pull?since=${since}`);
  }

  /** Follows `hasMore` to the last page. */
  async pullRecords(since = 0): Promise<RecordChange['record'][]> {
    const { changes, cursor, hasMore } = await this.pullPage(since);
    const records = changes.map(({ record }) => record);
    return hasMore ? records.concat(await this.pullRecords(cursor)) : records;
  }

  uploadFile(attachmentId: string, content: unknown): Promise<TestResponse<UploadResponse>> {
    return this.sendRequest('PUT', `/media/${attachmentId}`, content);
  }

  downloadFile(remoteKey: string): Promise<TestResponse<Buffer>> {
    return this.sendRequest('GET', `/media/${remoteKey}`);
  }

  /** Pushes an attachment record, and returns it with random content of its size. */
  async pushAttachment(overrides: Partial<Attachment> = {}) {
    const attachment = buildAttachment(overrides);
    await this.pushOps([buildOp('attachment', attachment)]);
    return { attachment, content: randomBytes(attachment.sizeBytes) };
  }

  /** Pushes an attachment record and uploads its file. */
  async attachFile(overrides: Partial<Attachment> = {}) {
    const { attachment, content } = await this.pushAttachment(overrides);
    const response = await this.fetchBody<UploadResponse>(
      'PUT',
      `/media/${attachment.id}`,
      content,
    );
    return { attachment, content, remoteKey: response.remoteKey };
  }

  /** Sends the first half of `content`. `request.end(secondHalf)` completes the upload. */
  startUpload(attachmentId: string, content: Buffer) {
    const headers = { 'Content-Length': String(content.length) };
    const request = this.openRequest('PUT', `/media/${attachmentId}`, headers);
    request.write(content.subarray(0, content.length / 2));
    return { request, secondHalf: content.subarray(content.length / 2) };
  }

  private buildHeaders(): Record<string, string> {
    const { token } = this.session;
    return {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
      ...this.headers,
    };
  }

  private async fetchBody<Body>(method: string, path: string, body?: unknown): Promise<Body> {
    const response = await this.sendRequest<Body>(method, path, body);
    if (response.status < 300) return response.body;
    throw new Error(`${method} ${path}: ${response.status} ${JSON.stringify(response.body)}`);
  }
}
