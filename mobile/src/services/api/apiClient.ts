import type {
  ApiErrorCode,
  Credentials,
  PullResponse,
  PushRequest,
  PushResponse,
  RecordChange,
  RejectedOp,
  ResetCodeRequest,
  ResetPasswordRequest,
  SessionResponse,
} from '@mastrino/core';
import { idSchema } from '@mastrino/core';
import axios, { type AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import { ApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;

export interface CallContext {
  token: string;
  signal?: AbortSignal;
}

export interface ApiClient {
  createAccount(credentials: Credentials): Promise<SessionResponse>;
  signIn(credentials: Credentials): Promise<SessionResponse>;
  requestResetCode(request: ResetCodeRequest): Promise<unknown>;
  resetPassword(request: ResetPasswordRequest): Promise<SessionResponse>;
  signOut(context: CallContext): Promise<unknown>;
  deleteAccount(context: CallContext, password: string): Promise<unknown>;
  pushOps(context: CallContext, request: PushRequest): Promise<PushResponse>;
  pullChanges(context: CallContext, since: number): Promise<PullResponse>;
}

const emptySchema = z.literal('');
const errorSchema = z.object({ code: z.string(), message: z.string() });
const sessionSchema = z.object({ token: z.string(), userId: idSchema, trialStartedAt: z.int() });
const pushSchema = z.object({
  rejectedOps: z.custom<RejectedOp[]>(Array.isArray),
  cursor: z.int().optional(),
});
const pullSchema = z.object({
  // The server validated each record when it was pushed.
  changes: z.custom<RecordChange[]>(Array.isArray),
  cursor: z.int(),
  hasMore: z.boolean(),
  databaseGeneration: z.string(),
});

export function createApiClient(serverUrl: string, timeoutMs = REQUEST_TIMEOUT_MS): ApiClient {
  const http = axios.create({ baseURL: serverUrl, timeout: timeoutMs, validateStatus: null });

  async function sendRequest<Body>(
    bodySchema: z.ZodType<Body>,
    { token, ...config }: AxiosRequestConfig & Partial<CallContext>,
  ): Promise<Body> {
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    const { status, data } = await http
      .request<unknown>({ ...config, headers })
      .catch((error: Error) => {
        throw new ApiError('unreachable', error.message);
      });

    const body = bodySchema.safeParse(data);
    if (status < 300 && body.success) return body.data;

    const error = errorSchema.safeParse(data);
    if (error.success) throw new ApiError(error.data.code as ApiErrorCode, error.data.message);
    throw new ApiError('unexpectedResponse', `Unexpected response with HTTP status ${status}`);
  }

  return {
    createAccount: (data) =>
      sendRequest(sessionSchema, { method: 'POST', url: '/auth/account', data }),
    signIn: (data) => sendRequest(sessionSchema, { method: 'POST', url: '/auth/session', data }),
    requestResetCode: (data) =>
      sendRequest(emptySchema, { method: 'POST', url: '/auth/reset-code', data }),
    resetPassword: (data) =>
      sendRequest(sessionSchema, { method: 'PUT', url: '/auth/password', data }),
    signOut: (context) =>
      sendRequest(emptySchema, { ...context, method: 'DELETE', url: '/auth/session' }),
    deleteAccount: (context, password) =>
      sendRequest(emptySchema, {
        ...context,
        method: 'DELETE',
        url: '/auth/account',
        data: { password },
      }),
    pushOps: (context, data) =>
      sendRequest(pushSchema, { ...context, method: 'POST', url: '/sync/push', data }),
    pullChanges: (context, since) =>
      sendRequest(pullSchema, { ...context, url: '/sync/pull', params: { since } }),
  };
}
